import { likeliestNeighbours, makersRange, type Neighbour } from "@wrs/rules/barcode/neighbours";
import type { Province } from "@wrs/schemas/province";
import { MAX_SUGGESTIONS } from "@wrs/schemas/scan";
import type { Wine } from "@wrs/schemas/wine";
import { sql } from "kysely";
import { wineById, winesByBarcode } from "@/controllers/wines/wines.controller";
import type { Db } from "@/database/open";
import { precompile } from "@/database/precompile";
import type { Services } from "@/services";
import { giveWay } from "@/utils/event-loop";

const NEIGHBOURS_EACH_WAY = 15;

type Range = { from: string; to: string };
type Carrier = Neighbour & { familyKey: string };

function codesBetween(order: "asc" | "desc"): (db: Db, range: Range) => Promise<Carrier[]> {
  return precompile((db, { from, to }: Range) =>
    db
      .selectFrom("barcodes")
      .innerJoin("wines", "wines.id", "barcodes.wineId")
      .innerJoin("families", "families.id", "wines.familyId")
      .select(["gtin", "familyId", "familyKey", "country"])
      .select(
        sql<number | null>`(select min("priceCents") from listings where "wineId" in (
          select id from wines years where years."familyId" = families.id))`.as("cents"),
      )
      .where("gtin", ">=", from)
      .where("gtin", "<=", to)
      .orderBy("gtin", order)
      .limit(sql.lit(NEIGHBOURS_EACH_WAY)),
  );
}
const [codesAbove, codesBelow] = [codesBetween("asc"), codesBetween("desc")];

async function numberedNear(db: Db, gtin: string): Promise<Carrier[]> {
  const [first, last] = makersRange(gtin);
  return likeliestNeighbours(gtin, [
    ...(await codesBelow(db, { from: first, to: gtin })),
    ...(await codesAbove(db, { from: gtin, to: last })),
  ]);
}

/** The wines that an unknown code may belong to, likeliest first. */
export async function suggestWines(
  services: Services,
  gtin: string,
  province: Province,
): Promise<Wine[]> {
  const wines: Wine[] = [];
  for (const near of (await numberedNear(services.db, gtin)).slice(0, MAX_SUGGESTIONS)) {
    const carriers = await winesByBarcode(services, near.gtin, province);
    const wine = carriers.find(({ familyKey }) => familyKey === near.familyKey);
    // The neighbour's size says nothing of this bottle's, so the usual one is priced.
    if (wine) wines.push(await wineById(services, wine.id, province));
    await giveWay();
  }
  return wines;
}
