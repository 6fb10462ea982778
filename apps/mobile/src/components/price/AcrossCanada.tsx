import { mayHaveChanged, priceAt } from "@wrs/rules/price/ageing";
import { splitByTax } from "@wrs/rules/price/comparable";
import { formatCents } from "@wrs/rules/price/money";
import { PROVINCE_FACTS } from "@wrs/rules/provinces";
import type { Price } from "@wrs/schemas/price";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton } from "@/components/common/ActionButton";
import { Muted } from "@/components/common/Muted";
import { Section } from "@/components/common/Section";
import { useProvince } from "@/hooks/use-province";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import { RADIUS, SPACE } from "@/styles/tokens";
import { PriceSource } from "./PriceSource";

/** With more prices than this, their retailers and the unranked ones wait behind a tap. */
const FEW = 3;

interface GroupProps {
  title: string;
  prices: Price[];
  /** Ranked prices come lowest first and get bars. */
  ranked?: boolean;
  detailed: boolean;
}

function TaxGroup({ title, prices, ranked, detailed }: GroupProps): ReactElement | null {
  const palette = usePalette();
  const here = useProvince();
  const dearest = prices.at(-1);
  if (!dearest) return null;
  return (
    <View style={layout.stack}>
      <Muted role="heading" aria-level={3} variant="labelMedium">
        {title}
      </Muted>
      {prices.map((price) => (
        <View key={price.province} accessible style={styles.province}>
          <View style={layout.row}>
            <Text
              variant={price.province === here ? "labelLarge" : "bodyMedium"}
              style={layout.fill}
            >
              {PROVINCE_FACTS[price.province].name}
            </Text>
            {price.onSale && (
              <Text variant="labelMedium" style={{ color: palette.sale }}>
                Sale
              </Text>
            )}
            <Text variant="labelLarge">{formatCents(price.shownCents)}</Text>
          </View>
          {ranked && prices.length > 1 && (
            <View
              style={[
                styles.bar,
                {
                  width: `${(100 * price.shownCents) / dearest.shownCents}%`,
                  backgroundColor:
                    price.province === here ? palette.primary : palette.outlineVariant,
                },
              ]}
            />
          )}
          {(detailed || mayHaveChanged(price, Date.now())) && <PriceSource price={price} />}
        </View>
      ))}
    </View>
  );
}

export function AcrossCanada({ prices }: { prices: Price[] }): ReactElement | null {
  const here = useProvince();
  const [expanded, setExpanded] = useState(false);
  const few = prices.length <= FEW;
  const detailed = few || expanded;
  if (prices.every(({ province }) => province === here)) return null;
  const { beforeTax, withTax, unranked } = splitByTax(
    prices.map((price) => priceAt(price, Date.now())),
  );
  const unrankedShown = unranked.filter(
    ({ province }) => detailed || province === here || unranked.length <= FEW,
  );
  return (
    <Section title="Across Canada">
      <TaxGroup title="Before tax" prices={beforeTax} ranked detailed={detailed} />
      <TaxGroup title="With tax" prices={withTax} ranked detailed={detailed} />
      <TaxGroup title="May or may not include tax" prices={unrankedShown} detailed={detailed} />
      {!few && (
        <ActionButton mode="text" onPress={() => setExpanded(!expanded)}>
          {detailed
            ? "Show less"
            : unrankedShown.length < unranked.length
              ? `Show all ${prices.length}`
              : "Show retailers"}
        </ActionButton>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  province: { gap: SPACE.xs },
  bar: { height: SPACE.sm, borderRadius: RADIUS.round },
});
