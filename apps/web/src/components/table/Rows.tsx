import { tableFeatures, useTable } from "@tanstack/react-table";
import { ArrowDown, ArrowUp, ChevronsUpDown } from "lucide-react";
import type { ReactElement, ReactNode } from "react";
import { CentredMessage } from "@/components/Answered";
import { cn } from "@/lib/cn";

export interface RowsColumn<Row> {
  header: string;
  cell: (row: Row) => ReactNode;
  numeric?: boolean;
  /** What the server calls this column in `sort`. */
  sort?: string;
}

export interface Sorting {
  /** A column, with a minus sign for descending order. */
  sort: string;
  canSort: (column: string) => boolean;
  onSort: (sort: string) => void;
}

export interface RowsProps<Row> {
  columns: RowsColumn<Row>[];
  /** The buttons at the end of a row. */
  actions?: (row: Row) => ReactNode;
  empty: string;
  /** Short enough to stay a table on a narrow window. */
  compact?: boolean;
}

const features = tableFeatures({});

// On a narrow window a row becomes a block, whose cells carry their own headers.
const STACKED =
  "stacked:flex stacked:gap-2 stacked:px-0 stacked:py-0.5 stacked:text-left stacked:empty:hidden stacked:not-first:before:w-24 stacked:not-first:before:shrink-0 stacked:not-first:before:text-muted-foreground stacked:not-first:before:content-[attr(data-header)]";

function HeaderCell<Row>({
  column: { header, numeric, sort: name },
  sorting,
}: {
  column: RowsColumn<Row>;
  sorting?: Sorting;
}): ReactElement {
  const className = cn("px-3 py-2 font-medium not-first:max-md:pl-0", numeric && "text-right");
  if (!name || !sorting?.canSort(name)) return <th className={className}>{header}</th>;
  const [order, Icon, next] =
    sorting.sort === name
      ? (["ascending", ArrowUp, `-${name}`] as const)
      : sorting.sort === `-${name}`
        ? (["descending", ArrowDown, ""] as const)
        : ([undefined, ChevronsUpDown, name] as const);
  return (
    <th className={className} aria-sort={order}>
      <button
        type="button"
        className={cn(
          "-my-1 inline-flex cursor-pointer items-center gap-1 py-1 hover:text-foreground",
          order && "text-foreground",
        )}
        onClick={() => sorting.onSort(next)}
      >
        {header} <Icon className="size-3.5" />
      </button>
    </th>
  );
}

export function Rows<Row extends object>({
  rows,
  columns,
  actions,
  empty,
  compact,
  sorting,
}: RowsProps<Row> & { rows: Row[]; sorting?: Sorting }): ReactElement {
  const table = useTable({
    features,
    data: rows,
    columns: columns.map(({ header }) => ({ id: header, header })),
    // An open dialog must stay with its record when the rows are read again.
    getRowId: (row, index) => String("id" in row ? row.id : index),
  });
  if (rows.length === 0) return <CentredMessage>{empty}</CentredMessage>;

  return (
    <table data-stacks={!compact} className="w-full stacked:block">
      <thead className="border-b text-left text-xs text-muted-foreground stacked:hidden">
        <tr>
          {columns.map((column) => (
            <HeaderCell key={column.header} {...{ column, sorting }} />
          ))}
          {actions && (
            <th>
              <span className="sr-only">Actions</span>
            </th>
          )}
        </tr>
      </thead>
      <tbody className="divide-y stacked:block">
        {table.getRowModel().rows.map(({ id, original }) => (
          <tr key={id} className="stacked:block stacked:p-3">
            {columns.map(({ header, cell, numeric }) => (
              <td
                key={header}
                data-header={header}
                className={cn(
                  "max-w-md px-3 py-2 not-first:max-md:pl-0 break-words first:font-medium stacked:wrap-anywhere",
                  numeric && "text-right whitespace-nowrap tabular-nums",
                  STACKED,
                )}
              >
                {cell(original)}
              </td>
            ))}
            {actions && (
              <td className="stacked:block md:w-0 md:px-2">
                <div className="flex justify-end gap-1 max-md:flex-wrap">{actions(original)}</div>
              </td>
            )}
          </tr>
        ))}
      </tbody>
    </table>
  );
}
