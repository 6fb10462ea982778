import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ComponentProps, ReactElement } from "react";
import type { ColorValue } from "react-native";
import { usePalette } from "@/styles/theme";

export type GlyphName = ComponentProps<typeof MaterialCommunityIcons>["name"];

interface Props {
  name: GlyphName;
  size?: number;
  color?: ColorValue;
}

/** A decorative icon; the words beside it carry the meaning. */
export function Glyph({ name, size = 22, color }: Props): ReactElement {
  const palette = usePalette();
  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={color ?? palette.onSurfaceVariant}
      aria-hidden
    />
  );
}
