import type { Cue } from "../vocabulary/cues";
import { isSensation, type Aside, type Unit } from "./units";

const OPENS: Partial<Record<Cue, Aside>> = {
  not: "denied",
  scant: "doubted",
  lacks: "lacking",
  maybe: "unsure",
  otherWine: "other wine",
};

/** How far a rule may look, which keeps the time linear in the length of a sentence. */
const REACH = 6;

const NEGATIVE = new Set<Aside>(["denied", "doubted", "lacking"]);

function isDescriptive({ word, cue }: Unit): boolean {
  return Boolean(word.flavour ?? word.traits) || !cue || cue === "shade";
}

function hasNameWithin(units: Unit[], from: number, reach: number): boolean {
  return units.slice(from, from + reach).some(({ name }) => name);
}

/** "The Reserve", "its 2015" */
function startsWithNamedWine(units: Unit[], at: number): boolean {
  return (
    Boolean(units[at]?.name) || (units[at]?.cue === "article" && hasNameWithin(units, at + 1, 2))
  );
}

/** Whether a clause about this wine starts here, as at "this" in ", this is dry". */
function returnsToWine(units: Unit[], at: number): boolean {
  const { cue } = units[at]!;
  if (cue === "thisOne") return true;
  const before = units[at - 1]?.cue;
  if (before !== "comma" && before !== "and" && before !== "but" && before !== "pause")
    return false;
  const next = units[at + 1];
  if (before === "comma" && cue === "article" && units[0]!.token.word === "without") return true;
  return (
    cue === "self" ||
    (units[at]!.token.word === "the" && Boolean(next?.word.topic) && next?.word.topic !== "taste")
  );
}

/** ", and" starts a new clause, unless it closes a list as in "no oak, vanilla, and butter". */
function followsClauseBreak(units: Unit[], at: number): boolean {
  const closesList = units.slice(Math.max(0, at - 5), at - 2).some(({ cue }) => cue === "comma");
  return units[at - 2]?.cue === "comma" && units[at - 1]!.token.word === "and" && !closesList;
}

/** "Ripe but not sweet cherry" and "barely ripe plum" still name their fruit. */
function deniesOnlyAnAdjective(units: Unit[], adjective: number): boolean {
  const { cue, word, token } = units[adjective]!;
  const denial = units[adjective - 1]?.token.word;
  if (cue || (word.flavour && !word.adjective)) return false;
  return denial === "not"
    ? units[adjective - 2]?.cue === "but"
    : denial === "barely" && token.word === "ripe";
}

function ends(aside: Aside, units: Unit[], at: number): boolean {
  if (returnsToWine(units, at)) return true;
  const unit = units[at]!;
  const { cue } = unit;
  const before = units[at - 1]?.cue;
  // "Notes of" starts on the wine's flavours again.
  if (
    aside !== "denied" &&
    aside !== "lacking" &&
    aside !== "doubted" &&
    aside !== "unsure" &&
    isSensation(unit) &&
    units[at + 1]?.cue === "of" &&
    (aside !== "other wine" || before === "verb")
  )
    return true;
  if (aside === "food") return false;
  if (aside === "other wine")
    return (
      (before === "comma" || before === "and") &&
      (cue === "is" || cue === "verb") &&
      unit.token.word.endsWith("s")
    );
  // "Hardly subtle oak notes are joined by plum": the doubt ends with the subject.
  if (cue === "is" && aside !== "making" && isSensation(units[at - 1])) return true;
  if (aside === "unsure" && before === "with" && /^(the|its)$/.test(unit.token.word)) return true;
  if (cue === "pause" || cue === "but" || cue === "while") return true;
  if (NEGATIVE.has(aside) && unit.word.flavour && deniesOnlyAnAdjective(units, at - 1)) return true;
  if (
    NEGATIVE.has(aside) &&
    units[at - 2]?.cue === "comma" &&
    before === "and" &&
    unit.token.word === "the"
  )
    return true;
  if (aside === "looks") return cue === "comma" || cue === "with" || cue === "verb";
  if (before === "and" && (unit.token.word === "too" || followsClauseBreak(units, at))) return true;
  if (unit.token.word === "this" && (aside === "making" || units[at - 1]?.token.word === "in"))
    return true;
  if (aside === "making" && (cue === "verb" || isSensation(unit) || unit.word.topic === "feel"))
    return true;
  if (aside === "making" && (before === "is" || before === "comma") && unit.word.traits)
    return true;
  if (aside === "making" && unit.word.flavour?.kind === "fruit") return true;
  if (aside === "denied" && before === "comma" && unit.token.word === "plus") return true;
  if (before === "comma" && (cue === "with" || cue === "only" || unit.token.word === "offering"))
    return true;
  return (
    (before === "comma" || before === "and") &&
    (cue === "verb" || cue === "is" || unit.token.word === "finishes")
  );
}

