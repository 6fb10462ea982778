import type { Province } from "@wrs/schemas/province";
import type { Wine } from "@wrs/schemas/wine";
import { deviceStorage } from "@/platform/storage";

const MAX_KEPT_WINES = 200;
const INDEX_KEY = "wines.kept";

/** A wine as it was last seen. Its price is for this province and barcode. */
export interface ViewedWine {
  wine: Wine;
  province: Province;
  gtin?: string;
  keptAt: number;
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

export function keepWine(kept: ViewedWine): void {
  const { id, barcodes } = kept.wine;
  const gtins = [...new Set(kept.gtin ? [kept.gtin, ...barcodes] : barcodes)];
  const index = [{ id, gtins }, ...readIndex().filter((entry) => entry.id !== id)];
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
