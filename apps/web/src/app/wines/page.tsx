"use client";

import { familyCollection } from "@wrs/schemas/admin/wines";
import type { ReactElement } from "react";
import { ConsolePage } from "@/components/ConsolePage";
import { PagedTable } from "@/components/table/PagedTable";
import { useTableQuery, type TableFilter } from "@/components/table/use-table-query";
import { AddWineButton } from "@/components/wines/WineButtons";
import { nameFamily, WineLink } from "@/components/wines/WineLink";

const ORDER: TableFilter = {
  name: "sort",
  label: "Order",
  options: [
    ["name", "A to Z"],
    ["newest", "Newest first"],
  ],
};

export default function CataloguePage(): ReactElement {
  const table = useTableQuery({
    endpoint: familyCollection.list,
    search: "Search by name, producer or barcode",
    filters: [ORDER],
  });
  return (
    <ConsolePage
      title="Wines"
      description="Open a wine for its vintages, barcodes, labels, reviews and prices."
    >
      <PagedTable
        table={table}
        tools={<AddWineButton />}
        empty="No wines yet. Add one, or import a price list."
        columns={[
          { header: "Wine", cell: (family) => <WineLink wine={nameFamily(family)} /> },
          { header: "Producer", cell: ({ producer }) => producer || null },
          { header: "Vintages", cell: ({ years }) => years.join(", ") },
        ]}
      />
    </ConsolePage>
  );
}
