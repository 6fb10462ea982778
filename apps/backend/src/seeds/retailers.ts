import { insertRetailer, type RetailerSeed } from "@/controllers/retailers.controller";
import type { Db } from "@/database/open";

export const ADDED_AT_TILL = { includesTax: false, includesDeposit: false, confirmed: true };
export const ALL_INCLUDED = { includesTax: true, includesDeposit: true, confirmed: true };

/** Alberta and Saskatchewan have only private stores. */
const BOARDS: RetailerSeed[] = [
  { slug: "bcliquor", name: "BCLIQUOR", province: "BC", known: ADDED_AT_TILL },
  { slug: "liquor-mart", name: "Liquor Mart", province: "MB", known: ADDED_AT_TILL },
  { slug: "lcbo", name: "LCBO", province: "ON", known: { ...ALL_INCLUDED, programme: "Aeroplan" } },
  { slug: "saq", name: "SAQ", province: "QC", known: { ...ALL_INCLUDED, programme: "Inspire" } },
  { slug: "anbl", name: "ANBL", province: "NB" },
  { slug: "nslc", name: "NSLC", province: "NS" },
  { slug: "pei-liquor", name: "PEI Liquor", province: "PE" },
  { slug: "nlc", name: "NLC", province: "NL" },
  { slug: "yukon-liquor", name: "Yukon Liquor Corporation", province: "YT" },
  { slug: "nwt-liquor", name: "NWT liquor stores", province: "NT" },
  { slug: "nulc", name: "NULC", province: "NU" },
];

const PRIVATE_RETAILERS: RetailerSeed[] = [
  { slug: "everything-wine", name: "Everything Wine", province: "BC" },
  { slug: "marquis-wine-cellars", name: "Marquis Wine Cellars", province: "BC" },
  { slug: "willow-park", name: "Willow Park Wines & Spirits", province: "AB" },
  { slug: "wine-and-beyond", name: "Wine and Beyond", province: "AB" },
  { slug: "co-op-calgary", name: "Co-op Wine Spirits Beer (Calgary)", province: "AB" },
  { slug: "sobeys-liquor-sk", name: "Sobeys Liquor (Saskatchewan)", province: "SK" },
  { slug: "co-op-liquor-sk", name: "Co-op Liquor (Saskatchewan)", province: "SK" },
  { slug: "de-luca-fine-wines", name: "De Luca Fine Wines", province: "MB" },
  { slug: "wine-rack", name: "Wine Rack", province: "ON" },
  { slug: "bishops-cellar", name: "Bishop's Cellar", province: "NS" },
];

export async function seedRetailers(db: Db): Promise<void> {
  for (const board of BOARDS) await insertRetailer(db, { ...board, board: 1 });
  for (const retailer of PRIVATE_RETAILERS) await insertRetailer(db, retailer);
}
