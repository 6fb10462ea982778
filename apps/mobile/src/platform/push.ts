import Constants from "expo-constants";
import * as Notifications from "expo-notifications";

/** `unavailable` in a browser, or in a build with no push project. `refused` needs the system's Settings. */
export type PushPermission = "granted" | "askable" | "refused" | "unavailable";

const projectId = (): string | undefined => Constants.expoConfig?.extra?.pushProjectId;

export async function pushPermission({ ask }: { ask: boolean }): Promise<PushPermission> {
  if (typeof projectId() !== "string") return "unavailable";
  // Android asks for permission only once a channel exists.
  await Notifications.setNotificationChannelAsync("default", {
    name: "Wine alerts",
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  const { granted, canAskAgain } = await (ask
    ? Notifications.requestPermissionsAsync()
    : Notifications.getPermissionsAsync());
  return granted ? "granted" : canAskAgain ? "askable" : "refused";
}

export async function pushToken(): Promise<string> {
  return (await Notifications.getExpoPushTokenAsync({ projectId: projectId() })).data;
}

/** Includes the tap that launched the app. Returns a function that stops listening. */
export function onPushTapped(open: (data: unknown) => void): () => void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  const take = (response: Notifications.NotificationResponse | null): void => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    open(response.notification.request.content.data);
  };
  take(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(take);
  return () => subscription.remove();
}

/** For a push that comes while the app is open. Returns a function that stops listening. */
export function onPushArrived(listener: () => void): () => void {
  const subscription = Notifications.addNotificationReceivedListener(listener);
  return () => subscription.remove();
}
