import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, type ColorValue } from "react-native";
import type { PaperProvider } from "react-native-paper";
import { SvgXml } from "react-native-svg";
import * as GLYPHS from "@/styles/glyphs";
import { usePalette } from "@/styles/theme";

export type GlyphName = keyof typeof GLYPHS;

interface Props {
  name: GlyphName;
  size?: number;
  color?: ColorValue;
}

/** A decorative icon; the words beside it carry the meaning. */
export function Glyph({ name, size = 22, color }: Props): ReactElement {
  const palette = usePalette();
  return (
    <SvgXml
      xml={`<svg viewBox="0 0 24 24">${GLYPHS[name].body}</svg>`}
      width={size}
      height={size}
      color={color ?? palette.onSurfaceVariant}
      style={styles.glyph}
      aria-hidden
    />
  );
}

/** Has Paper's own components draw their icons in the same way. */
export const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>["settings"] = {
  icon: ({ name, size, color }) => <Glyph name={name as GlyphName} size={size} color={color} />,
};

const styles = StyleSheet.create({ glyph: { flexShrink: 0 } });
