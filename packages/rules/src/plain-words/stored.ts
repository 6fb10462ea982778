import type { Span } from "@wrs/schemas/review";
import { MAKING_TERMS } from "./glossary/making";
import { TASTING_TERMS } from "./glossary/tasting";
import type { Claim } from "./reading/claims";
import type { Findings } from "./reading/findings";
import { CUES } from "./vocabulary/cues";
import { FRUIT_FAMILIES, ODD_FLAVOURS, OTHER_FAMILIES } from "./vocabulary/flavours";
import { STATEMENTS, STEMS } from "./vocabulary/statements";
import { TOPIC_NOUNS, TRAITS } from "./vocabulary/traits";
import { FLAVOURS, type Flavour } from "./vocabulary/words";

/** Raise this with any change to the code that reads a review. A test notices. */
export const LOGIC_REVISION = 3;

function fingerprint(text: string): number {
  let hash = 0;
  for (let at = 0; at < text.length; at++) hash = (Math.imul(hash, 31) + text.charCodeAt(at)) | 0;
  return hash >>> 1;
}

/** Changes by itself with the glossary and the vocabulary, since stored findings point into both. */
export const RULES_VERSION = fingerprint(
  JSON.stringify([
    LOGIC_REVISION,
    TASTING_TERMS,
    MAKING_TERMS,
    CUES,
    FRUIT_FAMILIES,
    OTHER_FAMILIES,
    ODD_FLAVOURS,
    TRAITS,
    TOPIC_NOUNS,
    STATEMENTS,
    STEMS,
  ]),
);

/** Findings without their keys, which would take more room than their values. Nested lists are slow to write. */
type Packed = [
  /** For each: its place in the vocabulary, whether it was only smelt, how many spans, and their ends. */
  flavours: number[],
  /** The same, with whether it was softened. */
  claims: number[],
  marks: number[],
  lacks: Findings["lacks"],
  mentionsTannin: number,
  window: Findings["window"],
  dated: Findings["dated"],
];

const CLAIMS = [TRAITS, ...STATEMENTS].flatMap(Object.keys) as Claim[];
const PLACES = new Map(
  [FLAVOURS, CLAIMS].flatMap((list) =>
    list.map((item, place): [Flavour | Claim, number] => [item, place]),
  ),
);

function packItem(list: number[], item: Flavour | Claim, flag: boolean, spans: Span[]): void {
  list.push(PLACES.get(item)!, +flag, spans.length);
  for (const span of spans) list.push(span[0], span[1]);
}

function unpackItems(
  list: number[],
  take: (place: number, flag: boolean, spans: Span[]) => void,
): void {
  for (let first = 0, at = 3; first < list.length; first = at, at += 3) {
    const spans: Span[] = [];
    while (spans.length < list[first + 2]!) spans.push([list[at++]!, list[at++]!]);
    take(list[first]!, list[first + 1]! > 0, spans);
  }
}

export function packFindings(found: Findings): string {
  const packed: Packed = [
    [],
    [],
    [],
    found.lacks,
    +found.mentionsTannin,
    found.window,
    found.dated,
  ];
  const [flavours, claims, marks] = packed;
  found.flavours.forEach(({ smelt, spans }, flavour) => packItem(flavours, flavour, smelt, spans));
  found.claims.forEach(({ softened, spans }, claim) => packItem(claims, claim, softened, spans));
  for (const mark of found.marks) marks.push(mark[0], mark[1], mark[2]);
  return JSON.stringify(packed);
}

/** `packed` must come from this version of the rules. */
export function unpackFindings(packed: string): Findings {
  const [flavours, claims, marks, lacks, tannin, window, dated] = JSON.parse(packed) as Packed;
  const found: Findings = {
    flavours: new Map(),
    claims: new Map(),
    lacks,
    mentionsTannin: tannin > 0,
    window,
    dated,
    marks: [],
  };
  unpackItems(flavours, (place, smelt, spans) =>
    found.flavours.set(FLAVOURS[place]!, { smelt, spans }),
  );
  unpackItems(claims, (place, softened, spans) =>
    found.claims.set(CLAIMS[place]!, { spans, softened }),
  );
  for (let at = 0; at < marks.length;) found.marks.push([marks[at++]!, marks[at++]!, marks[at++]!]);
  return found;
}
