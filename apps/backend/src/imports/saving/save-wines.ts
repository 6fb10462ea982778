import type { NamedWine } from "@/schema/imports";
import type { RunningImport } from "../importer";
import type { Journal } from "./journal";
import { saveBarcodes } from "./shared-barcodes";
import { q } from "./statement";
import { WINES } from "./targets";
import { uuidFor, type ColumnTypes } from "./workspace";

export const NAMED_WINE_COLUMNS: ColumnTypes<NamedWine> = {
  nameKey: "text",
  style: "text",
  vintageKey: "integer",
  name: "text",
  producer: "text",
  country: "text",
  region: "text",
  grape: "text",
  gtin: "text",
  otherGtins: "text",
  listedAs: "text",
};

/** Adds the matched rows' vintages, except for a feed, and fills `placed` with the wine of each row that has one. */
export async function placeWines(run: RunningImport, journal: Journal): Promise<void> {
  const { space, tally, services, origin } = run;
  const rows = q`matched m cross join staged s`;
  if (origin !== "feed") {
    const { created } = await journal.write(
      WINES,
      q`
      select m.familyId, s.vintageKey, ${uuidFor(q`min(s.line)`)} as uuid, ${services.now().toISOString()} as createdAt
      from ${rows} where s.line = m.line group by m.familyId, s.vintageKey`,
    );
    tally.newWines = created;
  }
  await space.create(
    "placed",
    q`(line integer primary key, familyId integer not null, wineId integer not null, namingId integer not null)`,
  );
  await space.run(q`insert into placed select m.line, m.familyId, w.id, m.namingId from ${rows} cross join wines w
    where s.line = m.line and w.familyId = m.familyId and w.vintageKey = s.vintageKey`);
  await space.analyse("placed");
  await saveBarcodes(run, journal);
}
