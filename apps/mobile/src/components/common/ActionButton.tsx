import type { ComponentProps, ReactElement } from "react";
import { Button } from "react-native-paper";
import { layout } from "@/styles/layout";
import type { GlyphName } from "./Glyph";

/** Paper's button at a size that a thumb can hit. */
export function ActionButton({
  mode = "contained",
  ...props
}: ComponentProps<typeof Button> & { icon?: GlyphName }): ReactElement {
  return <Button mode={mode} contentStyle={layout.touchable} {...props} />;
}
