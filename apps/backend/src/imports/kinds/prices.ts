import { daysBetween } from "@wrs/rules/days";
import type { PriceRow } from "@/schema/imports";
import { Problem } from "@/utils/problem";
import type { Importer, RunningImport } from "../importer";
import { dateOf } from "../reading/fields";
import type { MappedFile } from "../reading/read-rows";
import { NAMED_WINE_COLUMNS } from "../saving/save-wines";
import { linkSharedBarcodes, stageBarcodes } from "../saving/shared-barcodes";
import { dropRepeats } from "../saving/staged";
import { PRICE_TERMS } from "../saving/targets";
import { ImportTally } from "../tally";
import { readPriceRow } from "./price-row";
import { savePrices } from "./save-prices";

/** A mistyped year would make every later file look older. */
const MAX_DAYS_AHEAD = 60;

/** A list that dates its prices was seen no earlier than its newest one. */
async function dayOfList(file: MappedFile, { today }: RunningImport): Promise<string> {
  let newest = "";
  if (file.columns.includes("price_starts")) {
    const starts = file.read(
      (cells, context) => ({ day: dateOf(cells, "price_starts", context)?.day ?? "" }),
      new ImportTally(),
    );
    for await (const { rows } of starts)
      for (const { day } of rows) if (day > newest && day <= today) newest = day;
  }
  if (newest) return newest;
  throw new Problem(
    "invalid",
    "This file has no dates. Give the day that its prices were seen (--as-of 2027-01-31).",
  );
}

export const priceImporter: Importer<PriceRow> = {
  columns: {
    sku: "text",
    priceCents: "integer",
    seenOn: "text",
    ...NAMED_WINE_COLUMNS,
    sizeMl: "integer",
    pack: "integer",
    saleCents: "integer",
    bonusPoints: "integer",
    validFrom: "text",
    validTo: "text",
    priceEndsOn: "text",
    sweetnessCode: "text",
  },
  // A price's own dates are not here: they go with that price.
  optional: {
    gtin: "barcode",
    otherGtins: "barcode",
    sizeMl: "size_ml",
    pack: "pack",
    saleCents: "sale_price",
    bonusPoints: "bonus_points",
    validFrom: "sale_starts",
    validTo: "sale_ends",
    sweetnessCode: "sweetness_code",
  },
  async *read(file, run) {
    const asOf = (run.asOf ??= await dayOfList(file, run));
    if (daysBetween(run.today, asOf) > MAX_DAYS_AHEAD)
      throw new Problem(
        "invalid",
        `Prices can't have been seen on ${asOf}, which is in the future.`,
      );
    yield* file.read((cells, context) => readPriceRow(cells, context, asOf, run.today), run.tally);
  },
  stage: stageBarcodes,
  async prepare(run) {
    await dropRepeats(run, {
      key: ["sku"],
      compared: ["nameKey", "vintageKey", "gtin", ...PRICE_TERMS],
      what: "SKU",
    });
    await linkSharedBarcodes(run);
  },
  save: savePrices,
};
