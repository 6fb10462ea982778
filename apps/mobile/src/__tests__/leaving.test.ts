import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import RELEASED from "./fixtures/release-1.json";

jest.mock("@/platform/photo-files", () => ({ dropPhotoFile() {} }));
jest.mock("expo-image", () => ({ Image: { clearMemoryCache() {}, clearDiskCache: jest.fn() } }));
jest.mock("expo-secure-store", () => ({ getItem: () => null, setItem() {} }));

function launchWith(values) {
  jest.resetModules();
  const { deviceStorage } = jest.requireMock("@/platform/storage");
  for (const [key, value] of Object.entries(values)) deviceStorage.write(key, value);
  const modules = ["@/lib/session", "@/lib/query-client", "@/store/store", "@/store/account"];
  return Object.assign({ deviceStorage }, ...modules.map((name) => jest.requireActual(name)));
}

const STRANGER = { id: "bob", email: "bob@example.com" };

test.each([
  ["signs out", (app) => app.signOut()],
  ["gives way to another", (app) => app.store.dispatch(app.signedIn(STRANGER))],
])("a user who %s leaves nothing but the province and their queue", async (_, leave) => {
  const { preferences, outbox, account, ...fresh } = launchWith({}).store.getState();
  const app = launchWith({ ...RELEASED, "a.later.store": "theirs", "shared.shelf": "anyone's" });
  app.queryClient.setQueryData(["postal code"], "K1N");
  leave(app);
  await new Promise(setImmediate);

  expect(app.store.getState()).toEqual({
    ...fresh,
    preferences: { ...preferences, onboarded: true },
    outbox: expect.objectContaining({ edits: [expect.anything()] }),
    account: { ...account, user: expect.not.objectContaining({ handle: "test_collector" }) },
  });
  const keys = await app.deviceStorage.keys();
  expect(keys.filter((key) => !key.startsWith("state."))).toEqual(["shared.shelf"]);
  const stored = keys.filter((key) => key !== "state.outbox").map(app.deviceStorage.read);
  expect(stored.join()).not.toMatch(/test_collector|Test Birch|Test Hazel|Weekend/);
  expect(app.queryClient.getQueryData(["postal code"])).toBeUndefined();
  expect(jest.requireMock("expo-image").Image.clearDiskCache).toHaveBeenCalled();
  app.queryClient.clear();
});

test("nothing reaches the device's storage but the modules that a sign-out empties", () => {
  const source = join(__dirname, "..");
  const STORES =
    /localStorage|sessionStorage|indexedDB|caches\.open|from "[^"]*(mmkv|idb|file-system|secure-store|async-storage|sqlite)/;
  const users = readdirSync(source, { recursive: true })
    .filter((file) => /\.tsx?$/.test(file) && !file.startsWith("__tests__"))
    .filter((file) => STORES.test(readFileSync(join(source, file), "utf8")));
  expect(users.sort()).toEqual([
    "platform/photo-files.ts",
    "platform/photo-files.web.ts",
    "platform/secret-storage.ts",
    // The shelf is the province's, and says nothing of a user.
    "platform/shelf-files.ts",
    "platform/shelf-files.web.ts",
    "platform/storage.ts",
    "platform/storage.web.ts",
  ]);
});
