export function formatCents(cents: number): string {
  const dollars = Math.trunc(cents / 100)
    .toString()
    .replace(/\B(?=(\d{3})+$)/g, ",");
  return `$${dollars}.${(cents % 100).toString().padStart(2, "0")}`;
}

const PLAIN_AMOUNT = /^(\d*)(?:[.,](\d{1,2})|\.(\d{2})0+)?$/;
const GROUPED_AMOUNT = /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?!\2)[.,](\d{1,2})$/;

/**
 * Reads "$1,299.95", "19,95 $" or "20" as whole cents, without floating point.
 * Null for anything else, including "1,299", which could mean either.
 */
export function parseCents(text: string): number | null {
  const bare = text.replace(/CAD|CA?\$|\$|\s/gi, "");
  const grouped = GROUPED_AMOUNT.exec(bare);
  const plain = grouped || /\.\d{3}$/.test(bare) ? null : PLAIN_AMOUNT.exec(bare);
  const dollars = grouped?.[1]?.replace(/[.,]/g, "") ?? plain?.[1];
  const fraction = grouped?.[3] ?? plain?.[2] ?? plain?.[3] ?? "";
  if (dollars === undefined || dollars + fraction === "") return null;
  return Number(dollars) * 100 + Number(fraction.padEnd(2, "0"));
}
