import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import type { FailureError } from "@wrs/api-client/outcome";
import type { ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import { RADIUS } from "@/styles/tokens";
import { FailureNotice, Loaded } from "./Loaded";
import { Waiting } from "./Notice";

interface Props<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>, FailureError>;
  empty: ReactElement;
  children: (item: Item) => ReactElement;
}

/** A paged endpoint's rows on one card, loading more near the end. Needs `<Page scrolls={false}>`. */
export function PagedList<Item extends { id: string }>({
  query,
  empty,
  children,
}: Props<Item>): ReactElement {
  const backgroundColor = usePalette().surface;
  const loadMore = (): void => void query.fetchNextPage({ cancelRefetch: false });
  const footer = query.isFetchNextPageError ? (
    <FailureNotice failure={query.error.failure} onRetry={loadMore} />
  ) : query.hasNextPage ? (
    <Waiting label="Loading more" />
  ) : null;
  return (
    <Loaded query={query}>
      {({ pages }) => {
        // A row that moved between two requests can come twice.
        const rows = [
          ...new Map(pages.flatMap(({ items }) => items).map((row) => [row.id, row])).values(),
        ];
        return (
          <FlatList
            data={rows}
            renderItem={({ item, index }) => (
              <View
                style={[
                  styles.row,
                  { backgroundColor },
                  index === 0 && styles.first,
                  index === rows.length - 1 && styles.last,
                ]}
              >
                {children(item)}
              </View>
            )}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={empty}
            ListFooterComponent={footer}
            contentContainerStyle={[layout.page, styles.list]}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            onEndReached={query.hasNextPage && !query.isFetchNextPageError ? loadMore : undefined}
            onEndReachedThreshold={1}
            refreshing={false}
            onRefresh={() => void query.refetch()}
          />
        );
      }}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  row: { overflow: "hidden" },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
