"use client";

import { familySheetEndpoint } from "@wrs/schemas/admin/wines";
import { useQueryState } from "nuqs";
import type { ReactElement } from "react";
import { Answered } from "@/components/Answered";
import { ConsolePage } from "@/components/ConsolePage";
import { PricesTable } from "@/components/prices/PricesTable";
import { ReviewsTable } from "@/components/reviews/ReviewsTable";
import { Section } from "@/components/ui/card";
import { DuplicatesTable } from "@/components/wines/DuplicatesTable";
import { FamilyActions } from "@/components/wines/FamilyActions";
import { Barcodes, LabelPictures, Vintages } from "@/components/wines/FamilySections";
import { StockTable } from "@/components/wines/StockTable";
import { describeFamily } from "@/components/wines/WineLink";
import { useRead } from "@/hooks/use-api";

export default function FamilyPage(): ReactElement {
  const [id] = useQueryState("id", { defaultValue: "" });
  return (
    <Answered query={useRead(familySheetEndpoint, { params: { id } })}>
      {(family) => (
        <ConsolePage
          title={family.title}
          description={describeFamily(family)}
          actions={<FamilyActions family={family} />}
        >
          <div className="grid gap-6 xl:grid-cols-[2fr_3fr]">
            <Vintages family={family} />
            <Barcodes family={family} />
          </div>
          <Section title="Reviews">
            <ReviewsTable family={family} />
          </Section>
          <Section title="Prices">
            <PricesTable family={family} />
          </Section>
          <LabelPictures family={family} />
          <Section title="Stock">
            <StockTable family={family} />
          </Section>
          <Section title="Likely duplicates">
            <DuplicatesTable family={family} />
          </Section>
        </ConsolePage>
      )}
    </Answered>
  );
}
