import type { Province } from "@wrs/schemas/province";
import type { Wine } from "@wrs/schemas/wine";
import { deviceStorage } from "@/platform/storage";

const MAX_KEPT_WINES = 200;
const INDEX_KEY = "wines.kept";

/** All of a wine that depends on the bottle and the province, as it is when withheld. */
const NO_PRICING = {
  price: null,
  otherVintagePrice: null,
  otherSale: null,
  scannedSize: null,
  priceJoined: false,
  unsizedOthers: [],
  similarListings: [],
} satisfies Partial<Wine>;
type Pricing = Pick<Wine, keyof typeof NO_PRICING>;

function pricingOf(seen: Partial<Pricing> = {}): Pricing {
  const known = Object.entries(seen).filter(([field]) => field in NO_PRICING);
  return { ...NO_PRICING, ...Object.fromEntries(known) };
}

/** A wine as it was last seen. Its price is for this province and barcode. */
export interface ViewedWine {
  wine: Wine;
  province: Province;
  gtin?: string;
  keptAt: number;
  /** From the shelf, which has no label, other years or critic's words. */
  abridged?: boolean;
  /** The prices seen before, by barcode: a magnum's must never show for the half bottle. */
  bottles?: Record<string, Pricing & { keptAt: number }>;
}

/** A kept wine, for the bottle in the shopper's hand. */
export interface WineCopy {
  wine: Wine;
  /** Null when its price is withheld, having been seen only for another bottle or province. */
  pricedAt: number | null;
}

/** Newest first. Each wine has a key of its own, so that viewing one doesn't rewrite them all. */
type Index = { id: string; gtins: string[] }[];

const keyOf = (id: string): string => `wine.${id}`;

function readIndex(): Index {
  return JSON.parse(deviceStorage.read(INDEX_KEY) ?? "[]") as Index;
}

export function readViewedWine(id: string): ViewedWine | null {
  return JSON.parse(deviceStorage.read(keyOf(id)) ?? "null") as ViewedWine | null;
}

export function viewedWines(): ViewedWine[] {
  return readIndex().flatMap(({ id }) => readViewedWine(id) ?? []);
}

function bottlesOf(
  kept: ViewedWine | null,
  province: Province,
): NonNullable<ViewedWine["bottles"]> {
  if (kept?.province !== province) return {};
  return { ...kept.bottles, [kept.gtin ?? ""]: { ...pricingOf(kept.wine), keptAt: kept.keptAt } };
}

/** With no barcode any bottle's price will do, since a price names its size. */
export function copyFor(kept: ViewedWine, province: Province, gtin?: string): WineCopy {
  const bottles = bottlesOf(kept, province);
  const seen = gtin ? bottles[gtin] : (bottles[""] ?? bottles[kept.gtin ?? ""]);
  return { wine: { ...kept.wine, ...pricingOf(seen) }, pricedAt: seen?.keptAt ?? null };
}

/** The fuller description and the newer price, of the shelf's and the one viewed. */
export function withViewed(shelved: ViewedWine): ViewedWine {
  const kept = readViewedWine(shelved.wine.id);
  if (!kept || kept.abridged) return shelved;
  const { wine, pricedAt } = copyFor(kept, shelved.province, shelved.gtin);
  if (pricedAt !== null && pricedAt >= shelved.keptAt)
    return { ...shelved, abridged: false, wine, keptAt: pricedAt };
  return { ...shelved, abridged: false, wine: { ...wine, ...pricingOf(shelved.wine) } };
}

export function keepWine(seen: ViewedWine): void {
  const { id, barcodes } = seen.wine;
  const bottles = bottlesOf(readViewedWine(id), seen.province);
  delete bottles[seen.gtin ?? ""];
  const kept = { ...seen, bottles };
  const index = [{ id, gtins: barcodes }, ...readIndex().filter((entry) => entry.id !== id)];
  for (const oldest of index.splice(MAX_KEPT_WINES)) deviceStorage.remove(keyOf(oldest.id));
  try {
    deviceStorage.write(INDEX_KEY, JSON.stringify(index));
    deviceStorage.write(keyOf(id), JSON.stringify(kept));
  } catch {
    // A full device loses only this offline copy.
  }
}

export function forgetWine(id: string): void {
  deviceStorage.remove(keyOf(id));
}

/** One wine for each family that carries the code: `preferredId`, or else the last one viewed. */
export function viewedWinesWithBarcode(gtin: string, preferredId?: string): ViewedWine[] {
  const families = new Map<string, ViewedWine>();
  for (const { id, gtins } of readIndex()) {
    const kept = gtins.includes(gtin) && readViewedWine(id);
    if (kept && (id === preferredId || !families.has(kept.wine.familyKey)))
      families.set(kept.wine.familyKey, kept);
  }
  return [...families.values()];
}
