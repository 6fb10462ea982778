import type { TillCharges } from "@wrs/schemas/price";
import type { RetailerRules } from "@wrs/schemas/retailer-rules";
import type { Packaging } from "./size";

function depositPerBottle(tiers: RetailerRules["deposits"], sizeMl: number | null): number | null {
  if (sizeMl === null && tiers.some(({ fromMl }) => fromMl > 0)) return null;
  const reached = tiers.filter(({ fromMl }) => fromMl <= (sizeMl ?? 0));
  return reached.sort((a, b) => b.fromMl - a.fromMl)[0]?.cents ?? 0;
}

/** What the till adds to a shelf price, or null where the rules are not known well enough. */
export function tillChargesOf(rules: RetailerRules, bottle: Packaging): TillCharges | null {
  const { confirmed, includesTax, includesDeposit, taxes, deposits } = rules;
  if (!confirmed || includesTax === null || includesDeposit === null) return null;
  const deposit = includesDeposit ? 0 : depositPerBottle(deposits, bottle.sizeMl);
  if (deposit === null) return null;
  return { taxes: includesTax ? [] : taxes, depositCents: deposit * bottle.pack };
}

/** Thousandths of a percent keep 9.975% exact, so that half a cent always rounds up. */
export function taxCents(shelfCents: number, percent: number): number {
  return Math.round((shelfCents * Math.round(percent * 1000)) / 100_000);
}

/** Each tax is rounded on its own, and the deposit is untaxed. */
export function tillTotal(shelfCents: number, charges: TillCharges | null): number | null {
  if (!charges) return null;
  return charges.taxes.reduce(
    (total, { percent }) => total + taxCents(shelfCents, percent),
    shelfCents + charges.depositCents,
  );
}
