import { formatCents } from "@wrs/rules/price/money";
import { centsPerStandardBottle, isStandardBottle } from "@wrs/rules/price/size";
import type { Price } from "@wrs/schemas/price";
import { Fragment, type ReactElement } from "react";
import { View } from "react-native";
import { Divider } from "react-native-paper";
import { Muted } from "@/components/common/Muted";
import { Section } from "@/components/common/Section";
import { useCurrentPrice } from "@/hooks/use-current-price";
import { layout } from "@/styles/layout";
import { Amount } from "./Amount";
import { OfferBadges } from "./OfferBadges";
import { PriceSource } from "./PriceSource";

function OtherPrice(props: { price: Price }): ReactElement {
  const price = useCurrentPrice(props.price);
  const perBottle = isStandardBottle(price)
    ? null
    : centsPerStandardBottle(price.shownCents, price);
  return (
    <View style={layout.stack}>
      <View style={layout.wrap}>
        <Amount price={price} />
        {perBottle !== null && <Muted>{formatCents(perBottle)} per 750 mL</Muted>}
      </View>
      <OfferBadges price={price} />
      <PriceSource price={price} />
    </View>
  );
}

export function OtherPrices({ prices }: { prices: Price[] }): ReactElement | null {
  if (prices.length === 0) return null;
  return (
    <Section title="Other sizes and retailers">
      {prices.map((price, place) => (
        <Fragment key={place}>
          {place > 0 && <Divider />}
          <OtherPrice price={price} />
        </Fragment>
      ))}
    </Section>
  );
}
