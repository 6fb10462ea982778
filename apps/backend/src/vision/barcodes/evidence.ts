/** How many times each code was read, over all views of a photo and both decoders. */
export type ReadCounts = Map<string, number>;

const READS_IF_KNOWN = 1;
const READS_IF_UNKNOWN = 5;
export const READS_TO_STOP = 8;
/** EAN-8 and UPC-E are far more easily read into a texture or a part of a longer code. */
const SHORT_CODE = /^0{6}|^00\d{4,6}0{4}/;

/** A misread changes a few digits, whereas a second barcode has little in common. */
function isRival(gtin: string, other: string): boolean {
  const differing = [...gtin].filter((digit, place) => digit !== other[place]).length;
  return differing > 0 && (differing <= 6 || SHORT_CODE.test(gtin));
}

function leadOf(counts: ReadCounts, gtin: string, rivalWeight: number): number {
  const against = Math.max(
    0,
    ...Array.from(counts, ([other, reads]) => (isRival(gtin, other) ? reads : 0)),
  );
  return counts.get(gtin)! - rivalWeight * against - Number(SHORT_CODE.test(gtin));
}

export function isSettled(counts: ReadCounts): boolean {
  return [...counts.keys()].some((gtin) => leadOf(counts, gtin, 2) >= READS_TO_STOP);
}

/** The code to believe, if any. A misread is rarely in the catalogue, so a known code needs fewer reads. */
export function believedCode(counts: ReadCounts, known: ReadonlySet<string>): string | undefined {
  const codes = [...counts.keys()].sort((a, b) => counts.get(b)! - counts.get(a)!);
  return (
    codes.find((gtin) => known.has(gtin) && leadOf(counts, gtin, 1) >= READS_IF_KNOWN) ??
    codes.find((gtin) => leadOf(counts, gtin, 2) >= READS_IF_UNKNOWN)
  );
}
