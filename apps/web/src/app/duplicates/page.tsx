"use client";

import type { ReactElement } from "react";
import { ConsolePage } from "@/components/ConsolePage";
import { DuplicatesTable } from "@/components/wines/DuplicatesTable";

export default function DuplicatesPage(): ReactElement {
  return (
    <ConsolePage
      title="Duplicates"
      description="Wines with nearly the same name, or the same barcode. Nothing is merged until you say so."
    >
      <DuplicatesTable />
    </ConsolePage>
  );
}
