import type { Province } from "@wrs/schemas/province";
import type { WineStyle } from "@wrs/schemas/style";

/** A year, non-vintage, or null for not stated. */
export type SampleYear = number | "NV" | null;

export interface SampleReview {
  year: SampleYear;
  score: number;
  text: string;
  editorSummary?: string;
}

export interface SampleOffer {
  in: Province[];
  dollarsOff?: number;
  points?: number;
  /** Its first and last day, counted from the day of loading. */
  days?: [number, number];
}

export interface SampleListing {
  year: SampleYear;
  /** About the price in BC; other provinces follow from it. */
  dollars: number;
  /** Every province unless given. */
  in?: Province[];
  /** One 750 mL bottle unless given. Another size has its own barcode. */
  size?: { sizeMl: number; pack: number };
  atCornerShop?: boolean;
  seenDaysAgo?: number;
  offers?: SampleOffer[];
}

export interface SampleFamily {
  /** The middle of its barcodes. */
  code: number;
  name: string;
  producer: string;
  style: WineStyle;
  region: string;
  country: string;
  grape?: string;
  reviews: SampleReview[];
  listings: SampleListing[];
}
