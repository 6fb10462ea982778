import type { Lineup, Placing } from "@wrs/schemas/admin/content";
import type { ReactElement } from "react";
import type { Entries, FormField } from "@/components/form/fields";
import type { RowsColumn } from "@/components/table/Rows";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";

export const PLACE_FIELD: FormField = {
  name: "place",
  label: "Place",
  kind: "number",
  hint: "1 is first.",
  half: true,
};

export const PLACE_COLUMN: RowsColumn<Placing> = {
  header: "Place",
  sort: "place",
  cell: ({ place, places, shown }) => (
    <span className="whitespace-nowrap">
      {place} of {places} {!shown && <Badge tone="caution">Not shown</Badge>}
    </span>
  ),
};

interface Props {
  heading: string;
  lineup?: Lineup;
  placesShown: number;
  /** The form's record, which has no id until it is saved. */
  edited: { id: unknown; title: unknown; place: Entries["place"] };
}

/** What shoppers will see once the form is saved. */
export function LineupPreview({ heading, lineup, placesShown, edited }: Props): ReactElement {
  const { items = [], followedBy = [] } = lineup ?? {};
  const own = { id: "", title: String(edited.title).trim() || "This one" };
  const place = Number(edited.place) || items.findIndex(({ id }) => id === edited.id) + 1;
  const ordered = items
    .filter(({ id }) => id !== edited.id)
    .toSpliced(Math.max(place - 1, 0), 0, own);
  const titles = [...new Set([...ordered, ...followedBy].map(({ title }) => title))];
  const hidden = titles.slice(placesShown);
  return (
    <Card role="region" aria-label="What shoppers will see" className="space-y-2 p-4 wrap-anywhere">
      <h3 className="font-semibold">{heading}</h3>
      <ol className="list-decimal space-y-1 pl-5">
        {titles.slice(0, placesShown).map((title) => (
          <li key={title} className={title === own.title ? "font-semibold text-primary" : ""}>
            {title}
          </li>
        ))}
      </ol>
      {hidden.length > 0 && <p className="text-caution">No room for: {hidden.join("; ")}</p>}
    </Card>
  );
}
