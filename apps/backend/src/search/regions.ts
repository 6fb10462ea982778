import { countryOf, piecesOf, TERMS } from "@wrs/rules/catalogue/terms";
import { differByOneLetter } from "@wrs/rules/catalogue/words";
import { foldText } from "@wrs/rules/text";
import type { Region } from "@wrs/schemas/search";
import { REGION_MARK, termKey } from "./family-words";
import { intersect, SlotSet, unite } from "./slot-set";
import type { WineTable } from "./wine-table";

const MOST_SUGGESTED = 6;
const SHORTEST_WITH_A_SLIP = 5;

const PLACES = TERMS.filter(({ type }) => type === "place").map((place) => ({
  key: termKey(place),
  name: place.name,
  within: place.parent ? countryOf(place).name : null,
  spellings: place.names.map(foldText),
}));

/** The wines from within the places that a text names, and those whose region or country has all its words. */
export function slotsInRegion({ places }: WineTable, text: string): SlotSet {
  const withAll = ([first, ...others]: string[]): SlotSet =>
    first
      ? intersect([places.slotsWith(first), ...others.map((key) => places.slotsWith(key))])
      : new SlotSet();
  const named = piecesOf(text).flatMap(({ term, stems }) =>
    term?.type === "place" ? termKey(term) : stems,
  );
  return unite([withAll(named), withAll(foldText(text).split(" "))]);
}

/** Places that have a wine, and a name with a word that starts as typed. */
export function suggestRegions({ places, live }: WineTable, text: string): Region[] {
  const typed = foldText(text);
  const meant = new Set(piecesOf(text).flatMap(({ term }) => (term ? termKey(term) : [])));
  const fits = (spelling: string): boolean =>
    ` ${spelling}`.includes(` ${typed}`) ||
    (typed.length >= SHORTEST_WITH_A_SLIP && differByOneLetter(spelling, typed));
  const unknown = places.startingWith(REGION_MARK).map((key) => {
    const name = key.slice(REGION_MARK.length);
    return { key, name, within: null, spellings: [foldText(name)] };
  });
  return [...PLACES, ...unknown]
    .filter(({ key, spellings }) => meant.has(key) || spellings.some(fits))
    .map((place) => ({ ...place, slots: places.listOf(place.key) }))
    .filter(({ slots }) => slots.some((slot) => live.has(slot)))
    .sort((a, b) => b.slots.length - a.slots.length)
    .slice(0, MOST_SUGGESTED)
    .map(({ name, within }) => ({ name, within }));
}
