import { sql } from "kysely";
import { retailerOf, type RunningImport } from "../importer";
import type { Journal } from "../saving/journal";
import { isCorrected, mergeFields, selectFields, stagedFields } from "../saving/merge-fields";
import { q, type Statement } from "../saving/statement";
import { LISTINGS, PRICE_TERMS } from "../saving/targets";

const OFFERS = ["saleCents", "bonusPoints"];
const HAS_OFFER = q`coalesce(s.saleCents, s.bonusPoints) is not null`;

const lastDay = (row: "s" | "t"): Statement => q`coalesce(${sql.id(row, "validTo")}, '9999')`;

/** Whether one row's offer runs on all the days that the other's has left. */
function outlasts(row: "s" | "t", other: "s" | "t"): Statement {
  const [from, otherFrom] = [sql.id(row, "validFrom"), sql.id(other, "validFrom")];
  return q`(${lastDay(row)} >= ${lastDay(other)}
    and (coalesce(${from}, '') <= s.seenOn or ${from} <= coalesce(${otherFrom}, '')))`;
}

/** A sale and points share their dates. Those are the sale's, so that no price runs on the wrong days. */
function offerFields(fields: Record<string, Statement>, undated: boolean): typeof fields {
  const [sale, mergedPoints] = OFFERS.map(
    // An offer that has ended does not come back with the dates of another.
    (field) =>
      q`case when ${sql.id("s", field)} is null and ${HAS_OFFER} and t.validTo < s.seenOn then null else ${fields[field]!} end`,
  ) as [Statement, Statement];
  const saleIsKept = q`s.saleCents is null and ${sale} is not null`;
  const points = undated
    ? mergedPoints
    : q`case when s.bonusPoints is not null and ${saleIsKept} and not ${outlasts("s", "t")}
        and not ${isCorrected(LISTINGS, "bonusPoints")} then null else ${mergedPoints} end`;
  const dates = ["validFrom", "validTo"].map((field) => {
    const [stored, given] = [sql.id("t", field), sql.id("s", field)];
    const renewed = undated
      ? q`case when ${isCorrected(LISTINGS, field)} then ${stored} else ${given} end`
      : fields[field]!;
    return [
      field,
      q`case when coalesce(${sale}, ${points}) is null then null when not (${HAS_OFFER}) or ${saleIsKept} then ${stored}
        when (${sale}, ${points}) is distinct from (t.saleCents, t.bonusPoints) then ${given} else ${renewed} end`,
    ] as const;
  });
  return { saleCents: sale, bonusPoints: points, ...Object.fromEntries(dates) };
}

/** Names the rows where points give way to the dates of a sale. */
async function warnOfDisplacedPoints(
  run: RunningImport,
  rows: Statement,
  offers: Record<string, Statement>,
): Promise<void> {
  const displaced = await run.space.all<{ line: number; bonusPoints: number | null }>(q`
    select s.line, s.bonusPoints from ${rows} where ${HAS_OFFER} and case when s.bonusPoints is null
      then ${offers.bonusPoints!} is not null and not ${outlasts("t", "s")} else ${offers.bonusPoints!} is null end`);
  for (const { line, bonusPoints } of displaced)
    run.tally.warn(
      line,
      bonusPoints
        ? "The points were left out, because the listing has a sale that runs on other days."
        : "The listing's points now run on the days of this sale. Check them in the console.",
    );
}

/** Selects each placed row as its listing (`t`) is to be, and the wine that it had. */
export async function listingRows(run: RunningImport, journal: Journal): Promise<Statement> {
  const { lacking = [] } = run;
  const retailerId = retailerOf(run).id;
  const rows = q`staged s join placed p on p.line = s.line
    left join listings t on t.retailerId = ${retailerId} and t.sku = s.sku`;
  const fields = await mergeFields(run, journal, LISTINGS, {
    given: {
      ...stagedFields([...PRICE_TERMS, "gtin"]),
      otherGtins: q`coalesce(s.otherGtins || '|' || t.addedGtins, s.otherGtins, t.addedGtins)`,
      wineId: q`p.wineId`,
    },
    rows,
  });
  // A row that has lost its barcode, as to a spreadsheet's rounding, keeps the one that its listing had.
  for (const field of ["gtin", "otherGtins"])
    fields[field] =
      q`case when s.gtin is null and t.wineId = ${fields.wineId!} then ${sql.id("t", field)} else ${fields[field]!} end`;
  const offers = offerFields(fields, lacking.includes("validTo"));
  await warnOfDisplacedPoints(run, rows, offers);
  const lastComplete = q`(select max(completeOn) from importRuns where retailerId = ${retailerId} and state = 'done')`;
  return q`
    select ${retailerId} as retailerId, s.sku, s.line, s.name, s.listedAs, p.namingId,
      ${selectFields({ ...fields, ...offers, seenOn: q`s.seenOn` })},
      case when t.id is null and ${lastComplete} > s.seenOn then ${lastComplete} end as delistedOn,
      t.wineId as wasWineId
    from ${rows}`;
}
