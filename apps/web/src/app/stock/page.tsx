"use client";

import type { ReactElement } from "react";
import { ConsolePage } from "@/components/ConsolePage";
import { StockTable } from "@/components/wines/StockTable";

export default function StockPage(): ReactElement {
  return (
    <ConsolePage title="Stock" description="How many bottles each store had when last counted.">
      <StockTable />
    </ConsolePage>
  );
}
