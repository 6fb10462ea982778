import { groupBy } from "@wrs/rules/group-by";
import { isStandardBottle } from "@wrs/rules/price/size";
import type { Province } from "@wrs/schemas/province";
import type { Position, SizeCount } from "@wrs/schemas/store";
import type { Db } from "@/database/open";
import { precompile } from "@/database/precompile";

/** One store's count of one SKU. */
export type SizedCount = Position & {
  storeId: number;
  quantity: number;
  updatedAt: string;
  size: Omit<SizeCount, "quantity">;
};

const selectCounts = precompile((db, values: { wineId: number; province: Province }) =>
  db
    .selectFrom("stock")
    // SQLite keeps the order of a cross join.
    .crossJoin("stores")
    .crossJoin("retailers")
    .whereRef("stores.id", "=", "stock.storeId")
    .whereRef("retailers.id", "=", "stores.retailerId")
    .where("wineId", "=", values.wineId)
    .where("province", "=", values.province)
    .select(["storeId", "retailerId", "sku", "quantity", "updatedAt", "lat", "lng"]),
);

const selectSizes = precompile((db, { wineId }: { wineId: number }) =>
  db
    .selectFrom("listings")
    .select(["retailerId", "sku", "sizeMl", "pack"])
    .where("wineId", "=", wineId),
);

/** Stores count by SKU, and its listing gives the size. Counts of one size share one `size`. */
export async function sizedCounts(
  db: Db,
  wineId: number,
  province: Province,
): Promise<SizedCount[]> {
  const counts = await selectCounts(db, { wineId, province });
  const listings = counts.length > 0 ? await selectSizes(db, { wineId }) : [];
  const unknown = { sizeMl: null, pack: 1, sku: null };
  const sizes = new Map<string, SizedCount["size"]>();
  const alike = groupBy(listings, ({ sizeMl, pack, sku }) => `${sizeMl ?? `#${sku}`} ${pack}`);
  for (const same of alike.values()) {
    const { sizeMl, pack, sku } = same[0]!;
    const size = { sizeMl, pack, sku: sizeMl === null ? sku : null };
    for (const listing of same) sizes.set(`${listing.retailerId} ${listing.sku}`, size);
  }
  return counts.map((count) =>
    Object.assign(count, { size: sizes.get(`${count.retailerId} ${count.sku}`) ?? unknown }),
  );
}

export function totalOf(counts: SizedCount[]): number {
  return counts.reduce((sum, { quantity }) => sum + quantity, 0);
}

/** The usual bottle first, then the smallest. */
export function bySize(counts: SizedCount[]): [SizedCount["size"], SizedCount[]][] {
  const place = (size: SizedCount["size"]): number =>
    isStandardBottle(size) ? 0 : (size.sizeMl ?? 1e6) * size.pack;
  return [...groupBy(counts, ({ size }) => size)].sort(([a], [b]) => place(a) - place(b));
}
