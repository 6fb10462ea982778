import { readFileSync } from "node:fs";
import { join } from "node:path";
import type { Position, Whereabouts } from "@wrs/schemas/store";
import { parse } from "csv-parse/sync";
import type { Db } from "@/database/open";
import { ASSETS_DIR } from "@/utils/paths";
import { fieldProblem } from "@/utils/problem";

/** Canada Post keeps it for letters to Santa Claus, and the table puts it at the North Pole. */
const SANTAS_PREFIX = "H0H";

let centres: Map<string, Position> | undefined;

function readCentres(): Map<string, Position> {
  const rows = parse<Position & { prefix: string }>(
    readFileSync(join(ASSETS_DIR, "postal-prefixes.csv")),
    { columns: true, cast: true },
  ).filter(({ prefix }) => prefix !== SANTAS_PREFIX);
  return new Map(rows.map(({ prefix, lat, lng }) => [prefix, { lat, lng }]));
}

async function middleOfStores(db: Db, prefix: string): Promise<Position | undefined> {
  const { lat, lng } = await db
    .selectFrom("stores")
    .select(({ fn }) => [fn.avg<number | null>("lat").as("lat"), fn.avg<number>("lng").as("lng")])
    .where((eb) => eb(eb.fn("upper", ["postalCode"]), "like", `${prefix}%`))
    .executeTakeFirstOrThrow();
  return lat === null ? undefined : { lat, lng };
}

/** The given position, or the centre of the postal code's first three characters. */
export async function originOf(
  db: Db,
  { position, postalCode }: Whereabouts,
): Promise<Position | null> {
  if (position || !postalCode) return position ?? null;
  const prefix = postalCode.slice(0, 3);
  const centre = (centres ??= readCentres()).get(prefix) ?? (await middleOfStores(db, prefix));
  if (centre) return centre;
  const message = `We can't place ${prefix}. Check it, or try a postal code nearby.`;
  throw fieldProblem("invalid", "postalCode", message);
}
