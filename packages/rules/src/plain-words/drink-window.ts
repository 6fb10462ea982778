import type { Span } from "@wrs/schemas/review";

/** When to drink, as the critic put it: in calendar years, or in years from the tasting. */
export interface StatedWindow {
  from: number | null;
  until: number | null;
  waitYears: number | null;
  lastYears: number | null;
  spans: Span[];
}

const YEAR = String.raw`(?:(?:mid|late|early|spring|summer|fall|autumn|the end of|end of|about|around|at least|roughly)[- ])?((?:19|20)\d\d)\b(?!\s(?:vintage|harvest))`;
const VERB = String.raw`\b(?:drink|drinking|drunk|drinkable|enjoy|enjoyed|best|better|try|open|ready|peak|maturity|consume|consumed|uncork|cellar|hold|window|approachable)\b`;
const FILLER = String.raw`(?:[\s:,]{1,3}(?:it|this(?:(?: [\w-]{2,15},?){0,3}? (?:wine|one|red|white|blend))?|up|well|now|dates?|window|to drink|nicely|beautifully|best|soon|and|or hold|at least|around|about)\b){0,4}[\s:,]{0,3}`;
const UP_TO = String.raw`\s?(?:[-–—]{1,2}|to|through|thru|until|till|and)\s?`;
const NUMBERS = new Map(
  Object.entries({
    ...{ a: 1, one: 1, another: 1, two: 2, couple: 2, three: 3, few: 3, four: 4, several: 4 },
    ...{ five: 5, six: 6, seven: 7, eight: 8, nine: 9, ten: 10, twelve: 12, dozen: 12 },
    ...{ fifteen: 15, twenty: 20, thirty: 30, forty: 40, fifty: 50 },
  }),
);
const NUMBER = String.raw`(?:\d\d?|${[...NUMBERS.keys()].join("|")})`;
const ABOUT = String.raw`(?:(?:at least|up to|upwards of|about|around|another|a good|over|well over|more than|a further|an additional|a(?= (?:few|couple|dozen))) ){0,3}`;
/** "10-15 years", "a decade", "a couple of years", "year or two" */
const LENGTH = String.raw`${ABOUT}(?:(${NUMBER})(?:(?:\s?[-–]\s?| to | or )(${NUMBER}))?(?:\+|[- ]plus| or more| or so| more| of)? )?(year|decade)(s\b|\b)`;

function pattern(source: string): RegExp {
  return new RegExp(source, "gi");
}

/** No pattern starts further than this before its year, so the rest of a note need not be searched. */
const LONGEST_LEAD = 80;

function findNear(expression: RegExp, text: string, year: number): RegExpExecArray | null {
  expression.lastIndex = Math.max(0, year - LONGEST_LEAD, text.lastIndexOf(".", year));
  return year < 0 ? null : expression.exec(text);
}

const RANGE = pattern(
  String.raw`(?:${VERB}${FILLER}(?:from |between |after )?|(?<=[.!] |\bbest )(?=20\d\d\s?[-–]\s?20\d\d\W{0,3}(?:$|Score|\()))${YEAR}${UP_TO}(\d{4}|\d\d)\b`,
);
const WAIT = pattern(
  String.raw`\b(?:wait|hold|hold off|(?:not|\w+n['’]t|never)(?: be)? (?:\w{3,9} ){1,2}?(?:it |this )?|cellar|age|give it|needs?)\s?(?:it |this (?:wine )?)?(?:until|till|before) (?:after )?${YEAR}`,
);
const FROM = pattern(
  String.raw`${VERB}${FILLER}(?:from|after|as of|starting in|beginning in|starting) ${YEAR}|\b(?:try|drink|open|better|ready|best)(?: it)? in ${YEAR}|${VERB}${FILLER}${YEAR} ?\+|\bdrink [\w ’\x27-]{3,40} from ${YEAR}`,
);
const UNTIL = pattern(
  String.raw`(?:${VERB}${FILLER}(?:by|before|until|till|through|thru|to)|\bnow\]?${UP_TO}|\b(?:keep|age|last|develop|improve|evolve|pleasure|now and)(?: \w{1,12}){0,3}? (?:through|until|till)):?\s?${YEAR}`,
);
const WAIT_YEARS = pattern(
  String.raw`\b(?:(?:needs?|requires?|wait|give (?:it|this)(?: wine)?|forget (?:it|this)|benefit from|(?:better|best|try(?: it)?|ready|open(?: it)?) (?:in|after|with)|drink in)(?: for)? ${LENGTH})`,
);
const LAST_YEARS = pattern(
  String.raw`\b(?:(?:over|for|within|in|during|through) the (?:next|coming|following) |(?:age|keep|last|cellar|hold|evolve|improve|develop|drink|drinking|enjoy|cellaring)(?: it| this)?(?: \w{2,12}ly| well| further| in bottle)? (?:for |over |within |(?=up to|another|\d)))${LENGTH}`,
);

function yearIn(match: RegExpExecArray | null): number | null {
  return match ? Number(match[1] ?? match[2] ?? match[3] ?? match[4]) : null;
}

function yearsIn(match: RegExpExecArray | null, end: "least" | "most"): number | null {
  if (!match) return null;
  const [, least, most = least, unit, plural] = match;
  const count = (end === "least" ? least : most)?.toLowerCase();
  // "For years" gives no number.
  if (!count && plural) return null;
  return (count ? (NUMBERS.get(count) ?? Number(count)) : 1) * (/^d/i.test(unit!) ? 10 : 1);
}

function spansOf(...matches: (RegExpExecArray | null)[]): Span[] {
  return matches
    .filter((match) => match !== null)
    .map((match) => [match.index, match.index + match[0].length]);
}

function calendarYears(text: string): Pick<StatedWindow, "from" | "until" | "spans"> {
  const year = text.search(/\d{4}(?<![Tt]he \d{4})/);
  const range = findNear(RANGE, text, year);
  if (range) {
    const [from, end] = [Number(range[1]), Number(range[2])];
    const until = end < 100 ? from - (from % 100) + end : end;
    if (until >= from && until - from <= 100) return { from, until, spans: spansOf(range) };
  }
  const start = findNear(WAIT, text, year) ?? findNear(FROM, text, year);
  const end = findNear(UNTIL, text, year);
  const from = yearIn(start);
  const last = (yearIn(end) ?? 0) > (from ?? 0) ? end : null;
  return { from, until: yearIn(last), spans: spansOf(start, last) };
}

export function findDrinkWindow(text: string): StatedWindow | null {
  const { from, until, spans } = calendarYears(text);
  const counted = until === null ? text.search(/year|decade/i) : -1;
  const wait = from === null ? findNear(WAIT_YEARS, text, counted) : null;
  const last = findNear(LAST_YEARS, text, counted);
  const [waitYears, lastYears] = [yearsIn(wait, "least"), yearsIn(last, "most")];
  if (!(from ?? until ?? waitYears ?? lastYears)) return null;
  return { from, until, waitYears, lastYears, spans: [...spans, ...spansOf(wait, last)] };
}
