"use client";

import { capitalise } from "@wrs/rules/text";
import {
  pairingCollection,
  pairingLineupEndpoint,
  PAIRINGS_PER_WINE,
} from "@wrs/schemas/admin/content";
import { WINE_STYLES, type WineStyle } from "@wrs/schemas/style";
import type { ReactElement } from "react";
import { ConsolePage } from "@/components/ConsolePage";
import { optionsOf, type Entries, type FormField } from "@/components/form/fields";
import { LineupPreview, PLACE_COLUMN, PLACE_FIELD } from "@/components/lists/places";
import { CollectionTable } from "@/components/table/CollectionTable";
import { Badge } from "@/components/ui/badge";
import { Detailed } from "@/components/ui/card";
import { STYLE_FIELD } from "@/components/wines/wine-fields";
import { useRead } from "@/hooks/use-api";

const FIELDS: FormField[] = [
  STYLE_FIELD,
  { name: "grape", label: "Grape", kind: "textOrNull", hint: "Blank for any.", half: true },
  { name: "dish", label: "Dish" },
  { name: "note", label: "Why it works", lines: 2 },
  PLACE_FIELD,
  { name: "vegetarian", label: "Vegetarian", kind: "check" },
];

function DishesPreview({ entries, id }: { entries: Entries; id: unknown }): ReactElement {
  const style = entries.style as WineStyle;
  const grape = String(entries.grape).trim();
  const query = { style, grape: grape || undefined };
  return (
    <LineupPreview
      heading={`Shoppers will see, with a ${style} wine${grape && ` of ${grape}`}`}
      lineup={useRead(pairingLineupEndpoint, { query }, { enabled: Boolean(style) }).data}
      placesShown={PAIRINGS_PER_WINE}
      edited={{ id, title: entries.dish, place: entries.place }}
    />
  );
}

export default function PairingsPage(): ReactElement {
  return (
    <ConsolePage
      title="Pairings"
      description={`A wine shows ${PAIRINGS_PER_WINE} dishes: those for its grape, then those for its style.`}
    >
      <CollectionTable
        collection={pairingCollection}
        search="Search by dish or grape"
        filters={[
          {
            name: "style",
            label: "Style",
            options: [["", "All styles"], ...optionsOf(WINE_STYLES)],
          },
        ]}
        form={{
          fields: FIELDS,
          aside: (entries, { id }) => <DishesPreview {...{ entries, id }} />,
        }}
        defaults={({ style }) => ({ style: style || WINE_STYLES[0], place: 1 })}
        empty="No pairings here. Add one."
        columns={[
          {
            header: "Dish",
            sort: "dish",
            cell: ({ dish, note, vegetarian }) => (
              <Detailed detail={note}>
                {dish} {vegetarian && <Badge tone="good">Vegetarian</Badge>}
              </Detailed>
            ),
          },
          { header: "Style", sort: "style", cell: ({ style }) => capitalise(style) },
          { header: "Grape", sort: "grape", cell: ({ grape }) => grape ?? "Any" },
          PLACE_COLUMN,
        ]}
      />
    </ConsolePage>
  );
}
