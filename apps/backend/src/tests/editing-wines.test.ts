import { ROWS_PER_PAGE } from "@wrs/schemas/admin/collection";
import { curatedCollection, pairingCollection } from "@wrs/schemas/admin/content";
import {
  addVintageEndpoint,
  familyCollection as families,
  familySheetEndpoint,
  linkBarcodeEndpoint,
  removeVintageEndpoint,
  unlinkBarcodeEndpoint,
  wineChoicesEndpoint,
} from "@wrs/schemas/admin/wines";
import { scanEndpoint } from "@wrs/schemas/scan";
import { expect, test } from "vitest";
import { refusalOf, seen, startEditing } from "./helpers/editing";

const { shelves, call, must, shopperSees } = await startEditing();

const facts = (name: string) => ({ name, producer: "Test Estate", style: "red" }) as const;
const sheetOf = (id: string) => must(familySheetEndpoint, { params: { id } });
const scan = (code: string) => must(scanEndpoint, { query: { code, province: "BC" } });

test("a new wine is found by its barcode in any spelling, and each year is added once", async () => {
  const body = { ...facts("Côte Ridge"), vintage: 2019, barcode: "04252614" };
  const { id } = await must(families.add, { body });
  expect(await scan("042100005264")).toMatchObject({ wine: { id } });
  expect(await refusalOf(call(families.add, { body }))).toBe("conflict: name");

  const addYear = () => call(addVintageEndpoint, { params: { id }, body: { vintage: 2021 } });
  expect(await refusalOf(addYear())).toBe("accepted");
  expect(await refusalOf(addYear())).toBe("conflict: vintage");
  for (const q of ["cote rid", "42100005264"])
    expect((await must(families.list, { query: { q } })).items).toMatchObject([
      { id, years: ["2021", "2019"] },
    ]);
  expect((await must(wineChoicesEndpoint, { query: { q: "ridge 2019" } })).items[0].id).toBe(id);
});

test("another wine's barcode is shared only on purpose", async () => {
  const barcode = "9520000000059";
  await shelves.wine("First Holder", {}, `0${barcode}`);
  const { uuid: wineId } = await shelves.wine("Second Holder");
  const link = (share: boolean) => call(linkBarcodeEndpoint, { body: { wineId, barcode, share } });
  expect(await refusalOf(link(false))).toBe("conflict: barcode");
  await link(true);
  expect((await scan(barcode)).result).toBe("choose");
  expect((await sheetOf(wineId)).barcodes[0].alsoOn[0].title).toContain("First Holder");
  await must(unlinkBarcodeEndpoint, { params: { id: wineId, gtin: `0${barcode}` } });
  expect((await scan(barcode)).result).toBe("found");
});

test("a renamed wine answers to its old name, and can't take another's", async () => {
  const wine = await shelves.wine("Misspelt");
  await shelves.wine("Taken");
  const rename = async (name: string) =>
    refusalOf(call(families.save, { ...seen(await sheetOf(wine.uuid)), body: facts(name) }));
  expect(await rename("taken")).toBe("conflict: name");
  for (const name of ["Mended", "Misspelt", "Mended"]) expect(await rename(name)).toBe("accepted");
  expect((await shelves.wine("Misspelt")).id).toBe(wine.id);
  expect((await shopperSees(wine.uuid)).name).toBe("Mended");
});

test("a wine is not deleted while it has a review", async () => {
  const reviewed = await shelves.wine("CollectionQueries", { vintage: 2018 });
  const mistake = await shelves.wine("CollectionQueries", { vintage: 2081 });
  await shelves.review(reviewed, 90);
  const remove = (id: string) => refusalOf(call(removeVintageEndpoint, { params: { id } }));
  expect(await remove(reviewed.uuid)).toBe("conflict");
  expect(await remove(mistake.uuid)).toBe("accepted");
  const family = seen(await sheetOf(reviewed.uuid));
  expect(await refusalOf(call(families.remove, family))).toBe("conflict");
});

test("tables come in pages, and a curated list refuses an eleventh wine", async () => {
  for (let n = 0; n <= ROWS_PER_PAGE; n++) await must(families.add, { body: facts(`Paged ${n}`) });
  const first = await must(families.list, { query: { q: "paged" } });
  const second = await must(families.list, { query: { q: "paged", cursor: first.nextCursor! } });
  const ids = [...first.items, ...second.items].map(({ id }) => id);
  expect([new Set(ids).size, second.nextCursor]).toEqual([ROWS_PER_PAGE + 1, null]);

  const addList = (wineIds: string[]) =>
    refusalOf(call(curatedCollection.add, { body: { kind: "occasion", title: "Ten", wineIds } }));
  expect(await addList(ids.slice(0, 11))).toBe("invalid: wineIds");
  const ten = ids.slice(0, 10).reverse();
  expect(await addList(ten)).toBe("accepted");
  const { items } = await must(curatedCollection.list, { query: {} });
  expect(items[0].wines.map(({ id }) => id)).toEqual(ten);
});

test("a pairing reaches shoppers at once, and a typed % is only a character", async () => {
  const { uuid } = await shelves.wine("Paired", { grape: "Testgrape" });
  await shopperSees(uuid);
  const dish = "100% beef pie";
  await must(pairingCollection.add, {
    body: { style: "red", grape: "Testgrape", dish, note: "Rich." },
  });
  expect((await shopperSees(uuid)).pairings[0].dish).toBe(dish);
  expect((await must(pairingCollection.list, { query: { q: "%" } })).items).toMatchObject([
    { dish },
  ]);
});
