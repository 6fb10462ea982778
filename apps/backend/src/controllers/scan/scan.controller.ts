import { bottleOfCase, normaliseCode, type ProductCode } from "@wrs/rules/barcode/normalise";
import type { Province } from "@wrs/schemas/province";
import type { ScanAnswer } from "@wrs/schemas/scan";
import { winesByBarcode } from "@/controllers/wines/wines.controller";
import { lookUpOutside, NOTHING_OUTSIDE } from "@/outside/barcode-source";
import type { Services } from "@/services";
import { Problem } from "@/utils/problem";
import { countScan } from "./scan-counts.controller";
import { suggestWines } from "./suggestions";

export function productCodeOr422(code: string, format?: string): ProductCode {
  const reading = normaliseCode(code, format);
  if (!reading.ok) throw new Problem("invalid", reading.message);
  return reading;
}

export async function answerScan(
  services: Services,
  code: ProductCode,
  province: Province,
): Promise<ScanAnswer> {
  for (const gtin of code.alternative ? [code.gtin, code.alternative] : [code.gtin]) {
    const wines = await winesByBarcode(services, gtin, province);
    if (!wines[0]) continue;
    countScan(services, gtin);
    return wines.length > 1
      ? { result: "choose", gtin, wines }
      : { result: "found", gtin, wine: wines[0] };
  }

  const { gtin, kind } = code;
  if (kind !== "book" && kind !== "coupon") countScan(services, gtin);
  const outside = kind === "product" ? await lookUpOutside(services, gtin) : NOTHING_OUTSIDE;
  const suggestions =
    kind === "case"
      ? await winesByBarcode(services, bottleOfCase(gtin), province)
      : kind === "product"
        ? await suggestWines(services, gtin, outside, province)
        : [];
  return { result: "unknown", gtin, kind, ...outside, suggestions };
}
