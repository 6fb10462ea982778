import { parseWholeNumber } from "@wrs/rules/cellar/entries";
import type { ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { HelperText } from "react-native-paper";
import { FONT } from "@/styles/fonts";
import { usePalette } from "@/styles/theme";
import { TOUCH_TARGET } from "@/styles/tokens";
import { IconAction } from "./IconAction";

interface Props {
  label: string;
  text: string;
  min: number;
  max: number;
  /** `value` is null unless the text is a whole number in range. */
  onType: (text: string, value: number | null) => void;
  onStep: (value: number) => void;
  onBlur?: () => void;
}

/** A whole number that can be stepped or typed. Its error takes a line of the parent's wrapping row. */
export function Stepper({ label, text, min, max, onType, onStep, onBlur }: Props): ReactElement {
  const palette = usePalette();
  function read(typed: string): number | null {
    const number = parseWholeNumber(typed);
    return number !== null && number >= min && number <= max ? number : null;
  }
  const value = read(text);
  return (
    <>
      <View style={styles.stepper}>
        <IconAction
          icon="minus"
          mode="contained-tonal"
          label={`Decrease ${label}`}
          disabled={value === null || value === min}
          onPress={() => onStep(value! - 1)}
        />
        <TextInput
          aria-label={label}
          inputMode="numeric"
          selectTextOnFocus
          value={text}
          onChangeText={(typed) => onType(typed, read(typed))}
          onBlur={onBlur}
          style={[styles.value, { color: value === null ? palette.error : palette.onSurface }]}
        />
        <IconAction
          icon="plus"
          mode="contained-tonal"
          label={`Increase ${label}`}
          disabled={value === null || value === max}
          onPress={() => onStep(value! + 1)}
        />
      </View>
      {value === null && (
        <HelperText type="error" role="alert" padding="none" style={styles.error}>
          Enter a whole number from {min} to {max}.
        </HelperText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center" },
  error: { width: "100%" },
  value: {
    width: 52,
    minHeight: TOUCH_TARGET,
    textAlign: "center",
    fontFamily: FONT.display,
    fontSize: 20,
  },
});
