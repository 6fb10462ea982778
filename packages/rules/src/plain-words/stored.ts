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
export const LOGIC_REVISION = 2;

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

/** Findings without their keys, which would take more room than their values. */
type Packed = [
  flavours: [place: number, smelt: number, spans: Span[]][],
  claims: [place: number, softened: number, spans: Span[]][],
  lacks: Findings["lacks"],
  mentionsTannin: number,
  window: Findings["window"],
  dated: Findings["dated"],
  marks: Findings["marks"],
];

const CLAIMS = [TRAITS, ...STATEMENTS].flatMap(Object.keys) as Claim[];
const PLACES = new Map(
  [FLAVOURS, CLAIMS].flatMap((list) =>
    list.map((item, place): [Flavour | Claim, number] => [item, place]),
  ),
);

export function packFindings(found: Findings): string {
  return JSON.stringify([
    Array.from(found.flavours, ([flavour, { smelt, spans }]) => [
      PLACES.get(flavour)!,
      +smelt,
      spans,
    ]),
    Array.from(found.claims, ([claim, { softened, spans }]) => [
      PLACES.get(claim)!,
      +softened,
      spans,
    ]),
    found.lacks,
    +found.mentionsTannin,
    found.window,
    found.dated,
    found.marks,
  ] satisfies Packed);
}

/** `packed` must come from this version of the rules. */
export function unpackFindings(packed: string): Findings {
  const [flavours, claims, lacks, tannin, window, dated, marks] = JSON.parse(packed) as Packed;
  const found: Findings = {
    flavours: new Map(),
    claims: new Map(),
    lacks,
    mentionsTannin: tannin > 0,
    window,
    dated,
    marks,
  };
  for (const [place, smelt, spans] of flavours)
    found.flavours.set(FLAVOURS[place]!, { smelt: smelt > 0, spans });
  for (const [place, softened, spans] of claims)
    found.claims.set(CLAIMS[place]!, { softened: softened > 0, spans });
  return found;
}
