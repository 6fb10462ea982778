import type { PriceVerdict } from "@wrs/schemas/price";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Glyph } from "@/components/common/Glyph";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import { RADIUS, SPACE } from "@/styles/tokens";

interface Props {
  kind: PriceVerdict["kind"];
  children: string;
}

/** The one line that a card of prices comes to. */
export function PriceFinding({ kind, children }: Props): ReactElement {
  const palette = usePalette();
  const [glyph, color, backgroundColor] = (
    {
      low: ["arrow-down", palette.good, palette.goodContainer],
      usual: ["equal", palette.onSurfaceVariant, palette.surfaceVariant],
      high: ["arrow-up", palette.caution, palette.cautionContainer],
    } as const
  )[kind];
  return (
    <View style={layout.row}>
      <View style={[styles.disc, { backgroundColor }]}>
        <Glyph name={glyph} size={20} color={color} />
      </View>
      <Text variant="titleSmall" style={layout.fill}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ disc: { padding: SPACE.sm, borderRadius: RADIUS.round } });
