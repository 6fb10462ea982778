import { useFocusEffect } from "expo-router";
import { useCallback, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CardList } from "@/components/common/CardList";
import { Waiting } from "@/components/common/Notice";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { useSync } from "@/hooks/use-sync";
import { sendEdits } from "@/lib/edits";
import { SPACE } from "@/styles/tokens";
import { SyncStatus } from "./SyncStatus";

interface Props<T> {
  rows: T[];
  keyOf: (row: T) => string;
  renderRow: (row: T) => ReactElement;
  header?: ReactNode;
  empty: ReactElement;
}

/** Cards from the phone's own copy. Opening the list, or pulling it down, syncs. */
export function SyncedList<T>({ rows, keyOf, renderRow, header, empty }: Props<T>): ReactElement {
  const { isPending, refetch } = useSync();
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return (
    <CardList
      data={rows}
      keyExtractor={keyOf}
      ListHeaderComponent={
        <View style={styles.header}>
          <SyncStatus />
          {header}
        </View>
      }
      ListEmptyComponent={isPending ? <Waiting /> : empty}
      windowSize={5}
      {...usePullToRefresh(sendEdits)}
    >
      {renderRow}
    </CardList>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACE.md, marginBottom: SPACE.xs } });
