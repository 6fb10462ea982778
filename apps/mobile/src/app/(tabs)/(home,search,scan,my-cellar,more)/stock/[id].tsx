import { countOf } from "@wrs/rules/text";
import { storeStockEndpoint } from "@wrs/schemas/store";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { Loaded } from "@/components/common/Loaded";
import { Notice } from "@/components/common/Notice";
import { Page } from "@/components/common/Page";
import { OriginCard } from "@/components/stock/OriginCard";
import { RankedStores } from "@/components/stock/RankedStores";
import { needsSizes, StoreCounts } from "@/components/stock/StockBySize";
import { useEndpoint } from "@/hooks/use-endpoint";
import { useProvince } from "@/hooks/use-province";
import { useWhereabouts } from "@/hooks/use-whereabouts";

export default function StoresWithWine(): ReactElement {
  const { id, name } = useLocalSearchParams<{ id: string; name?: string }>();
  const locator = useWhereabouts();
  const body = { province: useProvince(), ...locator.whereabouts };
  const query = useEndpoint(storeStockEndpoint, { params: { id }, body });
  return (
    <Page title={name ? `Stock of ${name}` : "Store stock"} onRefresh={query.refetch}>
      <OriginCard locator={locator} failure={query.error?.failure} />
      <Loaded query={query}>
        {({ origin, stores, total }) => {
          if (total === 0)
            return (
              <Notice
                icon="store-off-outline"
                title="No store reports this wine in stock"
                message="Ask at your store, or look again later."
              />
            );
          const count = `${stores.length < total ? `${stores.length} of ` : ""}${countOf(total, "store")}`;
          const named = stores.some(({ sizes }) => needsSizes(sizes));
          return (
            <RankedStores
              title={`${count}, ${origin ? "nearest" : "best stocked"} first`}
              origin={origin}
              stores={stores}
            >
              {({ sizes }) => <StoreCounts sizes={sizes} named={named} />}
            </RankedStores>
          );
        }}
      </Loaded>
    </Page>
  );
}
