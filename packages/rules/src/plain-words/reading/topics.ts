import type { Topic } from "../vocabulary/traits";
import type { Unit } from "./units";

const REACH = 7;

function topicOf({ word }: Unit): Topic | undefined {
  return word.topic ?? (word.flavour && !word.adjective ? "one flavour" : undefined);
}

/** "A dry red" is a wine, "dry red fruit" is not, and a bare "bright red" is a colour. */
function shadeTopic(units: Unit[], adjective: number, shade: number): Topic {
  const { word } = units[shade]!.token;
  const introduced = units
    .slice(Math.max(0, adjective - 4), adjective)
    .some(({ cue }) => cue === "article" || cue === "self");
  return introduced && (word === "red" || word === "white") ? "wine" : "colour";
}

/** The noun that an adjective stands before, as in "sweet, dusty tannins"; nothing in "it is sweet". */
export function topicAhead(units: Unit[], at: number): Topic | undefined {
  let head: Topic | undefined;
  let listed = false;
  for (let ahead = at + 1; ahead < at + REACH && ahead < units.length; ahead++) {
    const unit = units[ahead]!;
    const { cue, word, token } = unit;
    const topic = topicOf(unit);
    if (topic)
      return listed && word.topic && /^(offering|finishes|finishing)$/.test(token.word)
        ? head
        : topic;
    if (token.joined && ahead === at + 1 && !word.traits && cue !== "is") return "elsewhere";
    if (cue === "dish" || cue === "making" || cue === "place") return "elsewhere";
    if (!listed && (cue === "maybe" || cue === "otherWine" || cue === "serve")) return "elsewhere";
    if (cue === "comma" || cue === "and" || cue === "but") {
      if (head === "wine") break;
      listed = true;
    } else if (cue === "shade") head = shadeTopic(units, at, ahead);
    else if (
      unit.name &&
      !listed &&
      !units[ahead + 1]?.name &&
      !(units[ahead + 1] && topicOf(units[ahead + 1]!))
    )
      return "wine";
    else if (unit.name) head = "wine";
    else if (token.word === "in" || token.word === "on") {
      // "Light and shy on the nose" is all about the smell, but "dry and rich in cherry" is a dry wine.
      const place = topicAfterIn(units, ahead);
      return ahead === at + 1 || (!head && (place === "smell" || place === "colour"))
        ? place
        : head;
    } else if (cue && cue !== "degree" && cue !== "slightly" && cue !== "hedge" && cue !== "good")
      break;
    else if (token.word.endsWith("ness") && !listed) return "elsewhere";
    else if (!cue && !word.traits && !word.flavour && (!listed || head)) head = "elsewhere";
  }
  return head;
}

/** "Light in colour", "firm in tannins", "soft on the nose" */
function topicAfterIn(units: Unit[], at: number): Topic | undefined {
  const noun = units[at + 1]?.cue === "article" ? units[at + 2] : units[at + 1];
  return noun && topicOf(noun);
}

/** What the sentence is about once this unit has been read, given what it was about before. */
export function nextSubject(units: Unit[], at: number, subject: Topic): Topic {
  const unit = units[at]!;
  const before = units[at - 1];
  if (unit.cue === "self" || unit.cue === "thisOne") return before?.cue === "of" ? subject : "wine";
  if (
    unit.cue === "pause" ||
    (unit.cue === "comma" && (subject === "colour" || subject === "body"))
  )
    return "wine";
  if (unit.cue === "is" && before) {
    if (before.cue === "and" || before.cue === "but")
      return subject !== "smell" && subject !== "elsewhere" && unit.token.word.endsWith("s")
        ? "wine"
        : subject;
    const unknownNoun =
      !before.cue && !before.name && !topicOf(before) && !before.token.word.endsWith("ly");
    return unknownNoun || before.cue === "making" || before.cue === "place" || before.cue === "dish"
      ? "elsewhere"
      : subject;
  }
  const topic = topicOf(unit);
  if (!topic) return subject;
  // In "the tannins in this wine are sweet", the subject stays the tannins.
  const possessed =
    units[at - 2]?.cue === "of" && (topic === "wine" || units[at + 1]?.cue === "is");
  return possessed && at > 2 ? subject : topic;
}
