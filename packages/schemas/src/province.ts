import { z } from "zod";

export const PROVINCES = [
  "BC",
  "AB",
  "SK",
  "MB",
  "ON",
  "QC",
  "NB",
  "NS",
  "PE",
  "NL",
  "YT",
  "NT",
  "NU",
] as const;

export const provinceSchema = z
  .string("Choose a province or territory, such as BC or ON.")
  .toUpperCase()
  .pipe(z.enum(PROVINCES, `Choose a province or territory: ${PROVINCES.join(", ")}.`));
export type Province = (typeof PROVINCES)[number];

export const provinceQuerySchema = z.object({ province: provinceSchema });
