import type { Topic, Trait } from "../vocabulary/traits";
import type { Flavour } from "../vocabulary/words";
import { nextSubject, topicAhead } from "./topics";
import type { Unit } from "./units";

export type Sense = "smell" | "taste" | "either";

/** What a review says of its wine, each in the order of first mention. */
export interface Findings {
  flavours: Map<Flavour, Sense>;
  /** True where the critic softened it, as in "a bit thin". */
  traits: Map<Trait, boolean>;
  lacks: Set<string>;
  mentionsTannin: boolean;
}

const SWEETNESS = /^(sweet|sweetness|sugar)$/;
const TRAIT_NOUN = /(ness|ency)$/;

/** A sentence that speaks of both smell and taste leaves it open which one a flavour belongs to. */
function senseOf(units: Unit[]): Sense {
  let [smell, taste] = [false, false];
  for (const { word, cue, token } of units) {
    if (!word.topic && cue !== "is") continue;
    smell ||= word.topic === "smell";
    taste ||=
      word.topic === "feel" ||
      word.topic === "finish" ||
      token.word.startsWith("flavo") ||
      token.word.startsWith("tast");
  }
  return smell === taste ? "either" : smell ? "smell" : "taste";
}

function hasCompany(units: Unit[], at: number, step: 1 | -1): boolean {
  let neighbour = units[at + step];
  for (
    let hop = 2;
    hop < 4 &&
    (neighbour?.cue === "comma" ||
      neighbour?.cue === "and" ||
      (step < 0 && neighbour?.token.word === "of"));
    hop++
  )
    neighbour = units[at + hop * step];
  return (
    Boolean(neighbour?.word.flavour) ||
    neighbour?.word.topic === "taste" ||
    neighbour?.word.topic === "smell"
  );
}

function isTasted(units: Unit[], at: number): boolean {
  const { word } = units[at]!;
  if (units[at - 1]?.token.word === "non") return false;
  if (!word.adjective && units[at + 1]?.word.changesFlavour) return false;
  if (word.adjective && topicAhead(units, at) === "colour") return false;
  return !word.needsCompany || hasCompany(units, at, -1) || hasCompany(units, at, 1);
}

/** "Far from sweet" and "not a hint of sweetness" say that it is dry; "not too sweet" does not. */
function deniesSweetness(units: Unit[], at: number, subject: Topic): boolean {
  const { token, word } = units[at]!;
  if (!SWEETNESS.test(token.word) && word.traits?.wine !== "offDry") return false;
  if (token.word === "off" || word.traits?.body) return false;
  const before = units[at - 1];
  const denial =
    before?.cue === "not"
      ? before
      : before?.cue === "degree" || before?.cue === "is" || before?.cue === "article"
        ? units[at - 2]
        : undefined;
  if (
    denial?.cue !== "not" ||
    denial.aside ||
    /^(the|so|too)$/.test(before!.token.word) ||
    units[at + 1]?.token.word === "enough"
  )
    return false;
  const topic = topicAhead(units, at) ?? subject;
  return topic === "wine" || topic === "feel";
}

function traitAt(units: Unit[], at: number, subject: Topic): Trait | undefined {
  const { word, token } = units[at]!;
  const [before, next] = [units[at - 1], units[at + 1]];
  if (before?.cue === "hedge" || next?.token.word === "enough" || next?.token.word === "side")
    return undefined;
  if (token.word === "tart" && before?.word.flavour) return undefined;
  // "A touch of sweetness from the oak" is about the oak.
  if (/^(of|from)$/.test(next?.token.word ?? "") && !word.traits!.body) return undefined;
  const traits = word.traits!;
  if (before?.cue === "slightly" && traits.wine === "dry") return undefined;
  if (before?.cue === "slightly" && traits.wine === "verySweet") return "offDry";
  if (traits.smell && traits.body) return traits.wine;
  if (TRAIT_NOUN.test(token.word)) return before?.word.flavour ? undefined : traits.wine;
  return traits[topicAhead(units, at) ?? subject];
}

function readSentence(units: Unit[], found: Findings): void {
  const sense = senseOf(units);
  let subject: Topic = "wine";
  let lackReach = -1;
  for (let at = 0; at < units.length; at++) {
    const { word, cue, aside } = units[at]!;
    // "Lacks the depth of the Reserve" only compares.
    if (cue === "lacks" && units[at + 1]?.token.word !== "the") lackReach = at + 4;
    if (word.topic === "tannin") found.mentionsTannin = true;
    if (aside === "lacking" && word.lack && at <= lackReach && !units[at - 1]!.word.flavour)
      found.lacks.add(word.lack);
    if (aside === "denied" && deniesSweetness(units, at, subject)) found.traits.set("dry", false);
    if (!aside && word.flavour && isTasted(units, at)) {
      const earlier = found.flavours.get(word.flavour);
      found.flavours.set(word.flavour, earlier === "taste" ? earlier : sense);
    }
    const trait = !aside && word.traits && traitAt(units, at, subject);
    if (trait && !found.traits.has(trait))
      found.traits.set(
        trait,
        units[at - 1]?.cue === "slightly" || TRAIT_NOUN.test(units[at]!.token.word),
      );
    subject = nextSubject(units, at, subject);
  }
}

export function gatherFindings(sentences: Unit[][]): Findings {
  const found: Findings = {
    flavours: new Map(),
    traits: new Map(),
    lacks: new Set(),
    mentionsTannin: false,
  };
  for (const units of sentences) readSentence(units, found);
  return found;
}
