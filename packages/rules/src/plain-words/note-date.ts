const MONTHS = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const MONTH = String.raw`\b(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\b\.?`;
const DAY = String.raw`(\d\d?)(?:st|nd|rd|th)?`;
const YEAR = String.raw`((?:19|20)\d\d)`;
const DATE = String.raw`(?:(?:\b${DAY} )?${MONTH},? ?(?:${DAY},? )?|\b(\d\d?)/)${YEAR}`;
/** In brackets, or as the last words: "(May 2020)", "(A. Critic, Nov. 25, 2018)", "Tasted March 2021." */
const SIGNED = new RegExp(
  String.raw`${DATE}\.?\s?\)|(?<=(?:[."”–—-]|tasted|reviewed)\s{1,2}(?:in )?)${DATE}\W{0,3}$`,
  "gi",
);
/** Far quicker than `SIGNED`, and it rules out the year of a drinking window. */
const YEAR_OF_A_DATE = new RegExp(String.raw`\d{4}(?<=${DATE})`, "i");
const ADVICE =
  /\b(?:from|until|till|by|after|before|through|drink|bottled|disgorged|released?)\W{1,2}(?:in )?$/i;
const LAST_CHARACTERS = 200;

/** The date that closes a note, as "2020-05" or "2018-11-25". */
export function findNoteDate(text: string): string | null {
  const ending = text.slice(-LAST_CHARACTERS);
  if (!YEAR_OF_A_DATE.test(ending)) return null;
  const match = [...ending.matchAll(SIGNED)].at(-1);
  if (!match || ADVICE.test(ending.slice(0, match.index))) return null;
  const [dayBefore, name, dayAfter, number, year] = match.slice(match[5] ? 1 : 6);
  const month = name ? MONTHS.indexOf(name.slice(0, 3).toLowerCase()) + 1 : Number(number);
  const day = dayBefore ?? dayAfter;
  const date = [year, month, day].flatMap((part) => (part ? String(part).padStart(2, "0") : []));
  const written = date.join("-");
  const time = Date.parse(written);
  return month > 0 && time && new Date(time).toISOString().startsWith(written) ? written : null;
}

/** The day under which such a date is filed. */
export function firstDayOf(noteDate: string): string {
  return `${noteDate}-01`.slice(0, 10);
}
