"use client";

import type { ReactElement } from "react";
import { ConsolePage } from "@/components/ConsolePage";
import { DuplicatesTable } from "@/components/duplicates/DuplicatesTable";
import { ReportedJoins } from "@/components/duplicates/Namings";
import { Section } from "@/components/ui/card";

export default function DuplicatesPage(): ReactElement {
  return (
    <ConsolePage
      title="Duplicates"
      description="Imports join the wines that are surely one, and leave the likely ones to you. Any join or merge can be split again on the wine's page."
    >
      <ReportedJoins />
      <Section title="Likely pairs">
        <DuplicatesTable />
      </Section>
    </ConsolePage>
  );
}
