import { isConnectionFailure } from "@wrs/api-client/outcome";
import { PROVINCE_FACTS } from "@wrs/rules/provinces";
import { countOf } from "@wrs/rules/text";
import { stockSummaryEndpoint } from "@wrs/schemas/store";
import type { Wine } from "@wrs/schemas/wine";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { Text } from "react-native-paper";
import { ActionButton } from "@/components/common/ActionButton";
import { Muted } from "@/components/common/Muted";
import { Section } from "@/components/common/Section";
import { useEndpoint } from "@/hooks/use-endpoint";
import { useProvince } from "@/hooks/use-province";
import { CountedAt } from "./CountedAt";
import { needsSizes, StockBySize } from "./StockBySize";

export function StockSummary({ wine }: { wine: Wine }): ReactElement {
  const router = useRouter();
  const province = useProvince();
  const { data, error, refetch } = useEndpoint(stockSummaryEndpoint, {
    params: { id: wine.id },
    query: { province },
  });
  const { name } = PROVINCE_FACTS[province];
  const stock = data?.stock;
  const seeStores = (): void =>
    router.push({ pathname: "/stock/[id]", params: { id: wine.id, name: wine.name } });
  return (
    <Section title="In stores">
      {stock ? (
        <>
          {needsSizes(stock.sizes, wine.price) ? (
            <StockBySize sizes={stock.sizes} price={wine.price} />
          ) : (
            <Text variant="titleSmall">
              {stock.stores > 0
                ? `In stock at ${countOf(stock.stores, "store")} in ${name}`
                : `Out of stock in ${name}`}
            </Text>
          )}
          <CountedAt {...stock} />
          {stock.stores > 0 && (
            <ActionButton mode="outlined" icon="map-marker-outline" onPress={seeStores}>
              See stores
            </ActionButton>
          )}
        </>
      ) : data ? (
        <Muted>We have no stock counts for this wine in {name}. A store may still have it.</Muted>
      ) : error ? (
        <>
          <Muted>{isConnectionFailure(error.failure) ? "You're offline" : error.message}</Muted>
          <ActionButton mode="outlined" icon="refresh" onPress={() => refetch()}>
            Check stock again
          </ActionButton>
        </>
      ) : (
        <Muted>Checking stock…</Muted>
      )}
    </Section>
  );
}
