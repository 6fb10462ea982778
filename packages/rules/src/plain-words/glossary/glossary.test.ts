import fc from "fast-check";
import { expect, it } from "vitest";
import { checkPlainLanguage } from "../check";
import { splitText } from "../shown";
import { readReview, termsOf } from "../analyse";
import { tokenise } from "../tokens";
import { findTerms } from "./find-terms";
import { GLOSSARY } from "./terms";

const marked = (text) => findTerms(tokenise(text)).map(({ start, end }) => text.slice(start, end));

it("has at least 300 terms, each findable and explained in one short sentence", () => {
  expect(GLOSSARY.length).toBeGreaterThanOrEqual(300);
  for (const term of GLOSSARY) {
    expect(findTerms(tokenise(term.name))[0]?.term).toBe(term);
    expect(term.meaning).toMatch(/^[A-Z][^.]+\.$/);
    expect(term.meaning.split(" ").length).toBeLessThanOrEqual(20);
    expect(checkPlainLanguage(term.plainer ?? "")).toEqual([]);
  }
});

it.each([
  ["Firm tannins, a tart edge and long legs.", ["Firm", "tannins", "tart", "legs"]],
  ["A full bodied cuvee from Brett with a cherry finish.", ["full bodied", "cuvee", "finish"]],
  ["Like lemon tart; try it with crab legs, leg of lamb or chocolate mousse.", []],
  ["Green apple for a hot summer day, all year round. Finish the bottle.", []],
])("marks terms only in their wine sense: %s", (text, terms) =>
  expect(marked(text)).toEqual(terms),
);

it("cuts a review at its terms without changing a character", () => {
  const piece = fc.oneof(
    fc.constantFrom(" the ", " is ", "tannins", " mid-palate", "élevage", "<i>"),
    fc.string({ unit: "binary" }),
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const text = pieces.join("");
      const terms = termsOf(readReview(text), text);
      expect(
        splitText(text, terms, [])
          .map(({ words }) => words)
          .join(""),
      ).toBe(text);
    }),
    { seed: 4 },
  );
});

it("stops unexplained jargon once a term, with plainer words", () => {
  expect(checkPlainLanguage("It is tannic, very tannic.")).toMatchObject([
    { kind: "jargon", excerpt: "tannic", suggestion: "mouth-drying" },
  ]);
});

it.each([
  "It is tannic (it dries your mouth). Tannic wines suit steak.",
  "It has a drying feel, called tannin.",
  "A crisp, dry white for lemon tart or crab legs.",
  `${"word ".repeat(24)}end. ${"word ".repeat(24)}end.`,
])("passes plain or explained writing: %s", (text) => expect(checkPlainLanguage(text)).toEqual([]));

it("stops a sentence of 26 words", () => {
  expect(checkPlainLanguage(`${"word ".repeat(25)}end.`)).toMatchObject([
    { kind: "long-sentence" },
  ]);
});
