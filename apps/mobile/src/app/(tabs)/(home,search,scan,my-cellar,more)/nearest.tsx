import { nearestEndpoint } from "@wrs/schemas/store";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { Loaded } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { NearestRanking } from "@/components/stock/NearestRanking";
import { OriginCard } from "@/components/stock/OriginCard";
import { useEndpoint } from "@/hooks/use-endpoint";
import { useWhereabouts } from "@/hooks/use-whereabouts";

export default function NearestStore(): ReactElement {
  const { wines = "" } = useLocalSearchParams<{ wines?: string }>();
  const locator = useWhereabouts();
  const body = { wineIds: String(wines).split(",").filter(Boolean), ...locator.whereabouts };
  const query = useEndpoint(nearestEndpoint, { body }, { enabled: locator.whereabouts !== null });
  return (
    <Page title="Nearest store">
      <OriginCard locator={locator} failure={query.error?.failure} />
      {locator.whereabouts && (
        <Loaded query={query}>{(ranking) => <NearestRanking {...ranking} />}</Loaded>
      )}
    </Page>
  );
}
