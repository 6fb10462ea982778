import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { analyseReview, readReview } from "./analyse";
import { findTerms } from "./glossary/find-terms";
import { itemsOf, rowsOf } from "./table";
import { tokenise } from "./tokens";
import { CUES } from "./vocabulary/cues";
import { FRUIT_FAMILIES, ODD_FLAVOURS, OTHER_FAMILIES } from "./vocabulary/flavours";
import { TRAITS } from "./vocabulary/traits";

describe("flavours", () => {
  it.each([
    ["There is no oak here, just lemon and green apple.", "lemon, green apple"],
    ["Not a trace of vanilla, butter or toast, only citrus.", "citrus"],
    ["Vanilla and oak are absent; instead you get pear.", "pear"],
    ["You won't find any oak in this lemony white.", "lemon"],
    ["Vanilla? Not a bit. Pure lemon.", "lemon"],
    ["Without the usual oak, the pear shines.", "pear"],
    ["Oak-free, with lime.", "lime"],
    ["Plum flavours. Serve with lemon chicken.", "plum"],
    ["Apricot. Apple pie would be a perfect match.", "apricot"],
    ["Lime aromas. Great with grilled peaches and honey.", "lime"],
    ["A wine for chocolate cake. Plum flavours.", "plum"],
    ["Cherry red in colour, with plum and pepper flavours.", "plum, pepper"],
    ["A pale lemon colour. Peach on the nose.", "peach"],
    ["Unlike the oaky 2015, this is lemony.", "lemon"],
    ["The Reserve tastes of honey. This one has lime.", "lime"],
    ["Cherry Hill Vineyard's red shows plum and smoke.", "plum, smoke"],
    ["Winemaker Rose Berry made this Merlot with plum notes.", "plum"],
    ["Grown among olive trees and lavender, this has cassis flavours.", "black currant"],
    ["92 Points, Sample Weekly. Free chocolate with purchase. Plum and cedar.", "plum, cedar"],
    ["This will develop truffle with age. Now it shows cherry.", "cherry"],
    ["Orange blossom, pineapple and apple aromas.", "flowers, pineapple, apple"],
    ["This rosé has citrus and lemon flavours.", "citrus, lemon"],
    ["Fermented with chosen yeast, it has pear flavours.", "pear"],
    ["Salty and bright. Serve with roasted almonds.", "salt"],
    ["Red and black fruit, with chalky tannins.", "red fruit, dark fruit"],
    ["Aromas of plum, ham, wet soil and pepper.", "plum, earth, pepper"],
    ["<b>Cherry</b> &amp; plum.", "cherry, plum"],
  ])("%s", (text, flavours) => expect(analyseReview(text).flavours).toEqual(itemsOf(flavours)));
});

describe("sweetness and weight", () => {
  it.each([
    ["A semidry white with peach.", "a little sweet", null],
    ["It is semi-dry, with peach.", "a little sweet", null],
    ["Far from sweet, and light-bodied.", "dry", "light"],
    ["Not too sweet, and hardly full-bodied.", null, null],
    ["Sweet tannins frame blackberry and dry herbs.", null, null],
    ["The tannins are dry and the oak is light.", null, null],
    ["The nose is sweet, but the wine is bone dry.", "dry", null],
    ["It was a dry year, and the wine is sweet and rich.", "sweet", null],
    ["An off-dry, medium-bodied white.", "a little sweet", "medium"],
    ["Light ruby, and full of cherry flavour.", null, null],
    ["Compared with the full-bodied Cabernet, it is light and fresh.", null, "light"],
    ["Sweet wine lovers will hate it.", null, null],
    ["As good as the dry version.", null, null],
    ["Light and tight on the nose.", null, null],
    ["A far cry from the sweet, full-bodied style.", null, null],
    ["Sweet it is not.", null, null],
    ["It has yet to reach its full potential.", null, null],
  ])("%s", (text, sweetness, body) =>
    expect(analyseReview(text)).toMatchObject({ sweetness, body }),
  );
});

describe("the summary", () => {
  it("reads as sentences", () => {
    expect(
      analyseReview("A dry red with cassis and cedar flavours and firm tannins.").summary,
    ).toMatch(/^A dry wine that tastes of black currant and cedar\. It .*drying feel/);
  });

  it("gives faults their place, and drops the praise beside them", () => {
    const { summary } = analyseReview(
      "Smooth, but it lacks fruit and is a bit thin. It smells of vinegar.",
    );
    expect(summary).toBe(
      "It brings to mind vinegar. The critic found it a bit thin and short on fruit.",
    );
  });

  it("keeps faint praise faint, and finds no fault in a double negative", () => {
    expect(analyseReview("Decent enough, with some cherry, but nothing special.").summary).toMatch(
      /ordinary and only okay|only okay and ordinary/,
    );
    expect(analyseReview("It never lacks fruit, offering plum.").summary).not.toMatch(/critic/);
  });

  it.each([
    "Un vin rouge avec des notes de cassis et de vanille.",
    "Vino tinto con aromas de cereza y chocolate.",
    "Frisch und trocken mit Aromen von Zitrone und Mango.",
    "这款酒有樱桃的香气。",
  ])("is not written for another language: %s", (text) => {
    expect(analyseReview(text)).toMatchObject({ summary: null, flavours: [] });
    expect(readReview(text)).toMatchObject({ marks: [] });
  });

  it("is short and free of jargon, whatever the words", () => {
    const phrases = [
      ...rowsOf([...FRUIT_FAMILIES, ...OTHER_FAMILIES, ODD_FLAVOURS].join("\n")).map(
        ([name]) => name,
      ),
      ...Object.values(TRAITS).flatMap((senses) => senses.map(([, words]) => itemsOf(words)[0])),
    ];
    const piece = fc.oneof(
      { arbitrary: fc.constantFrom(...phrases), weight: 8 },
      {
        arbitrary: fc.constantFrom(".", ". It is", ",", "and", "tannins", "finish", "a bit"),
        weight: 8,
      },
      {
        arbitrary: fc.constantFrom(...Object.values(CUES).flatMap((cue) => itemsOf(cue))),
        weight: 1,
      },
      { arbitrary: fc.string({ unit: "binary" }), weight: 1 },
    );
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 80, size: "max" }), (pieces) => {
        const summary = analyseReview(pieces.join(" ")).summary ?? "";
        const sentences = summary.split(". ");
        expect(sentences.length).toBeLessThanOrEqual(3);
        for (const sentence of sentences)
          expect(sentence.split(" ").length).toBeLessThanOrEqual(20);
        expect(findTerms(tokenise(summary))).toEqual([]);
      }),
      { seed: 4, numRuns: 2000 },
    );
  });
});
