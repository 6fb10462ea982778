const MOST_REMEMBERED = 4000;

/** A column has few different cells. */
export function remembered<T>(read: (cell: string) => T): (cell?: string | null) => T {
  const known = new Map<string, T>();
  return (cell) => {
    const found = known.get((cell ??= ""));
    if (found !== undefined || known.has(cell)) return found as T;
    if (known.size > MOST_REMEMBERED) known.clear();
    return known.set(cell, read(cell)).get(cell)!;
  };
}
