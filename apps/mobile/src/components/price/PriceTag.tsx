import { describeSize, isStandardBottle } from "@wrs/rules/price/size";
import { describeOtherYearPrice, describePoints, SIZE_NOT_GIVEN } from "@wrs/rules/price/wording";
import type { Price } from "@wrs/schemas/price";
import type { Pricing } from "@wrs/schemas/wine";
import type { ReactElement } from "react";
import { Text } from "react-native-paper";
import { Muted } from "@/components/common/Muted";
import { Tag } from "@/components/common/Tag";
import { useCurrentPrice } from "@/hooks/use-current-price";
import { Amount } from "./Amount";

interface Props {
  price: Price;
  /** Given when the price is another year's. */
  otherYear?: Pricing["otherVintagePrice"];
}

function describeSeller(price: Price): string {
  if (isStandardBottle(price)) return price.retailer;
  const size = describeSize(price);
  return size ? `${size} at ${price.retailer}` : `${price.retailer}, ${SIZE_NOT_GIVEN}`;
}

/** A price in a list. Its pieces flow in the parent's wrapping row. */
export function PriceTag({ otherYear, ...props }: Props): ReactElement {
  const price = useCurrentPrice(props.price);
  return (
    <>
      {otherYear ? (
        <Text variant="labelMedium">{describeOtherYearPrice(otherYear, price.shownCents)}</Text>
      ) : (
        <Amount price={price} />
      )}
      <Muted variant="bodySmall">{describeSeller(price)}</Muted>
      {price.onSale && <Tag tone="sale">Sale</Tag>}
      {price.bonusPoints !== null && (
        <Tag tone="good">{describePoints(price.bonusPoints, null)}</Tag>
      )}
    </>
  );
}
