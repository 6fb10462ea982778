/** By slice, how its state gets from one format to the next. A slice that is left out is unchanged. */
type Upgrade = Record<string, (state: never) => unknown>;

/** Add one when a released slice changes shape. The first leads from format 1 to format 2. */
const UPGRADES: Upgrade[] = [];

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
