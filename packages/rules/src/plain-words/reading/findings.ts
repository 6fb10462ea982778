import type { PlainWords, Span } from "@wrs/schemas/review";
import type { WineStyle } from "@wrs/schemas/style";
import type { StatedWindow } from "../drink-window";
import { COMPLAINTS, type Topic, type Trait } from "../vocabulary/traits";
import { WORDS, type Flavour } from "../vocabulary/words";
import { addClaim, addSpan, type Claims } from "./claims";
import { nextSubject, topicAhead } from "./topics";
import { isSensation, type Unit } from "./units";

/** What a review says of its wine, each in the order of first mention. */
export interface Findings {
  /** `smelt` when the critic speaks of it only as a smell. */
  flavours: Map<Flavour, { smelt: boolean; spans: Span[] }>;
  claims: Claims;
  lacks: string | null;
  mentionsTannin: boolean;
  window: StatedWindow | null;
  dated: string | null;
  /** Each glossary term in the text: its place in the glossary, its start and its end. */
  marks: [number, number, number][];
}

/** What is known beside the text. */
export interface Bottle {
  score?: number;
  style?: WineStyle;
  vintage?: number | null;
  publishedAt?: string | null;
  retailerSweetness?: PlainWords["sweetness"];
  /** Whether such wines are always dry, as Chablis is. Asked only when the text says "sweet". */
  isDryStyle?: () => boolean;
  /** The text is the retailer's own description. */
  byRetailer?: boolean;
}

const SWEETNESS = /^(sweet|sweetness|sugar)$/;
const INTENSIFIER = /^(super|ultra|extra|uber|bone|silky|velvety|creamy)$|ly$/;
const FIRST_IMPRESSION = new Set(["first", "initially", "initial", "starts", "begins"]);
const TRAIT_NOUN = /(ness|ency)$/;

/** A sentence that speaks of both smell and taste leaves it open which one a flavour belongs to. */
function isAboutSmell(units: Unit[]): boolean {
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
  return smell && !taste;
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
  if (units[at - 1]?.token.word === "non" || sharedFruit(units, at)) return false;
  const next = units[at + 1]?.word;
  // "Orange blossom" is not orange, but "jasmine blossom" is jasmine.
  if (!word.adjective && next?.changesFlavour)
    return next.flavour !== undefined && next.flavour === word.flavour!.within;
  if (word.adjective && topicAhead(units, at) === "colour") return false;
  // "Chalky tannins" is a feel, and "smoked meat" and "candied cherry" are one flavour each.
  if (word.adjective && topicAhead(units, at) === "tannin") return false;
  if (
    /^(candied|smoked|charred|caramelized)$/.test(units[at]!.token.word) &&
    !isSensation(units[at + 1])
  )
    return false;
  if (word.flavour!.name === "grape" && word.needsCompany) return isSensation(units[at + 1]);
  if (units[at - 1]?.token.word === "of" && isSensation(units[at - 2])) return true;
  return !word.needsCompany || hasCompany(units, at, -1) || hasCompany(units, at, 1);
}

