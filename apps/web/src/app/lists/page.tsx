"use client";

import { curatedCollection, curatedLineupEndpoint } from "@wrs/schemas/admin/content";
import { LISTS_PER_KIND, MAX_CURATED_WINES, type CuratedKind } from "@wrs/schemas/content";
import type { ComponentProps, ReactElement } from "react";
import { ConsolePage } from "@/components/ConsolePage";
import type { Entries, FormField } from "@/components/form/fields";
import { LineupPreview, PLACE_COLUMN, PLACE_FIELD } from "@/components/lists/places";
import { RankedWines } from "@/components/lists/RankedWines";
import { CollectionTable } from "@/components/table/CollectionTable";
import { Badge } from "@/components/ui/badge";
import { useRead } from "@/hooks/use-api";

const LIST_KINDS: Record<CuratedKind, string> = {
  top_price: "Top ten by price",
  top_score: "Top ten by score",
  top_style: "Top ten by style",
  occasion: "Picks for an occasion",
};

const FIELDS: FormField[] = [
  { name: "title", label: "Title", half: true },
  { name: "kind", label: "Kind", options: Object.entries(LIST_KINDS), half: true },
  PLACE_FIELD,
  {
    name: "wineIds",
    from: "wines",
    label: "Wines, best first",
    kind: "namedList",
    control: (props: ComponentProps<typeof RankedWines>) => <RankedWines {...props} />,
  },
];

function HomePreview({ entries, id }: { entries: Entries; id: unknown }): ReactElement {
  const kind = entries.kind as CuratedKind;
  return (
    <LineupPreview
      heading={`Home will show, of the kind "${LIST_KINDS[kind]}"`}
      lineup={useRead(curatedLineupEndpoint, { query: { kind } }).data}
      placesShown={LISTS_PER_KIND}
      edited={{ id, title: entries.title, place: entries.place }}
    />
  );
}

export default function CuratedPage(): ReactElement {
  return (
    <ConsolePage
      title="Curated lists"
      description={`The top tens and occasion picks. Home shows the first ${LISTS_PER_KIND} of each kind.`}
    >
      <CollectionTable
        collection={curatedCollection}
        search="Search by title"
        form={{ fields: FIELDS, aside: (entries, { id }) => <HomePreview {...{ entries, id }} /> }}
        defaults={() => ({ place: 1 })}
        empty="No lists yet. Until you add some, Home picks its own from scores and prices."
        columns={[
          {
            header: "Title",
            sort: "title",
            cell: ({ title, sample }) => (
              <p>
                {title} {sample && <Badge>Sample</Badge>}
              </p>
            ),
          },
          { header: "Kind", sort: "kind", cell: ({ kind }) => LIST_KINDS[kind] },
          PLACE_COLUMN,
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
