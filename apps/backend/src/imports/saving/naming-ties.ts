import { sql } from "kysely";
import type { RunningImport } from "../importer";
import { q } from "./statement";

/** `namingKeyOf`, for a staged row `s`. */
export const NAMING_KEY = q`s.nameKey || '|' || coalesce(s.style, '') || '|' || s.country || '|' || s.region || '|' || coalesce(s.grape, '')`;

export function sourceOf({ kind, retailer }: RunningImport): number {
  return kind === "prices" ? retailer!.id : 0;
}

const IS_FRESH = q`f.namingKey = ${NAMING_KEY}`;

const BY_KNOWN_BARCODE = q`
  select f.id, n.id as otherId, 'barcode' as shared
  from stagedCodes c cross join barcodes b cross join staged s cross join fresh f cross join wines w cross join namings n
  where b.gtin = c.gtin and s.line = c.line and ${IS_FRESH} and w.id = b.wineId and n.familyId = w.familyId`;

const MOST_SHARERS = 12;

const SHARERS = q`
  select gtin, id, row_number() over (partition by gtin order by id desc) as place from (
    select distinct c.gtin, f.id from stagedCodes c cross join sharedCodes h cross join staged s cross join fresh f
    where h.gtin = c.gtin and s.line = c.line and ${IS_FRESH}) sharing`;

const BY_BARCODE_IN_FILE = q`
  select one.id, other.id, 'barcode' from sharers one cross join sharers other
  where other.gtin = one.gtin and other.id > one.id and other.place <= ${MOST_SHARERS}`;

/** A family that was renamed or merged still answers to its old name. */
const BY_FORMER_NAME = q`
  select f.id, n.id, 'name' from fresh f cross join staged s cross join formerFamilyKeys k cross join namings n
  where s.line = -f.id and k.familyKey = s.nameKey || '|' || s.style and n.familyId = k.familyId`;

/** Fills `ties` with the namings that share a barcode, a SKU or a former name with each fresh one. */
export async function stageTies({ space, retailer }: RunningImport): Promise<void> {
  await space.create("sharers", q`as ${SHARERS}`);
  await space.index("sharers", ["gtin", "place"]);
  const bySku =
    retailer &&
    q`
    select f.id, n.id, case when l.gtin = s.gtin then 'both' else 'sku' end
    from staged s cross join listings l cross join fresh f cross join wines w cross join namings n
    where l.retailerId = ${retailer.id} and l.sku = s.sku and ${IS_FRESH} and w.id = l.wineId and n.familyId = w.familyId`;
  const kinds = [BY_KNOWN_BARCODE, BY_BARCODE_IN_FILE, BY_FORMER_NAME, ...(bySku ? [bySku] : [])];
  await space.create("ties", q`as ${sql.join(kinds, q` union `)}`);
  await space.index("ties", ["id"]);
}
