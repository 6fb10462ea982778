import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { usePalette } from "@/styles/theme";
import { RADIUS, SPACE } from "@/styles/tokens";

interface Props {
  tone?: "neutral" | "sale" | "good" | "caution" | "primary";
  children: string;
}

export function Tag({ tone = "neutral", children }: Props): ReactElement {
  const palette = usePalette();
  const [color, backgroundColor] =
    tone === "neutral"
      ? [palette.onSurfaceVariant, palette.surfaceVariant]
      : [palette[tone], palette[`${tone}Container`]];
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      <Text variant="labelMedium" style={{ color }}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    borderRadius: RADIUS.small,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
  },
});
