import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator, Text } from "react-native-paper";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import { SPACE } from "@/styles/tokens";
import { Glyph, type GlyphName } from "./Glyph";
import { Muted } from "./Muted";

interface Props {
  icon: GlyphName;
  title: string;
  message?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** A centred empty or error state. */
export function Notice({ icon, title, message, children }: Props): ReactElement {
  return (
    <View style={styles.centre}>
      <Glyph name={icon} size={48} color={usePalette().secondary} />
      <Text variant="titleMedium" style={layout.centredText}>
        {title}
      </Text>
      {message && <Muted style={layout.centredText}>{message}</Muted>}
      {children}
    </View>
  );
}

export function Waiting({ label = "Loading" }: { label?: string }): ReactElement {
  return (
    <View style={styles.centre}>
      <ActivityIndicator accessibilityLabel={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.md,
    padding: SPACE.xl,
  },
});
