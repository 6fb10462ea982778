import type { ProductCode } from "@wrs/rules/barcode/normalise";
import type { Province } from "@wrs/schemas/province";
import { store } from "@/store/store";
import { loadShelf } from "./load-shelf";
import {
  copyFor,
  keepWine,
  viewedWinesWithBarcode,
  withViewed,
  type ViewedWine,
  type WineCopy,
} from "./viewed-wines";

/** What the phone can open for a code by itself. Call `keep` on the one that is opened. */
export interface OfflineAnswer {
  gtin: string;
  copies: (WineCopy & { keep?: () => void })[];
}

async function fromShelf(gtin: string, province: Province): Promise<ViewedWine[]> {
  const { kept } = store.getState().shelf;
  if (kept?.province !== province) return [];
  // A shelf that can't be read leaves the viewed wines.
  const wines = await loadShelf()
    .then(({ shelvedWines }) => shelvedWines(gtin, province))
    .catch(() => []);
  const facts = { province, gtin, keptAt: kept.checkedAt, abridged: true };
  return wines.map((wine) => withViewed({ ...facts, wine: { ...wine, barcodes: [gtin] } }));
}

/** The shelf says which wines a code opens. Without it, the viewed wines that carry the code do. */
export async function answerOffline(code: ProductCode, province: Province): Promise<OfflineAnswer> {
  for (const gtin of code.alternative ? [code.gtin, code.alternative] : [code.gtin]) {
    const shelved = await fromShelf(gtin, province);
    const openedBefore = store.getState().recentScans.find((scan) => scan.gtin === gtin)?.wineId;
    const copies =
      shelved.length > 0
        ? shelved.map((seen) => ({ ...copyFor(seen, province, gtin), keep: () => keepWine(seen) }))
        : viewedWinesWithBarcode(gtin, openedBefore).map((kept) => copyFor(kept, province, gtin));
    if (copies.length > 0) return { gtin, copies };
  }
  return { gtin: code.gtin, copies: [] };
}
