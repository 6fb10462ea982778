import type { ImportSummary } from "@wrs/schemas/imports";
import { countOf } from "../text";

/** What the matcher made of an import, in a sentence or two. Empty when it had nothing to match. */
export function describeMatching({ matching, unreachable }: ImportSummary): string {
  const sentences = [
    matching &&
      `Of the rows with new names, ${matching.joined.toLocaleString("en-CA")} joined a wine already known, ${matching.toCheck.toLocaleString("en-CA")} wait for a look in Duplicates and ${matching.added.toLocaleString("en-CA")} are new wines.`,
    unreachable &&
      `No scan reaches ${countOf(unreachable, "review")} yet, for want of a barcode; search does.`,
  ];
  return sentences.filter(Boolean).join(" ");
}
