import type { WineStyle } from "@wrs/schemas/style";
import { subjectsIn } from "../plain-words/wine-names";
import { foldText } from "../text";

/** A number with a decimal point or comma; NaN for anything else. */
export function readDecimal(text: string): number {
  const plain = text.replace(/^[−–]/, "-").replace(",", ".");
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
}

/** A count such as "1,200", "1 200" or "12.0". A count has no fraction, so "1.200" is 1200. */
export function readCount(text: string): number {
  const grouped = /^([1-9]\d{0,2}([\s,.'’])\d{3}(?:\2\d{3})*)(?:[.,]0{1,2})?$/.exec(text)?.[1];
  return grouped ? Number(grouped.replace(/\D/g, "")) : readDecimal(text);
}

const ML_PER_UNIT: Record<string, number> = { m: 1, c: 10, l: 1000 };
const LARGEST_LITRES = 30;

/** Millilitres from "750", "75 cl" or "1,5 L". A bare number too small for a bottle is litres. */
export function readSizeMl(text: string): number {
  const [, amount = "", unit] = /^([\d\s.,'’]{1,12})(ml|cl|l|litres?|liters?)?$/i.exec(text) ?? [];
  const perUnit = ML_PER_UNIT[unit?.charAt(0).toLowerCase() ?? ""];
  const value = (perUnit === 1000 ? readDecimal : readCount)(amount.trim());
  return Math.round(value * (perUnit ?? (value <= LARGEST_LITRES ? 1000 : 1)));
}

/** CellarTracker exports non-vintage as 1001. */
export function saysNonVintage(text: string): boolean {
  return /^(n[./]?v\.?|non.?vintage|non.mill[eé]sim[eé]|1001)$/i.test(text);
}

// In order of precedence: a white port is fortified, and a rosé champagne is sparkling.
const STYLE_WORDS: [WineStyle, RegExp][] = [
  [
    "fortified",
    /\b(fortifi(ed|e)|porto?|tawny|sherry|xeres|mad(eira|ere)|marsala|vermouth|aperitif)\b/,
  ],
  ["dessert", /\b(dessert|ice ?wine|vin de glace|late harvest|sauternes|fruit wine)\b/],
  ["sparkling", /\b(sparkling|champagne|prosecco|cava|cremant|mousseux)\b/],
  ["rosé", /\b(rose|rosato|rosado|blush)\b/],
  ["red", /\b(red|rouge|rosso|tinto)\b/],
  ["white", /\b(white|blanc|bianco|blanco)\b/],
];

/** The style that a word, a retailer's category or a grape names: "ROSE", "vin-rouge", "Port Wine", "Malbec". */
export function readStyle(text: string): WineStyle | null {
  const words = foldText(text);
  const named = STYLE_WORDS.find(([, pattern]) => pattern.test(words))?.[0];
  return named ?? subjectsIn(text).find((subject) => subject.tier === "grape")?.colour ?? null;
}
