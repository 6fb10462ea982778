import type { PlainWords, RetailerSweetness } from "@wrs/schemas/review";

type Level = NonNullable<PlainWords["sweetness"]>;

/** Each meaning with BC Liquor's numbers and the LCBO's letters for it, and its most sugar in grams a litre. */
const BANDS: [meaning: string, level: Level, codes: string[], mostSugar: number][] = [
  ["Very dry", "dry", ["XD"], 0],
  ["Dry", "dry", ["0", "D"], 12],
  ["A touch of sweetness", "a little sweet", ["1", "2"], 18],
  ["A little sweet", "a little sweet", ["M"], 30],
  ["Fairly sweet", "sweet", ["3", "4", "MS"], 49],
  ["Sweet", "sweet", ["5", "6", "S"], 99],
  ["Very sweet", "sweet", ["7", "8", "9", "10"], Infinity],
];
const BY_CODE = new Map(BANDS.flatMap((band) => band[2].map((code) => [code, band])));
const MOST_SUGAR = 1000;

/** "2,4 g/L" is "2.4" and "> 60" is ">60". Null for anything else. */
export function readSugar(cell: string): string | null {
  const [, bound = "", amount] =
    /^([<>])?\s?(\d{1,4}(?:[.,]\d{1,3})?)\s?(?:g(?:\s?\/\s?l)?)?$/i.exec(cell) ?? [];
  const grams = Number(amount?.replace(",", "."));
  return grams <= MOST_SUGAR ? bound + grams : null;
}

export function retailerSweetnessOf(listing: {
  retailer: string;
  sweetnessCode: string | null;
  sugarGl: string | null;
}): RetailerSweetness | null {
  const { retailer, sweetnessCode, sugarGl } = listing;
  const code =
    sweetnessCode
      ?.trim()
      .toUpperCase()
      .replace(/^0(?=\d)/, "") ?? "";
  const grams = sugarGl && Number(sugarGl.replace(/[<>]/, "")) + (sugarGl[0] === ">" ? 1 : 0);
  const band =
    BY_CODE.get(code) ??
    (typeof grams === "number" && BANDS.slice(1).find(([, , , most]) => grams <= most));
  if (!band) return null;
  return {
    retailer,
    meaning: band[0],
    level: band[1],
    code: BY_CODE.has(code) ? code : null,
    sugarGl,
  };
}
