import Constants from "expo-constants";
import * as Notifications from "expo-notifications";

/** Null when notifications are denied or the build has no push project; alerts then stay in the app. */
export async function pushToken(ask: boolean): Promise<string | null> {
  const projectId: unknown = Constants.expoConfig?.extra?.pushProjectId;
  if (typeof projectId !== "string") return null;
  // Android asks for permission only once a channel exists.
  await Notifications.setNotificationChannelAsync("default", {
    name: "Wine alerts",
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  const { granted } = await (ask
    ? Notifications.requestPermissionsAsync()
    : Notifications.getPermissionsAsync());
  return granted ? (await Notifications.getExpoPushTokenAsync({ projectId })).data : null;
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
