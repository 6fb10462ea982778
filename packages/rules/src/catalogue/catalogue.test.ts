import fc from "fast-check";
import { expect, test } from "vitest";
import { familyKeyOf } from "./family-key";
import { titleCase } from "./readable-name";
import { describeVintage, nearestVintage, vintageFactsOf, vintageKeyOf } from "./vintage";
import { differByOneLetter } from "./words";

const keyOf = (producer: string, name: string) => familyKeyOf({ producer, name, style: "white" });

test("a family is blind to case, accents, punctuation and where the producer is written", () => {
  expect(keyOf("Château d'Œuf", "Cuvée No. 1")).toBe(keyOf("", "CHATEAU DOEUF - CUVEE NO 1"));
  expect(keyOf("Slow Heron", "Slow Heron Riesling")).toBe(keyOf("Slow Heron", "Riesling"));
});

test("a near name or another colour is another family", () => {
  expect(keyOf("Weingut", "Auslese")).not.toBe(keyOf("Weingut", "Spätlese"));
  expect(keyOf("A", "B")).not.toBe(familyKeyOf({ producer: "A", name: "B", style: "red" }));
});

test("capitals get back only the accents that a word always has", () => {
  expect(titleCase("CHATEAU TEST PRIVATE SELECTION RESERVE")).toBe(
    "Château Test Private Selection Reserve",
  );
});

test("two words differ by one letter just when one edit makes one the other", () => {
  const word = fc.string({ unit: fc.constantFrom(..."ab"), maxLength: 5 });
  const editsOf = (text) =>
    [...`${text} `].flatMap((_, at) => {
      const [head, tail] = [text.slice(0, at), text.slice(at)];
      const swapped = head + tail.charAt(1) + tail.charAt(0) + tail.slice(2);
      return ["", "a", "b"].flatMap((letter) => [
        head + letter + tail,
        head + letter + tail.slice(1),
        swapped,
      ]);
    });
  fc.assert(
    fc.property(
      word,
      word,
      (a, b) => differByOneLetter(a, b) === (a !== b && editsOf(a).includes(b)),
    ),
    { seed: 19, numRuns: 1000 },
  );
});

test("a vintage key keeps non-vintage and not stated apart", () => {
  const key = fc.oneof(fc.constantFrom(-1, 0), fc.integer({ min: 1800, max: 2100 }));
  fc.assert(
    fc.property(key, (each) => vintageKeyOf(vintageFactsOf(each)) === each),
    { seed: 952 },
  );
  expect([-1, 0].map(vintageFactsOf).map(describeVintage)).toEqual([
    "Non-vintage",
    "Year not stated",
  ]);
});

test.each([
  [2020, [2015, 2019, 2023], 2019],
  [2020, [2019, 2021], 2021],
  [2020, [0, 1990], 1990],
  [0, [2015, 2019], 2019],
  [2020, [], undefined],
])("nearest to %i among %j is %s", (year, years, nearest) => {
  const others = years.map((vintageKey) => ({ vintageKey }));
  expect(nearestVintage(year, others)?.vintageKey).toBe(nearest);
});
