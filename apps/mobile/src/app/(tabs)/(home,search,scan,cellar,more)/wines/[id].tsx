import { wineEndpoint } from "@wrs/schemas/wine";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { AddToCellar } from "@/components/cellar/AddToCellar";
import { Loaded } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { AddToList } from "@/components/lists/AddToList";
import { ReviewDetails } from "@/components/review/ReviewDetails";
import { ShareAction } from "@/components/review/ShareAction";
import { Verdict } from "@/components/review/Verdict";
import { FriendsWithWine } from "@/components/social/FriendsWithWine";
import { LikeAction } from "@/components/social/LikeAction";
import { StockSummary } from "@/components/stock/StockSummary";
import { useEndpoint } from "@/hooks/use-endpoint";
import { useProvince } from "@/hooks/use-province";

export default function WineDetail(): ReactElement {
  const { id, gtin } = useLocalSearchParams<{ id: string; gtin?: string }>();
  const query = useEndpoint(wineEndpoint, {
    params: { id },
    query: { province: useProvince(), gtin },
  });
  const actions = query.data && (
    <>
      <LikeAction wine={query.data} />
      <ShareAction wine={query.data} />
    </>
  );
  return (
    <Page title={query.data?.name ?? "Wine"} actions={actions}>
      <Loaded query={query}>
        {(wine) => (
          <>
            <Verdict wine={wine} />
            <AddToCellar wine={wine} />
            <AddToList wine={wine} />
            <ReviewDetails wine={wine} />
            <StockSummary wine={wine} />
            <FriendsWithWine wine={wine} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
