import { sql } from "kysely";
import { retailerOf, type RunningImport } from "../importer";
import type { Journal } from "../saving/journal";
import { isCorrected, mergeFields, selectFields, stagedFields } from "../saving/merge-fields";
import { q, type Statement } from "../saving/statement";
import { LISTINGS, PRICE_TERMS } from "../saving/targets";

const OFFERS = ["saleCents", "bonusPoints"];
const HAS_OFFER = q`coalesce(s.saleCents, s.bonusPoints) is not null`;

/** A sale and points share their dates, so those go with whichever of the two is kept or given. */
function offerFields(fields: Record<string, Statement>, undated: boolean): typeof fields {
  const offers = Object.fromEntries(
    // An offer that has ended does not come back with the dates of another.
    OFFERS.map((field) => [
      field,
      q`case when ${sql.id("s", field)} is null and ${HAS_OFFER} and t.validTo < s.seenOn then null else ${fields[field]!} end`,
    ]),
  );
  const [sale, points] = [offers.saleCents!, offers.bonusPoints!];
  const dates = ["validFrom", "validTo"].map((field) => {
    const [stored, given] = [sql.id("t", field), sql.id("s", field)];
    const renewed = undated
      ? q`case when ${isCorrected(LISTINGS, field)} then ${stored} else ${given} end`
      : fields[field]!;
    return [
      field,
      q`case when coalesce(${sale}, ${points}) is null then null when not (${HAS_OFFER}) then ${stored}
        when (${sale}, ${points}) is distinct from (t.saleCents, t.bonusPoints) then ${given} else ${renewed} end`,
    ] as const;
  });
  return { ...offers, ...Object.fromEntries(dates) };
}

/** Selects each placed row as its listing (`t`) is to be, and the wine that it had. */
export async function listingRows(run: RunningImport, journal: Journal): Promise<Statement> {
  const { lacking = [] } = run;
  const retailerId = retailerOf(run).id;
  const rows = q`staged s join placed p on p.line = s.line
    left join listings t on t.retailerId = ${retailerId} and t.sku = s.sku`;
  const fields = await mergeFields(run, journal, LISTINGS, {
    given: { ...stagedFields([...PRICE_TERMS, "gtin", "otherGtins"]), wineId: q`p.wineId` },
    rows,
  });
  // A row that has lost its barcode, as to a spreadsheet's rounding, keeps the one that its listing had.
  for (const field of ["gtin", "otherGtins"])
    fields[field] =
      q`case when s.gtin is null and t.wineId = ${fields.wineId!} then ${sql.id("t", field)} else ${fields[field]!} end`;
  const offers = offerFields(fields, lacking.includes("validTo"));
  const lastComplete = q`(select max(completeOn) from importRuns where retailerId = ${retailerId} and state = 'done')`;
  return q`
    select ${retailerId} as retailerId, s.sku, s.line, s.name, s.listedAs, p.namingId,
      ${selectFields({ ...fields, ...offers, seenOn: q`s.seenOn` })},
      case when t.id is null and ${lastComplete} > s.seenOn then ${lastComplete} end as delistedOn,
      t.wineId as wasWineId
    from ${rows}`;
}
