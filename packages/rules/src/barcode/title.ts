import { compareWines, contradiction } from "../catalogue/compare";
import { splitListedName } from "../catalogue/listed-name";
import { readWine, type WineDescription, type WineReading } from "../catalogue/read-wine";

/** What an outside source calls the product behind a code. */
interface Title {
  /** To search with. They keep the year, which picks the vintage. */
  words: string;
  wine: WineReading;
}

export interface Titled<T> {
  /** Likeliest first. */
  wines: T[];
  /** Whether a wine that is suggested on other grounds could still have that title. */
  allows: (wine: WineDescription) => boolean;
}

/** A title may be only "Merlot", with its maker in the brand. */
export function readTitle(title: string, brand: string | null, thisYear: number): Title {
  const words =
    !brand || title.toLowerCase().includes(brand.toLowerCase()) ? title : `${brand} ${title}`;
  const { name } = splitListedName(words, { vintageKey: 0, style: null, thisYear });
  return { words, wine: readWine({ name, producer: brand ?? "" }) };
}

const namesOf = ({ maker, words }: WineReading): string[] => [...maker, ...words];

/** Sure and likely matches lead. Titles are loosely worded, so the maker's others follow, if they contradict nothing. */
export function matchTitle<T extends WineDescription>(title: Title, candidates: T[]): Titled<T> {
  const names = namesOf(title.wine);
  function fits(wine: WineReading): boolean {
    const sharesName = namesOf(wine).some((word) => names.includes(word));
    return (names.length === 0 || sharesName) && !contradiction(title.wine, wine);
  }
  const matches: { wine: T; doubt: number }[] = [];
  const others: T[] = [];
  for (const wine of candidates) {
    const reading = readWine(wine);
    if (!fits(reading)) continue;
    const { verdict, doubt } = compareWines(title.wine, reading);
    if (verdict !== "not") matches.push({ wine, doubt });
    // A title starts with its maker.
    else if (names[0] && namesOf(reading).includes(names[0])) others.push(wine);
  }
  matches.sort((a, b) => a.doubt - b.doubt);
  return {
    wines: [...matches.map(({ wine }) => wine), ...others],
    allows: (wine) => fits(readWine(wine)),
  };
}
