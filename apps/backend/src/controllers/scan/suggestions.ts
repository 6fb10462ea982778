import { likeliestNeighbours, makersRange, type Neighbour } from "@wrs/rules/barcode/neighbours";
import { matchTitle, readTitle, type Titled } from "@wrs/rules/barcode/title";
import type { WineDescription } from "@wrs/rules/catalogue/read-wine";
import type { Province } from "@wrs/schemas/province";
import { MAX_SUGGESTIONS } from "@wrs/schemas/scan";
import type { Wine, WineSummary } from "@wrs/schemas/wine";
import { sql } from "kysely";
import { closestWines } from "@/controllers/wines/search.controller";
import { wineById, winesByBarcode } from "@/controllers/wines/wines.controller";
import type { Db } from "@/database/open";
import { precompile } from "@/database/precompile";
import type { OutsideProduct } from "@/outside/barcode-source";
import type { Services } from "@/services";
import { giveWay } from "@/utils/event-loop";

const NEIGHBOURS_EACH_WAY = 15;
const TITLE_CANDIDATES = 20;

type Range = { from: string; to: string };
type Carrier = Neighbour & WineDescription & { familyKey: string };

function codesBetween(order: "asc" | "desc"): (db: Db, range: Range) => Promise<Carrier[]> {
  return precompile((db, { from, to }: Range) =>
    db
      .selectFrom("barcodes")
      .innerJoin("wines", "wines.id", "barcodes.wineId")
      .innerJoin("families", "families.id", "wines.familyId")
      .select(["gtin", "familyId", "familyKey", "country"])
      .select(["name", "producer", "style", "region", "grape"])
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

/** Of the wines that search finds for a title, those that the matcher says it may be. */
async function winesTitled(
  services: Services,
  outside: OutsideProduct,
  province: Province,
): Promise<Titled<WineSummary>> {
  const { outsideTitle: title, outsideBrand: brand } = outside;
  if (!title) return { wines: [], allows: () => true };
  const reading = readTitle(title, brand, services.now().getFullYear());
  return matchTitle(
    reading,
    await closestWines(services, reading.words, province, TITLE_CANDIDATES),
  );
}

/** The wines that an unknown code may belong to, likeliest first: by its title, then by its number. */
export async function suggestWines(
  services: Services,
  gtin: string,
  outside: OutsideProduct,
  province: Province,
): Promise<Wine[]> {
  const wines: Wine[] = [];
  // A neighbour's size says nothing of this bottle's, so the usual one is priced.
  async function suggest({ id }: { id: string }): Promise<void> {
    wines.push(await wineById(services, id, province));
    await giveWay();
  }
  const titled = await winesTitled(services, outside, province);
  for (const wine of titled.wines.slice(0, MAX_SUGGESTIONS)) await suggest(wine);
  for (const near of await numberedNear(services.db, gtin)) {
    if (wines.length === MAX_SUGGESTIONS) break;
    const isIt = ({ familyKey }: Wine): boolean => familyKey === near.familyKey;
    if (wines.some(isIt) || !titled.allows(near)) continue;
    const wine = (await winesByBarcode(services, near.gtin, province)).find(isIt);
    if (wine) await suggest(wine);
  }
  return wines;
}
