import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import { SPACE } from "@/styles/tokens";
import { Muted } from "./Muted";

interface Props {
  title?: string;
  /** For rows that bring their own padding. */
  flush?: boolean;
  children: ReactNode;
}

/** A card under a small heading. */
export function Section({ title, flush, children }: Props): ReactElement {
  return (
    <View style={layout.stack}>
      {title && (
        <Muted role="heading" aria-level={2} variant="labelLarge" style={styles.title}>
          {title}
        </Muted>
      )}
      <View
        style={[layout.card, !flush && styles.padded, { backgroundColor: usePalette().surface }]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACE.xs, marginLeft: SPACE.xs },
  padded: { padding: SPACE.lg, gap: SPACE.md },
});
