import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { usePalette } from "@/styles/theme";
import { RADIUS, SPACE } from "@/styles/tokens";

export function ScoreCircle({ score, large }: { score: number; large?: boolean }): ReactElement {
  const palette = usePalette();
  const size = large ? 60 : 40;
  const [color, backgroundColor] =
    score >= 90
      ? [palette.onPrimary, palette.primary]
      : score >= 85
        ? [palette.onPrimaryContainer, palette.primaryContainer]
        : [palette.onSurfaceVariant, palette.surfaceVariant];
  return (
    <View
      role="img"
      accessible
      aria-label={`Score ${score} out of 100`}
      style={[styles.circle, { minWidth: size, minHeight: size, backgroundColor }]}
    >
      <Text variant={large ? "headlineMedium" : "titleSmall"} style={{ color }}>
        {score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    padding: SPACE.xs,
    borderRadius: RADIUS.round,
  },
});
