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

const WORDS: Record<HoldReason, { title: string; empty: string }> = {
  price_jump: { title: "Held prices", empty: "None. A price that jumps tenfold waits here." },
  new_wine: { title: "New wines to confirm", empty: "None. A feed's new wines wait here." },
};

export function HeldRows({ reason }: { reason: HoldReason }): ReactElement {
  const table = useTableQuery({
    endpoint: heldRowsEndpoint,
    fixed: { reason },
    refetchInterval: LIST_POLL_MS,
  });
  const decide = useChange(decideHeldRowsEndpoint);
  const shown = table.query.data?.items ?? [];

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
      title={WORDS[reason].title}
      action={shown.length > 1 && button(`Accept these ${shown.length}`, shown, true)}
    >
      <PagedTable
        table={table}
        empty={WORDS[reason].empty}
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
            cell: ({ priceCents, currentCents }) => (
              <Detailed detail={currentCents && `Now ${formatCents(currentCents)}`}>
                {formatCents(priceCents)}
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
