import { z } from "zod";

export const uuidSchema = z.uuid("That is not a valid id.").toLowerCase();
export const byIdSchema = z.object({ id: uuidSchema });

/** A calendar day with no time zone: 2027-01-06. */
export const daySchema = z.iso.date("Use a date such as 2027-01-06.");
export const instantSchema = z.iso.datetime("Use a time such as 2027-01-06T21:00:00Z.");

export const MAX_CENTS = 100_000_000;
export const centsSchema = z.int().min(0).max(MAX_CENTS);

export const gtinSchema = z.string().regex(/^\d{14}$/, "A stored barcode has 14 digits.");

/** A whole number in a query string. */
export function queryInt(min: number, max: number): z.ZodCoercedNumber<number | string> {
  return z.coerce.number<number | string>().int().min(min).max(max);
}

/** A yes or no in a query string. */
export const queryFlag = z.union([z.boolean(), z.stringbool()]);

export const photoFormSchema = z.object({
  photo: z.file("Attach a photo.").meta({ type: "string", format: "binary" }),
});
