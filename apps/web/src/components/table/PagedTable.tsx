import { ChevronLeft, ChevronRight } from "lucide-react";
import type { ReactElement, ReactNode } from "react";
import { Answered } from "@/components/Answered";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Input, Select } from "@/components/ui/input";
import { Rows, type RowsProps } from "./Rows";
import type { TableState } from "./use-table-query";

export function PagedTable<Row extends object>({
  table: { query, search, filters, chosen, choose, trail, setTrail, sorting },
  tools,
  empty,
  ...layout
}: RowsProps<Row> & { table: TableState<Row>; tools?: ReactNode }): ReactElement {
  const next = query.isPlaceholderData ? null : query.data?.nextCursor;
  return (
    <Card className="divide-y">
      <div className="flex flex-wrap gap-2 p-3 empty:hidden">
        {search && (
          <Input
            type="search"
            aria-label={search}
            placeholder={search}
            maxLength={200}
            className="md:max-w-xs"
            value={chosen.q}
            onChange={({ target }) => choose("q", target.value)}
          />
        )}
        {filters?.map(({ name, label, options }) => (
          <Select
            key={name}
            aria-label={label}
            options={options}
            className="w-auto min-w-36 max-md:flex-1 md:max-w-56"
            value={chosen[name]}
            onChange={({ target }) => choose(name, target.value)}
          />
        ))}
        {tools && <div className="ml-auto flex gap-2">{tools}</div>}
      </div>
      <div aria-busy={query.isPlaceholderData} className="overflow-x-auto">
        <Answered query={query}>
          {({ items }) => (
            <Rows
              rows={items}
              sorting={sorting}
              empty={chosen.q ? "Nothing matches that. Try fewer words." : empty}
              {...layout}
            />
          )}
        </Answered>
      </div>
      {(trail.length > 0 || next) && (
        <div className="flex items-center gap-2 p-3">
          <span className="mr-auto text-muted-foreground">Page {trail.length + 1}</span>
          <Button
            variant="outline"
            size="small"
            disabled={trail.length === 0}
            onClick={() => setTrail(trail.slice(0, -1))}
          >
            <ChevronLeft /> Previous
          </Button>
          <Button
            variant="outline"
            size="small"
            disabled={!next}
            onClick={() => setTrail([...trail, String(next)])}
          >
            Next <ChevronRight />
          </Button>
        </div>
      )}
    </Card>
  );
}
