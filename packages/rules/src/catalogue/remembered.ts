const MOST_REMEMBERED = 20_000;

/** A column has few different cells. */
export function remembered<T>(read: (cell: string) => T): (cell?: string | null) => T {
  const known = new Map<string, T>();
  return (cell) => {
    if (known.size > MOST_REMEMBERED) known.clear();
    if (!known.has((cell ??= ""))) known.set(cell, read(cell));
    return known.get(cell)!;
  };
}
