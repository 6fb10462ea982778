import { fireEvent, screen, waitForElementToBeRemoved } from "@testing-library/react-native";
import Constants from "expo-constants";
import { openSettings } from "expo-linking";
import * as Notifications from "expo-notifications";
import { NotificationSettings } from "@/components/account/NotificationSettings";
import { registerForPush } from "@/lib/alerts";
import { onPushTapped } from "@/platform/push";
import { renderInApp } from "./helpers/render";

jest.mock("expo-constants", () => ({ expoConfig: {} }));
jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));
jest.mock("expo-router", () => ({}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(async ({ projectId }) => ({ data: `token for ${projectId}` })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const permit = (permission) => Notifications.getPermissionsAsync.mockResolvedValue(permission);

beforeEach(() => {
  jest.clearAllMocks();
  Constants.expoConfig.extra = { pushProjectId: "project" };
  globalThis.fetch = jest.fn(async () => Response.json({ done: true }));
});

test("a build with no push project never asks for permission", async () => {
  Constants.expoConfig.extra = {};
  expect(await registerForPush({ ask: true })).toBe("unavailable");
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test("Settings asks for a permission that was never given, then sends the token", async () => {
  permit({ granted: false, canAskAgain: true });
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    permit({ granted: true });
    return { granted: true };
  });
  renderInApp(<NotificationSettings user={{}} />);
  const turnOn = await screen.findByText("Turn on notifications");
  expect(fetch).not.toHaveBeenCalled();
  fireEvent.press(turnOn);
  await waitForElementToBeRemoved(() => screen.queryByText("Turn on notifications"));
  expect(JSON.parse(fetch.mock.calls[0][1].body)).toEqual({ token: "token for project" });
});

test("a registration that fails says so, and can be tried again", async () => {
  permit({ granted: true });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getExpoPushTokenAsync.mockRejectedValueOnce(
    new Error("FirebaseApp is not initialized"),
  );
  renderInApp(<NotificationSettings user={{}} />);
  await screen.findByText(/couldn’t set up notifications/);
  fireEvent.press(screen.getByText("Try again"));
  await waitForElementToBeRemoved(() => screen.queryByText("Try again"));
  expect(fetch).toHaveBeenCalled();
});

test("after a refusal, Settings leads to the system's settings", async () => {
  permit({ granted: false, canAskAgain: false });
  renderInApp(<NotificationSettings user={{}} />);
  fireEvent.press(await screen.findByText("Allow them in Settings"));
  expect(openSettings).toHaveBeenCalled();
  expect(fetch).not.toHaveBeenCalled();
});

test("the tap that launched the app and later taps are each passed on, and then forgotten", () => {
  const tapOn = (data) => ({ notification: { request: { content: { data } } } });
  const [open, remove] = [jest.fn(), jest.fn()];
  Notifications.getLastNotificationResponse.mockReturnValue(tapOn("at launch"));
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });
  const stop = onPushTapped(open);
  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](tapOn("later"));
  stop();
  expect(open.mock.calls).toEqual([["at launch"], ["later"]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
  expect(remove).toHaveBeenCalled();
});
