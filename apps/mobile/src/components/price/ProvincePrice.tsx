import { describeVintage } from "@wrs/rules/catalogue/vintage";
import { formatCents } from "@wrs/rules/price/money";
import { describePerBottle } from "@wrs/rules/price/wording";
import { PROVINCE_FACTS } from "@wrs/rules/provinces";
import type { YearPrice } from "@wrs/schemas/price";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Muted } from "@/components/common/Muted";
import { Tag } from "@/components/common/Tag";
import { joinFacts } from "@/lib/wine-words";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import { RADIUS, SPACE } from "@/styles/tokens";
import { PriceSource } from "./PriceSource";

interface Props {
  price: YearPrice;
  /** The wine that is open. */
  wineId: string;
  here: boolean;
  /** Draws a bar, which this amount would fill. */
  dearestCents?: number;
}

/** One province in Across Canada, with whatever sets its bottle apart. */
export function ProvincePrice({ price, wineId, here, dearestCents }: Props): ReactElement {
  const palette = usePalette();
  const { shownCents, tillCents } = price;
  const cents = tillCents ?? shownCents;
  const notes = joinFacts(
    cents === shownCents ? null : `${formatCents(shownCents)} on the shelf`,
    describePerBottle(cents, price),
  );
  return (
    <View accessible style={styles.province}>
      <View style={[layout.row, styles.top]}>
        <View style={[layout.wrap, layout.fill]}>
          <Text variant={here ? "titleSmall" : "bodyMedium"}>
            {PROVINCE_FACTS[price.province].name}
          </Text>
          {here && <Tag tone="primary">Here</Tag>}
          {price.wineId !== wineId && <Tag>{describeVintage(price)}</Tag>}
          {price.onSale && <Tag tone="sale">Sale</Tag>}
        </View>
        <Text variant="titleSmall">{formatCents(cents)}</Text>
      </View>
      {dearestCents !== undefined && (
        <View
          style={[
            styles.bar,
            {
              width: `${(100 * cents) / dearestCents}%`,
              backgroundColor: here ? palette.primary : palette.outlineVariant,
            },
          ]}
        />
      )}
      {notes !== "" && <Muted variant="bodySmall">{notes}</Muted>}
      <PriceSource price={price} />
    </View>
  );
}

const styles = StyleSheet.create({
  province: { gap: SPACE.xs },
  top: { alignItems: "baseline" },
  bar: { height: SPACE.sm, borderRadius: RADIUS.round },
});
