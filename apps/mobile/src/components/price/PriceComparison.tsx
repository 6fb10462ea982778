import { priceComparisonEndpoint } from "@wrs/schemas/price";
import type { ReactElement } from "react";
import { ActionButton } from "@/components/common/ActionButton";
import { useEndpoint } from "@/hooks/use-endpoint";
import { useOnline } from "@/hooks/use-online";
import { useProvince } from "@/hooks/use-province";
import { AcrossCanada } from "./AcrossCanada";
import { OtherPrices } from "./OtherPrices";
import { PriceHistory } from "./PriceHistory";

/** Asked for apart from the wine, so that a scan never waits for it. */
export function PriceComparison({ id, gtin }: { id: string; gtin?: string }): ReactElement | null {
  const online = useOnline();
  const { data, error, refetch } = useEndpoint(priceComparisonEndpoint, {
    params: { id },
    query: { province: useProvince(), gtin },
  });
  if (!data) {
    return error && online ? (
      <ActionButton mode="text" icon="refresh" onPress={() => refetch()}>
        Load other prices
      </ActionButton>
    ) : null;
  }
  return (
    <>
      <OtherPrices prices={data.others} />
      <AcrossCanada prices={data.acrossCanada} />
      <PriceHistory points={data.history} />
    </>
  );
}
