import type { ComponentProps, ReactElement } from "react";
import { IconButton } from "react-native-paper";
import { TOUCH_TARGET } from "@/styles/tokens";
import type { GlyphName } from "./Glyph";

const THUMB_SIZE = {
  width: TOUCH_TARGET,
  height: TOUCH_TARGET,
  borderRadius: TOUCH_TARGET / 2,
  margin: 0,
};

export function IconAction({
  label,
  style,
  ...props
}: ComponentProps<typeof IconButton> & { icon: GlyphName; label: string }): ReactElement {
  return <IconButton accessibilityLabel={label} style={[THUMB_SIZE, style]} {...props} />;
}
