"use client";

import { familyCollection } from "@wrs/schemas/admin/wines";
import type { ReactElement } from "react";
import { ConsolePage } from "@/components/ConsolePage";
import { PagedTable } from "@/components/table/PagedTable";
import { useTableQuery } from "@/components/table/use-table-query";
import { Button } from "@/components/ui/button";
import { AddWineButton } from "@/components/wines/WineButtons";
import { nameFamily, WineLink } from "@/components/wines/WineLink";

export default function CataloguePage(): ReactElement {
  const table = useTableQuery({
    endpoint: familyCollection.list,
    search: "Search by name, producer or barcode",
  });
  const newestFirst = table.sorting.sort === "newest";
  const order = (
    <Button variant="outline" onClick={() => table.sorting.onSort(newestFirst ? "" : "newest")}>
      {newestFirst ? "Show A to Z" : "Show newest first"}
    </Button>
  );
  return (
    <ConsolePage
      title="Wines"
      description="Open a wine for its vintages, barcodes, labels, reviews and prices."
    >
      <PagedTable
        table={table}
        tools={
          <>
            {order}
            <AddWineButton />
          </>
        }
        empty="No wines yet. Add one, or import a price list."
        columns={[
          {
            header: "Wine",
            sort: "name",
            cell: (family) => <WineLink wine={nameFamily(family)} />,
          },
          { header: "Producer", sort: "producer", cell: ({ producer }) => producer || null },
          { header: "Vintages", cell: ({ years }) => years.join(", ") },
        ]}
      />
    </ConsolePage>
  );
}
