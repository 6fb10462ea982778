import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import type { FailureError } from "@wrs/api-client/outcome";
import type { ReactElement } from "react";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { CardList } from "./CardList";
import { FailureNotice, Loaded } from "./Loaded";
import { Waiting } from "./Notice";

interface Props<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>, FailureError>;
  empty: ReactElement;
  children: (item: Item) => ReactElement;
}

/** A paged endpoint's rows, loading more near the end. Needs `<Page scrolls={false}>`. */
export function PagedList<Item extends { id: string }>({
  query,
  empty,
  children,
}: Props<Item>): ReactElement {
  const pull = usePullToRefresh(query.refetch);
  const loadMore = (): void => void query.fetchNextPage({ cancelRefetch: false });
  const footer = query.isFetchNextPageError ? (
    <FailureNotice failure={query.error.failure} onRetry={loadMore} />
  ) : query.hasNextPage ? (
    <Waiting label="Loading more" />
  ) : null;
  return (
    <Loaded query={query}>
      {({ pages }) => (
        <CardList
          // A row that moved between two requests can come twice.
          data={[
            ...new Map(pages.flatMap(({ items }) => items).map((row) => [row.id, row])).values(),
          ]}
          ListEmptyComponent={empty}
          ListFooterComponent={footer}
          onEndReached={query.hasNextPage && !query.isFetchNextPageError ? loadMore : undefined}
          onEndReachedThreshold={1}
          {...pull}
        >
          {children}
        </CardList>
      )}
    </Loaded>
  );
}
