const BANDS = [
  { from: 98, verdict: "Exceptional", detail: "Among the finest wines made" },
  { from: 94, verdict: "Outstanding", detail: "A bottle for a special day" },
  { from: 90, verdict: "Excellent", detail: "Well above the everyday" },
  { from: 87, verdict: "Very good", detail: "Well made and enjoyable" },
  { from: 83, verdict: "Good", detail: "Fine for an ordinary evening" },
] as const;
const LOWEST = { verdict: "Just okay", detail: "Drinkable, but not a standout" };

/** What a score from 80 to 100 means. */
export function describeScore(score: number): { verdict: string; detail: string } {
  return BANDS.find(({ from }) => score >= from) ?? LOWEST;
}

const WRITTEN = /^[([]?(\d{2,3})(?:[.,]\d+)?(?:\s?[-–—]\s?(\d{2,3}))?\s?\+{0,2}\??[)\]]?\+?$/;
const OTHER_SCALE = /\/\s?(?!100\b)\d|\b(?:out of|sur) (?!100\b)\d|stars?\b|[★*]|étoile/i;

/** "90+", "92-94", "(93)" and "88.5" rank as 90, 92, 93 and 88. `asWritten` is null for a bare number. */
export function readScore(
  cell: string,
): { score: number; asWritten: string | null } | "another scale" | null {
  if (OTHER_SCALE.test(cell)) return "another scale";
  const written = cell
    .trim()
    .replace(/ ?(\/ ?100|out of 100|points?|pts\.?)$/i, "")
    .replace(/[.,]0+$/, "");
  const [, low, high = low] = WRITTEN.exec(written) ?? [];
  if (!low || Number(high) < Number(low) || Number(high) > Math.max(100, Number(low))) return null;
  return { score: Number(low), asWritten: written === low ? null : written };
}
