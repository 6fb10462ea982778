import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/styles/tokens";

interface Props<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
}

/** One choice among a few, as a wrapping row of pills. */
export function Choices<T>({ label, options, value, onChange }: Props<T>): ReactElement {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={layout.wrap}>
      {options.map((option) => {
        const chosen = option.value === value;
        const colors = {
          backgroundColor: chosen ? palette.primary : palette.surface,
          borderColor: chosen ? palette.primary : palette.outlineVariant,
        };
        return (
          <TouchableRipple
            key={option.label}
            role="radio"
            aria-checked={chosen}
            borderless
            onPress={() => onChange(option.value)}
            style={[styles.pill, colors]}
          >
            <Text
              variant="labelLarge"
              style={{ color: chosen ? palette.onPrimary : palette.onSurface }}
            >
              {option.label}
            </Text>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: TOUCH_TARGET,
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.round,
    borderWidth: 1,
  },
});
