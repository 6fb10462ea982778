import { describeSize, isStandardBottle } from "@wrs/rules/price/size";
import { describePoints } from "@wrs/rules/price/wording";
import type { Price } from "@wrs/schemas/price";
import type { ReactElement } from "react";
import { Muted } from "@/components/common/Muted";
import { Tag } from "@/components/common/Tag";
import { useCurrentPrice } from "@/hooks/use-current-price";
import { Amount } from "./Amount";

/** A price in a list. Its pieces flow in the parent's wrapping row. */
export function PriceTag(props: { price: Price }): ReactElement {
  const price = useCurrentPrice(props.price);
  const size = isStandardBottle(price) ? null : describeSize(price);
  return (
    <>
      <Amount price={price} />
      <Muted variant="bodySmall">{size ? `${size} at ${price.retailer}` : price.retailer}</Muted>
      {price.onSale && <Tag tone="sale">Sale</Tag>}
      {price.bonusPoints !== null && (
        <Tag tone="good">{describePoints(price.bonusPoints, null)}</Tag>
      )}
    </>
  );
}
