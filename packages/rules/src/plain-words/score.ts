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
