import { capitalise } from "../text";
import type { Findings, Sense } from "./reading/findings";
import type { Profile } from "./reading/profile";
import type { Trait } from "./vocabulary/traits";
import type { Flavour } from "./vocabulary/words";

type Wording = Partial<Record<Trait, string>>;

const QUALITIES: Wording = {
  rich: "rich",
  bold: "bold",
  intense: "intense",
  smooth: "smooth",
  soft: "soft",
  creamy: "creamy",
  fresh: "fresh",
  refreshing: "refreshing",
  tangy: "tangy",
  lively: "lively",
  tart: "sharp",
  juicy: "juicy",
  fruity: "fruity",
  ripe: "ripe",
  delicate: "delicate",
  graceful: "graceful",
  savoury: "savoury",
  fragrant: "fragrant",
  easy: "easygoing",
};

const FAULTS: Wording = {
  faulty: "faulty",
  unpleasant: "unpleasant",
  disappointing: "disappointing",
  thin: "thin",
  dull: "dull",
  tired: "past its best",
  stale: "stale",
  harsh: "rough",
  sour: "sour",
  boozy: "strong in alcohol",
  unripe: "unripe",
  overripe: "overripe",
  tooSweet: "too sweet",
  tooOaky: "heavy on the oak",
  clumsy: "clumsy",
};

/** Worth a warning, but no reason to leave out the praise. */
const RESERVATIONS: Wording = {
  bitter: "bitter",
  heavy: "heavy",
  simple: "simple",
  ordinary: "ordinary",
};

const REMARKS: [Trait, string[]][] = [
  ["drying", ["It leaves a drying feeling in your mouth.", "It has a mouth-drying feel."]],
  ["young", ["The critic thought it needed more time."]],
  ["short", ["The taste fades quickly.", "The flavour doesn't last long."]],
  ["value", ["The critic thought it was good value."]],
  [
    "long",
    ["The taste stays with you after each sip.", "The flavour lasts well after you swallow."],
  ],
  ["complex", ["There's a lot going on in the glass.", "There's plenty to discover in it."]],
];

const VERBS: Record<Sense, string> = {
  taste: "tastes of",
  smell: "smells of",
  either: "brings to mind",
};
/** About four lines on a phone. */
const ROOM = 160;

type Pick = <T>(options: T[]) => T;

function listOf(items: string[]): string {
  return items.length < 2 ? items.join("") : `${items.slice(0, -1).join(", ")} and ${items.at(-1)}`;
}

function worded({ traits }: Findings, wording: Wording): string[] {
  const words: string[] = [];
  for (const [trait, softened] of traits) {
    const word = wording[trait];
    if (word && !(softened && wording === QUALITIES)) words.push(softened ? `a bit ${word}` : word);
  }
  return words;
}

function measures({ traits }: Findings, { sweetness, body }: Profile): string[] {
  const fairly = traits.has("fairlyFull") || traits.has("fairlyLight") ? "fairly " : "";
  const weight = body === "light" ? `${fairly}light` : body === "full" ? `${fairly}big` : null;
  const sugar = traits.has("tooSweet")
    ? null
    : sweetness === "a little sweet"
      ? "slightly sweet"
      : sweetness;
  return [weight, sugar].filter((word) => word !== null);
}

/** The first two fruits and the first of the rest, topped up from whatever remains. */
function leadingFlavours(flavours: Flavour[]): Flavour[] {
  const fruit = flavours.filter(({ kind }) => kind === "fruit");
  const other = flavours.filter(({ kind }) => kind === "other");
  const fruits = fruit.slice(0, other.length > 0 ? 2 : 3);
  return [...fruits, ...other.slice(0, (other.length > 2 ? 4 : 3) - fruits.length)];
}

function describe(
  adjectives: string[],
  flavours: Flavour[],
  found: Findings,
  pick: Pick,
): string[] {
  const traits = listOf(adjectives);
  const article = /^[aeiou]/.test(traits) ? "an" : "a";
  const alone =
    adjectives.length === 1
      ? `It's ${article} ${traits} wine.`
      : pick([`It's ${traits}.`, `This one is ${traits}.`]);
  if (flavours.length === 0) return traits ? [alone] : [];

  const senses = flavours.map((flavour) => found.flavours.get(flavour)!);
  const sense = senses.every((other) => other === senses[0]) ? senses[0]! : "either";
  const names = listOf(flavours.map(({ name }) => name));
  const tasting =
    sense === "either"
      ? pick([`Expect ${names}.`, `You may notice ${names}.`, `Think ${names}.`])
      : `It ${VERBS[sense]} ${names}.`;
  if (!traits) return [tasting];

  const wine = `${capitalise(article)} ${adjectives.join(", ")} wine`;
  const inTheMouth = sense === "either" && !senses.includes("smell") && flavours.length > 1;
  const together = inTheMouth
    ? `${wine} with flavours of ${names}.`
    : `${wine} that ${VERBS[sense]} ${names}.`;
  if (adjectives.length === 1) return [together];
  return pick([
    [together],
    [`This one is ${traits}.`, tasting],
    [sense === "either" ? `It's ${traits}, with ${names} coming through.` : together],
  ]);
}

function warn(complaints: string[], odd: string[]): string[] {
  const sentences =
    complaints.length > 0 ? [`The critic found it ${listOf(complaints.slice(0, 3))}.`] : [];
  if (odd.length === 0) return sentences;
  return [
    ...sentences,
    `It ${sentences.length > 0 ? "also reminded them" : "reminded the critic"} of ${listOf(odd.slice(0, 2))}.`,
  ];
}

/** Up to three short sentences. `seed` varies the wording, so that one text always reads the same. */
export function writeSummary(found: Findings, profile: Profile, seed: number): string | null {
  const pick: Pick = (options) => options[seed % options.length]!;
  const lacks = found.lacks.size > 0 ? [`short on ${[...found.lacks][0]}`] : [];
  const faults = [...worded(found, FAULTS), ...lacks];
  const faintPraise = faults.length === 0 && found.traits.has("passable") ? ["okay"] : [];
  const odd = profile.flavours.filter(({ kind }) => kind === "odd").map(({ name }) => name);
  const warnings = warn([...faults, ...worded(found, RESERVATIONS), ...faintPraise], odd);

  const measured = measures(found, profile);
  const praise =
    faults.length > 0
      ? []
      : worded(found, QUALITIES).slice(0, measured.length > 0 ? 3 - measured.length : 2);
  const adjectives = [...measured, ...praise];
  if (adjectives.length === 0 && profile.body === "medium") adjectives.push("medium-weight");
  // Warnings always fit, because the first wording of a description is a single sentence.
  const opening = describe(
    adjectives,
    leadingFlavours(profile.flavours),
    found,
    warnings.length > 1 ? (options) => options[0]! : pick,
  );

  const sentences = [...opening, ...warnings];
  for (const [trait, wordings] of REMARKS) {
    if (!found.traits.has(trait) || sentences.length === 3) continue;
    if (faults.length > 0 && (trait === "long" || trait === "complex")) continue;
    const remark = pick(wordings);
    if (sentences.join(" ").length + remark.length < ROOM) sentences.push(remark);
  }
  return sentences.join(" ") || null;
}
