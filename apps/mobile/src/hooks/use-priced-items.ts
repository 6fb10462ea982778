import { priceAt } from "@wrs/rules/price/ageing";
import { listPricingEndpoint, type ListItem } from "@wrs/schemas/shopping-list";
import { useEffect } from "react";
import { rowWine, type RowWine } from "@/lib/kept-wine-row";
import type { ListWithItems } from "@/store/holdings-selectors";
import { pricesSeen } from "@/store/list-prices";
import { usePhoneDispatch, usePhoneState } from "@/store/store";
import { useEndpoint } from "./use-endpoint";
import { useProvince } from "./use-province";

export interface PricedItem {
  item: ListItem;
  wine: RowWine;
  /** False when this phone has never been told the wine's price in this province. */
  known: boolean;
}

/** A list's wines at today's prices in the user's province, or the last ones seen there. */
export function usePricedItems({ id, items, revision }: ListWithItems): PricedItem[] {
  const dispatch = usePhoneDispatch();
  const province = useProvince();
  const prices = usePhoneState((state) => state.listPrices[province]);
  const { data, refetch } = useEndpoint(listPricingEndpoint, {
    params: { id },
    query: { province },
  });
  // The list's revision rises when the backend takes a wine for it.
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch, revision]);
  useEffect(
    () => void (data && dispatch(pricesSeen({ province, pricing: data }))),
    [data, province, dispatch],
  );
  return items.map((item) => {
    const seen = item.wine.removed ? undefined : prices?.[item.wine.id];
    const price = seen?.price ? priceAt(seen.price, Date.now()) : null;
    return { item, wine: { ...rowWine(item.wine), ...seen, price }, known: seen !== undefined };
  });
}
