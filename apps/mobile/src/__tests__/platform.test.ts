import { renderHook, waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import * as Location from "expo-location";
import * as SecureStore from "expo-secure-store";
import { Share } from "react-native";
import { redirectSystemPath } from "@/app/+native-intent";
import { useWhereabouts } from "@/hooks/use-whereabouts";
import { dropPhotoFile, keepPhotoFile, keptPhotoUri } from "@/platform/photo-files";
import { secretStorage } from "@/platform/secret-storage";
import { shareText } from "@/platform/share";

jest.mock("expo-secure-store", () => {
  const values = new Map();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    deleteItemAsync: async (key) => void values.delete(key),
  };
});
jest.mock("expo-location", () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

function expectToKeepText(storage) {
  expect(storage.read("key")).toBeNull();
  storage.write("key", "Château");
  expect(storage.read("key")).toBe("Château");
  storage.remove("key");
  expect(storage.read("key")).toBeNull();
}

test("the device's storage works on MMKV's own mock", () => {
  jest.requireActual("react-native-mmkv-storage/jest/dist/jest/memoryStore.js").mock();
  expectToKeepText(jest.requireActual("@/platform/storage").deviceStorage);
});

test("secrets go to the secure store", () => {
  expectToKeepText(secretStorage);
  secretStorage.write("session", "token");
  expect(SecureStore.getItem("session")).toBe("token");
});

test("a kept photo outlives the cache, until it is dropped", async () => {
  const picked = new File(Paths.cache, "picked.jpg");
  picked.write("pixels");
  await keepPhotoFile("one", picked.uri);
  picked.delete();
  expect(await new File(await keptPhotoUri("one")).text()).toBe("pixels");
  await dropPhotoFile("one");
  await dropPhotoFile("one");
  expect(await keptPhotoUri("one")).toBeNull();
});

test("sharing opens the system's sheet with the text", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: Share.dismissedAction });
  await shareText("A good wine");
  expect(share).toHaveBeenCalledWith({ message: "A good wine" });
});

test.each([
  [
    "granted",
    true,
    async () => ({ coords: { latitude: 49, longitude: -123 } }),
    { position: { lat: 49, lng: -123 } },
  ],
  ["denied", false, () => new Promise(() => {}), null],
  ["switched off", true, () => Promise.reject(new Error("Location services are disabled")), null],
])("location that is %s ends the search for a position", async (_, granted, position, expected) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
  Location.getCurrentPositionAsync.mockImplementation(position);
  const { result } = renderHook(useWhereabouts);
  await waitFor(() => expect(result.current.locating).toBe(false), { timeout: 30_000 });
  expect(result.current.whereabouts).toEqual(expected);
});

test("the sign-in redirect leaves the user on their screen, and other links open", () => {
  const open = (path) => redirectSystemPath({ path: `winereviewscanner://${path}` });
  expect(open("signed-in?code=a&state=b")).toBeNull();
  expect(open("wines/7")).toBe("winereviewscanner://wines/7");
});
