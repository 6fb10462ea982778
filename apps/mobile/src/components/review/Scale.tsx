import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Glyph } from "@/components/common/Glyph";
import { Muted } from "@/components/common/Muted";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import { RADIUS, SPACE } from "@/styles/tokens";

interface Props {
  title: string;
  steps: string[];
  value: string;
  /** Whether its proof is shown. Without `onPress` it has none. */
  open?: boolean;
  onPress?: () => void;
}

export function Scale({ title, steps, value, open, onPress }: Props): ReactElement {
  const palette = usePalette();
  const label = `${title}: ${value}`;
  const drawing = (
    <>
      <View style={layout.row}>
        <Muted variant="labelMedium" style={layout.fill}>
          {title}
        </Muted>
        {onPress && <Glyph name={open ? "menu-up" : "menu-down"} size={20} />}
      </View>
      <View style={styles.steps}>
        {steps.map((step) => {
          const chosen = step === value;
          return (
            <View key={step} style={[styles.step, { minWidth: steps.length > 2 ? "28%" : "48%" }]}>
              <View
                style={[
                  styles.bar,
                  { backgroundColor: chosen ? palette.primary : palette.outlineVariant },
                ]}
              />
              <Text
                variant={chosen ? "labelLarge" : "bodyMedium"}
                style={[
                  layout.centredText,
                  { color: chosen ? palette.primary : palette.onSurfaceVariant },
                ]}
              >
                {step}
              </Text>
            </View>
          );
        })}
      </View>
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      aria-label={label}
      aria-expanded={open}
      onPress={onPress}
      style={({ pressed }) => [styles.scale, pressed && styles.pressed]}
    >
      {drawing}
    </Pressable>
  ) : (
    <View role="img" accessible aria-label={label} style={styles.scale}>
      {drawing}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { gap: SPACE.xs },
  pressed: { opacity: 0.6 },
  steps: { flexDirection: "row", gap: SPACE.xs },
  // A step may outgrow its share, so that large text never breaks inside a word.
  step: { flexGrow: 1, flexShrink: 1, gap: SPACE.xs },
  bar: { height: SPACE.sm, borderRadius: RADIUS.round },
});
