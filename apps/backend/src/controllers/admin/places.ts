import type { Placing } from "@wrs/schemas/admin/content";
import type { Db } from "@/database/open";

interface Placed {
  id: string;
  position: number;
}

export function placingOf(id: string, lineup: Placed[], shown: Placed[]): Placing {
  const place = lineup.findIndex((row) => row.id === id) + 1;
  return { place, places: lineup.length, shown: shown.some((row) => row.id === id) };
}

/** Moves a row of a lineup to a place. The others keep their versions, so no open form is refused. */
export async function takePlace(
  trx: Db,
  table: "pairings" | "curatedLists",
  lineup: Placed[],
  id: string,
  place: number,
): Promise<void> {
  const moved = lineup.filter((row) => row.id === id);
  const ordered = lineup.filter((row) => row.id !== id).toSpliced(place - 1, 0, ...moved);
  const changed = ordered.flatMap((row, index) =>
    row.position === index + 1 ? [] : [{ id: row.id, position: index + 1 }],
  );
  for (const row of changed)
    await trx.updateTable(table).set({ position: row.position }).where("id", "=", row.id).execute();
}
