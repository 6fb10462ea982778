import type { ReactElement } from "react";
import { View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import { Glyph } from "./Glyph";
import { Muted } from "./Muted";

interface Props {
  title: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A yes or no whose whole row can be tapped. */
export function ToggleRow({ title, detail, value, onChange }: Props): ReactElement {
  const palette = usePalette();
  return (
    <TouchableRipple role="checkbox" aria-checked={value} onPress={() => onChange(!value)}>
      <View style={[layout.row, layout.touchable]}>
        <Glyph
          name={value ? "checkbox-marked" : "checkbox-blank-outline"}
          size={26}
          color={value ? palette.primary : undefined}
        />
        <View style={layout.fill}>
          <Text variant="titleSmall">{title}</Text>
          {detail ? <Muted>{detail}</Muted> : null}
        </View>
      </View>
    </TouchableRipple>
  );
}
