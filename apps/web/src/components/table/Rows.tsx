import { tableFeatures, useTable } from "@tanstack/react-table";
import type { ReactElement, ReactNode } from "react";
import { Placard } from "@/components/Answered";
import { cn } from "@/lib/cn";

export interface RowsColumn<Row> {
  header: string;
  cell: (row: Row) => ReactNode;
  numeric?: boolean;
}

export interface RowsProps<Row> {
  columns: RowsColumn<Row>[];
  /** The buttons at the end of a row. */
  actions?: (row: Row) => ReactNode;
  empty: string;
}

const features = tableFeatures({});

// On a narrow window a row becomes a block, whose cells carry their own headers.
const STACKED =
  "max-md:flex max-md:gap-2 max-md:px-0 max-md:py-0.5 max-md:text-left max-md:empty:hidden max-md:not-first:before:w-24 max-md:not-first:before:shrink-0 max-md:not-first:before:text-muted-foreground max-md:not-first:before:content-[attr(data-header)]";

export function Rows<Row extends object>({
  rows,
  columns,
  actions,
  empty,
}: RowsProps<Row> & { rows: Row[] }): ReactElement {
  const table = useTable({
    features,
    data: rows,
    columns: columns.map(({ header }) => ({ id: header, header })),
    // An open dialog must stay with its record when the rows are read again.
    getRowId: (row, index) => String("id" in row ? row.id : index),
  });
  if (rows.length === 0) return <Placard>{empty}</Placard>;

  return (
    <table className="w-full max-md:block">
      <thead className="border-b text-left text-xs text-muted-foreground max-md:hidden">
        <tr>
          {columns.map(({ header, numeric }) => (
            <th key={header} className={cn("px-3 py-2 font-medium", numeric && "text-right")}>
              {header}
            </th>
          ))}
          {actions && (
            <th>
              <span className="sr-only">Actions</span>
            </th>
          )}
        </tr>
      </thead>
      <tbody className="divide-y max-md:block">
        {table.getRowModel().rows.map(({ id, original }) => (
          <tr key={id} className="max-md:block max-md:p-3">
            {columns.map(({ header, cell, numeric }) => (
              <td
                key={header}
                data-header={header}
                className={cn(
                  "max-w-md px-3 py-2 break-words first:font-medium max-md:wrap-anywhere",
                  numeric && "text-right whitespace-nowrap tabular-nums",
                  STACKED,
                )}
              >
                {cell(original)}
              </td>
            ))}
            {actions && (
              <td className="max-md:block md:w-0 md:px-2">
                <div className="flex justify-end gap-1 max-md:flex-wrap">{actions(original)}</div>
              </td>
            )}
          </tr>
        ))}
      </tbody>
    </table>
  );
}
