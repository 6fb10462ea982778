import type { Province } from "@wrs/schemas/province";
import type { Generated } from "kysely";
import type { Flag, Keyed, MaybeSample, Versioned } from "./columns";

export interface PriceTables {
  retailers: Keyed &
    Versioned &
    MaybeSample & {
      slug: string;
      name: string;
      province: Province;
      board: Generated<Flag>;
      tipsMarkdown: Generated<string>;
    };
  /** Tax, deposit, loyalty programme and time zone from a day on, as JSON. */
  retailerRules: { retailerId: number; effectiveFrom: string; rules: string };
  listings: Versioned & {
    id: Generated<number>;
    retailerId: number;
    sku: string;
    wineId: number;
    gtin: string | null;
    /** The listing's further barcodes, joined by "|". */
    otherGtins: string | null;
    /** Those of them that a file of barcodes gave, which a price list leaves alone. */
    addedGtins: string | null;
    sizeMl: number | null;
    pack: Generated<number>;
    priceCents: number;
    saleCents: number | null;
    bonusPoints: number | null;
    /** Bound the sale and the points; both days count. */
    validFrom: string | null;
    validTo: string | null;
    seenOn: string;
    /** The last day of the regular price, where the retailer gives one. */
    priceEndsOn: string | null;
    delistedOn: string | null;
    sweetnessCode: string | null;
    /** Grams a litre, such as "2.4" or ">60". */
    sugarGl: string | null;
    /** The retailer's own description. */
    note: string | null;
  };
  /** A listing's terms from the day that they were seen until its next row. The dates bound the sale. */
  priceHistory: {
    listingId: number;
    seenOn: string;
    priceCents: number;
    saleCents: number | null;
    validFrom: Generated<string | null>;
    validTo: Generated<string | null>;
  };
}
