import fc from "fast-check";
import { expect, it } from "vitest";
import { CandidateIndex } from "./candidates";
import { compareWines } from "./compare";
import { markDifferences } from "./differing-words";
import { familyFactsOf } from "./family-facts";
import { namingKeyOf } from "./family-key";
import { Joiner } from "./join";
import { readWine } from "./read-wine";

const SEEDED = { seed: 14, numRuns: 300 };
const maybe = (...words) => fc.constantFrom("", ...words);
const description = fc.record({
  name: fc
    .tuple(
      maybe("Château", "Domaine"),
      fc.constantFrom("Larch", "Larch Road", "Fenwold"),
      maybe("Summit", "Bin 7", "Bin 9"),
      maybe("Reserve", "Old Vines"),
      maybe("Merlot", "Shiraz", "Syrah", "Pauillac"),
    )
    .map((words) => words.filter(Boolean).join(" ")),
  producer: maybe("Larch Road Wines", "Fenwold"),
  style: fc.constantFrom("red", "white", null),
  country: maybe("France", "Chile"),
  region: fc.constant(""),
  grape: fc.constant(null),
  centsPerLitre: fc.constantFrom(null, 2000, 2400, 9000),
});
const compare = (a, b) => compareWines(readWine(a), readWine(b));

it("is sure of a description against itself, and gives one verdict either way round", () => {
  fc.assert(
    fc.property(description, description, (a, b) => {
      expect(compare(a, a).verdict).toBe("sure");
      expect(compare(a, b)).toEqual(compare(b, a));
    }),
    SEEDED,
  );
});

it("is blind to case and accents, and never sure of another tier", () => {
  fc.assert(
    fc.property(description, (wine) => {
      expect(
        compare(wine, { ...wine, name: wine.name.replace("â", "a").toUpperCase() }).doubt,
      ).toBe(0);
      expect(compare(wine, { ...wine, name: `${wine.name} Auslese` }).verdict).not.toBe("sure");
    }),
    SEEDED,
  );
});

it("says why, and lets prices settle what the words leave open", () => {
  const priced = (name, centsPerLitre) => ({ name, centsPerLitre, style: "red" });
  const long = priced("Casa Testardo Fenwold Hill Merlot", 2000);
  expect(compare(long, priced("Fenwold Hill Merlot", 2200))).toMatchObject({
    verdict: "sure",
    reason: expect.stringContaining("testardo"),
  });
  expect(compare(long, priced("Fenwold Hill Merlot", 9000)).verdict).toBe("likely");
  expect(compare(long, { ...long, style: "white" })).toMatchObject({
    verdict: "not",
    reason: "Another colour or style",
  });
});

function planOf(wines) {
  const index = new CandidateIndex();
  const namings = wines.map((wine, id) => ({
    source: 1,
    ...wine,
    id,
    familyId: null,
    namingKey: namingKeyOf(wine),
  }));
  for (const { id, namingKey } of namings) index.add(id, namingKey);
  return new Joiner(index, namings).plan();
}

it("tells an editor when only a rival keeps two names apart", () => {
  const merlot = { name: "Fenwold Merlot", producer: "", style: "red" };
  const { groups, likely } = planOf([
    { ...merlot, country: "Chile" },
    { ...merlot, country: "France" },
    { ...merlot, country: "", source: 2 },
  ]);
  expect(groups).toHaveLength(3);
  expect(likely).toMatchObject(
    Array(2).fill({ confidence: 75, reason: "Another wine fits as well" }),
  );
});

it("groups and names a file's wines the same in any order of rows", () => {
  function familiesOf(wines) {
    return planOf(wines)
      .groups.map(({ fresh }) =>
        JSON.stringify([familyFactsOf(fresh), fresh.map(({ namingKey }) => namingKey).sort()]),
      )
      .sort();
  }
  const file = fc.uniqueArray(description, { selector: namingKeyOf, maxLength: 10 });
  fc.assert(
    fc.property(
      file,
      (wines) => void expect(familiesOf(wines.toReversed())).toEqual(familiesOf(wines)),
    ),
    { ...SEEDED, numRuns: 100 },
  );
});

it("marks the words that the other name lacks under any spelling", () => {
  const name = "Ch. Test St. Hubert Reserve Shiraz";
  const parts = markDifferences(name, "CHATEAU TEST SAINT HUBERT SYRAH");
  expect(parts.map(({ text }) => text).join("")).toBe(name);
  expect(parts.filter(({ differs }) => differs).map(({ text }) => text)).toEqual(["Reserve"]);
});
