import { capitalise } from "@wrs/rules/text";
import type { SearchQuery } from "@wrs/schemas/search";
import { WINE_STYLES, type WineStyle } from "@wrs/schemas/style";

export type PriceBand = Pick<SearchQuery, "minCents" | "maxCents">;

export interface Narrowing {
  style?: WineStyle;
  region?: string;
  band?: PriceBand;
  minScore?: number;
  onSale?: boolean;
  inStock?: boolean;
}

interface Option<T> {
  value: T | undefined;
  label: string;
}

const ANY = { value: undefined, label: "Any" };

export const STYLE_OPTIONS: Option<WineStyle>[] = [
  ANY,
  ...WINE_STYLES.map((style) => ({ value: style, label: capitalise(style) })),
];

export const BAND_OPTIONS: Option<PriceBand>[] = [
  ANY,
  { value: { maxCents: 1499 }, label: "Under $15" },
  { value: { minCents: 1500, maxCents: 2500 }, label: "$15 to $25" },
  { value: { minCents: 2500, maxCents: 5000 }, label: "$25 to $50" },
  { value: { minCents: 5001 }, label: "Over $50" },
];

export const SCORE_OPTIONS: Option<number>[] = [
  ANY,
  ...[85, 90, 93, 95].map((score) => ({ value: score, label: `${score}+` })),
];

/** The filters in use, in a few words each. */
export function describeNarrowing({
  style,
  region,
  band,
  minScore,
  onSale,
  inStock,
}: Narrowing): string[] {
  return [
    style && capitalise(style),
    region?.trim(),
    band && BAND_OPTIONS.find(({ value }) => value === band)?.label,
    minScore && `Score ${minScore}+`,
    onSale && "On sale",
    inStock && "In stock",
  ].filter((words) => typeof words === "string" && words !== "") as string[];
}
