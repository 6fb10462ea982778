import { keepPreviousData, type UseQueryResult } from "@tanstack/react-query";
import { NARROWED_SORTS } from "@wrs/schemas/admin/collection";
import type { Endpoint, EndpointInput } from "@wrs/schemas/endpoint";
import { parseAsArrayOf, parseAsString, useQueryState, useQueryStates } from "nuqs";
import { useDebounce } from "use-debounce";
import type { z } from "zod";
import type { Options } from "@/components/ui/input";
import { useRead } from "@/hooks/use-api";
import { TYPING_PAUSE_MS } from "@/lib/api";
import type { Sorting } from "./Rows";

interface RowsPage<Row> {
  items: Row[];
  nextCursor: string | number | null;
}

export interface TableFilter {
  name: string;
  label: string;
  /** The first is what applies when the address names none. */
  options: Options;
}

export interface TableSource<Row> {
  endpoint: Endpoint & { response: z.ZodType<RowsPage<Row>> };
  params?: object;
  /** Conditions that the editor can't change. */
  fixed?: Record<string, string>;
  /** The search box's label, where there is one. */
  search?: string;
  filters?: TableFilter[];
  refetchInterval?: number;
}

export interface TableState<Row> extends Pick<TableSource<Row>, "search" | "filters"> {
  query: UseQueryResult<RowsPage<Row>>;
  chosen: Record<string, string>;
  choose: (name: string, value: string) => void;
  /** The cursors that lead to this page, so that Previous works after a reload. */
  trail: string[];
  setTrail: (trail: string[]) => void;
  sorting: Sorting;
}

const TRAIL = parseAsArrayOf(parseAsString).withDefault([]);

/** One page of rows from the server, with the search, filters, order and position kept in the address. */
export function useTableQuery<Row>(source: TableSource<Row>): TableState<Row> {
  const { endpoint, params, fixed, search, filters = [], refetchInterval } = source;
  // Named for the route, as a page can hold several tables.
  const table = endpoint.path.split("/").at(-1);
  const [trail, setTrail] = useQueryState(`${table}-after`, TRAIL);
  const [sort, setSort] = useQueryState(`${table}-sort`, { defaultValue: "" });
  const [chosen, setChosen] = useQueryStates(
    Object.fromEntries([
      ...(search ? [["q", parseAsString.withDefault("")] as const] : []),
      ...filters.map(
        ({ name, options }) => [name, parseAsString.withDefault(options[0]?.[0] ?? "")] as const,
      ),
    ]),
  );
  const [q] = useDebounce(chosen.q, TYPING_PAUSE_MS);
  const wanted = { sort, ...chosen, q, ...fixed, cursor: trail.at(-1) };
  const input = { params, query: Object.fromEntries(Object.entries(wanted).filter(([, v]) => v)) };
  const query = useRead(endpoint, input as EndpointInput<typeof endpoint>, {
    placeholderData: keepPreviousData,
    refetchInterval,
  });

  function choose(name: string, value: string): void {
    void setChosen({ [name]: value });
    void setTrail([]);
  }
  const sorting: Sorting = {
    sort,
    canSort: (column) => Boolean(q || fixed?.wineId) || !NARROWED_SORTS.includes(column),
    onSort(next) {
      void setSort(next);
      void setTrail([]);
    },
  };
  return { query, search, filters, chosen, choose, trail, setTrail, sorting };
}
