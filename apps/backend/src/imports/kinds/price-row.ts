import { readPackaging, type Packaging } from "@wrs/rules/catalogue/packaging";
import { addDays, daysBetween } from "@wrs/rules/days";
import { readCount, readSizeMl } from "@wrs/rules/imports/values";
import { readSugar } from "@wrs/rules/plain-words/sweetness";
import { parseCents } from "@wrs/rules/price/money";
import { realEnd } from "@wrs/rules/price/offer";
import { MAX_CENTS } from "@wrs/schemas/fields";
import type { PriceRow } from "@/schema/imports";
import {
  dateOf,
  optionalText,
  quoted,
  Rejection,
  remembered,
  requiredText,
  skuOf,
  type RowContext,
} from "../reading/fields";
import type { Cells } from "../reading/mapping";
import { readNamedWine } from "../reading/named-wine";

/** Any further is more likely a mistyped year. */
export const MAX_DAYS_AHEAD = 60;
const MAX_NOTE = 10_000;
const UNDATED_OFFER_DAYS = 30;
const WHOLE_NUMBERS = {
  size_ml: { read: remembered(readSizeMl), max: 100_000 },
  pack: { read: remembered(readCount), max: 1000 },
  bonus_points: { read: remembered(readCount), max: 1_000_000 },
};

const packagingIn = remembered((text) => readPackaging(/[x×]|magnum/i.test(text) ? text : ""));
const undatedOfferEnd = remembered((seenOn) => addDays(seenOn, UNDATED_OFFER_DAYS));

function centsOf(cells: Cells, column: "price" | "sale_price"): number {
  const text = requiredText(cells, column, 40);
  const cents = parseCents(text);
  if (cents !== null && cents <= MAX_CENTS) return cents;
  let fault = "is not an amount in dollars, such as 19.99";
  if (cents !== null) fault = "is over $1,000,000";
  else if (/^\W*[-−(]/.test(text)) fault = "must be above zero";
  else if (/^\D*\d{1,3}[.,]\d{3}\D*$/.test(text))
    fault = "is ambiguous: its mark could start the cents or the thousands. Give two decimals";
  throw new Rejection(`The ${column} ${quoted(text)} ${fault}.`);
}

/** Zero is how many lists write "none". */
function wholeNumberOf(cells: Cells, column: keyof typeof WHOLE_NUMBERS): number | null {
  const text = optionalText(cells, column, 40);
  if (!text) return null;
  const { read, max } = WHOLE_NUMBERS[column];
  const value = read(text);
  if (Number.isInteger(value) && value >= 0 && value <= max) return value || null;
  throw new Rejection(
    `The ${column} ${quoted(text)} is not a whole number up to ${max.toLocaleString("en-CA")}.`,
  );
}

/** A size such as "4 x 250 ml" gives the pack too. */
function packagingOf(cells: Cells): Packaging {
  const pack = wholeNumberOf(cells, "pack");
  const inOneCell = packagingIn(optionalText(cells, "size_ml", 40));
  return inOneCell.sizeMl
    ? { sizeMl: inOneCell.sizeMl, pack: inOneCell.pack ?? pack }
    : { sizeMl: wholeNumberOf(cells, "size_ml"), pack };
}

type Offer = Pick<PriceRow, "saleCents" | "bonusPoints" | "validFrom" | "validTo">;

function offerOf(cells: Cells, context: RowContext, priceCents: number, seenOn: string): Offer {
  const asked = cells.sale_price ? centsOf(cells, "sale_price") : 0;
  if (asked > priceCents)
    context.warn("The sale price is above the regular price, so it was left out.");
  const saleCents = asked > 0 && asked < priceCents ? asked : null;
  const bonusPoints = wholeNumberOf(cells, "bonus_points");
  if (!saleCents && !bonusPoints) return { saleCents, bonusPoints, validFrom: null, validTo: null };

  const validFrom = dateOf(cells, "sale_starts", context)?.day ?? null;
  const ends = dateOf(cells, "sale_ends", context)?.day ?? null;
  if (validFrom && ends && ends < validFrom) throw new Rejection("The sale ends before it starts.");
  return {
    saleCents,
    bonusPoints,
    validFrom,
    validTo: validFrom || ends ? realEnd(ends) : undatedOfferEnd(seenOn),
  };
}

/** A fault in these is no reason to lose the price. */
function descriptionOf(cells: Cells, { warn }: RowContext): Pick<PriceRow, "note" | "sugarGl"> {
  const { note, sugar_g_l: sugar } = cells;
  const sugarGl = sugar ? readSugar(sugar) : null;
  if (sugar && !sugarGl)
    warn(`The sugar_g_l ${quoted(sugar)} is not grams a litre, so it was left out.`);
  const tooLong = note && note.length > MAX_NOTE;
  if (tooLong) warn("The note is over 10,000 characters, so it was left out.");
  return { sugarGl, note: note && !tooLong ? note : null };
}

export function readPriceRow(
  cells: Cells,
  context: RowContext,
  asOf: string,
  today: string,
): PriceRow {
  const sku = skuOf(cells);
  const priceCents = centsOf(cells, "price");
  if (priceCents === 0) throw new Rejection("The price must be above zero.");
  const starts = dateOf(cells, "price_starts", context)?.day ?? asOf;
  if (starts > asOf && daysBetween(today, starts) > MAX_DAYS_AHEAD)
    throw new Rejection(
      `The price doesn't start until ${starts}, over ${MAX_DAYS_AHEAD} days ahead.`,
    );
  const seenOn = starts > asOf ? starts : asOf;
  const wine = readNamedWine(cells, context, today);
  const packaging = packagingOf(cells);
  return Object.assign(
    wine,
    offerOf(cells, context, priceCents, seenOn),
    {
      sku,
      priceCents,
      seenOn,
      sizeMl: packaging.sizeMl ?? wine.sizeMl,
      pack: packaging.pack ?? wine.pack ?? 1,
      priceEndsOn: realEnd(dateOf(cells, "price_ends", context)?.day ?? null),
      sweetnessCode: optionalText(cells, "sweetness_code", 20) || null,
    },
    descriptionOf(cells, context),
  );
}
