import { likesEndpoint } from "@wrs/schemas/like";
import type { ReactElement } from "react";
import { Notice } from "@/components/common/Notice";
import { PagedList } from "@/components/common/PagedList";
import { WineRow } from "@/components/wine/WineRow";
import { usePagedEndpoint } from "@/hooks/use-endpoint";
import { useProvince } from "@/hooks/use-province";

export function LikedWines(): ReactElement {
  const query = usePagedEndpoint(likesEndpoint, { query: { province: useProvince() } });
  const empty = (
    <Notice
      icon="heart-outline"
      title="No liked wines yet"
      message="Tap the heart on a wine to follow its sales and new vintages."
    />
  );
  return (
    <PagedList query={query} empty={empty}>
      {(wine) => <WineRow wine={wine} />}
    </PagedList>
  );
}
