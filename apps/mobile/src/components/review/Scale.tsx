import { capitalise } from "@wrs/rules/text";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Muted } from "@/components/common/Muted";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import { RADIUS, SPACE } from "@/styles/tokens";

interface Props {
  title: string;
  steps: readonly string[];
  value: string;
}

export function Scale({ title, steps, value }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View role="img" accessible aria-label={`${title}: ${value}`} style={layout.stack}>
      <Muted variant="labelMedium">{title}</Muted>
      <View style={styles.steps}>
        {steps.map((step) => {
          const chosen = step === value;
          return (
            <View key={step} style={styles.step}>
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
                {capitalise(step)}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: "row", gap: SPACE.xs },
  // A step may outgrow its third, so that large text never breaks inside a word.
  step: { flexGrow: 1, flexShrink: 1, minWidth: "28%", gap: SPACE.xs },
  bar: { height: SPACE.sm, borderRadius: RADIUS.round },
});
