import { randomUUID } from "node:crypto";
import { readFile, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { deserialize, serialize } from "node:v8";
import { crc32 } from "node:zlib";
import { FILLER } from "@wrs/rules/catalogue/read-wine";
import { TERMS } from "@wrs/rules/catalogue/terms";
import type { Services } from "@/services";
import { Column } from "./column";
import type { SearchEntry } from "./entry";
import { SlotSet } from "./slot-set";
import { WineTable } from "./wine-table";

/** A table, and the last of the entries that it holds. */
export interface Snapshot {
  table: WineTable;
  revision: number;
}

const FILE = "search.snapshot";
/** Uses every field of an entry and each way of reading a word. */
const PROBE: SearchEntry = [
  [
    [
      "Château d'Essai St. Anne's Grüner Veltliner Reserve (Bin389)",
      "Wachau",
      "Austria",
      "Probe Bros",
    ],
    ["Essai Spaetlese DAC", "Nowhere Valley", "", "", "Shiraz"],
  ],
  1,
  [[1, 2020, 90, [1], [2], [[1, 0, 1999, 10, 5]]]],
];

/** Gives a new object the public fields that were saved from another of its class. */
function restore(target: object, saved: object): void {
  for (const [name, value] of Object.entries(saved) as [keyof object, object][]) {
    const own: unknown = target[name];
    const isLeaf = typeof own !== "object" || own instanceof Map || ArrayBuffer.isView(own);
    if (isLeaf) Object.assign(target, { [name]: value });
    else restore(own!, value);
  }
  if (target instanceof Column)
    target.bands.forEach(({ blocks }, top) => target.bands.set(top, new SlotSet(blocks)));
}

/** Changes with the table's layout and with how words are read, so that no release opens another's snapshot. */
function formatOfTables(): string {
  const table = new WineTable();
  table.put(1, PROBE, 0);
  const terms = TERMS.map(({ type, names, parent }) => [type, names, parent?.name]);
  const entries = (_: string, value: unknown): unknown =>
    value instanceof Map ? [...value] : value;
  return crc32(JSON.stringify([table, terms, [...FILLER], process.versions.v8], entries)).toString(
    16,
  );
}

const tokenOf = (bytes: Buffer): string => `${formatOfTables()} ${bytes.length} ${crc32(bytes)}`;

/** A snapshot only saves time, so one that is missing, damaged or of another database is passed over. */
export async function readSnapshot(services: Services): Promise<Snapshot | undefined> {
  const last = await services.db.selectFrom("searchSnapshots").selectAll().executeTakeFirst();
  if (!last) return undefined;
  const bytes = await readFile(join(services.settings.DATA_DIR, FILE)).catch(() => undefined);
  if (!bytes || last.token !== tokenOf(bytes)) return undefined;
  const table = new WineTable();
  restore(table, deserialize(bytes) as object);
  return { table, revision: last.revision };
}

export async function writeSnapshot(
  services: Services,
  { table, revision }: Snapshot,
): Promise<void> {
  for (const { lists } of [table.words, table.places, table.stems]) lists.compact();
  table.stockists.compact();
  const bytes = serialize(table);
  const path = join(services.settings.DATA_DIR, FILE);
  const draft = `${path}.${randomUUID()}`;
  try {
    await writeFile(draft, bytes);
    await rename(draft, path);
  } finally {
    await rm(draft, { force: true });
  }
  const token = tokenOf(bytes);
  await services.db.transaction().execute(async (trx) => {
    await trx.deleteFrom("searchSnapshots").execute();
    await trx.insertInto("searchSnapshots").values({ token, revision }).execute();
  });
}
