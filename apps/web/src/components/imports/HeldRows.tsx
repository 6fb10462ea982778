import { formatDay } from "@wrs/rules/days";
import { formatCents } from "@wrs/rules/price/money";
import {
  decideHeldRowsEndpoint,
  heldRowsEndpoint,
  type HeldRow,
  type HoldReason,
} from "@wrs/schemas/imports";
import type { ReactElement } from "react";
import { PagedTable } from "@/components/table/PagedTable";
import { useTableQuery } from "@/components/table/use-table-query";
import { Button } from "@/components/ui/button";
import { Detailed, Section } from "@/components/ui/card";
import { useChange } from "@/hooks/use-api";
import { dotted } from "@/lib/format";
import { LIST_POLL_MS } from "./RunState";

const TITLES: Record<HoldReason, string> = {
  price_jump: "Unlikely prices to confirm",
  new_wine: "New wines to confirm",
};

/** Shown only while rows wait. */
export function HeldRows({ reason }: { reason: HoldReason }): ReactElement | null {
  const table = useTableQuery({
    endpoint: heldRowsEndpoint,
    fixed: { reason },
    refetchInterval: LIST_POLL_MS,
  });
  const decide = useChange(decideHeldRowsEndpoint);
  const shown = table.query.data?.items ?? [];
  if (shown.length === 0 && !table.query.isError && table.trail.length === 0) return null;

  const button = (label: string, rows: HeldRow[], accept: boolean): ReactElement => (
    <Button
      variant={accept ? "ghost" : "danger"}
      size="small"
      disabled={decide.isPending}
      onClick={() => decide.mutate({ body: { ids: rows.map(({ id }) => id), accept } })}
    >
      {label}
    </Button>
  );
  return (
    <Section
      title={TITLES[reason]}
      action={shown.length > 1 && button(`Accept these ${shown.length}`, shown, true)}
    >
      <PagedTable
        table={table}
        empty="None on this page."
        columns={[
          {
            header: "Wine",
            cell: ({ name, producer, vintage, style }) => (
              <Detailed detail={dotted(producer, vintage, style)}>{name}</Detailed>
            ),
          },
          {
            header: "Retailer",
            cell: ({ retailer, sku }) => <Detailed detail={`SKU ${sku}`}>{retailer}</Detailed>,
          },
          {
            header: "Price",
            numeric: true,
            cell: ({ priceCents, saleCents, currentCents }) => (
              <Detailed detail={currentCents && `Now ${formatCents(currentCents)}`}>
                {formatCents(priceCents)}
                {saleCents && `, on sale at ${formatCents(saleCents)}`}
              </Detailed>
            ),
          },
          { header: "Seen", cell: ({ seenOn }) => formatDay(seenOn) },
        ]}
        actions={(row) => (
          <>
            {button("Accept", [row], true)}
            {button("Dismiss", [row], false)}
          </>
        )}
      />
    </Section>
  );
}
