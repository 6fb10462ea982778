import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { usePalette } from "@/styles/theme";
import { RADIUS, SPACE } from "@/styles/tokens";

interface Props {
  score: number;
  /** As the critic wrote it, such as "90+". */
  written?: string;
  /** Another year's, or one whose year is unknown: an outline, where a bottle's own is filled. */
  borrowed?: boolean;
  large?: boolean;
}

export function ScoreCircle({
  score,
  written = String(score),
  borrowed,
  large,
}: Props): ReactElement {
  const palette = usePalette();
  const size = large ? 60 : 40;
  const [short, long] = large
    ? (["headlineMedium", "titleMedium"] as const)
    : (["titleSmall", "labelSmall"] as const);
  const [color, backgroundColor] = borrowed
    ? [palette.onSurfaceVariant, "transparent"]
    : score >= 90
      ? [palette.onPrimary, palette.primary]
      : score >= 85
        ? [palette.onPrimaryContainer, palette.primaryContainer]
        : [palette.onSurfaceVariant, palette.surfaceVariant];
  return (
    <View
      role="img"
      accessible
      aria-label={`Score ${written} out of 100${borrowed ? ", not for this year" : ""}`}
      style={[
        styles.circle,
        { minWidth: size, minHeight: size, backgroundColor },
        borrowed && [styles.borrowed, { borderColor: palette.outline }],
      ]}
    >
      <Text variant={written.length > 3 ? long : short} style={{ color }}>
        {written}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  borrowed: { borderWidth: 2, borderStyle: "dashed" },
  circle: {
    alignItems: "center",
    justifyContent: "center",
    padding: SPACE.xs,
    borderRadius: RADIUS.round,
  },
});
