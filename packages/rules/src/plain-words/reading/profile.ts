import type { PlainWords, Span, TasteScale } from "@wrs/schemas/review";
import { flavourKey } from "../shown";
import type { Flavour } from "../vocabulary/words";
import type { Claim, Claims } from "./claims";
import type { Bottle, Findings } from "./findings";
import { settleTiming } from "./timing";

/** What a review adds up to, for one bottle. */
export type Profile = Omit<PlainWords, "summary" | "automatic" | "flavours"> & {
  flavours: Flavour[];
};

type Ranking<Scale extends TasteScale> = [
  claim: Claim,
  value: PlainWords[Scale],
  opposite?: Claim,
][];

/** The first claim that the review makes decides. One that follows its opposite, as in "soft, chewy tannins", leaves the scale empty. */
const TANNIN: Ranking<"tannin"> = [
  ["firmTannin", "firm", "softTannin"],
  ["littleTannin", "soft"],
  ["softTannin", "soft"],
  ["bigTannin", "firm"],
  ["tannic", "firm", "smooth"],
  ["barelyTannic", "soft"],
  ["fineTannin", "soft"],
];
/** Said of a white wine, these are about something else. */
const TANNIN_OF_A_RED: Ranking<"tannin"> = [
  ...TANNIN,
  ["gripping", "firm", "smooth"],
  ["smooth", "soft"],
  ["soft", "soft"],
];
const ACIDITY: Ranking<"acidity"> = [
  ["littleAcid", "low"],
  ["highAcid", "high"],
  ["lowAcid", "low", "crisp"],
  ["crisp", "high"],
  ["flabby", "low"],
  ["tart", "high"],
  ["fresh", "high"],
  ["lively", "high"],
];
const OAK: Ranking<"oak"> = [
  ["unoaked", "unoaked"],
  ["tooOaky", "oaky"],
  ["woody", "oaky"],
  ["barrelAged", "oaky"],
  ["steel", "unoaked"],
];
const BODY: Ranking<"body"> = [
  ["medium", "medium"],
  ["fairlyFull", "full"],
  ["fairlyLight", "light"],
  ["fullBodied", "full"],
  ["lightBodied", "light"],
];

function bodyRanking(claims: Claims): Ranking<"body"> {
  if (claims.has("fullBodied") && claims.has("lightBodied")) return [];
  const heavy = claims.has("full") || claims.has("heavy");
  if (heavy && claims.has("light")) return BODY;
  return [...BODY, ["full", "full"], ["light", "light"], ["heavy", "full"]];
}

/** Critics call dry wines "sweet" for their ripe fruit, so the bare word counts only where sugar is likely. */
function sweetnessRanking(found: Findings, bottle: Bottle): Ranking<"sweetness"> {
  const { claims, mentionsTannin } = found;
  const { style, retailerSweetness: measured } = bottle;
  const sugary = measured ? measured !== "dry" : style === "dessert" || style === "fortified";
  const dry: Ranking<"sweetness"> =
    measured === "sweet" || style === "dessert" ? [] : [["dry", "dry"]];
  if (measured === "dry") return claims.has("offDry") || claims.has("dessert") ? [] : dry;
  const loose = ["sweet", "verySweet", "sweetish", "tooSweet"] as const;
  const believed =
    sugary ||
    (loose.some((claim) => claims.has(claim)) &&
      !(style ? style === "red" : mentionsTannin) &&
      !bottle.isDryStyle?.());
  if (claims.has("offDry")) return [["offDry", "a little sweet", "dry"]];
  const dessert: Ranking<"sweetness"> = style === "red" && !sugary ? [] : [["dessert", "sweet"]];
  if (!believed) return [...dry, ...dessert];
  if (claims.has("dry") && dry.length > 0)
    return claims.has("sweet") || claims.has("verySweet") ? [] : dry;
  const plainly = measured === "a little sweet" ? measured : "sweet";
  return [
    ...dessert,
    ["verySweet", "sweet"],
    ["sweetish", style === "dessert" ? null : "a little sweet"],
    ["sweet", plainly],
    ["tooSweet", plainly],
  ];
}

/** "Cherry" adds nothing to "black cherry". */
function distinctFlavours({ flavours }: Findings): Flavour[] {
  const all = [...flavours.keys()];
  return all.filter(
    ({ name, kind }) => kind !== "fruit" || !all.some((other) => other.name.endsWith(` ${name}`)),
  );
}

export function settleProfile(found: Findings, bottle: Bottle): Profile {
  const { claims } = found;
  const proof: Record<string, Span[]> = {};
  const decide = <Scale extends TasteScale>(
    scale: Scale,
    ranking: Ranking<Scale>,
  ): PlainWords[Scale] | null => {
    const [claim, value, opposite] = ranking.find(([claim]) => claims.has(claim)) ?? [];
    if (!claim || !value) return null;
    const { spans } = claims.get(claim)!;
    const against = opposite && claims.get(opposite);
    if (against && against.spans[0]![0] < spans[0]![0]) return null;
    proof[scale] = spans;
    return value;
  };
  const flavours = distinctFlavours(found);
  for (const flavour of flavours)
    proof[flavourKey(flavour.name)] = found.flavours.get(flavour)!.spans;
  const { keep, drinkWindow, spans } = settleTiming(found, bottle);
  if (spans.length > 0) proof.keep = spans;
  const red = bottle.style === "red" || found.mentionsTannin;
  return {
    flavours,
    sweetness: decide("sweetness", sweetnessRanking(found, bottle)),
    body: decide("body", bodyRanking(claims)),
    tannin: decide("tannin", red ? TANNIN_OF_A_RED : TANNIN),
    acidity: decide("acidity", ACIDITY),
    oak: decide("oak", OAK),
    keep,
    drinkWindow,
    proof,
  };
}
