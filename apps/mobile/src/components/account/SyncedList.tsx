import { useFocusEffect } from "expo-router";
import { useCallback, useState, type ReactElement, type ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { Waiting } from "@/components/common/Notice";
import { useSync } from "@/hooks/use-sync";
import { sendEdits } from "@/lib/edits";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import { CARD_SHADOW, RADIUS, SPACE } from "@/styles/tokens";
import { SyncStatus } from "./SyncStatus";

interface Props<T> {
  rows: T[];
  keyOf: (row: T) => string;
  renderRow: (row: T) => ReactElement;
  header?: ReactNode;
  empty: ReactElement;
}

/** Cards from the phone's own copy. Only those near the screen are drawn, and pulling down syncs. */
export function SyncedList<T>({ rows, keyOf, renderRow, header, empty }: Props<T>): ReactElement {
  const backgroundColor = usePalette().surface;
  const { isPending, refetch } = useSync();
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  const [refreshing, setRefreshing] = useState(false);
  const refresh = (): void => {
    setRefreshing(true);
    void sendEdits().finally(() => setRefreshing(false));
  };
  return (
    <FlatList
      data={rows}
      keyExtractor={keyOf}
      renderItem={({ item }) => (
        <View style={[styles.card, { backgroundColor }]}>{renderRow(item)}</View>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <SyncStatus />
          {header}
        </View>
      }
      ListEmptyComponent={isPending ? <Waiting /> : empty}
      contentContainerStyle={[layout.page, layout.stack]}
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      refreshing={refreshing}
      onRefresh={refresh}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md, marginBottom: SPACE.xs },
  card: { borderRadius: RADIUS.card, boxShadow: CARD_SHADOW, overflow: "hidden" },
});
