import { packShelf } from "@wrs/rules/barcode/shelf";
import { callApi } from "@/lib/api";
import { dropShelf, shelvedWines, updateShelf } from "@/lib/shelf";
import { store } from "@/store/store";

jest.mock("@/lib/api", () => ({ callApi: jest.fn() }));

const gtin = "09521000001001";
const { province } = store.getState().preferences;

function answerWith(edition, shownCents?) {
  const shelf = shownCents ? packShelf([{ gtin, wine: { price: { shownCents } } }]) : null;
  jest.mocked(callApi).mockResolvedValue({ ok: true, data: { edition, codes: 1, shelf } });
  return updateShelf(province);
}
const prices = async (where = province) =>
  (await shelvedWines(gtin, where)).map(({ price }) => price.shownCents);

test("the phone's files hold the latest shelf, for its province alone, until it is dropped", async () => {
  await answerWith("first", 1249);
  await answerWith("first");
  expect(jest.mocked(callApi).mock.lastCall[1]).toEqual({ query: { province, edition: "first" } });
  jest.mocked(callApi).mockResolvedValue({ ok: false });
  expect(await updateShelf(province)).toBe(false);
  expect([await prices(), await prices("YT")]).toEqual([[1249], []]);
  await answerWith("second", 1399);
  expect(await prices()).toEqual([1399]);
  await dropShelf();
  expect(await prices()).toEqual([]);
});
