import type { Price } from "@wrs/schemas/price";

/** By slice, how its state gets from one format to the next. A slice that is left out is unchanged. */
type Upgrade = Record<string, (state: never) => unknown>;

/** A missing price named no province, so it is left unknown. */
function pricesByProvince(prices: Record<string, Price | null>): object {
  const seen: Record<string, Record<string, object>> = {};
  for (const [wineId, price] of Object.entries(prices))
    if (price) (seen[price.province] ??= {})[wineId] = { price };
  return seen;
}

/** Add one when a released slice changes shape. The first leads from format 1 to format 2. */
const UPGRADES: Upgrade[] = [{ listPrices: pricesByProvince }];

const STORED_FORMAT = UPGRADES.length + 1;

export function packSlice(state: unknown): string {
  return JSON.stringify({ format: STORED_FORMAT, state });
}

/** Such text is neither read nor written over, as when an old browser tab is open beside a new one. */
export function isFromNewerApp(text = ""): boolean {
  return Number(/^\{"format":(\d+)/.exec(text)?.[1]) > STORED_FORMAT;
}

export function unpackSlice(slice: string, text: string, upgrades = UPGRADES): unknown {
  const { format, state } = JSON.parse(text) as { format: number; state: unknown };
  return upgrades
    .slice(format - 1)
    .reduce((older, upgrade) => (upgrade[slice] ? upgrade[slice](older as never) : older), state);
}
