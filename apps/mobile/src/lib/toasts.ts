import Toast from "react-native-toast-message";

export function showDone(message: string): void {
  Toast.show({ type: "message", text1: message, visibilityTime: 2500 });
}

export function showProblem(message: string, retry?: () => void): void {
  Toast.show({ type: "message", text1: message, visibilityTime: 7000, props: { retry } });
}
