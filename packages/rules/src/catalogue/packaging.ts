export interface Packaging {
  sizeMl: number | null;
  pack: number | null;
}

const ML_PER_UNIT: Record<string, number> = { m: 1, c: 10, l: 1000 };
const NAMED_SIZES: Record<string, number> = { magnum: 1500, double: 3000, half: 375, demi: 375 };

const AMOUNT = String.raw`(\d{1,5}(?:[.,]\d{1,3})?|\.\d{1,3}) ?(ml|cl|l|lt|ltr|litres?|liters?)`;
const NAMED = String.raw`(double magnum|magnum|half[ -]bottle|demi-bouteille)`;
const TIMES = String.raw`(\d{1,2}) ?[x×] ?`;
const PACK = String.raw`(\d{1,2})[ -]?(?:pk|pack)`;

/** A size or a pack after a name's first word, with its brackets and the word for its container. */
export const SIZE_IN_A_NAME = new RegExp(
  String.raw`(?<=\S)[ ,]{1,3}\(?(?:(?:${TIMES})?${AMOUNT}(?: ?[x×] ?\d{1,2})?|${NAMED}(?= ?$| ?[()\d])|${PACK})(?: (?:box|bottles?|cans?|carton|cask))?\)?(?![\p{L}\d'’])`,
  "giu",
);
const SIZE = new RegExp(`${AMOUNT}\\b`, "i");
const NAMED_SIZE = new RegExp(NAMED, "i");
const COUNT = new RegExp(String.raw`\b${TIMES}(?=[\d.])|l ?[x×] ?(\d{1,2})\b|${PACK}`, "i");

/** Reads "37.5 cl", "6 x 750 mL", "Magnum" or "4 pack". */
export function readPackaging(text: string): Packaging {
  if (!text) return { sizeMl: null, pack: null };
  const [, amount, unit = ""] = SIZE.exec(text) ?? [];
  const perUnit = ML_PER_UNIT[unit.charAt(0).toLowerCase()] ?? 0;
  // No bottle holds a fraction of a millilitre, so that mark groups thousands.
  const measured = Math.round(Number(amount?.replace(/[.,]/, perUnit === 1 ? "" : ".")) * perUnit);
  const named = NAMED_SIZES[NAMED_SIZE.exec(text)?.[0].toLowerCase().split(/[ -]/)[0] ?? ""];
  return {
    sizeMl: measured || named || null,
    pack: Number(COUNT.exec(text)?.slice(1).find(Boolean)) || null,
  };
}
