import { kindOfGtin } from "@wrs/rules/barcode/normalise";
import type { Province } from "@wrs/schemas/province";
import type { PhotoScanAnswer } from "@wrs/schemas/vision";
import type { Services } from "@/services";
import { believedCode } from "@/vision/barcodes/evidence";
import { greyPhoto } from "@/vision/open-photo";
import { barcodeThreads } from "@/vision/threads";
import { answerScan } from "./scan.controller";

const READING_EDGE = 2048;

async function knownAmong({ db }: Services, gtins: string[]): Promise<Set<string>> {
  if (gtins.length === 0) return new Set();
  const rows = await db
    .selectFrom("barcodes")
    .select("gtin")
    .distinct()
    .where("gtin", "in", gtins)
    .execute();
  return new Set(rows.map(({ gtin }) => gtin));
}

export async function codeInPhoto(
  services: Services,
  upload: Uint8Array,
): Promise<string | undefined> {
  const photo = await greyPhoto(upload, READING_EDGE);
  const run = barcodeThreads(services);
  const plain = await run("readOnce", photo);
  if (plain && (await knownAmong(services, [plain])).size > 0) return plain;
  const counts = await run("readEveryView", photo);
  return believedCode(counts, await knownAmong(services, [...counts.keys()]));
}

export async function answerPhotoScan(
  services: Services,
  gtin: string | undefined,
  province: Province,
): Promise<PhotoScanAnswer> {
  if (!gtin) return { result: "unreadable" };
  const answer = await answerScan(services, { ok: true, gtin, kind: kindOfGtin(gtin) }, province);
  return answer.result === "unknown" ? { ...answer, confirmDigits: true } : answer;
}
