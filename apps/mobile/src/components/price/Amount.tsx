import { formatCents } from "@wrs/rules/price/money";
import type { Price } from "@wrs/schemas/price";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Muted } from "@/components/common/Muted";
import { usePalette } from "@/styles/theme";
import { SPACE } from "@/styles/tokens";

/** What it costs, and what it cost before the sale. */
export function Amount({ price, large }: { price: Price; large?: boolean }): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.amounts}>
      <Text
        variant={large ? "headlineLarge" : "labelLarge"}
        style={price.onSale && { color: palette.sale }}
      >
        {formatCents(price.shownCents)}
      </Text>
      {price.onSale && (
        <Muted variant={large ? "bodyMedium" : "bodySmall"}>
          was {formatCents(price.regularCents)}
        </Muted>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  amounts: {
    flexDirection: "row",
    flexWrap: "wrap",
    flexShrink: 1,
    alignItems: "baseline",
    columnGap: SPACE.sm,
  },
});
