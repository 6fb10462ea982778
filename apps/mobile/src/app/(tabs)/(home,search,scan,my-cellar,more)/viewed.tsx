import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";
import { CardList } from "@/components/common/CardList";
import { Notice } from "@/components/common/Notice";
import { Page } from "@/components/common/Page";
import { ScannedWineRow } from "@/components/scanner/ScannedWineRow";
import { useProvince } from "@/hooks/use-province";
import { copyFor, viewedWines } from "@/lib/viewed-wines";

export default function RecentlyViewed(): ReactElement {
  const { push } = useRouter();
  const province = useProvince();
  // Read once, so that opening a wine doesn't move it from under the thumb.
  const [viewed] = useState(viewedWines);
  const empty = (
    <Notice
      icon="eye-outline"
      title="No wines viewed yet"
      message="The last 200 that you open stay here, and open with no signal too."
    />
  );
  return (
    <Page title="Recently viewed" scrolls={false}>
      <CardList data={viewed} keyExtractor={({ wine }) => wine.id} ListEmptyComponent={empty}>
        {(kept) => (
          <ScannedWineRow
            wine={copyFor(kept, province, kept.gtin).wine}
            priceKnown={kept.province === province}
            onPress={() =>
              push({ pathname: "/wines/[id]", params: { id: kept.wine.id, gtin: kept.gtin } })
            }
          />
        )}
      </CardList>
    </Page>
  );
}
