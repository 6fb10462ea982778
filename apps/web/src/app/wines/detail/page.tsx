"use client";

import { capitalise } from "@wrs/rules/text";
import { familySheetEndpoint } from "@wrs/schemas/admin/wines";
import { useQueryState } from "nuqs";
import { Tabs } from "radix-ui";
import type { ReactElement } from "react";
import { Answered } from "@/components/Answered";
import { ConsolePage } from "@/components/ConsolePage";
import { DuplicatesTable } from "@/components/duplicates/DuplicatesTable";
import { FamilyNamings } from "@/components/duplicates/Namings";
import { PricesTable } from "@/components/prices/PricesTable";
import { ReviewsTable } from "@/components/reviews/ReviewsTable";
import { FamilyActions } from "@/components/wines/FamilyActions";
import { Barcodes, LabelPictures, Vintages } from "@/components/wines/FamilySections";
import { StockTable } from "@/components/wines/StockTable";
import { nameFamily } from "@/components/wines/WineLink";
import { useRead } from "@/hooks/use-api";

const PANELS = Object.entries({
  reviews: ReviewsTable,
  prices: PricesTable,
  labels: LabelPictures,
  stock: StockTable,
  duplicates: DuplicatesTable,
});

export default function FamilyPage(): ReactElement {
  const [id] = useQueryState("id", { defaultValue: "" });
  const [tab, setTab] = useQueryState("tab", { defaultValue: "reviews" });
  return (
    <Answered query={useRead(familySheetEndpoint, { params: { id } })}>
      {(family) => (
        <ConsolePage
          title={family.title}
          description={nameFamily(family).detail}
          actions={<FamilyActions family={family} />}
        >
          <div className="grid gap-6 xl:grid-cols-[2fr_3fr]">
            <Vintages family={family} />
            <Barcodes family={family} />
          </div>
          <FamilyNamings family={family} />
          <Tabs.Root value={tab} onValueChange={setTab} className="space-y-3">
            <Tabs.List className="flex flex-wrap gap-x-4 border-b md:gap-x-6">
              {PANELS.map(([name]) => (
                <Tabs.Trigger
                  key={name}
                  value={name}
                  className="-mb-px min-h-11 cursor-pointer border-b-2 border-transparent font-medium text-muted-foreground aria-selected:border-primary aria-selected:text-primary"
                >
                  {capitalise(name)}
                </Tabs.Trigger>
              ))}
            </Tabs.List>
            {PANELS.map(([name, Panel]) => (
              <Tabs.Content key={name} value={name}>
                <Panel family={family} />
              </Tabs.Content>
            ))}
          </Tabs.Root>
        </ConsolePage>
      )}
    </Answered>
  );
}
