import { normaliseCode } from "@wrs/rules/barcode/normalise";
import { nameKeyOf } from "@wrs/rules/catalogue/family-key";
import { unformatted } from "@wrs/rules/catalogue/sku";
import { describeWine } from "@wrs/rules/catalogue/describe";
import type { Packaging } from "@wrs/rules/catalogue/packaging";
import { readCount, saysNonVintage } from "@wrs/rules/imports/values";
import { decodeHTMLStrict } from "entities/decode";
import type { NamedWine } from "@/schema/imports";
import { optionalText, quoted, Rejection, requiredText, type RowContext } from "./fields";
import type { Cells } from "./mapping";

export const MAX_BARCODES = 100;
const OLDEST_VINTAGE = 1800;
/** Known tags only, since a name may hold "<Reserve>". The first group parts words. */
const WEB_TAG =
  /<\/?(?:(br|p|div|li|td|h[1-6])|a|b|i|u|em|strong|span|font|small|sup|sub)(?:\s+[\w-]+=[^<>]*|\s*\/?)>/gi;

function vintageKeyIn({ vintage }: Cells, thisYear: number): number {
  if (!vintage) return 0;
  if (saysNonVintage(vintage)) return -1;
  const year = readCount(vintage);
  if (Number.isInteger(year) && year >= OLDEST_VINTAGE && year <= thisYear + 1) return year;
  throw new Rejection(
    `The vintage ${quoted(vintage)} should be a year up to ${thisYear + 1}, NV or blank.`,
  );
}

export function barcodesIn({ barcode }: Cells, { warn }: RowContext): string[] {
  const codes = barcode?.split("|").filter((code) => code.trim()) ?? [];
  if (codes.length > MAX_BARCODES)
    throw new Rejection(`The row has over ${MAX_BARCODES} barcodes.`);
  const gtins: string[] = [];
  for (const code of codes) {
    const reading = normaliseCode(unformatted(code));
    if (reading.ok) {
      if (!gtins.includes(reading.gtin)) gtins.push(reading.gtin);
    } else {
      const cause = { rounded: reading.message, check_digit: "Its check digit is wrong." }[
        reading.problem as string
      ];
      warn(`The barcode ${quoted(code)} was left out. ${cause ?? "A barcode has 8 to 14 digits."}`);
    }
  }
  return gtins;
}

/** Text that was saved from a web page still has its entities and tags. */
function decoded(text: string): string {
  if (!/[&<]/.test(text)) return text;
  return decodeHTMLStrict(text)
    .replace(WEB_TAG, (_, parting) => (parting ? " " : ""))
    .replace(/\s+/g, " ")
    .trim();
}

/** The wine that a row names, with the size and pack that its name gives. */
export function readNamedWine(
  cells: Cells,
  context: RowContext,
  today: string,
): NamedWine & Packaging {
  const thisYear = parseInt(today);
  const listedAs = decoded(requiredText(cells, "name"));
  const textOf = (column: "producer" | "style" | "country" | "region" | "grape"): string =>
    decoded(optionalText(cells, column));
  const wine = describeWine(
    {
      name: listedAs,
      producer: textOf("producer"),
      style: textOf("style"),
      country: textOf("country"),
      region: textOf("region"),
      grape: textOf("grape"),
    },
    vintageKeyIn(cells, thisYear),
    thisYear,
  );
  const nameKey = nameKeyOf(wine);
  if (!nameKey) throw new Rejection("The name has no letters or digits.");
  const [gtin = null, ...others] = barcodesIn(cells, context);
  return Object.assign(wine, { nameKey, listedAs, gtin, otherGtins: others.join("|") || null });
}
