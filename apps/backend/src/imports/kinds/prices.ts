import { daysBetween } from "@wrs/rules/days";
import { formatCents } from "@wrs/rules/price/money";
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
import { MAX_DAYS_AHEAD, readPriceRow } from "./price-row";
import { savePrices } from "./save-prices";
import { divertUpcoming } from "./upcoming-prices";

const TOO_CHEAP_CENTS = 300;

/** A list that dates its prices was seen no earlier than its newest one. A feed that does not was seen today. */
async function dayOfList(file: MappedFile, { today, origin }: RunningImport): Promise<string> {
  let newest = "";
  let soonest = "";
  if (file.columns.includes("price_starts")) {
    const starts = file.read(
      (cells, context) => ({ day: dateOf(cells, "price_starts", context)?.day ?? "" }),
      new ImportTally(),
    );
    for await (const { rows } of starts)
      for (const { day } of rows) {
        if (day <= today) newest = day > newest ? day : newest;
        else if (!soonest || day < soonest) soonest = day;
      }
  }
  if (newest || soonest) return newest || soonest;
  if (origin === "feed") return today;
  throw new Problem(
    "invalid",
    `This file has no dates. Give the day that its prices were seen${origin === "command" ? " (--as-of 2027-01-31)" : ""}.`,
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
    sugarGl: "text",
    note: "text",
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
    sugarGl: "sugar_g_l",
    note: "note",
  },
  async *read(file, run) {
    const asOf = (run.asOf ??= await dayOfList(file, run));
    if (daysBetween(run.today, asOf) > MAX_DAYS_AHEAD)
      throw new Problem(
        "invalid",
        `The list is dated ${asOf}, over ${MAX_DAYS_AHEAD} days in the future.`,
      );
    const batches = file.read(
      (cells, context) => readPriceRow(cells, context, asOf, run.today),
      run.tally,
    );
    let cheapMajority = 0;
    for await (const { rows, percent } of batches) {
      for (const { priceCents } of rows) cheapMajority += priceCents < TOO_CHEAP_CENTS ? 1 : -1;
      yield { rows: await divertUpcoming(run, rows), percent };
    }
    if (cheapMajority > 0 && run.pricedInCents && !run.acceptJumps)
      throw new Problem(
        "invalid",
        `The mapping reads the price as cents, which makes most of these wines under ${formatCents(TOO_CHEAP_CENTS)}. If the file is in dollars, import it with a mapping that says so.`,
      );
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
