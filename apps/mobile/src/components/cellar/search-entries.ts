import type { CellarEntry } from "@wrs/schemas/cellar";
import Fuse from "fuse.js";

const OPTIONS = { threshold: 0.25, ignoreLocation: true, ignoreDiacritics: true };

function searchText({ wine, bottleYear, notes }: CellarEntry): string {
  const { name, producer, region, country, grape, style, vintage } = wine;
  return [name, producer, region, country, grape, style, bottleYear ?? vintage, notes].join(" ");
}

/** The entries that match every word. Words may be mistyped, but a year must be exact. */
export function searchEntries(entries: CellarEntry[], query: string): CellarEntry[] {
  return query
    .split(/\s+/)
    .filter(Boolean)
    .reduce((left, word) => {
      const options = /^\d+$/.test(word) ? { ...OPTIONS, threshold: 0 } : OPTIONS;
      const matches = new Fuse(left.map(searchText), options).search(word);
      return matches.flatMap(({ refIndex }) => left[refIndex] ?? []);
    }, entries);
}
