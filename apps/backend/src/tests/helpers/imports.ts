import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { completeGtin } from "@wrs/rules/barcode/gtin";
import { v7 } from "uuid";
import { latestByHand } from "@/controllers/imports/import-log.controller";
import { winesByBarcode } from "@/controllers/wines/wines.controller";
import { importFile } from "@/imports/pipeline";
import { retailerFor } from "@/imports/retailer";
import { undoRun } from "@/imports/undo";
import type { Backend } from "./backend";

export const code = (number: number) => completeGtin(`9529${String(number).padStart(8, "0")}`);

/** Wines 1 to `count`, each with its number as its SKU and in its barcode. */
export const priceList = (count: number, price: number | string = 20) =>
  `sku,name,style,barcode,price\n${Array.from({ length: count }, (_, at) => `${at + 1},Test Wine ${at + 1},red,${code(at + 1)},${price}\n`).join("")}`;

export function importsOn({ services, environment }: Backend) {
  async function load(kind, content: string | Uint8Array, options = {}) {
    const path = join(environment.DATA_DIR, `${v7()}.csv`);
    writeFileSync(path, content);
    const retailer = await retailerFor(services, kind, kind === "reviews" ? undefined : "bcliquor");
    const request = {
      runId: v7(),
      kind,
      origin: "command" as const,
      fileName: "test.csv",
      retailer,
      asOf: "2027-01-05",
    };
    return importFile(services, { ...request, ...options }, path);
  }
  const undoLast = async () => undoRun(services, (await latestByHand(services))!.id);
  return { load, undoLast, scan: (number: number) => winesByBarcode(services, code(number), "BC") };
}
