import { WINE_STYLES } from "@wrs/schemas/style";
import { optionsOf, type FormField } from "@/components/form/fields";
import { BarcodeAdvice } from "./BarcodeAdvice";

export const STYLE_FIELD: FormField = {
  name: "style",
  label: "Style",
  kind: "textOrNull",
  options: [["", "Choose…"], ...optionsOf(WINE_STYLES)],
  half: true,
};

export const NAME_FIELDS: FormField[] = [
  { name: "name", label: "Name", hint: "Without the year." },
  { name: "producer", label: "Producer", half: true },
  STYLE_FIELD,
  { name: "region", label: "Region", half: true },
  { name: "country", label: "Country", half: true },
];

export const FAMILY_FIELDS: FormField[] = [
  ...NAME_FIELDS,
  { name: "grape", label: "Grape", kind: "textOrNull" },
];

export const YEAR_FIELDS: FormField[] = [
  { name: "vintage", label: "Year", kind: "number", hint: "Blank if the bottle doesn't say." },
  { name: "nonVintage", label: "Non-vintage (a blend of years)", kind: "check" },
];

export const BARCODE_FIELD: FormField = {
  name: "barcode",
  label: "Barcode",
  hint: "Every digit under the stripes, with the small ones at each end.",
  advice: ({ barcode }) => <BarcodeAdvice typed={String(barcode)} />,
};

export const SIZE_FIELD: FormField = {
  name: "sizeMl",
  label: "Bottle size (mL)",
  kind: "number",
  hint: "Blank if not known.",
  half: true,
};

export const BOTTLE_FIELDS: FormField[] = [
  BARCODE_FIELD,
  SIZE_FIELD,
  { name: "pack", label: "Bottles in the pack", kind: "number", half: true },
];

export const SHARE_LABEL = "Share the barcode if another wine has it; shoppers then choose";
