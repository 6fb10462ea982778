import { complaintsOf, isLiked } from "./complaints";
import type { Claim, Claims } from "./reading/claims";
import type { Bottle, Findings } from "./reading/findings";
import type { Profile } from "./reading/profile";
import { describeYears } from "./shown";
import { FLAVOUR_MEANINGS } from "./vocabulary/flavour-meanings";
import type { Flavour } from "./vocabulary/words";

/** Each quality's word, then the claims that would make it misleading or say it twice. */
const QUALITIES: Partial<Record<Claim, [word: string, ...unless: Claim[]]>> = {
  rich: ["rich", "thin"],
  bold: ["bold", "delicate"],
  intense: ["intense", "bold"],
  smooth: ["smooth"],
  soft: ["soft", "smooth"],
  creamy: ["creamy"],
  fresh: ["fresh", "refreshing"],
  refreshing: ["refreshing", "tart"],
  tangy: ["tangy"],
  lively: ["lively", "tangy"],
  tart: ["sharp", "tangy"],
  juicy: ["juicy"],
  fruity: ["fruity"],
  ripe: ["ripe", "unripe"],
  delicate: ["delicate", "bold"],
  graceful: ["graceful"],
  savoury: ["savoury"],
  fragrant: ["fragrant"],
  easy: ["easygoing"],
};
const SMOOTH = ["smooth", "soft", "easygoing"];
const FRESH = ["fresh", "refreshing", "tangy", "lively", "sharp"];
const VAGUE = /^(berries|citrus|.* fruit|jam|spice|herbs|flowers|wood|nuts)$/;

const MOST_SENTENCES = 3;
/** About four lines on a phone. */
const ROOM = 175;

function listOf(items: string[]): string {
  return items.length < 2 ? items.join("") : `${items.slice(0, -1).join(", ")} and ${items.at(-1)}`;
}

function qualitiesOf(claims: Claims, { tannin, acidity }: Profile): string[] {
  const words: string[] = [];
  for (const [claim, { softened }] of claims) {
    const [word, ...unless] = QUALITIES[claim] ?? [];
    if (!word || softened || unless.some((other) => claims.has(other))) continue;
    if (tannin === "firm" && SMOOTH.includes(word)) continue;
    if (!FRESH.includes(word) || (acidity !== "low" && !words.some((said) => FRESH.includes(said))))
      words.push(word);
  }
  const says = (kind: string[]): boolean => words.some((word) => kind.includes(word));
  if (tannin === "soft" && !says(SMOOTH)) words.push("smooth");
  if (acidity === "high" && !says(FRESH)) words.push("fresh");
  return words;
}

function measuresOf(claims: Claims, { sweetness, body }: Profile): string[] {
  const fairly = claims.has("fairlyFull") || claims.has("fairlyLight") ? "fairly " : "";
  const weight =
    body && { light: `${fairly}light`, medium: "medium-weight", full: `${fairly}big` }[body];
  const sugar = sweetness === "a little sweet" ? "slightly sweet" : sweetness;
  return [weight, sugar].filter((word) => word !== null);
}

/** Two fruits and up to two of the rest, the exact ones before the vague. */
function leadingFlavours(flavours: Flavour[]): Flavour[] {
  const plain = flavours
    .filter((flavour) => !(flavour.name in FLAVOUR_MEANINGS))
    .filter((flavour) => !flavours.some(({ within }) => within === flavour))
    .sort((a, b) => Number(VAGUE.test(a.name)) - Number(VAGUE.test(b.name)));
  const other = plain.filter(({ kind }) => kind === "other");
  const fruits = plain.filter(({ kind }) => kind === "fruit").slice(0, other.length > 0 ? 2 : 3);
  return [...fruits, ...other.slice(0, (other.length > 2 ? 4 : 3) - fruits.length)];
}

function describe(adjectives: string[], flavours: Flavour[], found: Findings): string | null {
  const wine = `${/^[aeiou]/.test(adjectives[0] ?? "") ? "An" : "A"} ${adjectives.join(", ")} wine`;
  if (flavours.length === 0) return adjectives.length > 0 ? `${wine}.` : null;
  const smelt = flavours.every((flavour) => found.flavours.get(flavour)!.smelt);
  const tasting = `${smelt ? "smells" : "tastes"} of ${listOf(flavours.map(({ name }) => name))}`;
  return adjectives.length > 0 ? `${wine} that ${tasting}.` : `It ${tasting}.`;
}

