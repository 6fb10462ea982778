import { readFileSync } from "node:fs";
import { readStyle } from "@wrs/rules/catalogue/style";
import type { Bottle } from "@wrs/rules/plain-words/reading/findings";
import { parse } from "csv-parse/sync";
import { realFile } from "./real-data";

export interface RealReview {
  file: string;
  /** From 1, not counting the header. */
  row: number;
  text: string;
  bottle: Bottle;
}

/** Every row of the three review files. The LCBO's notes are all of reds. */
export function realReviews(): RealReview[] {
  return ["bc-2021", "wine-enthusiast", "lcbo-notes"].flatMap((file) => {
    const rows: Record<string, string>[] = parse(readFileSync(realFile(`reviews/${file}.csv`)), {
      columns: true,
      bom: true,
    });
    return rows.map((cells, index) => {
      const text = cells.text ?? cells.description!;
      const bottle = {
        score: Number(cells.score ?? cells.points ?? /Score - (\d+)/.exec(text)?.[1]) || undefined,
        style: readStyle(cells.style ?? cells.variety ?? "red") ?? undefined,
        vintage: Number(/\b(19|20)\d\d\b/.exec(cells.name ?? cells.title ?? "")?.[0]) || null,
      };
      return { file, row: index + 1, text, bottle };
    });
  });
}
