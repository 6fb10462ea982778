import type { WineStyle } from "@wrs/schemas/style";
import { foldText } from "../text";
import { readWine, type WineDescription } from "./read-wine";
import { prevailingStyle, usualStyleOf } from "./style";
import { lineageOf, termNamed } from "./terms";

export interface FamilyFacts {
  name: string;
  producer: string;
  /** Null when no naming gives or tells it. */
  style: WineStyle | null;
  country: string;
  region: string;
  grape: string | null;
}

type Named = FamilyFacts & WineDescription & { source: number };

/** The text with the most merit, and of equals the shortest and then the first in the alphabet. */
function bestOf<T>(
  items: T[],
  textOf: (item: T) => string | null,
  meritOf: (item: T, text: string) => number = () => 0,
): T {
  if (items.length === 1) return items[0]!;
  const ranked = items.map((item) => {
    const text = textOf(item) ?? "";
    return { item, text, merit: text ? meritOf(item, text) : -Infinity };
  });
  return ranked.sort(
    (a, b) => b.merit - a.merit || a.text.length - b.text.length || (a.text < b.text ? -1 : 1),
  )[0]!.item;
}

/** A shop's name beats a critic's title. A whole one that says what is in the bottle, with its accents, beats the rest. */
function meritOfName(naming: Named, name: string): number {
  const { namedGrapes, namedPlaces } = readWine(naming);
  const merits = [
    naming.source > 0,
    !naming.cutWord,
    /\p{Ll}/u.test(name),
    namedGrapes.length + namedPlaces.length > 0,
    !/[([]/.test(name),
    /[^ -~]/.test(name),
  ];
  return merits.reduce((merit, has) => 2 * merit + Number(has), 0);
}

function depthOf(region: string): number {
  const place = termNamed(region);
  return place ? lineageOf(place).length : 1.5;
}

/** What a family shows, whatever the order in which its namings came. */
export function familyFactsOf(namings: Named[]): FamilyFacts {
  const { name } = bestOf(namings, (naming) => naming.name, meritOfName);
  const isInName = (_: Named, producer: string): number =>
    Number(foldText(name).includes(foldText(producer)));
  const readStyle = (naming: Named): WineStyle | null => {
    const { style, country } = readWine(naming);
    return style ?? usualStyleOf(naming.name, country);
  };
  return {
    name,
    producer: bestOf(namings, (naming) => naming.producer, isInName).producer,
    style:
      prevailingStyle(namings.map(({ style }) => style)) ?? prevailingStyle(namings.map(readStyle)),
    country: bestOf(namings, (naming) => naming.country).country,
    region: bestOf(
      namings,
      (naming) => naming.region,
      (_, region) => depthOf(region),
    ).region,
    grape: bestOf(
      namings,
      (naming) => naming.grape,
      (naming) => Number(naming.name === name),
    ).grape,
  };
}
