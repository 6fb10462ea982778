import { z } from "zod";
import { daySchema } from "./fields";

export const priceSchema = z
  .object({
    retailer: z.string(),
    shownCents: z.int(),
    regularCents: z.int(),
    onSale: z.boolean(),
    bonusPoints: z.int().nullable(),
    tillCents: z.int().nullable(),
    sizeMl: z.int().nullable(),
    pack: z.int(),
    asOf: daySchema,
  })
  .meta({ id: "Price" });
export type Price = z.infer<typeof priceSchema>;
