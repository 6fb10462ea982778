import { isYear, splitSentences, tokenise, type Token } from "./tokens";

function wordsOf(list: string): Set<string> {
  return new Set(list.split(" "));
}

const DETERMINERS = wordsOf("the this 's their its his her");
const NAME_LINKS = wordsOf("de di del della du des la le les d l y et da do von");
/** Before a year or its wine, these make it a comparison, a history or a drinking window. */
const LOOKS_AWAY = wordsOf(
  "than like unlike as to since from after before until till through by in of with between and or over on for versus vs while whereas where if although though follows following recalls resembles beats surpasses rivals matches echoes remember loved liked drink try best now",
);
const NOT_A_WINE = wordsOf(
  "harvest season growing frost frosts fire fires drought summer spring winter planting plantings tasting awards award competition edition guide list top earthquake purchase sale",
);
const PRESENT_VERBS = wordsOf(
  "is has does offers shows opens comes delivers reveals displays boasts exhibits possesses gives smells tastes feels bursts leads sports features brings wafts lifts continues remains",
);
const PAST_VERBS = wordsOf("was were had showed won scored earned sold");
const MADE = wordsOf(
  "aged matured made fermented bottled picked harvested blended raised vinified sourced produced tasted",
);
/** Most years in notes end a drinking window, and those notes need no closer reading. */
const POSSIBLE_SUBJECTS = /\b(?:19|20)\d\d\b(?<!\b(?:through|until|from|after|by|to) \d{4})/g;
const REACH = 8;
const OPENING_CHARACTERS = 60;

function isNamePart(token: Token | undefined): boolean {
  return Boolean(token && (token.capital || NAME_LINKS.has(token.word)));
}

/** Whether the year is the subject, as in "The 2016 Barolo is" or "Rivetti's 2016 shows". */
function isSubject(sentence: Token[], at: number): boolean {
  let first = at;
  while (
    first > at - REACH &&
    isNamePart(sentence[first - 1]) &&
    !DETERMINERS.has(sentence[first - 1]!.word)
  )
    first--;
  const determiner = sentence[first - 1]?.word ?? "";
  const introduced = DETERMINERS.has(determiner);
  if (introduced) first--;
  if (determiner === "'s")
    while (
      first > at - 2 * REACH &&
      isNamePart(sentence[first - 1]) &&
      !LOOKS_AWAY.has(sentence[first - 1]!.word)
    )
      first--;
  const opening = sentence.slice(Math.max(0, first - 1), at);
  if (determiner !== "this" && opening.some(({ word }) => LOOKS_AWAY.has(word))) return false;

  let after = at + 1;
  while (after < at + REACH && (isNamePart(sentence[after]) || sentence[after]?.word === "vintage"))
    after++;
  const verb = sentence[after]?.word ?? "";
  if (sentence.slice(at + 1, after + 1).some(({ word }) => NOT_A_WINE.has(word))) return false;
  if (determiner === "this") return true;
  // Without "the", a named year deep in a note is usually a tip about another wine.
  if (!introduced && sentence[0]!.start > OPENING_CHARACTERS) return false;
  if (PAST_VERBS.has(verb)) return introduced && MADE.has(sentence[after + 1]?.word ?? "");
  const contrasted = sentence
    .slice(after, after + 3 * REACH)
    .some(
      ({ word }, index, rest) =>
        word === "this" && /^(but|while|whereas|;)$/.test(rest[index - 1]?.word ?? ""),
    );
  return (
    !contrasted && (PRESENT_VERBS.has(verb) || (introduced && sentence[at + 1]?.capital === true))
  );
}

/** "(May 2020)", "Drink 2020" and "2020-2025" are dates, not wines. */
function isDate(sentence: Token[], at: number): boolean {
  const before = sentence[at - 1]?.word ?? "";
  return (
    /^(,|;|-|\d+|drink|from|through|until|after|by|to|now|jan\w*|feb\w*|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sept?(ember)?|oct(ober)?|nov(ember)?|dec(ember)?)$/.test(
      before,
    ) && !isNamePart(sentence[at + 1])
  );
}

/** The year that a note is plainly about, when that is not `vintage`; otherwise null. */
export function namesAnotherVintage(text: string, vintage: number): number | null {
  if (!text.match(POSSIBLE_SUBJECTS)?.some((year) => Number(year) !== vintage)) return null;
  let other: number | null = null;
  for (const sentence of splitSentences(tokenise(text)))
    for (const [at, token] of sentence.entries()) {
      if (!isYear(token)) continue;
      const year = Number(token.word);
      if (year !== vintage) other ??= isSubject(sentence, at) ? year : null;
      // "The 2016 is better than the 2015" is no note on the 2015, but any other mention leaves doubt.
      else if (other === null ? !isDate(sentence, at) : isSubject(sentence, at)) return null;
    }
  return other;
}

/** The one year that a note is plainly about, for a row that gives none. */
export function vintageOfNote(text: string, thisYear: number): number | null {
  if (!text.match(POSSIBLE_SUBJECTS)) return null;
  const subjects = splitSentences(tokenise(text)).flatMap((sentence) =>
    sentence.filter((token, at) => isYear(token) && isSubject(sentence, at)),
  );
  const years = new Set(subjects.map(({ word }) => Number(word)));
  const [year] = years;
  return years.size === 1 && year! <= thisYear ? year! : null;
}
