import { isConnectionFailure } from "@wrs/api-client/outcome";
import { capitalise } from "@wrs/rules/text";
import { priceComparisonEndpoint } from "@wrs/schemas/price";
import { stockSummaryEndpoint } from "@wrs/schemas/store";
import { wineEndpoint } from "@wrs/schemas/wine";
import { useLocalSearchParams, useRouter } from "expo-router";
import { useEffect, useRef, type ReactElement } from "react";
import { Loaded } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { Tag } from "@/components/common/Tag";
import { ShareAction } from "@/components/review/ShareAction";
import { OwnChoiceNote } from "@/components/scanner/OwnChoiceNote";
import { LikeAction } from "@/components/social/LikeAction";
import { WineOverview } from "@/components/wine/WineOverview";
import { refreshEndpoints } from "@/hooks/use-endpoint";
import { useWine } from "@/hooks/use-wine";

const retry = (): void =>
  void refreshEndpoints([wineEndpoint, priceComparisonEndpoint, stockSummaryEndpoint]);

export default function WineDetail(): ReactElement {
  const router = useRouter();
  const { id, gtin } = useLocalSearchParams<{ id: string; gtin?: string }>();
  const { data, error, refetch, priceKnown } = useWine(id, gtin);

  // The last wine stays, without its price, while another year or province loads.
  const last = useRef(data);
  useEffect(() => void (last.current = data ?? last.current));
  const wine = data ?? (error ? undefined : last.current);

  const actions = data && (
    <>
      {error && isConnectionFailure(error.failure) && <Tag tone="caution">You're offline</Tag>}
      <LikeAction wine={data} />
      <ShareAction wine={data} />
    </>
  );
  return (
    <Page
      title={wine ? `${capitalise(wine.style)} wine` : "Wine"}
      scrolledTitle={wine?.name}
      actions={actions}
    >
      {gtin && <OwnChoiceNote gtin={gtin} />}
      <Loaded query={{ data: wine, error, refetch }}>
        {(shown) => (
          <WineOverview
            wine={shown}
            gtin={gtin}
            savedCopy={error !== null}
            priceState={
              !data ? "loading" : priceKnown || !error ? "known" : { failure: error.failure, retry }
            }
            onChooseYear={(year) => router.setParams({ id: year })}
          />
        )}
      </Loaded>
    </Page>
  );
}
