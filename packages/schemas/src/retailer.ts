import { z } from "zod";
import { provinceSchema } from "./province";

export const newRetailerSchema = z.object({
  slug: z
    .string()
    .toLowerCase()
    .max(60, "A slug has at most 60 characters.")
    .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, "A slug has only letters, digits and hyphens: corner-wines.")
    .refine((slug) => !slug.startsWith("sample-"), 'Slugs that begin "sample-" are reserved.'),
  name: z.string().trim().min(1, "Name the retailer.").max(100, "That name is too long."),
  province: provinceSchema,
});
export type NewRetailer = z.infer<typeof newRetailerSchema>;
