import type { Collection, Stored } from "@wrs/schemas/admin/collection";
import { capitalise } from "@wrs/rules/text";
import { useState, type ReactElement, type ReactNode } from "react";
import { ConfirmButton } from "@/components/Confirm";
import { RecordDialog, type RecordLayout } from "@/components/form/RecordDialog";
import { Button } from "@/components/ui/button";
import { useChange } from "@/hooks/use-api";
import { PagedTable } from "./PagedTable";
import type { RowsProps } from "./Rows";
import { useTableQuery, type TableSource } from "./use-table-query";

interface Props<Row extends Stored> extends RowsProps<Row>, Omit<TableSource<Row>, "endpoint"> {
  collection: Collection<Row>;
  form: RecordLayout;
  /** What a new record starts with, given the chosen filters and the rows on show. */
  defaults?: (chosen: Record<string, string>, rows: Row[]) => object;
  /** What deleting takes with it. */
  deleting?: string;
  undeletable?: (row: Row) => boolean;
}

/** A table whose records can be added, changed and deleted. */
export function CollectionTable<Row extends Stored>(props: Props<Row>): ReactElement {
  const { collection, form, columns, actions, empty, defaults, deleting, undeletable } = props;
  const table = useTableQuery({ ...props, endpoint: collection.list });
  const rows = table.query.data?.items ?? [];
  const [open, setOpen] = useState<Row | "new">();
  const remove = useChange(collection.remove, `${capitalise(collection.noun)} deleted`);

  const rowActions = (row: Row): ReactNode => (
    <>
      {actions?.(row)}
      <Button variant="ghost" size="small" onClick={() => setOpen(row)}>
        Edit
      </Button>
      <ConfirmButton
        disabled={undeletable?.(row)}
        question={`Delete this ${collection.noun}?`}
        consequence={deleting ?? "Shoppers will no longer see it. This can't be undone."}
        answer="Delete"
        onConfirm={() => remove.mutate({ params: { id: row.id }, query: { version: row.version } })}
      />
    </>
  );
  return (
    <>
      <PagedTable
        {...{ table, columns, empty }}
        actions={rowActions}
        tools={<Button onClick={() => setOpen("new")}>Add {collection.noun}</Button>}
      />
      {open && (
        <RecordDialog
          {...form}
          collection={collection}
          record={
            open === "new"
              ? (defaults?.(table.chosen, rows) ?? {})
              : (rows.find(({ id }) => id === open.id) ?? open)
          }
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  );
}
