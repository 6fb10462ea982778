import { unpackSlice } from "@/store/stored-format";
import RELEASED from "./fixtures/release-1.json";

/** Starts the app afresh on a phone that holds these values. */
function launchWith(values) {
  jest.resetModules();
  const { deviceStorage } = jest.requireMock("@/platform/storage");
  for (const [key, value] of Object.entries(values)) deviceStorage.write(key, value);
  return { deviceStorage, store: jest.requireActual("@/store/store").store };
}

test("what the first release stored on a phone opens whole", () => {
  const state = launchWith(RELEASED).store.getState();
  expect(state).toMatchObject({
    preferences: { province: "ON", onboarded: true },
    account: { user: { handle: "test_collector" }, unsentChoices: { notifySale: false } },
    outbox: { edits: [{ body: { quantity: 5, notes: "Opened one offline." } }] },
    recentScans: [{ result: "saved" }, { result: "found" }],
  });
  expect(Object.values(state.submissionDrafts)).toMatchObject([{ name: "Test Hazel Gamay" }]);
  expect(Object.values(state.listPrices.ON)).toMatchObject([{ price: { shownCents: 2395 } }]);

  const { entries, lists, items } = jest
    .requireActual("@/store/holdings-selectors")
    .selectHoldings(state);
  expect([entries, lists, items].map(Object.values)).toMatchObject([
    [{ quantity: 5, notes: "Opened one offline.", pricePaidCents: 2795, myRating: 4 }],
    [{ name: "Weekend" }],
    [{ quantity: 2 }],
  ]);
  expect(jest.requireActual("@/lib/viewed-wines").viewedWines()).toMatchObject([
    { wine: { name: "Test Birch Merlot", review: { score: 91 } } },
  ]);
});

test("a slice takes each upgrade since its own format", () => {
  const upgrades = [{ count: (n) => n + 1 }, { other: () => 0 }, { count: (n) => n * 10 }];
  const read = (format) => unpackSlice("count", JSON.stringify({ format, state: 1 }), upgrades);
  expect([1, 2, 4].map(read)).toEqual([20, 10, 1]);
});

test("what a newer app stored is neither misread nor overwritten", () => {
  const newer = JSON.stringify({ format: 99, state: { place: "BC" } });
  const { store, deviceStorage } = launchWith({ "state.preferences": newer });
  expect(store.getState().preferences.onboarded).toBe(false);
  store.dispatch(jest.requireActual("@/store/preferences").onboardingFinished("QC"));
  expect(deviceStorage.read("state.preferences")).toBe(newer);
});
