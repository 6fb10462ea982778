import type { WineStyle } from "@wrs/schemas/style";
import type { ScoreStanding } from "@wrs/schemas/worth";

const PLURALS: Partial<Record<WineStyle, string>> = { red: "reds", white: "whites", rosé: "rosés" };
/** A wine stands out when this share of its peers lies on one side of it. */
const MOST = 0.6;

export interface WorthWords {
  tone: "good" | "neutral" | "caution";
  verdict: string;
  detail: string;
}

export function describeStanding(
  standing: ScoreStanding,
  style: WineStyle,
  provinceName: string,
): WorthWords {
  const { score, compared, lower, higher, minCents, maxCents } = standing;
  const peers = `the ${compared} reviewed ${PLURALS[style] ?? `${style} wines`} at $${minCents / 100} to $${maxCents / 100} in ${provinceName}`;
  if (lower >= compared * MOST)
    return {
      tone: "good",
      verdict: "Good for the money",
      detail: `Its ${score} beats ${lower === compared ? "all" : lower} of ${peers}.`,
    };
  if (higher >= compared * MOST)
    return {
      tone: "caution",
      verdict: "You can do better for the money",
      detail: `${higher === compared ? "All" : higher} of ${peers} beat its ${score}.`,
    };
  return {
    tone: "neutral",
    verdict: "About right for the money",
    detail: `Its ${score} is typical of ${peers}.`,
  };
}
