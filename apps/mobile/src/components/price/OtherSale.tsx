import { describeOtherSale } from "@wrs/rules/price/wording";
import type { Price, YearPrice } from "@wrs/schemas/price";
import type { ReactElement } from "react";
import { Tag } from "@/components/common/Tag";
import { useCurrentPrice } from "@/hooks/use-current-price";

interface Props {
  sale: YearPrice;
  /** The price that it stands beside, and the wine that both are shown for. */
  shown: Price;
  wineId: string;
}

export function OtherSale({ shown, wineId, ...props }: Props): ReactElement | null {
  const sale = useCurrentPrice(props.sale);
  return sale.onSale ? <Tag tone="sale">{describeOtherSale(sale, shown, wineId)}</Tag> : null;
}
