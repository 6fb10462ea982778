import { formatCents } from "@wrs/rules/price/money";
import type { HoldReason } from "@wrs/schemas/imports";
import { sql } from "kysely";
import { retailerOf, type RunningImport } from "../importer";
import type { Journal } from "../saving/journal";
import { isCorrected } from "../saving/merge-fields";
import { unstage } from "../saving/staged";
import { columnList, q, type Statement } from "../saving/statement";
import { HELD_ROWS, LISTINGS, PRICE_TERMS, WINE_NAMING } from "../saving/targets";
import { uuidFor } from "../saving/workspace";
import { MAX_ISSUES } from "../tally";

/** Sets rows aside for an editor. One that was dismissed stays so while it says the same. */
async function hold(
  run: RunningImport,
  journal: Journal,
  reason: HoldReason,
  lines: Statement,
): Promise<void> {
  const retailerId = retailerOf(run).id;
  const saysTheSame =
    reason === "price_jump"
      ? q`h.priceCents = s.priceCents and h.saleCents is not distinct from s.saleCents`
      : q`h.nameKey = s.nameKey and h.vintageKey = s.vintageKey`;
  await journal.write(
    HELD_ROWS,
    q`
    select ${retailerId} as retailerId, s.sku, ${uuidFor(q`s.line`)} as uuid, ${reason} as reason,
      ${run.lacking?.join() ?? ""} as lacking,
      case when h.reason = ${reason} and ${saysTheSame} then h.dismissed else 0 end as dismissed,
      ${columnList([...WINE_NAMING, ...PRICE_TERMS], "s")}
    from staged s left join heldRows h on h.retailerId = ${retailerId} and h.sku = s.sku
    where s.line in (select line from (${lines}) chosen) and (h.seenOn is null or h.seenOn <= s.seenOn)`,
  );
  const held = await unstage(run, lines);
  run.tally.held += held;
  run.tally.skipped += held;
}

type Unlikely = Record<"line" | "priceCents" | "saleCents" | "wasCents", number> & {
  doubt: keyof typeof DOUBTS;
};

const DOUBTS = {
  jump: ({ wasCents, priceCents }) =>
    `The price jumps tenfold or more, from ${formatCents(wasCents)} to ${formatCents(priceCents)}`,
  sale: ({ saleCents, priceCents }) =>
    `The sale price of ${formatCents(saleCents)} is a tenth or less of ${formatCents(priceCents)}`,
  tiny: ({ priceCents }) => `The price is only ${formatCents(priceCents)}`,
  cents: ({ priceCents }) =>
    `The price is ${formatCents(priceCents)}, and most in the file are as high: they may be cents`,
} satisfies Record<
  string,
  (row: Record<"priceCents" | "saleCents" | "wasCents", number>) => string
>;

const LIKE_CENTS = q`s.priceCents >= 50000 and s.priceCents % 100 = 0`;

export async function holdUnlikelyPrices(run: RunningImport, journal: Journal): Promise<void> {
  const { space, tally } = run;
  const likeCents = await space.count(q`staged s where ${LIKE_CENTS}`);
  const mayBeCents = likeCents >= 3 && likeCents * 2 > (await space.count(q`staged`));
  // A value that is live has been accepted, and one that an editor has replaced will not be taken.
  const isNews = (field: string): Statement =>
    q`${sql.id("s", field)} is distinct from ${sql.id("t", field)}
      and not ${isCorrected(LISTINGS, field, q`k.filed = cast(${sql.id("s", field)} as text)`)}`;
  const unlikely = q`select * from (select s.line, s.priceCents, s.saleCents, t.priceCents as wasCents, case
      when (s.priceCents >= 10 * t.priceCents or 10 * s.priceCents <= t.priceCents) and ${isNews("priceCents")} then 'jump'
      when 10 * s.saleCents <= s.priceCents and ${isNews("saleCents")} then 'sale'
      when s.priceCents < 100 and ${isNews("priceCents")} then 'tiny'
      when t.id is null and ${mayBeCents ? LIKE_CENTS : q`false`} then 'cents' end as doubt
    from staged s left join listings t on t.retailerId = ${retailerOf(run).id} and t.sku = s.sku) judged
    where doubt is not null`;
  const found = await space.all<Unlikely>(q`${unlikely} limit ${MAX_ISSUES}`);
  for (const row of found)
    tally.warn(row.line, `${DOUBTS[row.doubt](row)}, so it is held for a look.`);
  if (found.length > 0) await hold(run, journal, "price_jump", unlikely);
}

export async function holdNewWines(run: RunningImport, journal: Journal): Promise<void> {
  await hold(
    run,
    journal,
    "new_wine",
    q`select s.line from staged s where not exists (select 1 from placed p where p.line = s.line)`,
  );
}

/** A row that is taken answers whatever was held for its SKU. */
export async function clearHolds(run: RunningImport, journal: Journal): Promise<void> {
  await journal.remove(
    HELD_ROWS,
    q`heldRows r cross join staged s
    where r.retailerId = ${retailerOf(run).id} and s.sku = r.sku and s.seenOn >= r.seenOn`,
  );
}
