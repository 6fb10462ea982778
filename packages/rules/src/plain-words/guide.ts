import type { WineGuide } from "@wrs/schemas/review";
import type { WineStyle } from "@wrs/schemas/style";
import { lineageOf, mentionsIn, narrowest, termNamed, type Term } from "../catalogue/terms";
import { COUNTRIES } from "./guides/countries";
import { GRAPE_GUIDES } from "./guides/grapes";
import { HINTS, KINDS, STYLE_GUIDES } from "./guides/kinds";
import { APPELLATIONS, REGIONS } from "./guides/places";
import { itemsOf, rowsOf } from "./table";

export interface GuideFacts {
  name: string;
  style: WineStyle;
  grape: string | null;
  region: string;
  country: string;
}

type Guide = Omit<WineGuide, "retailerSweetness">;

/** BC Liquor's numbers, then the LCBO's letters. */
const SWEETNESS_CODES = new Map(
  Object.entries({
    Dry: ["0", "D"],
    "Very dry": ["XD"],
    "A touch of sweetness": ["1", "2"],
    "A little sweet": ["M"],
    "Fairly sweet": ["3", "4", "MS"],
    Sweet: ["5", "6", "S"],
    "Very sweet": ["7", "8", "9", "10"],
  }).flatMap(([meaning, codes]) => codes.map((code) => [code, { code, meaning }])),
);

/** By a term's name and a style. */
type Guides = Map<string, Guide>;

function guidesIn(table: string, basis: Guide["basis"]): Guides {
  const guides: Guides = new Map();
  for (const [subjects, styles, text] of rowsOf<[string, string, string]>(table))
    for (const names of subjects.split(";").map((list) => itemsOf(list)))
      for (const term of names.flatMap((name) => termNamed(name) ?? []))
        for (const style of itemsOf(styles))
          guides.set(`${term.name}|${style}`, { subject: names[0]!, basis, text });
  return guides;
}

const BY_KIND = guidesIn(KINDS, "style");
const BY_APPELLATION = guidesIn(APPELLATIONS, "appellation");
const BY_REGION = guidesIn(REGIONS, "appellation");
const BY_HINT = guidesIn(HINTS, "style");
const BY_COUNTRY: Guides = new Map(
  rowsOf<[string, string, WineStyle, string]>(COUNTRIES).map(
    ([country, adjective, style, text]) => [
      `${country}|${style}`,
      { subject: `${adjective} ${style} wine`, basis: "style", text },
    ],
  ),
);
const BY_GRAPE = new Map(
  rowsOf<[string, string, string]>(GRAPE_GUIDES).map(([name, feel, flavours]) => [
    name,
    { feel, flavours },
  ]),
);

interface Grape {
  name: string;
  colour?: WineStyle;
  feel: string;
  flavours: string;
}

/** When a grape is made in another style than its own, only its flavours carry over. */
const IN_ANOTHER_STYLE: Partial<Record<WineStyle, string>> = {
  rosé: "As a pink wine it is lighter and fresher, and best served cold.",
  sparkling: "With bubbles it is lighter and fresher, and best served cold.",
  dessert: "As a dessert wine it is sweet and rich.",
};

function grapeGuide(grapes: Grape[], style: WineStyle): Guide | undefined {
  const [first, second] = grapes.filter(
    ({ colour }) => colour === style || style in IN_ANOTHER_STYLE,
  );
  if (!first) return undefined;
  const styled = IN_ANOTHER_STYLE[style];
  if (second) {
    const blend = `${first.name} usually brings ${first.flavours}, and ${second.name} adds ${second.flavours}.`;
    return {
      subject: `${first.name} and ${second.name}`,
      basis: "grape",
      text: `${blend} ${styled ?? `Expect it to be ${first.feel}.`}`,
    };
  }
  const text = styled
    ? `${first.name} is known for ${first.flavours} flavours. ${styled}`
    : `${first.name} is usually ${first.feel}. It often tastes of ${first.flavours}.`;
  return { subject: first.name, basis: "grape", text };
}

function bestGuide({ name, style, grape, region, country }: GuideFacts): Guide {
  const mentions = [grape ?? "", name, region].flatMap((text) => mentionsIn(text));
  // "Cabernet" in a name adds nothing to a stated Cabernet Sauvignon.
  const terms = narrowest(mentions.map(({ term }) => term));
  const grapes = terms.flatMap((term) => {
    // Shiraz is Syrah, but a label that says so promises another taste.
    const { spelling } = mentions.findLast((mention) => mention.term === term)!;
    const guide = BY_GRAPE.get(spelling) ?? BY_GRAPE.get(term.name);
    return guide ? { ...guide, name: spelling, colour: term.style } : [];
  });
  const from = (
    guides: Guides,
    among: (Term | undefined)[] = terms.flatMap(lineageOf),
  ): Guide | undefined => among.map((term) => guides.get(`${term?.name}|${style}`)).find(Boolean);
  return (
    from(BY_KIND) ??
    from(BY_APPELLATION) ??
    grapeGuide(grapes, style) ??
    from(BY_REGION) ??
    from(BY_HINT) ??
    from(BY_COUNTRY, [termNamed(country)]) ?? {
      subject: `${style} wine`,
      basis: "style",
      text: STYLE_GUIDES[style],
    }
  );
}

/** What such wines are usually like, for a wine that nobody has reviewed. */
export function guideFor(wine: GuideFacts, sweetnessCode: string | null = null): WineGuide {
  const code =
    sweetnessCode
      ?.trim()
      .toUpperCase()
      .replace(/^0(?=\d)/, "") ?? "";
  return { ...bestGuide(wine), retailerSweetness: SWEETNESS_CODES.get(code) ?? null };
}
