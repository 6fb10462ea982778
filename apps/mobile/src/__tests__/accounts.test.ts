import { NEW_ENTRY } from "@wrs/schemas/cellar";
import { searchEntries } from "@/components/cellar/search-entries";
import { saveChange } from "@/lib/edits";
import { withoutMessage } from "@/lib/error-scrubbing";
import { attachDraftPhoto } from "@/lib/kept-photos";
import { queryClient } from "@/lib/query-client";
import { hearOfDeletions, reportSignOuts, signOut } from "@/lib/session";
import { endedTokens, replaceToken, sessionToken } from "@/lib/session-token";
import { dropPhotoFile } from "@/platform/photo-files";
import { secretStorage } from "@/platform/secret-storage";
import { deviceStorage } from "@/platform/storage";
import { signedIn } from "@/store/account";
import { store } from "@/store/store";

jest.mock("expo-crypto", () => ({ getRandomValues: (bytes) => crypto.getRandomValues(bytes) }));
jest.mock("@/platform/photo-files", () => ({ keepPhotoFile() {}, dropPhotoFile: jest.fn() }));
jest.mock("expo-secure-store", () => {
  const values = new Map();
  return { getItem: (key) => values.get(key) ?? null, setItem: (key, v) => values.set(key, v) };
});

const user = (id, email = `${id}@example.com`) => ({ id, email, province: "ON" });
const queued = () => JSON.parse(deviceStorage.read("state.outbox")).state.edits;

beforeEach(() => {
  globalThis.fetch = jest.fn(() => Promise.reject(new TypeError("Network request failed")));
  replaceToken({ userId: "ann", token: "ann's token" });
  store.dispatch(signedIn(user("ann")));
});
afterAll(() => queryClient.clear());

test("the token is in the secure store alone, and serves only its own user", () => {
  expect(secretStorage.read("session")).toContain("ann's token");
  expect(JSON.stringify(store.getState())).not.toContain("ann's token");
  store.dispatch(signedIn(user("bob")));
  expect(sessionToken()).toBeNull();
});

test("queued edits outlast another user's sign-in, but not their own user's deletion", async () => {
  await saveChange({ kind: "list", listId: "list", body: { name: "Dinner" } });
  store.dispatch(signedIn(user("bob")));
  expect(queued()).toMatchObject([{ userId: "ann" }]);
  store.dispatch(signedIn(user("ann again", "ann@example.com")));
  expect(queued()).toEqual([]);
});

test("a sign-out made offline reaches the backend later", async () => {
  signOut();
  await reportSignOuts();
  expect(endedTokens()).toContain("ann's token");
  const headers = new Headers({ "content-type": "application/json" });
  globalThis.fetch = async () => ({ ok: true, headers, json: async () => ({ done: true }) });
  await reportSignOuts();
  expect(endedTokens()).toEqual([]);
});

test("a draft's photo file goes when it is replaced, and on signing out", async () => {
  const photoIds = [];
  for (const uri of ["first.jpg", "second.jpg"]) {
    await attachDraftPhoto("", uri);
    photoIds.push(store.getState().submissionDrafts[""].photoId);
  }
  expect(dropPhotoFile.mock.calls.flat()).toEqual([photoIds[0]]);
  signOut();
  expect(dropPhotoFile.mock.calls.flat()).toEqual(photoIds);
});

test("a crash report has the stack but nothing that the message quoted", () => {
  const { message, stack } = withoutMessage(new SyntaxError("my note\n    at the cabin"));
  expect(message + stack).not.toMatch(/note|cabin/);
  expect(stack).toMatch(/^SyntaxError\n\s+at .*accounts\.test/);
});

test("the cellar's search forgives typos and accents, but not a wrong year", () => {
  const entries = [
    { ...NEW_ENTRY, wine: { name: "Côte Rôtie", vintage: 2019 }, notes: "for the anniversary" },
    { ...NEW_ENTRY, wine: { name: "Riesling", vintage: 2018 } },
  ];
  const found = (query) => searchEntries(entries, query).map(({ wine }) => wine.name);
  expect(["cote 2019", "reisling", "aniversary", "riesling 2019"].map(found)).toEqual([
    ["Côte Rôtie"],
    ["Riesling"],
    ["Côte Rôtie"],
    [],
  ]);
});

test("the cellar's search gives only real matches, whole words first", () => {
  const names = [
    "Cave Test Pinot Noir",
    "Casa Test Navarra",
    "Test Portal",
    "Test Port",
    "Test Barbera d'Alba",
  ];
  const entries = names.map((name) => ({ ...NEW_ENTRY, wine: { name }, notes: "bacon" }));
  const found = (query) =>
    searchEntries(entries, query).map(({ wine }) => names.indexOf(wine.name));
  const queries = ["cava", "macon", "pinot nior", "port", "alba", "barbara"];
  expect(queries.map(found)).toEqual([[], [], [0], [3, 2], [4], [4]]);
});

test("edits left behind by a sign-out go once their user is deleted", async () => {
  await saveChange({ kind: "list", listId: "list", body: { name: "Dinner" } });
  signOut();
  const headers = new Headers({ "content-type": "application/json" });
  for (const deleted of [false, true]) {
    globalThis.fetch = async () => ({ ok: true, headers, json: async () => ({ deleted }) });
    await hearOfDeletions();
    expect(queued()).toHaveLength(deleted ? 0 : 1);
  }
});
