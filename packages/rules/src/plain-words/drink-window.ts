import type { PlainWords } from "@wrs/schemas/review";

type DrinkWindow = PlainWords["drinkWindow"];

const YEAR = String.raw`(?:(?:mid|late|early)[- ])?((?:19|20)\d\d)\b(?!\s(?:vintage|harvest))`;
const VERB = String.raw`\b(?:drink|drinking|drunk|drinkable|enjoy|enjoyed|best|better|try|open|ready|peak|maturity|consume|uncork)\b`;
const FILLER = String.raw`(?:[\s:,]{1,3}(?:it|this(?: wine)?|up|well|now|window|to drink|nicely|beautifully|soon|and|or hold|at least|around|about)\b){0,4}[\s:,]{0,3}`;
const UP_TO = String.raw`\s?(?:[-–—]{1,2}|to|through|thru|until|till|and)\s?`;

function pattern(source: string): RegExp {
  return new RegExp(source, "i");
}

const RANGE = pattern(
  String.raw`${VERB}${FILLER}(?:from |between |after )?${YEAR}${UP_TO}(\d{4}|\d\d)\b`,
);
const WAIT = pattern(
  String.raw`\b(?:wait|hold|hold off|(?:not|n['’]t|never)(?: be)? (?:\w{3,9} ){1,2}?(?:it |this )?|cellar|give it)\s?(?:it )?(?:until|till|before) (?:at least |after )?${YEAR}`,
);
const FROM = pattern(
  String.raw`${VERB}${FILLER}(?:from|after|starting in|beginning in|starting) ${YEAR}|\b(?:try|drink|open) in ${YEAR}`,
);
const UNTIL = pattern(
  String.raw`(?:${VERB}${FILLER}(?:by|before|until|till|through|thru)|\bnow${UP_TO}|\b(?:hold|keep|cellar|age|last)(?: well)? through)\s?${YEAR}`,
);
const NOW =
  /(?:drink|enjoy)(?:(?<!(?:not|n['’]t|never) \w{5})(?: it)? (?:now|up|soon)\b|(?<=(?:is|['’]s|and|,) ready to drink)(?! (?:from|in|by|after)))/i;

function yearIn(match: RegExpExecArray | null): number | null {
  return match ? Number(match[1] ?? match[2]) : null;
}

/** The years in which the critic says to drink it. Both are null for a plain "drink now". */
export function findDrinkWindow(text: string, hasYear: boolean): DrinkWindow {
  if (hasYear) {
    const range = RANGE.exec(text);
    if (range) {
      const [from, end] = [Number(range[1]), Number(range[2])];
      const until = end < 100 ? from - (from % 100) + end : end;
      if (until >= from && until - from <= 100) return { from, until };
    }
    const waitUntil = yearIn(WAIT.exec(text));
    const from = waitUntil ?? yearIn(FROM.exec(text));
    const end = yearIn(UNTIL.exec(text));
    const until = end !== null && end > (from ?? 0) ? end : null;
    if (from ?? until) return { from, until };
  }
  return NOW.test(text) ? { from: null, until: null } : null;
}
