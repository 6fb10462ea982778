import { describeVintage } from "@wrs/rules/catalogue/vintage";
import { describePerBottle } from "@wrs/rules/price/wording";
import type { YearPrice } from "@wrs/schemas/price";
import { Fragment, useState, type ReactElement } from "react";
import { View } from "react-native";
import { Divider } from "react-native-paper";
import { ActionButton } from "@/components/common/ActionButton";
import { Muted } from "@/components/common/Muted";
import { Section } from "@/components/common/Section";
import { Tag } from "@/components/common/Tag";
import { useCurrentPrices } from "@/hooks/use-current-price";
import { layout } from "@/styles/layout";
import { Amount } from "./Amount";
import { OfferBadges } from "./OfferBadges";
import { PriceSource } from "./PriceSource";

const FEW = 3;

function OtherPrice({ price, wineId }: { price: YearPrice; wineId: string }): ReactElement {
  const perBottle = describePerBottle(price.shownCents, price);
  return (
    <View style={layout.stack}>
      <View style={layout.wrap}>
        <Amount price={price} />
        {perBottle && <Muted>{perBottle}</Muted>}
        {price.wineId !== wineId && <Tag>{describeVintage(price)}</Tag>}
      </View>
      <OfferBadges price={price} />
      <PriceSource price={price} />
    </View>
  );
}

export function OtherPrices(props: { prices: YearPrice[]; wineId: string }): ReactElement | null {
  const { wineId } = props;
  const prices = useCurrentPrices(props.prices);
  const [expanded, setExpanded] = useState(false);
  if (prices.length === 0) return null;
  const foldable = prices.length > FEW + 1;
  const years = prices.some((price) => price.wineId !== wineId);
  return (
    <Section title={years ? "Other sizes, years and retailers" : "Other sizes and retailers"}>
      {prices.slice(0, foldable && !expanded ? FEW : undefined).map((price, place) => (
        <Fragment key={place}>
          {place > 0 && <Divider />}
          <OtherPrice price={price} wineId={wineId} />
        </Fragment>
      ))}
      {foldable && (
        <ActionButton mode="text" onPress={() => setExpanded(!expanded)}>
          {expanded ? "Show less" : `Show all ${prices.length}`}
        </ActionButton>
      )}
    </Section>
  );
}
