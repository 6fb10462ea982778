import { describeShelfPrice } from "@wrs/rules/price/shelf-wording";
import type { Price } from "@wrs/schemas/price";
import type { Wine } from "@wrs/schemas/wine";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Muted } from "@/components/common/Muted";
import { useCurrentPrices } from "@/hooks/use-current-price";
import { layout } from "@/styles/layout";
import { Amount } from "./Amount";
import { OfferBadges } from "./OfferBadges";
import { OtherSale } from "./OtherSale";
import { PriceFrame } from "./PriceFrame";
import { PriceSource } from "./PriceSource";
import { TillEstimate } from "./TillEstimate";

interface Props {
  wine: Wine;
  /** The wine's own, or else its other year's. */
  price: Price;
  children?: ReactNode;
}

export function ListedPrice({ wine, children, ...props }: Props): ReactElement {
  // A copy that an earlier release kept has no `unsizedOthers`.
  const [price = props.price, ...unsizedOthers] = useCurrentPrices([
    props.price,
    ...(wine.unsizedOthers ?? []),
  ]);
  const { headline, note } = describeShelfPrice(price, { ...wine, unsizedOthers });
  return (
    <PriceFrame headline={headline ?? <Amount price={price} large />}>
      <OfferBadges price={price} />
      {!headline && <TillEstimate price={price} />}
      {note && <Muted>{note}</Muted>}
      {wine.otherSale && (
        <View style={layout.wrap}>
          <OtherSale sale={wine.otherSale} shown={price} wineId={wine.id} />
        </View>
      )}
      <View>
        <PriceSource price={price} />
        {!!price.listedAs && (
          <Muted variant="bodySmall">
            No. {price.sku}, listed as “{price.listedAs}”
          </Muted>
        )}
      </View>
      {children}
    </PriceFrame>
  );
}
