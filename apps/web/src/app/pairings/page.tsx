"use client";

import { capitalise } from "@wrs/rules/text";
import { pairingCollection } from "@wrs/schemas/admin/content";
import { WINE_STYLES } from "@wrs/schemas/style";
import type { ReactElement } from "react";
import { ConsolePage } from "@/components/ConsolePage";
import { optionsOf, type FormField } from "@/components/form/fields";
import { CollectionTable } from "@/components/table/CollectionTable";
import { Badge } from "@/components/ui/badge";
import { Detailed } from "@/components/ui/card";
import { STYLE_FIELD } from "@/components/wines/wine-fields";

const FIELDS: FormField[] = [
  STYLE_FIELD,
  { name: "grape", label: "Grape", kind: "textOrNull", hint: "Blank for any.", half: true },
  { name: "dish", label: "Dish" },
  { name: "note", label: "Why it works", lines: 2 },
  { name: "vegetarian", label: "Vegetarian", kind: "check" },
];

export default function PairingsPage(): ReactElement {
  return (
    <ConsolePage
      title="Pairings"
      description="Dishes for each style of wine. Those for a wine's own grape come first."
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
        form={{ fields: FIELDS }}
        defaults={({ style }) => ({ style })}
        empty="No pairings here. Add one."
        columns={[
          {
            header: "Dish",
            cell: ({ dish, note, vegetarian }) => (
              <Detailed detail={note}>
                {dish} {vegetarian && <Badge tone="good">Vegetarian</Badge>}
              </Detailed>
            ),
          },
          { header: "Style", cell: ({ style }) => capitalise(style) },
          { header: "Grape", cell: ({ grape }) => grape ?? "Any" },
        ]}
      />
    </ConsolePage>
  );
}
