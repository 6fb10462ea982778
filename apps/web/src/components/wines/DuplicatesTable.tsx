import {
  dismissDuplicateEndpoint,
  duplicatesEndpoint,
  mergeFamiliesEndpoint,
} from "@wrs/schemas/admin/duplicates";
import type { FamilyRow } from "@wrs/schemas/admin/wines";
import type { ReactElement } from "react";
import { ConfirmButton } from "@/components/Confirm";
import { PagedTable } from "@/components/table/PagedTable";
import { useTableQuery } from "@/components/table/use-table-query";
import { Button } from "@/components/ui/button";
import { useChange } from "@/hooks/use-api";
import { familyScope, type FamilyScoped } from "./family-scope";
import { MERGE_EFFECT } from "./FamilyActions";
import { nameFamily, WineLink } from "./WineLink";

export function DuplicatesTable({ family }: FamilyScoped): ReactElement {
  const table = useTableQuery({
    endpoint: duplicatesEndpoint,
    ...familyScope(family, "Search by wine or barcode"),
  });
  const merge = useChange(mergeFamiliesEndpoint, "Merged");
  const dismiss = useChange(dismissDuplicateEndpoint, "Kept apart");

  const candidate = (kept: FamilyRow, gone: FamilyRow): ReactElement => (
    <div className="space-y-1.5 stacked:pb-2">
      <WineLink wine={nameFamily(kept)} more={kept.years.join(", ")} />
      <ConfirmButton
        variant="outline"
        question={`Merge ${gone.title} into ${kept.title}?`}
        consequence={MERGE_EFFECT}
        answer="Merge"
        onConfirm={() => merge.mutate({ params: { id: gone.id }, body: { intoId: kept.id } })}
      >
        Merge into this one
      </ConfirmButton>
    </div>
  );
  return (
    <PagedTable
      table={table}
      empty="No likely duplicates. Imported wines are compared within minutes."
      columns={[
        { header: "Wine", cell: ({ one, other }) => candidate(one, other) },
        { header: "Looks like", cell: ({ one, other }) => candidate(other, one) },
      ]}
      actions={({ id }) => (
        <Button variant="ghost" size="small" onClick={() => dismiss.mutate({ params: { id } })}>
          They differ
        </Button>
      )}
    />
  );
}
