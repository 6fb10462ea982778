"use client";

import { printedDigits } from "@wrs/rules/barcode/gtin";
import { unknownCodesEndpoint, type UnknownCode } from "@wrs/schemas/admin/unknown-codes";
import { linkBarcodeEndpoint } from "@wrs/schemas/admin/wines";
import type { ReactElement } from "react";
import { ConsolePage } from "@/components/ConsolePage";
import { PagedTable } from "@/components/table/PagedTable";
import { useTableQuery } from "@/components/table/use-table-query";
import { Button } from "@/components/ui/button";
import { UnknownCodeButtons } from "@/components/wines/UnknownCodeButtons";
import { WineLink } from "@/components/wines/WineLink";
import { useChange } from "@/hooks/use-api";

function ShoppersChoices({ id: barcode, choices }: UnknownCode): ReactElement {
  const link = useChange(linkBarcodeEndpoint, "Confirmed. The code now opens that wine.");
  if (choices.length === 0) return <span className="text-muted-foreground">Nothing yet</span>;
  return (
    <ul className="grid gap-2">
      {choices.map(({ wine, times }) => (
        <li key={wine.id} className="flex items-center gap-3">
          <div className="min-w-0 flex-1">
            <WineLink wine={wine} />
          </div>
          <span className="whitespace-nowrap tabular-nums">
            {times === 1 ? "Once" : `${times} times`}
          </span>
          <Button
            variant="outline"
            size="small"
            aria-label={`Confirm ${wine.title}`}
            disabled={link.isPending}
            onClick={() => link.mutate({ body: { wineId: wine.id, barcode, sizeMl: null } })}
          >
            Confirm
          </Button>
        </li>
      ))}
    </ul>
  );
}

export default function UnknownCodesPage(): ReactElement {
  const table = useTableQuery({
    endpoint: unknownCodesEndpoint,
    filters: [
      {
        name: "show",
        label: "Show",
        options: [
          ["all", "All unknown codes"],
          ["chosen", "Those with a shopper's choice"],
        ],
      },
    ],
  });
  return (
    <ConsolePage
      title="Unknown codes"
      description="Barcodes that were scanned and open nothing. A shopper's choice counts only on their own phone until you confirm it."
    >
      <PagedTable
        table={table}
        empty="No unknown codes here."
        columns={[
          { header: "Code", cell: ({ id }) => printedDigits(id) },
          { header: "Scans", numeric: true, cell: ({ scans }) => scans },
          { header: "Shoppers chose", cell: (code) => <ShoppersChoices {...code} /> },
        ]}
        actions={({ id }) => <UnknownCodeButtons gtin={id} />}
      />
    </ConsolePage>
  );
}
