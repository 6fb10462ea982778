import { useState, type ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { FONT } from "@/styles/fonts";
import { usePalette } from "@/styles/theme";
import { TOUCH_TARGET } from "@/styles/tokens";
import { IconAction } from "./IconAction";

interface Props {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

/** A whole number that can be stepped or typed, and never leaves its range. */
export function Stepper({ label, value, min, max, onChange }: Props): ReactElement {
  const palette = usePalette();
  // The field may be empty on the way to a new number.
  const [cleared, setCleared] = useState(false);
  const change = (next: number): void => {
    setCleared(false);
    onChange(Math.min(max, Math.max(min, next)));
  };
  return (
    <View style={styles.stepper}>
      <IconAction
        icon="minus"
        mode="contained-tonal"
        label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => change(value - 1)}
      />
      <TextInput
        aria-label={label}
        inputMode="numeric"
        selectTextOnFocus
        value={cleared ? "" : String(value)}
        onChangeText={(text) =>
          /\d/.test(text) ? change(Number(text.replace(/\D/g, ""))) : setCleared(true)
        }
        onBlur={() => setCleared(false)}
        style={[styles.value, { color: palette.onSurface }]}
      />
      <IconAction
        icon="plus"
        mode="contained-tonal"
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => change(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center" },
  value: {
    width: 52,
    minHeight: TOUCH_TARGET,
    textAlign: "center",
    fontFamily: FONT.display,
    fontSize: 20,
  },
});
