import { formatCents } from "@wrs/rules/price/money";
import type { HoldReason } from "@wrs/schemas/imports";
import { retailerOf, type RunningImport } from "../importer";
import type { Journal } from "../saving/journal";
import { unstage } from "../saving/staged";
import { columnList, q, type Statement } from "../saving/statement";
import { HELD_ROWS, PRICE_TERMS, WINE_NAMING } from "../saving/targets";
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
      ? q`h.priceCents = s.priceCents`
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

export async function holdPriceJumps(
  run: RunningImport,
  journal: Journal,
  listed: Statement,
): Promise<void> {
  const jumps = q`select s.line, s.priceCents, l.priceCents as wasCents from ${listed}
    and (s.priceCents >= 10 * l.priceCents or 10 * s.priceCents <= l.priceCents)`;
  const found = await run.space.all<Record<"line" | "priceCents" | "wasCents", number>>(
    q`${jumps} limit ${MAX_ISSUES}`,
  );
  for (const { line, priceCents, wasCents } of found)
    run.tally.warn(
      line,
      `The price jumps tenfold or more, from ${formatCents(wasCents)} to ${formatCents(priceCents)}, so it is held for a look.`,
    );
  if (found.length > 0) await hold(run, journal, "price_jump", jumps);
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
