import type { WineGuide } from "@wrs/schemas/review";
import type { WineStyle } from "@wrs/schemas/style";

export interface GuideFacts {
  name: string;
  style: WineStyle;
  grape: string | null;
  region: string;
}

export function guideFor(wine: GuideFacts, _sweetnessCode: string | null = null): WineGuide {
  return { subject: wine.style, basis: "style", text: "", retailerSweetness: null };
}
