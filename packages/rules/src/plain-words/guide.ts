import type { WineGuide } from "@wrs/schemas/review";
import type { WineStyle } from "@wrs/schemas/style";
import { COUNTRIES } from "./guides/countries";
import { STYLE_GUIDES } from "./guides/kinds";
import { rowsOf } from "./table";
import { subjectsIn, type Grape, type PlaceOrKind } from "./wine-names";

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

const BY_COUNTRY = new Map(
  rowsOf<[string, string, WineStyle, string]>(COUNTRIES).map(
    ([country, adjective, style, text]): [string, Guide] => [
      `${country.toLowerCase()}|${style}`,
      { subject: `${adjective} ${style} wine`, basis: "style", text },
    ],
  ),
);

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
  const subjects = subjectsIn(`${grape ?? ""}; ${name}; ${region}`);
  const from = (tier: PlaceOrKind["tier"]): Guide | undefined => {
    for (const subject of subjects) {
      const text = subject.tier === tier && subject.guides[style];
      if (text) return { subject: subject.name, basis: subject.basis, text };
    }
  };
  const grapes = subjects.filter((subject) => subject.tier === "grape");
  // "Cabernet" in a name adds nothing to a stated Cabernet Sauvignon.
  const distinct = grapes.filter(
    ({ name }) => !grapes.some((other) => other.name.startsWith(`${name} `)),
  );
  return (
    from("kind") ??
    from("appellation") ??
    grapeGuide(distinct, style) ??
    from("region") ??
    from("hint") ??
    BY_COUNTRY.get(`${country.toLowerCase()}|${style}`) ?? {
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
