import { completeGtin } from "@wrs/rules/barcode/gtin";

/** A 14-digit code under 952, the prefix that GS1 keeps for demonstrations. */
export function sampleGtin(family: number, size = 0): string {
  return completeGtin(`9521000${String(family).padStart(3, "0")}${String(size).padStart(2, "0")}`);
}

/** One bottle for each thing that a scan can show. The page at /samples prints them. */
export const SAMPLE_BOTTLES = {
  onSale: { gtin: sampleGtin(1), name: "Old Orchard Pinot Noir", shows: "A review and a sale" },
  magnum: { gtin: sampleGtin(1, 1), name: "Old Orchard Pinot Noir", shows: "The 1.5 L bottle" },
  bonusPoints: { gtin: sampleGtin(2), name: "Bench Road Riesling", shows: "Bonus points" },
  otherYear: { gtin: sampleGtin(3), name: "Chianti Classico", shows: "Another year's review" },
  yearNotStated: {
    gtin: sampleGtin(4),
    name: "High Desert Malbec",
    shows: "Listed without a year",
  },
  unreviewed: { gtin: sampleGtin(5), name: "Tidewater Sauvignon Blanc", shows: "No review yet" },
  nonVintage: { gtin: sampleGtin(6), name: "Lantern Night Brut", shows: "A non-vintage wine" },
  twoWines: { gtin: sampleGtin(7), name: "Kitchen Table", shows: "Two wines, one barcode" },
  onlyInBc: { gtin: sampleGtin(8), name: "Switchback Syrah", shows: "Sold only in BC" },
  oldPrice: { gtin: sampleGtin(9), name: "Ten Year Tawny", shows: "A price that may have changed" },
  unknown: { gtin: sampleGtin(999), name: "Not in the catalogue", shows: "Submitting a wine" },
} as const;