/** "Far from sweet" and "not a hint of sweetness" say that it is dry; "not too sweet" does not. */
function deniesSweetness(units: Unit[], at: number, subject: Topic): boolean {
  const { token, word } = units[at]!;
  if (!SWEETNESS.test(token.word) && word.traits?.wine !== "sweetish") return false;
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

/** "Full-bodied" can only be about a wine, even amid its winemaking or its food. */
function isClaimed({ aside, word }: Unit): boolean {
  if (!aside) return true;
  return (
    /^(making|food|looks|unsure)$/.test(aside) &&
    /^(medium|fairly|.*Bodied|offDry)/.test(word.traits!.smell ?? "")
  );
}

function traitAt(units: Unit[], at: number, subject: Topic): Trait | undefined {
  const { word, token } = units[at]!;
  const before = units[at - 1];
  const next = units[at + 1];
  if (
    word.traits!.smell &&
    word.traits!.body &&
    (before?.cue !== "hedge" || before.token.word.endsWith("ly"))
  )
    return word.traits!.wine;
  if (before?.cue === "hedge" || next?.token.word === "enough" || next?.token.word === "side")
    return undefined;
  // "Grenache-heavy" and "bitter-sweet" are words of their own.
  if (token.joined && before && !before.cue && !INTENSIFIER.test(before.token.word))
    return undefined;
  if (token.word === "tart" && before?.word.flavour) return undefined;
  // "A touch of sweetness from the oak" is about the oak.
  if (/^(of|from)$/.test(next?.token.word ?? "") && !word.traits!.body) return undefined;
  const traits = word.traits!;
  if (before?.cue === "slightly" && traits.wine === "dry") return undefined;
  if (before?.cue === "slightly" && traits.wine === "verySweet") return "sweetish";
  if (TRAIT_NOUN.test(token.word)) return before?.word.flavour ? undefined : traits.wine;
  // "Dry, medium-bodied, flavours of plum" is a list, whatever noun comes later.
  if (traits.wine === "dry" && /^bod/.test(units[at + 2]?.lastWord ?? "")) return "dry";
  const ahead = topicAhead(units, at);
  // Flavours and smells are not dry, so after them the word goes back to the wine.
  if (
    traits.wine === "dry" &&
    !ahead &&
    subject !== "tannin" &&
    (subject !== "elsewhere" || before?.cue !== "is")
  )
    return "dry";
  // In "the finish has a brief but pleasant bite", it is not the finish that is brief.
  if (!ahead && subject === "finish" && before?.lastWord === "a") return undefined;
  return traits[ahead ?? subject];
}

/** In "simple at first, but it opens up", the critic takes back what came before the turn. */
function firstImpressionEnd(units: Unit[]): number {
  const first = units.findIndex(({ token }) => FIRST_IMPRESSION.has(token.word));
  if (first < 0 || (units[first]!.token.word === "first" && units[first - 1]?.token.word !== "at"))
    return -1;
  const turn = units.findIndex(
    ({ cue, token }, at) => at > first && (cue === "but" || token.word === "then"),
  );
  return turn < 0 ? first : turn;
}

/** "Red and black fruit" names red fruit too. */
function sharedFruit(units: Unit[], at: number): Flavour | undefined {
  const { token } = units[at]!;
  const pair = units[at + 2];
  if (units[at + 1]?.cue !== "and" || !pair?.word.flavour || pair.token.word === pair.lastWord)
    return undefined;
  if (!/^(red|black|dark|blue|white|yellow|stone|orchard)$/.test(token.word)) return undefined;
  const words = [token, { ...token, word: pair.lastWord }];
  const match = WORDS.longestAt(words, 0);
  return match?.length === 2 ? match.value.flavour : undefined;
}

function noteFlavour(found: Findings, flavour: Flavour, span: Span, smelt: boolean): void {
  const known = found.flavours.get(flavour);
  if (!known) return void found.flavours.set(flavour, { smelt, spans: [span] });
  known.smelt &&= smelt;
  addSpan(known.spans, span);
}

function readSentence(units: Unit[], found: Findings): void {
  const smelt = isAboutSmell(units);
  const takenBack = firstImpressionEnd(units);
  let subject: Topic = "wine";
  let lackReach = -1;
  for (let at = 0; at < units.length; at++) {
    const { word, cue, aside, token, end } = units[at]!;
    const before = units[at - 1];
    // "Lacks the depth of the Reserve" only compares.
    if (cue === "lacks" && units[at + 1]?.token.word !== "the") lackReach = at + 4;
    if (word.topic === "tannin") found.mentionsTannin = true;
    if (aside === "lacking" && word.lack && at <= lackReach && !before!.word.flavour)
      found.lacks ??= word.lack;
    if (aside === "denied" && deniesSweetness(units, at, subject))
      addClaim(found.claims, "dry", [before!.token.start, end]);
    if (!aside && word.flavour && isTasted(units, at))
      noteFlavour(found, word.flavour, [token.start, end], smelt);
    const shared = !aside && sharedFruit(units, at);
    if (shared) noteFlavour(found, shared, [token.start, units[at + 2]!.end], smelt);
    const trait = word.traits && isClaimed(units[at]!) && traitAt(units, at, subject);
    if (trait && !(at < takenBack && COMPLAINTS.has(trait))) {
      const softened = before?.cue === "slightly";
      const start = (softened ? before.token : token).start;
      addClaim(found.claims, trait, [start, end], softened || TRAIT_NOUN.test(token.word));
    }
    subject = nextSubject(units, at, subject);
  }
}

export function gatherFindings(sentences: Unit[][]): Findings {
  const found: Findings = {
    flavours: new Map(),
    claims: new Map(),
    lacks: null,
    mentionsTannin: false,
    window: null,
    dated: null,
    marks: [],
  };
  for (const units of sentences) readSentence(units, found);
  return found;
}
