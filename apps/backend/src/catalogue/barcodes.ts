import type { Db } from "@/database/open";
import { recordsOf } from "./families";
import type { WineRecord } from "./wine-rows";

/** The newest wine of each family that carries a barcode. */
export async function carriersOf(db: Db, gtin: string): Promise<WineRecord[]> {
  const links = await db
    .selectFrom("barcodes")
    .innerJoin("wines", "wines.id", "barcodes.wineId")
    .select((eb) => eb.fn.max("wines.id").as("id"))
    .where("gtin", "=", gtin)
    .groupBy("familyId")
    .execute();
  return recordsOf(
    db,
    links.map(({ id }) => id),
  );
}

/** The wine that a family would come to share a code with. That makes shoppers choose, so it needs consent. */
export async function rivalCarrier(
  db: Db,
  gtin: string,
  familyId: number,
): Promise<WineRecord | undefined> {
  const carriers = await carriersOf(db, gtin);
  return carriers.some((carrier) => carrier.familyId === familyId) ? undefined : carriers[0];
}
