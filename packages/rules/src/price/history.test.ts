import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays } from "../days";
import { judgePrice } from "./good-price";
import { priceTimeline } from "./history";

const TODAY = "2027-01-20";

test("a timeline gives every day the price of the last terms seen by then", () => {
  const day = fc.nat(24).map((days) => addDays("2027-01-01", days));
  const cents = fc.integer({ min: 1, max: 4 });
  const sighting = fc.record({
    seenOn: day,
    priceCents: cents,
    saleCents: fc.option(cents),
    validFrom: fc.option(day),
    validTo: fc.option(fc.oneof(day, fc.constant("9999-12-31"))),
  });
  const sightings = fc
    .uniqueArray(sighting, { selector: ({ seenOn }) => seenOn, maxLength: 5 })
    .map((seen) => seen.sort((a, b) => a.seenOn.localeCompare(b.seenOn)));
  fc.assert(
    fc.property(sightings, (seen) => {
      const points = priceTimeline(seen, TODAY);
      expect(points.every(({ day }, at) => day <= TODAY && day > (points[at - 1]?.day ?? ""))).toBe(
        true,
      );
      for (let day = "2027-01-01"; day <= TODAY; day = addDays(day, 1)) {
        const terms = seen.findLast(({ seenOn }) => seenOn <= day);
        const running = terms && (terms.validFrom ?? day) <= day && day <= (terms.validTo ?? day);
        expect(points.findLast((point) => point.day <= day)?.cents).toBe(
          terms && Math.min(terms.priceCents, (running && terms.saleCents) || Infinity),
        );
      }
    }),
    { seed: 15, numRuns: 300 },
  );
});

test.each([
  ["2027-01-01 30, 2027-01-15 25", undefined],
  ["2026-12-01 30, 2027-01-01 30", "Its usual price, unchanged since December"],
  ["2025-03-01 30, 2027-01-01 30", "Its usual price, unchanged since March 2025"],
  ["2026-12-01 30, 2027-01-01 32", "Up $2.00 since December"],
  ["2026-12-01 30, 2027-01-01 28", "The lowest price that we have seen since December"],
  [
    "2026-09-01 30, 2026-12-20 20 sale, 2026-12-23 30",
    "Its usual price, though it has been $20.00",
  ],
  ["2026-06-01 20 sale, 2026-06-09 30, 2027-01-15 25 sale", "$5.00 below its usual price"],
  ["2025-06-01 30, 2026-09-01 33", "$3.00 above its usual price"],
])("the history %s is judged %j", (history, text) => {
  const points = history.split(", ").map((point) => {
    const [day, dollars, sale] = point.split(" ");
    return { day, cents: Number(dollars) * 100, sale: !!sale };
  });
  expect(judgePrice(points, TODAY)?.text).toBe(text);
});
