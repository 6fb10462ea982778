import { normaliseCode } from "@wrs/rules/barcode/normalise";
import { nameKeyOf } from "@wrs/rules/catalogue/family-key";
import { unformatted } from "@wrs/rules/catalogue/sku";
import { splitListedName } from "@wrs/rules/imports/listed-name";
import { isShouted, readableName, titleCase } from "@wrs/rules/imports/readable-name";
import { readStyle, refineStyle } from "@wrs/rules/imports/style";
import { readCount, saysNonVintage } from "@wrs/rules/imports/values";
import { findGrapes } from "@wrs/rules/plain-words/wine-names";
import type { NamedWine } from "@/schema/imports";
import {
  optionalText,
  quoted,
  Rejection,
  remembered,
  requiredText,
  type RowContext,
} from "./fields";
import type { Cells } from "./mapping";

const MAX_BARCODES = 100;
const OLDEST_VINTAGE = 1800;

const styleOf = remembered(readStyle);
const unshouted = remembered((text) =>
  text.length > 3 && isShouted(text) ? titleCase(text) : text,
);

function vintageKeyIn({ vintage }: Cells, thisYear: number): number {
  if (!vintage) return 0;
  if (saysNonVintage(vintage)) return -1;
  const year = readCount(vintage);
  if (Number.isInteger(year) && year >= OLDEST_VINTAGE && year <= thisYear + 1) return year;
  throw new Rejection(
    `The vintage ${quoted(vintage)} should be a year up to ${thisYear + 1}, NV or blank.`,
  );
}

function barcodesIn({ barcode }: Cells, { warn }: RowContext): string[] {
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

export function readNamedWine(cells: Cells, context: RowContext, today: string): NamedWine {
  const thisYear = parseInt(today);
  const listedName = requiredText(cells, "name");
  const givenStyle = styleOf(optionalText(cells, "style"));
  const listedStyle =
    cells.grape && cells.grape === cells.style ? refineStyle(givenStyle, listedName) : givenStyle;
  const country = unshouted(optionalText(cells, "country"));
  const listed = splitListedName(listedName, {
    vintageKey: vintageKeyIn(cells, thisYear),
    style: listedStyle,
    thisYear,
  });
  const readable = isShouted(listed.name)
    ? readableName(listed.name, country, listedStyle)
    : undefined;
  const name = readable?.name ?? listed.name;
  const producer = unshouted(optionalText(cells, "producer")) || (readable?.producer ?? "");
  const nameKey = nameKeyOf({ producer, name });
  if (!nameKey) throw new Rejection("The name has no letters or digits.");
  const [gtin = null, ...others] = barcodesIn(cells, context);
  return {
    nameKey,
    style: readable?.style ?? listedStyle,
    name,
    producer,
    vintageKey: listed.vintageKey,
    country,
    region: unshouted(optionalText(cells, "region")) || (readable?.region ?? ""),
    grape:
      unshouted(optionalText(cells, "grape")) || (readable && findGrapes(name).join(", ")) || null,
    gtin,
    otherGtins: others.join("|") || null,
  };
}