function adviceOf({ claims, window }: Findings, { keep, drinkWindow }: Profile): string | null {
  const years = drinkWindow && !drinkWindow.about && describeYears(drinkWindow);
  if (years) return `said to drink it ${years}`;
  if (keep === null) return null;
  if (!keep)
    return window || claims.has("notForKeeping") || claims.has("drinkSoon")
      ? "said to drink it soon"
      : "said it was ready to drink";
  if (claims.has("wait") || window?.waitYears) return "said it needed more time";
  const lasts = window?.lastYears ?? 0;
  return lasts > 1 ? `said it would keep for ${lasts} years` : "said it would keep";
}

/** What the writer made of it: any complaint, its value, and when to drink it. */
function conclude(
  found: Findings,
  profile: Profile,
  bottle: Bottle,
  complaints: string[],
): string[] {
  const { claims } = found;
  const dear = claims.has("overpriced") || claims.has("notWorthIt");
  // A retailer's word on its own price is no verdict.
  const value = bottle.byRetailer
    ? []
    : dear
      ? ["overpriced"]
      : claims.has("value")
        ? ["good value"]
        : [];
  const faults = listOf([...complaints.slice(0, 3 - value.length), ...(dear ? value : [])]);
  const opinion = [faults, dear ? "" : value.join("")].filter(Boolean).join(", but ");
  const advice = adviceOf(found, profile);
  const writer = bottle.byRetailer ? "The store" : "The critic";
  if (!opinion) return advice ? [`${writer} ${advice}.`] : [];
  if (!advice) return [`${writer} found it ${opinion}.`];
  return complaints.length > 0
    ? [`${writer} found it ${opinion}.`, `They ${advice}.`]
    : [`${writer} found it ${opinion}, and ${advice}.`];
}

/** What else is worth a sentence, the most useful first. */
function remarksOf({ claims }: Findings, profile: Profile, faulted: boolean): string[] {
  const puzzling = profile.flavours.find(
    ({ name, kind }) => kind !== "odd" && name in FLAVOUR_MEANINGS,
  );
  return [
    profile.tannin === "firm" && "It has a mouth-drying feel, like strong tea.",
    claims.has("short") && !claims.has("long") && "The taste fades quickly.",
    claims.has("long") && !claims.has("short") && !faulted && "The taste lasts after each sip.",
    puzzling && `It has ${FLAVOUR_MEANINGS[puzzling.name]}.`,
    claims.has("complex") && !claims.has("simple") && !faulted && "There's a lot going on in it.",
    profile.oak === "oaky" &&
      claims.has("barrelAged") &&
      !profile.flavours.some(({ name }) => name === "oak") &&
      "It spent time in wooden barrels.",
  ].filter((remark) => typeof remark === "string");
}

/** Up to three short sentences: what the wine is like, what it tastes of, and what the writer concluded. */
export function writeSummary(found: Findings, profile: Profile, bottle: Bottle): string | null {
  const complaints = complaintsOf(found, bottle);
  const measures = measuresOf(found.claims, profile).filter(
    (word) => !word.endsWith("sweet") || !complaints.words.some((fault) => fault.endsWith("sweet")),
  );
  const qualities = complaints.serious ? [] : qualitiesOf(found.claims, profile);
  const adjectives = [
    ...measures,
    ...qualities.slice(0, measures.length > 0 ? 3 - measures.length : 2),
  ];
  const opening = describe(adjectives, leadingFlavours(profile.flavours), found);
  const odd = isLiked(bottle) ? [] : profile.flavours.filter(({ kind }) => kind === "odd");
  const start = [
    opening,
    odd.length > 0 &&
      `${opening ? "It also" : "It"} brings to mind ${listOf(odd.slice(0, 2).map(({ name }) => name))}.`,
  ].filter((sentence) => typeof sentence === "string");
  const end = conclude(found, profile, bottle, complaints.words).slice(
    0,
    MOST_SENTENCES - start.length,
  );
  for (const remark of remarksOf(found, profile, complaints.serious)) {
    const sentences = [...start, ...end, remark];
    if (sentences.length <= MOST_SENTENCES && sentences.join(" ").length <= ROOM)
      start.push(remark);
  }
  return [...start, ...end].join(" ") || null;
}
