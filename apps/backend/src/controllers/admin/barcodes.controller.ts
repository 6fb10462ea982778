import { normaliseCode } from "@wrs/rules/barcode/normalise";
import type { linkBarcodeEndpoint } from "@wrs/schemas/admin/wines";
import type { EndpointParsed } from "@wrs/schemas/endpoint";
import { addBarcode } from "@/catalogue/add-wines";
import { familyTitle, wineOf } from "@/catalogue/families";
import { markFamiliesStale } from "@/catalogue/stale";
import type { Db } from "@/database/open";
import { fieldProblem } from "@/utils/problem";
import { carriersOf } from "./wine-lookup";

export function gtinOf(typed: string): string {
  const code = normaliseCode(typed);
  if (!code.ok) throw fieldProblem("invalid", "barcode", code.message);
  return code.gtin;
}

/** A code on two families makes shoppers choose, so it is never shared by accident. */
export async function refuseSharing(trx: Db, gtin: string, familyId: number): Promise<void> {
  const carriers = await carriersOf(trx, gtin);
  if (!carriers[0] || carriers.some((carrier) => carrier.familyId === familyId)) return;
  throw fieldProblem(
    "conflict",
    "barcode",
    `That barcode is on ${familyTitle(carriers[0])}. If both wines carry it, add it on this wine's page and tick the box for sharing.`,
  );
}

export async function linkBarcode(
  trx: Db,
  { wineId, barcode, share, ...packaging }: EndpointParsed<typeof linkBarcodeEndpoint>["body"],
): Promise<void> {
  const wine = await wineOf(trx, wineId);
  const gtin = gtinOf(barcode);
  const linked = await trx
    .selectFrom("barcodes")
    .select("gtin")
    .where((eb) => eb.and({ gtin, wineId: wine.id }))
    .executeTakeFirst();
  if (linked) throw fieldProblem("conflict", "barcode", "This vintage already has that barcode.");
  if (!share) await refuseSharing(trx, gtin, wine.familyId);
  await addBarcode(trx, wine, { gtin, ...packaging });
}

export async function unlinkBarcode(trx: Db, wineUuid: string, gtin: string): Promise<void> {
  const wine = await wineOf(trx, wineUuid);
  await trx
    .deleteFrom("barcodes")
    .where((eb) => eb.and({ gtin, wineId: wine.id }))
    .execute();
  await markFamiliesStale(trx, [wine.familyId]);
}
