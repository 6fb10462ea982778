import { z } from "zod";

export const taxSchema = z.object({
  name: z.string().trim().min(1, "Name the tax.").max(40),
  percent: z.number().min(0).max(100, "A tax is a percentage from 0 to 100."),
});

/** How one retailer turns a shelf price into a total, from some day on. Null means not known. */
export const retailerRulesSchema = z
  .object({
    timeZone: z.string().trim().min(1, "Name a time zone, such as America/Toronto.").max(64),
    programme: z.string().trim().min(1).max(60).nullable().describe("The loyalty programme"),
    taxes: z.array(taxSchema).max(5),
    deposits: z
      .array(z.object({ fromMl: z.int().min(0).max(100_000), cents: z.int().min(0).max(10_000) }))
      .max(5)
      .describe("Per bottle; the largest size that the bottle reaches applies"),
    includesTax: z.boolean().nullable(),
    includesDeposit: z.boolean().nullable(),
    confirmed: z.boolean().describe("Sure enough for a till estimate"),
  })
  .meta({ id: "RetailerRules" });
export type RetailerRules = z.infer<typeof retailerRulesSchema>;
