import { formatCents } from "@wrs/rules/price/money";
import type { Packaging } from "@wrs/rules/price/size";
import { taxCents, tillChargesOf, tillTotal } from "@wrs/rules/price/till";
import type { RetailerRules } from "@wrs/schemas/retailer-rules";
import type { ReactElement } from "react";

interface Props {
  shelfCents: number;
  rules: RetailerRules;
  bottle: Packaging;
}

/** The estimate that shoppers get, worked out by the app's own rule. */
export function TillSlip({ shelfCents, rules, bottle }: Props): ReactElement {
  const charges = tillChargesOf(rules, bottle);
  if (!charges) {
    return (
      <p className="text-muted-foreground">
        No till estimate. It needs confirmed rules that say what the shelf price includes, and a
        bottle size where the deposit depends on it.
      </p>
    );
  }
  const lines = [
    ["Shelf price", shelfCents],
    ...charges.taxes.map(
      ({ name, percent }) => [`${name} ${percent}%`, taxCents(shelfCents, percent)] as const,
    ),
    ...(charges.depositCents ? [["Deposit", charges.depositCents] as const] : []),
    ["At the till", tillTotal(shelfCents, charges) ?? shelfCents],
  ] as const;
  return (
    <dl className="space-y-1 tabular-nums">
      {lines.map(([label, cents], index) => (
        <div
          key={index}
          className="flex justify-between last:border-t last:pt-1 last:font-semibold"
        >
          <dt>{label}</dt>
          <dd>{formatCents(cents)}</dd>
        </div>
      ))}
    </dl>
  );
}
