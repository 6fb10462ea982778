import type { Wine } from "@wrs/schemas/wine";
import fc from "fast-check";
import { expect, test } from "vitest";
import { packShelf, readShelfPage, shelfPageOf } from "./shelf";

const value = fc
  .jsonValue({ maxDepth: 2 })
  .map((any) => JSON.parse(JSON.stringify(any)) as unknown);
const wine = fc.record({
  name: fc.string(),
  review: value,
  price: fc.option(fc.record({ shownCents: fc.nat(9), nextOffer: value })),
});
const codeOf = (number: number) => String(number).padStart(14, "0");

test("every code gets back its own wines, wherever the pages break", () => {
  const sizes = fc.tuple(fc.integer({ min: 1, max: 1100 }), fc.integer({ min: 1, max: 3 }));
  fc.assert(
    fc.property(fc.array(wine, { minLength: 1 }), sizes, (wines, [count, perCode]) => {
      const bottles = Array.from({ length: count }, (_, at) => ({
        gtin: codeOf(2 + 2 * Math.floor(at / perCode)),
        wine: { ...wines[at % wines.length], id: `w${at}`, vintage: at } as unknown as Wine,
      }));
      const { pages, shared } = packShelf(bottles);
      const firstCodes = pages.map(({ from }) => from);
      const edges = [0, 499, 500, 501, 1000, count - 1].flatMap((at) => bottles[at]?.gtin ?? []);
      for (const gtin of [...edges, codeOf(1), codeOf(3), codeOf(9999)]) {
        const page = pages[shelfPageOf(firstCodes, gtin)];
        expect(page ? readShelfPage(page.text, shared)(gtin) : []).toEqual(
          bottles.filter((bottle) => bottle.gtin === gtin).map((bottle) => bottle.wine),
        );
      }
    }),
    { seed: 18, numRuns: 25 },
  );
});
