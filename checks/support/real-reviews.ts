import { readFileSync } from "node:fs";
import { parse } from "csv-parse/sync";
import { realFile } from "./real-data";

function realRows(path: string): Record<string, string>[] {
  return parse(readFileSync(realFile(path)), { columns: true, bom: true });
}

/** The text of every row of both review files. */
export function realReviewTexts(): string[] {
  return [
    ...realRows("reviews/bc-2021.csv").map((row) => row.text!),
    ...realRows("reviews/wine-enthusiast.csv").map((row) => row.description!),
  ];
}
