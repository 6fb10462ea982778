"use client";

import type { ReactElement } from "react";
import { ConsolePage } from "@/components/ConsolePage";
import { PricesTable } from "@/components/prices/PricesTable";

export default function PricesPage(): ReactElement {
  return (
    <ConsolePage
      title="Prices"
      description="One row for each SKU that a retailer lists, with its sale and bonus points."
    >
      <PricesTable />
    </ConsolePage>
  );
}
