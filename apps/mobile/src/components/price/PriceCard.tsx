import { describeOtherYearPrice } from "@wrs/rules/price/wording";
import { PROVINCE_FACTS } from "@wrs/rules/provinces";
import type { Price } from "@wrs/schemas/price";
import type { Wine } from "@wrs/schemas/wine";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Muted } from "@/components/common/Muted";
import { Section } from "@/components/common/Section";
import { useCurrentPrice } from "@/hooks/use-current-price";
import { useProvince } from "@/hooks/use-province";
import { NOT_LISTED } from "@/lib/wine-words";
import { layout } from "@/styles/layout";
import { SPACE } from "@/styles/tokens";
import { Amount } from "./Amount";
import { OfferBadges } from "./OfferBadges";
import { PriceSource } from "./PriceSource";
import { ProvinceSwitch } from "./ProvinceSwitch";
import { TillEstimate } from "./TillEstimate";

interface FrameProps {
  headline: ReactElement | string;
  children?: ReactNode;
}

function PriceFrame({ headline, children }: FrameProps): ReactElement {
  return (
    <Section flush>
      <View role="region" aria-label="Price" style={styles.card}>
        <View style={layout.wrap}>
          <View style={styles.headline}>
            {typeof headline === "string" ? (
              <Text variant="titleMedium">{headline}</Text>
            ) : (
              headline
            )}
          </View>
          <ProvinceSwitch />
        </View>
        {children}
      </View>
    </Section>
  );
}

interface ListedProps {
  price: Price;
  /** Given when the price is another year's. */
  otherYear?: Wine["otherVintagePrice"];
}

function ListedPrice({ otherYear, ...props }: ListedProps): ReactElement {
  const price = useCurrentPrice(props.price);
  const headline = otherYear ? (
    describeOtherYearPrice(otherYear, price.shownCents)
  ) : (
    <Amount price={price} large />
  );
  return (
    <PriceFrame headline={headline}>
      <OfferBadges price={price} />
      {otherYear ? (
        <Muted>We have no price for this year in {PROVINCE_FACTS[price.province].name}.</Muted>
      ) : (
        <TillEstimate price={price} />
      )}
      <PriceSource price={price} />
    </PriceFrame>
  );
}

interface Props {
  wine: Wine;
  /** "loading" and "unavailable" withhold a price that belongs to another province or year. */
  state: "known" | "loading" | "unavailable";
}

export function PriceCard({ wine, state }: Props): ReactElement {
  const { name } = PROVINCE_FACTS[useProvince()];
  const { price, otherVintagePrice, provinceHasPrices } = wine;
  if (state === "loading") return <PriceFrame headline="Finding the price…" />;
  if (state === "unavailable") {
    return (
      <PriceFrame headline="No saved price">
        <Muted>Reconnect to see the price in {name}.</Muted>
      </PriceFrame>
    );
  }
  if (price) return <ListedPrice price={price} />;
  if (otherVintagePrice)
    return <ListedPrice price={otherVintagePrice.price} otherYear={otherVintagePrice} />;
  return (
    <PriceFrame headline={NOT_LISTED}>
      <Muted>
        {provinceHasPrices
          ? `Our prices for ${name} don't include it.`
          : `We don't have any prices for ${name} yet.`}
      </Muted>
    </PriceFrame>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, gap: SPACE.sm },
  headline: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
