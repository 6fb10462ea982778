import type { ComponentProps, ReactElement } from "react";
import { Button } from "react-native-paper";
import { layout } from "@/styles/layout";
import type { GlyphName } from "./Glyph";

/** Paper's button at a size that a thumb can hit. Its label is one line, so it can't grow without limit. */
export function ActionButton({
  mode = "contained",
  ...props
}: ComponentProps<typeof Button> & { icon?: GlyphName }): ReactElement {
  return (
    <Button mode={mode} contentStyle={layout.touchable} maxFontSizeMultiplier={1.6} {...props} />
  );
}
