import type { ReactElement } from "react";
import { FlatList, View, type FlatListProps } from "react-native";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";

interface Props<Row> extends Omit<FlatListProps<Row>, "renderItem" | "children"> {
  children: (row: Row) => ReactElement;
}

/** Rows as cards, drawn only near the screen. Needs `<Page scrolls={false}>`. */
export function CardList<Row>({ children, ...list }: Props<Row>): ReactElement {
  const card = [layout.card, { backgroundColor: usePalette().surface }];
  return (
    <FlatList
      renderItem={({ item }) => <View style={card}>{children(item)}</View>}
      contentContainerStyle={[layout.page, layout.stack]}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...list}
    />
  );
}
