import { formatDay } from "@wrs/rules/days";
import { reviewCollection } from "@wrs/schemas/admin/reviews";
import type { ReactElement } from "react";
import { CollectionTable } from "@/components/table/CollectionTable";
import type { TableFilter } from "@/components/table/use-table-query";
import { Badge } from "@/components/ui/badge";
import { Detailed } from "@/components/ui/card";
import { familyScope, type FamilyScoped } from "@/components/wines/family-scope";
import { WineLink } from "@/components/wines/WineLink";
import { REVIEW_FORM } from "./review-form";

const STATE: TableFilter = {
  name: "state",
  label: "State",
  options: [
    ["", "Any state"],
    ["draft", "Drafts"],
    ["published", "Published"],
  ],
};

export function ReviewsTable({ family }: FamilyScoped): ReactElement {
  return (
    <CollectionTable
      collection={reviewCollection}
      {...familyScope(family, "Search by wine or barcode", [STATE])}
      form={REVIEW_FORM}
      defaults={() => ({ wine: family?.vintages[0] })}
      empty="No reviews here. Add one, or import a file of them."
      columns={[
        {
          header: "Wine",
          sort: "wine",
          cell: ({ wine, editorSummary, text }) => (
            <WineLink wine={wine} more={editorSummary ?? text} />
          ),
        },
        { header: "Score", sort: "score", numeric: true, cell: ({ score }) => score },
        {
          header: "Reviewer",
          sort: "reviewer",
          cell: ({ reviewer, publishedAt }) => (
            <Detailed detail={publishedAt && formatDay(publishedAt)}>{reviewer}</Detailed>
          ),
        },
        {
          header: "State",
          sort: "state",
          cell: ({ state, overrideReason }) =>
            state === "draft" ? (
              <Badge tone="caution">Draft</Badge>
            ) : (
              <Badge tone="good">Published{overrideReason && " past the check"}</Badge>
            ),
        },
      ]}
    />
  );
}
