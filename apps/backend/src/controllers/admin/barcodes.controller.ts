import { normaliseCode } from "@wrs/rules/barcode/normalise";
import type { linkBarcodeEndpoint } from "@wrs/schemas/admin/wines";
import type { EndpointParsed } from "@wrs/schemas/endpoint";
import { addBarcode } from "@/catalogue/add-wines";
import { rivalCarrier } from "@/catalogue/barcodes";
import { familyTitle, wineOf } from "@/catalogue/families";
import { removeRows } from "@/catalogue/writes";
import type { Db } from "@/database/open";
import { fieldProblem } from "@/utils/problem";

export function gtinOf(typed: string): string {
  const code = normaliseCode(typed);
  if (!code.ok) throw fieldProblem("invalid", "barcode", code.message);
  return code.gtin;
}

export async function refuseSharing(trx: Db, gtin: string, familyId: number): Promise<void> {
  const rival = await rivalCarrier(trx, gtin, familyId);
  if (!rival) return;
  throw fieldProblem(
    "conflict",
    "barcode",
    `That barcode is on ${familyTitle(rival)}. If both wines carry it, add it on this wine's page and tick the box for sharing.`,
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
  await removeRows(trx, "barcodes", { gtin, wineId: wine.id });
}