/** "Great with lemon tart" suggests food; "great with its lemon flavours" and "great, with lemon" do not. */
function suggestsFood(units: Unit[], at: number, reach: number): boolean {
  for (let ahead = at + 1; ahead <= at + reach && ahead < units.length; ahead++) {
    const { cue, word, token } = units[ahead]!;
    if (cue === "with" || token.word === "for" || token.word === "over") return true;
    if (cue === "comma" || cue === "pause" || word.flavour || (word.topic && word.topic !== "wine"))
      break;
  }
  return false;
}

/** "Aromas of cherry, ham and pepper" names no dish. */
function amongFlavours(units: Unit[], at: number): boolean {
  if (units[at]!.aside) return false;
  for (let back = at - 1; back > 0 && back >= at - 2 * REACH; back--) {
    const { cue, token } = units[back]!;
    if (token.word === "of") return isSensation(units[back - 1]);
    if (cue && cue !== "comma" && cue !== "and" && cue !== "shade") return false;
  }
  return false;
}

function opens(units: Unit[], at: number, lastSensation: number): Aside | undefined {
  const { cue } = units[at]!;
  if (!cue || cue === "comma" || cue === "and" || cue === "article") return undefined;
  const before = units[at - 1];
  const next = units[at + 1];
  switch (cue) {
    case "enjoy":
    case "good":
      if (units[at]!.token.word === "fine" && (before?.cue === "and" || before?.cue === "comma"))
        return undefined;
      return lastSensation < at && suggestsFood(units, at, cue === "good" ? 2 : REACH)
        ? "food"
        : undefined;
    case "of":
      return units[at]!.token.word === "for" && before?.word.topic === "wine" && lastSensation < at
        ? "food"
        : undefined;
    case "serve":
      return isSensation(before) ? undefined : "food";
    case "looks":
      return isSensation(units[at + 2]) ? undefined : "looks";
    case "was":
      if (before?.cue === "self" || (before?.word.topic && before.word.topic !== "elsewhere"))
        return undefined;
      return before?.name && next?.cue !== "making" ? "other wine" : "unsure";
    case "while":
      return startsWithNamedWine(units, at + 1) ? "other wine" : undefined;
    case "many":
      return hasNameWithin(units, at + 1, 3) && before?.cue !== "article"
        ? "other wine"
        : undefined;
    case "like":
      return !isSensation(before) &&
        !units[at + 1]?.word.flavour &&
        hasNameWithin(units, at + 1, REACH - 1)
        ? "unsure"
        : undefined;
    case "as":
      // "As dry as" and "as good as the dry version" both compare.
      return before?.word.traits ||
        next?.word.traits ||
        (next?.cue === "article" && units[at - 2]?.cue === "as")
        ? "unsure"
        : undefined;
    case "dish":
      return isSensation(next) || next?.cue === "shade" || amongFlavours(units, at)
        ? undefined
        : "food";
    case "making":
    case "place":
      // "Fresh-picked berries" and "barrel spice" are flavours.
      return next?.word.flavour ||
        isSensation(next) ||
        (cue === "place" && amongFlavours(units, at))
        ? undefined
        : "making";
    default:
      return cue && OPENS[cue];
  }
}

