import type { ComponentProps, ReactElement } from "react";
import { Button } from "react-native-paper";
import { layout } from "@/styles/layout";

/** Paper's button at a size that a thumb can hit. */
export function ActionButton({
  mode = "contained",
  ...props
}: ComponentProps<typeof Button>): ReactElement {
  return <Button mode={mode} contentStyle={layout.touchable} {...props} />;
}
