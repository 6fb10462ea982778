import { entryFieldsSchema, type CellarEntry, type EntryFields } from "@wrs/schemas/cellar";
import { z } from "zod";
import { parseCents } from "../price/money";

export interface CellarTotals {
  entries: number;
  bottles: number;
  valueCents: number;
  /** Bottles that the value leaves out. */
  unpriced: number;
}

export function cellarTotals(
  entries: readonly Pick<CellarEntry, "quantity" | "pricePaidCents">[],
): CellarTotals {
  const totals = { entries: entries.length, bottles: 0, valueCents: 0, unpriced: 0 };
  for (const { quantity, pricePaidCents } of entries) {
    totals.bottles += quantity;
    if (pricePaidCents === null) totals.unpriced += quantity;
    else totals.valueCents += quantity * pricePaidCents;
  }
  return totals;
}

/** Newest first, with past purchases after the bottles still held. */
export function inCellarOrder(entries: readonly CellarEntry[]): CellarEntry[] {
  return [...entries].sort(
    (a, b) =>
      Number(a.quantity === 0) - Number(b.quantity === 0) ||
      Number(a.createdAt < b.createdAt) - Number(a.createdAt > b.createdAt),
  );
}

function typedNumber(
  read: (text: string) => number | null,
): z.ZodPipe<z.ZodString, z.ZodTransform<number | null, string>> {
  return z.string().transform((text) => (text.trim() === "" ? null : (read(text) ?? NaN)));
}

/** Null for anything but digits, so that "1.5" is never taken for another number. */
export function parseWholeNumber(text: string): number | null {
  return /^\d+$/.test(text.trim()) ? Number(text) : null;
}

const { quantity, bottleYear, pricePaidCents } = entryFieldsSchema.shape;

/** The entry's own rules, over the text that a form holds. */
export const entryFormSchema = entryFieldsSchema.extend({
  quantity: z
    .string()
    .transform((text) => parseWholeNumber(text) ?? NaN)
    .pipe(quantity),
  bottleYear: typedNumber(parseWholeNumber).pipe(bottleYear),
  pricePaidCents: typedNumber(parseCents).pipe(pricePaidCents),
});
export type EntryFormValues = z.input<typeof entryFormSchema>;

export function entryFormValues(entry: EntryFields): EntryFormValues {
  return {
    ...entry,
    quantity: entry.quantity.toString(),
    bottleYear: entry.bottleYear?.toString() ?? "",
    pricePaidCents: entry.pricePaidCents === null ? "" : (entry.pricePaidCents / 100).toFixed(2),
  };
}

/** Only these are sent, so that another phone's changes to the rest stand. */
export function changedFields<Fields extends object>(
  before: Fields,
  after: Partial<Fields>,
): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(after).filter(([field, value]) => before[field as keyof Fields] !== value),
  ) as Partial<Fields>;
}