/** "Cherry red" and "lemon-gold" are colours; "cherry, red plum" and "ripe red fruit" are not. */
function namesAShade(units: Unit[], at: number): boolean {
  const next = units[at + 1];
  if (units[at]!.word.topic === "colour") return !next?.word.flavour;
  if (units[at]!.cue !== "shade" || !units[at - 1]?.word.flavour || units[at - 1]!.word.adjective)
    return false;
  return !next?.word.flavour && !isSensation(next);
}

/** Where the words that this one disowns begin: "oak is absent", "cherry red", "lemon chicken". */
function disownsFrom(units: Unit[], at: number, clause: number): number {
  const { cue, token, word } = units[at]!;
  if (!cue && !token.joined && word.topic !== "colour") return at;
  const next = units[at + 1];
  if (
    cue === "absent" ||
    (cue === "not" && (!next || next.cue === "comma" || next.cue === "pause"))
  )
    return clause;
  if (cue === "serve" && !next && at > 0 && !units.some(isSensation) && token.word !== "with")
    return clause;
  if (token.joined && (token.word === "free" || token.word === "less")) return at - 1;
  const shade = namesAShade(units, at);
  if (
    !shade &&
    ((cue !== "place" && cue !== "dish") || isSensation(next) || amongFlavours(units, at))
  )
    return at;
  let from = shade && units[at - 1]?.token.word === "in" ? at - 1 : at;
  const floor = Math.max(clause, at - REACH);
  while (
    from > floor &&
    (isDescriptive(units[from - 1]!) ||
      units[from - 1]!.cue === "and" ||
      units[from - 1]!.token.word === "to")
  )
    from--;
  return from;
}

function setAside(units: Unit[], from: number, to: number, aside: Aside): void {
  for (let at = from; at < to; at++) units[at]!.aside ??= aside;
}

function markSentence(units: Unit[]): void {
  const lastSensation = units.findLastIndex(isSensation);
  let aside: Aside | undefined;
  let clause = 0;
  // A denial reaches a few words, or to the end of a list of flavours.
  let lastDenied = 0;
  for (let at = 0; at < units.length; at++) {
    const unit = units[at]!;
    if (aside && (ends(aside, units, at) || (NEGATIVE.has(aside) && at - lastDenied > REACH)))
      aside = undefined;
    if (!aside || unit.word.flavour) lastDenied = at;
    if (unit.cue === "but" || unit.cue === "pause" || unit.cue === "thisOne") clause = at;
    unit.aside ??= aside;
    const from = disownsFrom(units, at, clause);
    setAside(
      units,
      from,
      at,
      unit.cue === "absent" || unit.cue === "not" || unit.token.joined ? "doubted" : "unsure",
    );
    if (from === clause) clause = at;
    const opened = opens(units, at, lastSensation);
    // A second cue inside an aside makes it doubtful: "never lacks fruit" is no lack.
    if (opened && aside !== "food" && aside !== "other wine")
      aside = aside && (opened === "denied" || opened === "lacking") ? "doubted" : opened;
  }
}

/** "The Reserve is sweet. This one is dry." The turn shows that the words before it were about another wine. */
function markContrastedWine(units: Unit[], previous: Unit[] | undefined): void {
  const turn = units.findIndex(({ cue }) => cue === "thisOne");
  // A byline, as in "95 Points, Sample Magazine:", names no wine.
  const from =
    turn > 1 && /^\d\d\d?$/.test(units[0]!.token.word)
      ? units.findIndex(({ cue }) => cue === "pause") + 1
      : 0;
  if (turn > from && (startsWithNamedWine(units, from) || hasNameWithin(units, from, 2)))
    setAside(units, from, turn, "other wine");
  else if (turn >= 0 && turn < 3 && previous && startsWithNamedWine(previous, 0))
    setAside(previous, 0, previous.length, "other wine");
}

/** Marks every stretch that does not describe the wine in the glass. */
export function markAsides(sentences: Unit[][]): void {
  sentences.forEach((units, index) => {
    if (units.some(({ cue }) => cue === "notice"))
      return setAside(units, 0, units.length, "notice");
    markSentence(units);
    markContrastedWine(units, sentences[index - 1]);
  });
}
