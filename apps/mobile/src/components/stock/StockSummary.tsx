import { PROVINCE_FACTS } from "@wrs/rules/provinces";
import { countOf } from "@wrs/rules/text";
import { stockSummaryEndpoint } from "@wrs/schemas/store";
import type { Wine } from "@wrs/schemas/wine";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { Text } from "react-native-paper";
import { ActionButton } from "@/components/common/ActionButton";
import { Loaded } from "@/components/common/Loaded";
import { Muted } from "@/components/common/Muted";
import { Section } from "@/components/common/Section";
import { useEndpoint } from "@/hooks/use-endpoint";
import { useProvince } from "@/hooks/use-province";
import { CountedAt } from "./CountedAt";

export function StockSummary({ wine }: { wine: Wine }): ReactElement {
  const router = useRouter();
  const province = useProvince();
  const query = useEndpoint(stockSummaryEndpoint, { params: { id: wine.id }, query: { province } });
  const { name } = PROVINCE_FACTS[province];
  return (
    <Section title="In stores">
      <Loaded query={query}>
        {({ stock }) =>
          stock ? (
            <>
              <Text variant="titleSmall">
                {stock.stores > 0
                  ? `In stock at ${countOf(stock.stores, "store")} in ${name}`
                  : `Out of stock in ${name}`}
              </Text>
              <CountedAt {...stock} />
              {stock.stores > 0 && (
                <ActionButton
                  mode="outlined"
                  icon="map-marker-outline"
                  onPress={() =>
                    router.push({
                      pathname: "/stock/[id]",
                      params: { id: wine.id, name: wine.name },
                    })
                  }
                >
                  See stores
                </ActionButton>
              )}
            </>
          ) : (
            <Muted>
              We have no stock counts for this wine in {name}. A store may still have it.
            </Muted>
          )
        }
      </Loaded>
    </Section>
  );
}
