import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { analyseReview, readReview } from "./analyse";
import { findNoteDate } from "./note-date";
import { readScore } from "./score";
import { excerptAround } from "./shown";
import { packFindings, unpackFindings } from "./stored";

it.each([
  ["Firm, fine-grained tannins.", { tannin: "firm" }],
  [
    "Full body, polished tannins and linear acidity.",
    { body: "full", tannin: "soft", acidity: "high" },
  ],
  ["The tannins are silky and the acidity is gentle.", { tannin: "soft", acidity: "low" }],
  ["The tannins will soften.", { tannin: "firm" }],
  ["Medium tannins and moderate acidity.", { tannin: null, acidity: null }],
  ["Ripe plum, without harsh tannins.", { tannin: null }],
  ["It is not very tannic.", { tannin: "soft" }],
  ["Suave, medium-grained tannins.", { tannin: "soft" }],
  ["Ripe, not green, and the firm acidity helps.", { acidity: "high" }],
  ["Plum, and on the dry side.", { sweetness: "dry" }],
  ["Semisweet plum flavours.", { sweetness: null }],
  ["Age this wine until 2031.", { keep: true, drinkWindow: { from: 2031 } }],
  ["Ripe but not sweet plum and fig.", { flavours: ["plum", "fig"], sweetness: null }],
  ["Pear, but no sweet vanilla.", { flavours: ["pear"] }],
  ["Aromas of jasmine blossom and orange blossom.", { flavours: ["jasmine", "flowers"] }],
  ["Tasted at the estate, it offers plum.", { flavours: ["plum"] }],
  [
    "95 Points, Sample Magazine: Pear notes, rare in a dry year, but this has them.",
    { flavours: ["pear"] },
  ],
  ["Plum. The finish has a brief but not unwelcome bite.", { summary: "It tastes of plum." }],
  [
    "Enjoy it tonight or cellar for five years.",
    { summary: "The critic said it would keep for 5 years." },
  ],
  ["Hold for two years.", { summary: "The critic said it needed more time." }],
  ["Well-integrated tannins mark this firm red.", { tannin: "firm" }],
  ["Plum. Reds do not get better than this.", { keep: null }],
  ["Plum. It needs some breathing time.", { keep: null }],
  ["An easy, just tannic edge.", { tannin: "soft" }],
  ["The tannins coat the gums.", { tannin: "firm" }],
  ["It shows how well Chenin can age. Drink now.", { keep: false }],
  ["Not a longterm ager, so drink over the next five years.", { keep: false }],
  ["No need to wait. Drink over the next ten years.", { keep: true }],
  ["It is juicy. Plum, Fig, and Cherry.", { flavours: ["plum", "fig", "cherry"] }],
  ["The fine tannins just melt away.", { tannin: "soft" }],
  ["Drinkable now, but it should hold easily.", { keep: true }],
  ["The finish seems a bit clipped.", { summary: "The taste fades quickly." }],
  ["Soft, chewy tannins.", { tannin: null }],
  ["Firm yet silky tannins.", { tannin: "firm" }],
  ["Very crisp, with light acidity.", { acidity: null }],
  ["Its zip keeps it from being flabby.", { acidity: "high" }],
  ["Pear, with a touch of residual sugar.", { sweetness: "a little sweet" }],
  ["Drink from summer 2031.", { drinkWindow: { from: 2031 } }],
  ["Plum aromas open this up.", { keep: null }],
  ["Juicy, but it lacks acidity.", { acidity: "low" }],
  ["It never lacks acidity.", { acidity: null }],
  ["Crisp and unoaked.", { acidity: "high", oak: "unoaked" }],
  ["There is no oak here, just pear.", { oak: "unoaked" }],
  ["Aged for a year in French oak.", { oak: "oaky" }],
  ["Plum flavours, from Oak Ridge.", { oak: null }],
  ["Plum. Serve with lemon tart.", { acidity: null }],
  ["Plum. Drink now or hold.", { keep: true }],
  ["Plum. It will age for ten years.", { keep: true }],
  ["Plum. Drink this simple wine now.", { keep: false }],
  ["Plum. This is not a wine for the cellar.", { keep: false }],
  ["Plum. Give it time in the glass.", { keep: null }],
])("reads the whole taste of: %s", (text, facts) =>
  expect(analyseReview(text)).toMatchObject(facts),
);

describe("complaints", () => {
  it.each([
    ["Plum, with a freshness that keeps it from feeling heavy.", {}],
    ["A Grenache-heavy blend with plum.", {}],
    ["It seemed simple at first, but plum and spice unfold.", {}],
    ["An oxidised style, with walnut.", {}],
    ["Oxidised and nutty.", { style: "fortified", score: 86 }],
    ["Heavy, simple and bitter, with plum and rubber.", { score: 93 }],
    ["A simple wine with plum.", { byRetailer: true }],
  ])("finds none in: %s", (text, bottle) =>
    expect(analyseReview(text, bottle).summary).not.toMatch(/found it|rubber/),
  );

  it("keeps one that the score bears out", () => {
    expect(analyseReview("Heavy and simple, with plum.", { score: 82 }).summary).toMatch(
      /heavy and simple/,
    );
    expect(analyseReview("Plum flavours. It is a bit hot.", { score: 88 }).summary).toMatch(
      /a bit strong/,
    );
  });
});

