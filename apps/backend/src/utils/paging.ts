/** Takes rows that were read with a limit of one more than `size`, so that no last page is empty. */
export function pageOf<Row, Cursor>(
  rows: Row[],
  size: number,
  cursorAfter: (last: Row) => Cursor,
): { items: Row[]; nextCursor: Cursor | null } {
  const items = rows.slice(0, size);
  return { items, nextCursor: rows.length > size ? cursorAfter(items[size - 1]!) : null };
}
