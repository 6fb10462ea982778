import type { Province } from "@wrs/schemas/province";
import { v7 } from "uuid";
import { addRows } from "@/catalogue/writes";
import type { Services } from "@/services";

const HOUR_MS = 3_600_000;

/** The centre of a city in each province. The stores around it are invented. */
const CITIES: Record<Province, [name: string, lat: number, lng: number]> = {
  BC: ["Vancouver", 49.26, -123.11],
  AB: ["Calgary", 51.04, -114.07],
  SK: ["Regina", 50.45, -104.61],
  MB: ["Winnipeg", 49.89, -97.14],
  ON: ["Toronto", 43.68, -79.39],
  QC: ["Montréal", 45.52, -73.6],
  NB: ["Fredericton", 45.95, -66.65],
  NS: ["Halifax", 44.65, -63.6],
  PE: ["Charlottetown", 46.25, -63.13],
  NL: ["St. John's", 47.56, -52.73],
  YT: ["Whitehorse", 60.72, -135.06],
  NT: ["Yellowknife", 62.45, -114.38],
  NU: ["Iqaluit", 63.75, -68.52],
};

/** `carries` is the share of the shop's wines on a branch's shelves, in quarters. */
const BRANCHES = [
  { name: "Central", north: 0, east: 0, carries: 2, hoursAgo: 1 },
  { name: "North", north: 0.04, east: -0.01, carries: 4, hoursAgo: 2 },
  { name: "East", north: 0.01, east: 0.045, carries: 3, hoursAgo: 5 },
  { name: "West", north: -0.01, east: -0.06, carries: 1, hoursAgo: 40 },
];

/** Branches and counts for the sample shops. They go when those shops do. */
export async function loadSampleStores({ db, now }: Services): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const shops = await trx.selectFrom("retailers").selectAll().where("sample", "=", 1).execute();
    for (const { id: retailerId, province } of shops) {
      const [city, lat, lng] = CITIES[province];
      const listings = await trx
        .selectFrom("listings")
        .select(["wineId", "sku"])
        .where("retailerId", "=", retailerId)
        .execute();
      // A shop with a short list has one branch, a little off the centre.
      const small = listings.length < 10;
      const branches = small ? [{ ...BRANCHES[1]!, name: "Corner", north: 0.015 }] : BRANCHES;
      for (const [place, { name, north, east, carries, hoursAgo }] of branches.entries()) {
        const { id: storeId } = await trx
          .insertInto("stores")
          .values({
            uuid: v7(),
            retailerId,
            code: name,
            name: `${city} ${name}`,
            address: `${100 * (place + 1)} Sample Street, ${city}`,
            lat: lat + north,
            lng: lng + east,
          })
          .returning("id")
          .executeTakeFirstOrThrow();
        const counts = listings.map(({ wineId, sku }) => ({
          wineId,
          sku,
          storeId,
          quantity: (wineId + place) % 4 < carries ? 1 + ((wineId * 7 + place * 11) % 36) : 0,
          updatedAt: new Date(now().getTime() - hoursAgo * HOUR_MS).toISOString(),
        }));
        await addRows(trx, "stock", counts);
      }
    }
  });
}
