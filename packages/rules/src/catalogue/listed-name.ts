import type { WineStyle } from "@wrs/schemas/style";
import { readPackaging, SIZE_IN_A_NAME, type Packaging } from "./packaging";
import { termsIn } from "./terms";
import { wordsOf } from "./words";

const REPACK = /^[([]? ?REPACK\b ?[)\]]? ?/i;
const WRAPPING =
  /( \(?(GIFT (BOX|PACK|TIN)|TETRA( PAK)?|CANS?|BOXED|BAG.IN.BOX|BIB|PET|OWC|V)\)?)+$/i;
const NON_VINTAGE = /(^| )N\.?V\.?(?= |$)/;
const YEAR = /(?<=^|[ (])(19|20)\d\d(?=$|[ ),])/g;
const SHORT_YEAR = /^(?=.*- )(\P{Ll}+ )(\d\d)$/u;
const NUMBERED_WINE = /\b(bin|lot|block|cuvee|road|vineyard|no|nr)\.? $/i;
const NUMBERED_BRAND = /\b(bin|lot|no|nr|solera|est|since|depuis|anno|an)\.? $/i;
const LONG_LIVED = /\b(ch[aâ]teau|vintage|harvest|colheita|barolo|malmsey)\b/i;

/** Retailers cut names at this length, sometimes in the middle of the year. */
const CUT_LENGTH = 60;
const CUT_YEAR = / (2|20|20\d|19\d)$/;

export interface NameContext {
  /** From the row's own column: a year, -1 for non-vintage or 0 when blank. */
  vintageKey: number;
  style: WineStyle | null;
  thisYear: number;
}

/** The older a number, the more it takes to believe that it is a vintage and not a brand. */
function isVintage(
  name: string,
  { 0: digits, index }: RegExpExecArray,
  context: NameContext,
): boolean {
  const year = Number(digits);
  if (context.vintageKey !== 0) return year === context.vintageKey;
  if (year > context.thisYear + 1 || NUMBERED_BRAND.test(name.slice(0, index))) return false;
  if (year >= (index + 4 === name.length ? 1975 : 1995)) return true;
  const fromAnAppellation =
    index + 4 === name.length && termsIn(name, "place").some(({ parent }) => parent?.parent);
  return index > 0 && (context.style === "fortified" || fromAnAppellation || LONG_LIVED.test(name));
}

function isCut(listed: string): boolean {
  return (
    listed.length >= CUT_LENGTH - 1 &&
    listed.length <= CUT_LENGTH &&
    listed === listed.toUpperCase()
  );
}

/** The last word of a name that may have been cut short. */
export function cutWordOf(listed: string): string | null {
  return isCut(listed) && /\p{L}$/u.test(listed) ? wordsOf(listed).at(-1)! : null;
}

/** BC's list, short of room, also ends a name with "16" for 2016. A last "20" may be the start of any year. */
function withWholeYear(listed: string, thisYear: number): string {
  const [, name, digits] = SHORT_YEAR.exec(listed) ?? [];
  if (
    !name ||
    2000 + Number(digits) > thisYear ||
    NUMBERED_WINE.test(name) ||
    listed.search(YEAR) >= 0
  )
    return listed;
  return digits === "20" ? name : `${name}20${digits}`;
}

export interface ListedName extends Packaging {
  name: string;
  vintageKey: number;
}

/** Takes the year, the size and the packaging out of a listed name, so that they share a family. */
export function splitListedName(listed: string, context: NameContext): ListedName {
  const whole = withWholeYear(
    isCut(listed) ? listed.replace(CUT_YEAR, "") : listed,
    context.thisYear,
  );
  const sizes = whole.match(SIZE_IN_A_NAME) ?? [];
  let name = (sizes[0] ? whole.replace(SIZE_IN_A_NAME, "") : whole)
    .replace(REPACK, "")
    .replace(WRAPPING, "");
  let { vintageKey } = context;
  const numbers = name.search(YEAR) < 0 ? [] : [...name.matchAll(YEAR)];
  const year = numbers.reverse().find((match) => isVintage(name, match, context));
  if (year) {
    vintageKey = Number(year[0]);
    name = (name.slice(0, year.index) + name.slice(year.index + 4)).trimEnd().replace(WRAPPING, "");
  } else if (vintageKey <= 0 && NON_VINTAGE.test(name)) {
    vintageKey = -1;
    name = name.replace(NON_VINTAGE, "");
  }
  if (name !== listed)
    name =
      name
        .replace(/\( ?\)/, "")
        .replace(/ +/g, " ")
        .replace(/^[ ,-]+|[ ,-]+$/g, "") || listed;
  return { name, vintageKey, ...readPackaging(sizes.join(" ")) };
}
