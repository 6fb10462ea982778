import type { Price } from "@wrs/schemas/price";
import type { RetailerRules } from "@wrs/schemas/retailer-rules";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { addDays } from "../days";
import { priceAt } from "./ageing";
import { formatCents, parseCents } from "./money";
import { offerOn } from "./offer";
import { pickListing, type Candidate } from "./pick";
import { centsPerStandardBottle, describeSize } from "./size";
import { taxCents, tillChargesOf } from "./till";
import { describeOtherYearPrice } from "./wording";

fc.configureGlobal({ seed: 952 });

describe("money", () => {
  test.each([
    ["6,85", 685],
    ["19,95 $", 1995],
    ["$1,299.95", 129995],
    ["1 299,95 $", 129995],
    ["19.99", 1999],
    ["20", 2000],
    ["1,299", null],
    ["-5", null],
    ["", null],
  ])("%j is %j cents", (text, cents) => expect(parseCents(text)).toBe(cents));

  test("reads back what it prints", () => {
    fc.assert(
      fc.property(fc.nat(100_000_000), (cents) => parseCents(formatCents(cents)) === cents),
    );
  });
});

describe("an offer", () => {
  const day = fc.nat(12).map((days) => addDays("2027-01-01", days));
  const terms = fc.record({
    priceCents: fc.integer({ min: 1, max: 5 }),
    saleCents: fc.option(fc.integer({ min: 1, max: 5 })),
    bonusPoints: fc.option(fc.nat(2)),
    validFrom: fc.option(day),
    validTo: fc.option(day),
    priceEndsOn: fc.option(day),
  });

  test("is a sale exactly when it is below the regular price", () => {
    fc.assert(
      fc.property(terms, day, (listing, today) => {
        const offer = offerOn(listing, today);
        fc.pre(offer !== null);
        expect(offer.shownCents).toBeLessThanOrEqual(listing.priceCents);
        expect(offer.onSale).toBe(offer.shownCents < listing.priceCents);
      }),
    );
  });

  test("ends in a stored price at its instant, and the till follows", () => {
    const offerEndsAt = "2027-02-01T07:00:00.000Z";
    const tillCharges = { taxes: [{ name: "GST", percent: 5 }], depositCents: 10 };
    const stored = {
      shownCents: 1000,
      regularCents: 2000,
      onSale: true,
      bonusPoints: 5,
      offerEndsAt,
      tillCharges,
    } as Price;
    expect(priceAt(stored, Date.parse(offerEndsAt) - 1)).toBe(stored);
    expect(priceAt(stored, Date.parse(offerEndsAt))).toMatchObject({
      shownCents: 2000,
      onSale: false,
      bonusPoints: null,
      tillCents: 2110,
    });
  });
});

test("the price rule ranks by barcode, standard bottle, board, date and amount, in any order", () => {
  const plain = {
    gtin: null,
    otherGtins: null,
    retailerId: 1,
    priceCents: 9999,
    sizeMl: 750,
    pack: 1,
    board: 0,
    seenOn: "2027-01-01",
  };
  const bestFirst: Candidate[] = [
    { ...plain, shownCents: 9000, gtin: "09521000001015", sizeMl: 1500 },
    { ...plain, shownCents: 8000, board: 1 },
    { ...plain, shownCents: 7000, seenOn: "2027-01-02" },
    { ...plain, shownCents: 5000 },
    { ...plain, shownCents: 6000 },
    { ...plain, shownCents: 1000, board: 1, pack: 6 },
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(bestFirst), (listings) => {
      expect(pickListing(listings, { gtin: "09521000001015" })).toBe(
        bestFirst.find((each) => listings.includes(each)),
      );
    }),
  );
});

describe("the till", () => {
  const rules: RetailerRules = {
    timeZone: "America/Toronto",
    programme: null,
    taxes: [],
    deposits: [
      { fromMl: 0, cents: 10 },
      { fromMl: 631, cents: 20 },
    ],
    includesTax: false,
    includesDeposit: false,
    confirmed: true,
  };

  test.each([
    [630, 1, 10],
    [750, 1, 20],
    [200, 4, 40],
    [null, 1, undefined],
  ])("the deposit on %s mL by %i is %s", (sizeMl, pack, cents) => {
    expect(tillChargesOf(rules, { sizeMl, pack })?.depositCents).toBe(cents);
  });

  test("half a cent of tax rounds up", () => expect(taxCents(2000, 9.975)).toBe(200));
});

test("sizes and other years are named for what they are", () => {
  expect(describeSize({ sizeMl: 1500, pack: 1 })).toBe("1.5 L");
  expect(describeSize({ sizeMl: 200, pack: 4 })).toBe("4 × 200 mL");
  expect(centsPerStandardBottle(4000, { sizeMl: 200, pack: 4 })).toBe(3750);
  expect(describeOtherYearPrice({ vintage: 2022, nonVintage: false }, 2699)).toBe(
    "The 2022 is $26.99",
  );
  expect(describeOtherYearPrice({ vintage: null, nonVintage: false }, 2099)).toBe(
    "Listed without a year at $20.99",
  );
});
