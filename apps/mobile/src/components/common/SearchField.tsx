import { MAX_SEARCH_LENGTH } from "@wrs/schemas/search";
import type { ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { FONT } from "@/styles/fonts";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import { RADIUS, SPACE } from "@/styles/tokens";
import { Glyph } from "./Glyph";
import { IconAction } from "./IconAction";

interface Props {
  label: string;
  placeholder?: string;
  value: string;
  onChange: (text: string) => void;
  onSubmit?: () => void;
}

export function SearchField({
  label,
  placeholder = label,
  value,
  onChange,
  onSubmit,
}: Props): ReactElement {
  const palette = usePalette();
  const colors = { backgroundColor: palette.surface, borderColor: palette.outlineVariant };
  return (
    <View style={[layout.row, styles.field, colors]}>
      <Glyph name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={palette.onSurfaceVariant}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        maxLength={MAX_SEARCH_LENGTH}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={[styles.input, { color: palette.onSurface }]}
      />
      {value !== "" && <IconAction icon="close" label="Clear" onPress={() => onChange("")} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    gap: SPACE.xs,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.round,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.round,
    fontFamily: FONT.body,
    fontSize: 16,
  },
});
