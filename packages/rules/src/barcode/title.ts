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

/** Sure and likely matches lead. Titles are loosely worded, so others follow that share a name and contradict nothing. */
export function matchTitle<T extends WineDescription>(title: Title, candidates: T[]): Titled<T> {
  const names = new Set([...title.wine.words, ...title.wine.maker]);
  function allows(description: WineDescription): boolean {
    const wine = readWine(description);
    const sharesName = [...wine.words, ...wine.maker].some((word) => names.has(word));
    return (names.size === 0 || sharesName) && !contradiction(title.wine, wine);
  }
  const judged = (names.size > 0 ? candidates.filter(allows) : []).map((wine) => ({
    wine,
    ...compareWines(title.wine, readWine(wine)),
  }));
  const matches = judged
    .filter(({ verdict }) => verdict !== "not")
    .sort((a, b) => a.doubt - b.doubt);
  const others = judged.filter(({ verdict }) => verdict === "not");
  return { wines: [...matches, ...others].map(({ wine }) => wine), allows };
}
