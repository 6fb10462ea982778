"use client";

import { curatedCollection } from "@wrs/schemas/admin/content";
import { MAX_CURATED_WINES, type CuratedKind } from "@wrs/schemas/content";
import type { ComponentProps, ReactElement } from "react";
import { ConsolePage } from "@/components/ConsolePage";
import type { FormField } from "@/components/form/fields";
import { RankedWines } from "@/components/lists/RankedWines";
import { CollectionTable } from "@/components/table/CollectionTable";
import { Badge } from "@/components/ui/badge";

const LIST_KINDS: Record<CuratedKind, string> = {
  top_price: "Top ten by price",
  top_score: "Top ten by score",
  top_style: "Top ten by style",
  occasion: "Picks for an occasion",
};

const FIELDS: FormField[] = [
  { name: "title", label: "Title", half: true },
  { name: "kind", label: "Kind", options: Object.entries(LIST_KINDS), half: true },
  {
    name: "wineIds",
    from: "wines",
    label: "Wines, best first",
    kind: "namedList",
    control: (props: ComponentProps<typeof RankedWines>) => <RankedWines {...props} />,
  },
];

export default function CuratedPage(): ReactElement {
  return (
    <ConsolePage title="Curated lists" description="The top tens and occasion picks on Home.">
      <CollectionTable
        collection={curatedCollection}
        search="Search by title"
        form={{ fields: FIELDS }}
        empty="No lists yet. Until you add some, Home picks its own from scores and prices."
        columns={[
          {
            header: "Title",
            cell: ({ title, sample }) => (
              <p>
                {title} {sample && <Badge>Sample</Badge>}
              </p>
            ),
          },
          { header: "Kind", cell: ({ kind }) => LIST_KINDS[kind] },
          {
            header: "Wines",
            numeric: true,
            cell: ({ wines }) => `${wines.length} of ${MAX_CURATED_WINES}`,
          },
        ]}
      />
    </ConsolePage>
  );
}