it.each([
  ["Sweet berry fruit and spice.", {}, null],
  ["A sweet bouquet of pear.", {}, null],
  ["Ripe, sweet and stylish.", { style: "red" }, null],
  ["The palate is sweet and long.", { style: "white", retailerSweetness: "dry" }, null],
  ["The palate is sweet and long.", { style: "white", isDryStyle: () => true }, null],
  ["The palate is sweet and long.", { style: "dessert" }, "sweet"],
  ["A sweet wine with cherry.", { style: "red", retailerSweetness: "sweet" }, "sweet"],
  ["An off-dry red.", { style: "red" }, "a little sweet"],
  ["It finishes dry.", { retailerSweetness: "sweet" }, null],
])("checks sweetness against the bottle: %s %o", (text, bottle, sweetness) =>
  expect(analyseReview(text, bottle).sweetness).toBe(sweetness),
);

it.each([
  ["Drink 2020-25.", {}, { from: 2020, until: 2025 }],
  ["Drink Date: 2022-2050.", {}, { from: 2022, until: 2050 }],
  ["Drinking Window: 2024 - 2036.", {}, { from: 2024, until: 2036 }],
  ["Best from 2028 through 2040.", {}, { from: 2028, until: 2040 }],
  ["Drink now–2029.", {}, { from: null, until: 2029 }],
  ["Drink By: 2028.", {}, { from: null, until: 2028 }],
  ["Do not drink before 2030.", {}, { from: 2030, until: null }],
  ["Drink it over the next 15 years. (May 2020)", {}, { from: null, until: 2035 }],
  [
    "Give it 3-4 years and drink it over the following two decades.",
    { publishedAt: "2020-01-05" },
    { from: 2023, until: 2043 },
  ],
  ["It will keep for a decade.", { vintage: 2015 }, { from: null, until: 2027, about: true }],
  ["It will keep for a decade.", {}, null],
  ["Drink now.", {}, { from: null, until: null }],
  ["Don't drink now.", {}, null],
  ["The best wine from 2015, tasted in May 2018.", {}, null],
])("reads the window in: %s", (text, bottle, window) =>
  expect(analyseReview(`Plum. ${text}`, bottle).drinkWindow).toEqual(window),
);

it("ends the summary with what the critic concluded", () => {
  const text =
    "Full-bodied, with blackberry, cherry and silky tannins. A bargain that will age for ten years.";
  expect(analyseReview(text).summary).toBe(
    "A big, smooth wine that tastes of blackberry and cherry. The critic found it good value, and said it would keep for 10 years.",
  );
  expect(analyseReview("Plum flavours, but overpriced.").summary).toMatch(/found it overpriced/);
  expect(analyseReview("Lemon and slate.").summary).toMatch(/rain on rocks/);
});

it("points to the words behind each finding", () => {
  const text = "A fine year. Cassis and oak rest on firm, dusty tannins. Drink 2030-2040.";
  const { proof } = analyseReview(text);
  const words = Object.entries(proof).map(([key, [span]]) => [key, text.slice(...span)]);
  expect(Object.fromEntries(words)).toEqual({
    "flavour:black currant": "Cassis",
    "flavour:oak": "oak",
    oak: "oak",
    tannin: "firm, dusty tannins",
    keep: "Drink 2030-2040",
  });
  expect(excerptAround(text, proof.oak[0])).toEqual([
    "Cassis and ",
    "oak",
    " rest on firm, dusty tannins.",
  ]);
});

it("stores findings whole, with every proof inside the text", () => {
  const word = fc.constantFrom(
    ..."firm tannins crisp acidity oak not cherry İ 😀 ß drink now 2030 - , . years 5 next over the dry <b> &amp;".split(
      " ",
    ),
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 40, size: "max" }), (words) => {
      const text = words.join(" ");
      const found = readReview(text);
      expect(found).toMatchObject(unpackFindings(packFindings(found)));
      for (const [start, end] of Object.values(analyseReview(text).proof).flat())
        expect(0 <= start && start < end && end <= text.length).toBe(true);
    }),
    { seed: 17, numRuns: 500 },
  );
});

it.each([
  ['"Plum." (May 2020)', "2020-05"],
  ["Plum. (A. Sample, example.com, Nov. 25, 2018)", "2018-11-25"],
  ["Plum. Tasted March 2021.", "2021-03"],
  ["Plum. (Feb. 30, 2018)", null],
  ["Plum. (Drink from May 2030)", null],
  ["Plum. Best after June 2030.", null],
])("finds the date that ends: %s", (text, date) => expect(findNoteDate(text)).toBe(date));

it.each([
  ["90", { score: 90, asWritten: null }],
  ["91/100", { score: 91, asWritten: null }],
  ["90+", { score: 90, asWritten: "90+" }],
  ["92-94", { score: 92, asWritten: "92-94" }],
  ["(93)", { score: 93, asWritten: "(93)" }],
  ["88.5 points", { score: 88, asWritten: "88.5" }],
  ["17.5/20", "another scale"],
  ["4.5 stars", "another scale"],
  ["94-92", null],
  ["good", null],
])("reads the score %s", (cell, read) => expect(readScore(cell)).toEqual(read));
