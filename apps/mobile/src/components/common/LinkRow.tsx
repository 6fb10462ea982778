import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import { SPACE } from "@/styles/tokens";
import { Glyph, type GlyphName } from "./Glyph";
import { Muted } from "./Muted";

interface Props {
  icon?: GlyphName;
  title: string;
  detail?: string;
  trailing?: ReactNode;
  onPress: () => void;
}

export function LinkRow({ icon, title, detail, trailing, onPress }: Props): ReactElement {
  const palette = usePalette();
  return (
    <TouchableRipple role="button" onPress={onPress}>
      <View style={[layout.row, styles.row]}>
        {icon && <Glyph name={icon} color={palette.primary} />}
        <View style={layout.fill}>
          <Text variant="titleSmall">{title}</Text>
          {detail ? <Muted>{detail}</Muted> : null}
        </View>
        {trailing}
        <Glyph name="chevron-right" />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
