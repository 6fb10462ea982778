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
