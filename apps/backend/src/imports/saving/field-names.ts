const NAMES: Record<string, string> = {
  wineId: "wine",
  gtin: "barcode",
  otherGtins: "barcode",
  sizeMl: "size",
  priceCents: "price",
  saleCents: "sale price",
  bonusPoints: "points",
  validFrom: "offer dates",
  validTo: "offer dates",
  seenOn: "price date",
  priceEndsOn: "price date",
  delistedOn: "listing status",
  publishedAt: "date",
  editorSummary: "summary",
  lat: "position",
  lng: "position",
};

/** Stored fields as an editor knows them: "price, sale price and size". */
export function nameFields(fields: string[]): string {
  const names = fields.map((field) => NAMES[field] ?? field.replace(/[A-Z]/g, " $&").toLowerCase());
  return new Intl.ListFormat("en-GB").format(new Set(names));
}
