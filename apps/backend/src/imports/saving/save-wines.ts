import type { NamedWine } from "@/schema/imports";
import type { RunningImport } from "../importer";
import type { Journal } from "./journal";
import { q, type Statement } from "./statement";
import { BARCODES, FAMILIES, WINES } from "./targets";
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
};

const BLANKS_FILLED = q`
  select f.familyKey, coalesce(nullif(f.country, ''), max(s.country)) as country,
    coalesce(nullif(f.region, ''), max(s.region)) as region, coalesce(f.grape, max(s.grape)) as grape
  from matched m cross join families f cross join staged s
  where f.id = m.familyId and s.line = m.line
    and (f.country = '' and s.country <> '' or f.region = '' and s.region <> '' or f.grape is null and s.grape is not null)
  group by f.id`;

function owners(condition: Statement): Statement {
  return q`exists (select 1 from barcodes b cross join wines w cross join families f
    where b.gtin = c.gtin and w.id = b.wineId and f.id = w.familyId and ${condition})`;
}

const UNCLAIMED_IN_FILE = q`not exists (
  select 1 from sharedCodes h cross join placed l where h.gtin = c.gtin and l.line = h.leader and l.familyId <> p.familyId)`;

// An import never gives one family a barcode that names another, which would make every scan of it a choice.
const NEW_BARCODES = q`
  select c.gtin, p.wineId, max(c.sizeMl) as sizeMl, min(c.pack) as pack
  from stagedCodes c cross join placed p
  where p.line = c.line and case
    when not exists (select 1 from barcodes b where b.gtin = c.gtin) then ${UNCLAIMED_IN_FILE}
    when exists (select 1 from barcodes b
      where b.gtin = c.gtin and b.wineId = p.wineId and (b.sizeMl is not null or c.sizeMl is null)) then false
    else ${owners(q`f.id = p.familyId`)} or not ${owners(q`f.sample = 0`)} and ${UNCLAIMED_IN_FILE} end
  group by c.gtin, p.wineId`;

/** Adds the matched rows' vintages, except for a feed, and fills `placed` with the wine of each row that has one. */
export async function placeWines(
  { space, tally, services, origin }: RunningImport,
  journal: Journal,
): Promise<void> {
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
    q`(line integer primary key, familyId integer not null, wineId integer not null)`,
  );
  await space.run(q`insert into placed select m.line, m.familyId, w.id from ${rows} cross join wines w
    where s.line = m.line and w.familyId = m.familyId and w.vintageKey = s.vintageKey`);
  await space.analyse("placed");
  await journal.write(FAMILIES, BLANKS_FILLED);
  await journal.write(BARCODES, NEW_BARCODES);
}
