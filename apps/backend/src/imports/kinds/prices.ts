import { daysBetween } from "@wrs/rules/days";
import { Problem } from "@/problem";
import type { PriceRow } from "@/schema/imports";
import type { Importer, Intake } from "../importer";
import { dateOf } from "../reading/fields";
import type { MappedFile } from "../reading/read-rows";
import { NAMED_WINE_COLUMNS } from "../saving/save-wines";
import { linkSharedBarcodes, stageBarcodes } from "../saving/shared-barcodes";
import { dropRepeats } from "../saving/staged";
import { PRICE_TERMS } from "../saving/targets";
import { Tally } from "../tally";
import { readPriceRow } from "./price-row";
import { savePrices } from "./save-prices";

/** A mistyped year would make every later file look older. */
const MAX_DAYS_AHEAD = 60;

/** A list that dates its prices was seen no earlier than its newest one. */
async function dayOfList(file: MappedFile, { today }: Intake): Promise<string> {
  let newest = "";
  if (file.columns.includes("price_starts")) {
    const starts = file.read(
      (cells, context) => ({ day: dateOf(cells, "price_starts", context)?.day ?? "" }),
      new Tally(),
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
  async *read(file, intake) {
    const asOf = (intake.asOf ??= await dayOfList(file, intake));
    if (daysBetween(intake.today, asOf) > MAX_DAYS_AHEAD)
      throw new Problem(
        "invalid",
        `Prices can't have been seen on ${asOf}, which is in the future.`,
      );
    yield* file.read(
      (cells, context) => readPriceRow(cells, context, asOf, intake.today),
      intake.tally,
    );
  },
  stage: stageBarcodes,
  async prepare(intake) {
    await dropRepeats(intake, {
      key: ["sku"],
      compared: ["nameKey", "vintageKey", "gtin", ...PRICE_TERMS],
      what: "SKU",
    });
    await linkSharedBarcodes(intake);
  },
  save: savePrices,
};
