import { priceComparisonEndpoint } from "@wrs/schemas/price";
import { wineEndpoint, type Wine } from "@wrs/schemas/wine";
import { useMemo, type ReactElement } from "react";
import { ActionButton } from "@/components/common/ActionButton";
import { useAtInstant } from "@/hooks/use-at-instant";
import { refreshEndpoints, useEndpoint } from "@/hooks/use-endpoint";
import { useOnline } from "@/hooks/use-online";
import { useProvince } from "@/hooks/use-province";
import { AcrossCanada } from "./AcrossCanada";
import { OtherPrices } from "./OtherPrices";
import { PriceHistory } from "./PriceHistory";

const reloadPrices = (): void => void refreshEndpoints([wineEndpoint, priceComparisonEndpoint]);

/** A new day can bring a new list. A copy from an earlier day is being reloaded already. */
function useReloadAtMidnight({ dayEndsAt }: Wine): void {
  const midnightMs = useMemo(
    () => (Date.parse(dayEndsAt) > Date.now() ? Date.parse(dayEndsAt) : Infinity),
    [dayEndsAt],
  );
  useAtInstant(midnightMs, reloadPrices);
}

/** Asked for apart from the wine, so that a scan never waits for it. */
export function PriceComparison({
  wine,
  gtin,
}: {
  wine: Wine;
  gtin?: string;
}): ReactElement | null {
  const online = useOnline();
  const province = useProvince();
  const { data, error, refetch } = useEndpoint(priceComparisonEndpoint, {
    params: { id: wine.id },
    query: { province, gtin },
  });
  useReloadAtMidnight(wine);
  if (!data) {
    return error && online ? (
      <ActionButton mode="text" icon="refresh" onPress={() => refetch()}>
        Load other prices
      </ActionButton>
    ) : null;
  }
  const here = data.acrossCanada.find((price) => price.province === province);
  return (
    <>
      <AcrossCanada wine={wine} prices={data.acrossCanada} />
      {here && <PriceHistory price={here} points={data.history} verdict={data.verdict} />}
      <OtherPrices prices={data.others} wineId={wine.id} />
    </>
  );
}
