"use client";

import { formatDay } from "@wrs/rules/days";
import { formatCents } from "@wrs/rules/price/money";
import { rulesCollection } from "@wrs/schemas/admin/retailers";
import type { RetailerRules } from "@wrs/schemas/retailer-rules";
import type { ReactElement } from "react";
import { ConsolePage } from "@/components/ConsolePage";
import { RULES_FORM } from "@/components/prices/rules-form";
import { CollectionTable } from "@/components/table/CollectionTable";
import { Badge } from "@/components/ui/badge";
import { Detailed } from "@/components/ui/card";
import { useRetailers } from "@/hooks/use-retailers";

function charges(amounts: string[], included: boolean | null): ReactElement {
  const where = included ? "In the shelf price" : "Added at the till";
  return (
    <Detailed detail={included === null ? "Not known if included" : where}>
      {amounts.join(", ") || "None"}
    </Detailed>
  );
}

function depositTier({ fromMl, cents }: RetailerRules["deposits"][number]): string {
  return fromMl ? `${formatCents(cents)} from ${fromMl} mL` : formatCents(cents);
}

export default function RulesPage(): ReactElement {
  const { filter } = useRetailers();
  return (
    <ConsolePage
      title="Tax and deposit"
      description="Each set holds from its first day until the next begins. Only confirmed rules give a till estimate."
    >
      <CollectionTable
        collection={rulesCollection}
        filters={[{ ...filter, options: filter.options.slice(1) }]}
        form={RULES_FORM}
        defaults={({ retailer }, [latest]) => {
          const { id, version, effectiveFrom, ...rules } = latest ?? {};
          return { ...rules, retailer };
        }}
        deleting="The set before it will apply instead."
        empty="No rules yet."
        columns={[
          {
            header: "From",
            cell: ({ effectiveFrom, inForce, timeZone }) => (
              <Detailed detail={timeZone}>
                {formatDay(effectiveFrom)} {inForce && <Badge tone="good">In force</Badge>}
              </Detailed>
            ),
          },
          {
            header: "Taxes",
            cell: ({ taxes, includesTax }) =>
              charges(
                taxes.map(({ name, percent }) => `${name} ${percent}%`),
                includesTax,
              ),
          },
          {
            header: "Deposit",
            cell: ({ deposits, includesDeposit }) =>
              charges(deposits.map(depositTier), includesDeposit),
          },
          { header: "Points", cell: ({ programme }) => programme },
          { header: "Confirmed", cell: ({ confirmed }) => (confirmed ? "Yes" : "No") },
        ]}
      />
    </ConsolePage>
  );
}
