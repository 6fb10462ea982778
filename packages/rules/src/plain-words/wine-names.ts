import type { WineGuide } from "@wrs/schemas/review";
import type { WineStyle } from "@wrs/schemas/style";
import { RED_GRAPES, WHITE_GRAPES } from "./guides/grapes";
import { HINTS, KINDS } from "./guides/kinds";
import { APPELLATIONS, REGIONS } from "./guides/places";
import { PhraseBook } from "./phrases";
import { itemsOf, rowsOf } from "./table";
import { tokenise } from "./tokens";

export interface Grape {
  tier: "grape";
  name: string;
  colour: WineStyle;
  feel: string;
  flavours: string;
}

export interface PlaceOrKind {
  tier: "kind" | "appellation" | "region" | "hint";
  name: string;
  basis: WineGuide["basis"];
  guides: Partial<Record<WineStyle, string>>;
}

const NAMES = new PhraseBook<(Grape | PlaceOrKind)[]>();

function learn(spellings: string[], subject: Grape | PlaceOrKind): void {
  for (const spelling of spellings) NAMES.add(spelling, () => []).push(subject);
}

function learnGrapes(table: string, colour: WineStyle): void {
  for (const [names, feel, flavours] of rowsOf<[string, string, string]>(table))
    learn(itemsOf(names), { tier: "grape", name: itemsOf(names)[0]!, colour, feel, flavours });
}

/** Rows that start with the same name are one subject, with a guide for each style. */
function learnGuides(table: string, tier: PlaceOrKind["tier"], basis: WineGuide["basis"]): void {
  const subjects = new Map<string, PlaceOrKind>();
  for (const [places, styles, guide] of rowsOf<[string, string, string]>(table))
    for (const names of places.split(";").map((list) => itemsOf(list))) {
      const name = names[0]!;
      const subject = subjects.get(name) ?? { tier, name, basis, guides: {} };
      subjects.set(name, subject);
      for (const style of itemsOf(styles)) subject.guides[style as WineStyle] = guide;
      learn(names, subject);
    }
}

learnGrapes(RED_GRAPES, "red");
learnGrapes(WHITE_GRAPES, "white");
learnGuides(KINDS, "kind", "style");
learnGuides(APPELLATIONS, "appellation", "appellation");
learnGuides(REGIONS, "region", "appellation");
learnGuides(HINTS, "hint", "style");

/** The grapes, places and kinds of wine in a name, in order. */
export function subjectsIn(name: string): (Grape | PlaceOrKind)[] {
  const tokens = tokenise(name);
  const subjects = new Set<Grape | PlaceOrKind>();
  for (let at = 0; at < tokens.length;) {
    const match = NAMES.longestAt(tokens, at);
    for (const subject of match?.value ?? []) subjects.add(subject);
    at += match?.length ?? 1;
  }
  return [...subjects];
}

/** The grapes in a wine's name, in order and properly spelled. */
export function findGrapes(name: string): string[] {
  return subjectsIn(name).flatMap((subject) => (subject.tier === "grape" ? subject.name : []));
}

/** The appellation or region in a wine's name, properly spelled. A village gives its region. */
export function findAppellation(name: string): string | null {
  const subjects = subjectsIn(name);
  return (
    (
      subjects.find(({ tier }) => tier === "appellation") ??
      subjects.find(({ tier }) => tier === "region")
    )?.name ?? null
  );
}
