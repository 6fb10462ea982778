import Toast from "react-native-toast-message";

let latest: { message: string; until: number; retry?: () => void } | undefined;

/** Shows the latest toast for the time that it has left, as when a sheet opens or closes. */
export function resumeToast(): void {
  if (!latest || latest.until <= Date.now()) return;
  const { message, until, retry } = latest;
  const onHide = (): void => void (latest = undefined);
  Toast.show({
    type: "message",
    text1: message,
    visibilityTime: until - Date.now(),
    props: { retry },
    onHide,
  });
}

export function showDone(message: string): void {
  latest = { message, until: Date.now() + 2500 };
  resumeToast();
}

export function showProblem(message: string, retry?: () => void): void {
  latest = { message, until: Date.now() + 7000, retry };
  resumeToast();
}
