import type { ComponentProps, ReactElement } from "react";
import { Text } from "react-native-paper";
import { usePalette } from "@/styles/theme";

export function Muted({
  style,
  variant = "bodyMedium",
  ...props
}: ComponentProps<typeof Text>): ReactElement {
  return (
    <Text {...props} variant={variant} style={[{ color: usePalette().onSurfaceVariant }, style]} />
  );
}
