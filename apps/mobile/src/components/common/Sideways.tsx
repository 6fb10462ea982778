import type { ReactElement, Ref } from "react";
import { ScrollView, StyleSheet, type ScrollViewProps } from "react-native";
import { SPACE } from "@/styles/tokens";

/** A row that scrolls from one edge of the screen to the other. */
export function Sideways(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The vertical padding leaves room for the cards' shadows.
  strip: { marginHorizontal: -SPACE.lg, marginVertical: -SPACE.xs, flexGrow: 0 },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
});
