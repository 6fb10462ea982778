import { NEW_ENTRY } from "@wrs/schemas/cellar";
import { WINE_STYLES } from "@wrs/schemas/style";
import fc from "fast-check";
import { afterEach, expect, test, vi } from "vitest";
import { cellarTotals, changedFields, entryFormSchema, entryFormValues } from "./entries";
import { draftEdit, EMPTY_DRAFT, shownValues, withStep, withTyped } from "./entry-draft";
import { inListOrder } from "./list-order";
import { dayOfLocalDate, localDateOfDay } from "./picked-day";

const SEEDED = { seed: 6 };
afterEach(() => vi.unstubAllEnvs());

test("totals count past purchases as entries, and leave unpriced bottles out of the value", () => {
  expect(
    cellarTotals([
      { quantity: 2, pricePaidCents: 1995 },
      { quantity: 0, pricePaidCents: 5000 },
      { quantity: 3, pricePaidCents: null },
    ]),
  ).toEqual({ entries: 3, bottles: 5, valueCents: 3990, unpriced: 3 });
});

test.each([
  ["19,95 $", 1995],
  ["$1,299.95", 129_995],
  [" ", null],
  ["1,299", undefined],
  ["-5", undefined],
])("the form reads the price %j as %j", (pricePaidCents, cents) => {
  const { data } = entryFormSchema.safeParse({ ...entryFormValues(NEW_ENTRY), pricePaidCents });
  expect(data?.pricePaidCents).toBe(cents);
});

test("opening and saving a form changes nothing", () => {
  const fields = fc.record({
    pricePaidCents: fc.option(fc.nat(100_000_000)),
    bottleYear: fc.option(fc.integer({ min: 1800, max: 2026 })),
    notes: fc.string(),
  });
  fc.assert(
    fc.property(fields, (some) => {
      const entry = { ...NEW_ENTRY, ...some };
      expect(changedFields(entry, entryFormSchema.parse(entryFormValues(entry)))).toEqual({});
    }),
    SEEDED,
  );
});

const TODAY = "2027-01-06";

test("an open form follows the entry, steps from its newest count and keeps a note that it hid", () => {
  const opened = { ...NEW_ENTRY, quantity: 12, notes: "first" };
  const newer = { ...opened, quantity: 24, notes: "newer", myRating: 4 };
  const draft = withTyped(withStep(EMPTY_DRAFT, opened, 11), opened, { notes: "first, and more" });
  expect(shownValues(draft, newer)).toMatchObject({ quantity: "23", myRating: 4 });
  expect(draftEdit(draft, newer, TODAY).edit).toEqual({
    quantity: 23,
    steppedFrom: 24,
    notes: "first, and more",
    keepNote: "newer",
  });
  expect(shownValues(withTyped(draft, opened, { notes: "first" }), newer).notes).toBe("newer");
});

test.each([
  ...["1.5", "1,5", "-1", "1e2", "1000", ""].map((text) => ["quantity", text]),
  ["purchasedOn", "2027-01-07"],
  ["bottleYear", "2099"],
])("the form refuses the %s %j", (field, text) => {
  const draft = withTyped(EMPTY_DRAFT, NEW_ENTRY, { [field]: text });
  expect(draftEdit(draft, NEW_ENTRY, TODAY)).toEqual({ errors: { [field]: expect.any(String) } });
});

test("sorting by price puts unpriced wines last", () => {
  const wine = fc.record({
    name: fc.string(),
    region: fc.string(),
    country: fc.string(),
    style: fc.constantFrom(...WINE_STYLES),
    price: fc.option(fc.record({ shownCents: fc.nat(5000) })),
  });
  fc.assert(
    fc.property(fc.array(fc.record({ wine })), (items) => {
      const centsOf = (rows) => rows.map((row) => row.wine.price?.shownCents ?? 9999);
      expect(centsOf(inListOrder(items, "price"))).toEqual(centsOf(items).sort((a, b) => a - b));
    }),
    SEEDED,
  );
});

test("lists sort by region, then country where there is none, and by style", () => {
  const items = [
    { name: "a", region: "", country: "", style: "rosé" },
    { name: "b", region: "Rioja", country: "Spain", style: "white" },
    { name: "c", region: "", country: "Chile", style: "fortified" },
    { name: "d", region: "Émilie", country: "Italy", style: "red" },
  ].map((wine) => ({ wine: { ...wine, price: null } }));
  const names = (order) => inListOrder(items, order).map(({ wine }) => wine.name);
  expect([names("region").join(""), names("style").join("")]).toEqual(["cdba", "dbac"]);
});

test("21:00 on 6 January in Toronto is 6 January everywhere", () => {
  vi.stubEnv("TZ", "America/Toronto");
  const day = dayOfLocalDate(new Date("2027-01-07T02:00:00Z"));
  expect(day).toBe("2027-01-06");
  for (const zone of ["America/Vancouver", "America/St_Johns", "Pacific/Auckland"]) {
    vi.stubEnv("TZ", zone);
    expect([localDateOfDay(day).getDate(), dayOfLocalDate(localDateOfDay(day))]).toEqual([6, day]);
  }
});
