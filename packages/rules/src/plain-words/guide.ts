import type { RetailerSweetness, WineGuide } from "@wrs/schemas/review";
import type { WineStyle } from "@wrs/schemas/style";
import { lineageOf, mentionsIn, narrowest, termNamed, type Term } from "../catalogue/terms";
import { capitalise } from "../text";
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

const SAYS = { dry: /\bdry\b|\bnot sweet\b/i, sweet: /(?<!not )\bsweet\b/i };
const SAYS_ON_THE_LABEL = /\b(brut|trocken|secco|sec|dry)\b(?<!(off|demi|extra).\w+)(?! creek)/i;

/** Whether such wines are always dry, so that a critic's "sweet" means ripe. */
export function isDryStyle(wine: GuideFacts): boolean {
  const { text, basis } = bestGuide(wine);
  return (
    SAYS_ON_THE_LABEL.test(wine.name) ||
    (basis !== "style" && SAYS.dry.test(text) && !SAYS.sweet.test(text))
  );
}

/** Takes out of a guide the sweetness that this bottle's retailer contradicts. */
function agreeingWith({ level }: RetailerSweetness, text: string): string {
  const wrong = level === "dry" ? "sweet" : "dry";
  if (!SAYS[wrong].test(text)) return text;
  const word = String.raw`(?:(?:very|usually|often|slightly|a little) )*${wrong}`;
  const listed = new RegExp(
    String.raw`\b${word}(?:, | and )(?!with|made|and)|(?:,| and) ${word}(?= and|[,.:] ?(?:with|$)|\.)`,
    "gi",
  );
  const kept = text
    .split(/(?<=\.) /)
    .filter((sentence) => !(SAYS.dry.test(sentence) && SAYS.sweet.test(sentence)))
    .map((sentence) =>
      capitalise(sentence.replace(listed, "").replace(new RegExp(`(?<=\\ba )${wrong} `, "i"), "")),
    )
    .filter((sentence) => !SAYS[wrong].test(sentence));
  const bottle = { dry: "is not sweet", "a little sweet": "has some sweetness", sweet: "is sweet" }[
    level
  ];
  return [...kept, `This one ${bottle}.`].join(" ");
}

/** What such wines are usually like, for a wine that nobody has reviewed. */
export function guideFor(
  wine: GuideFacts,
  retailerSweetness: RetailerSweetness | null = null,
): WineGuide {
  const { subject, basis, text } = bestGuide(wine);
  return {
    subject,
    basis,
    text: retailerSweetness ? agreeingWith(retailerSweetness, text) : text,
    retailerSweetness,
  };
}
