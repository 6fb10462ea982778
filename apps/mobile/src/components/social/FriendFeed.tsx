import { friendFeedEndpoint } from "@wrs/schemas/friend";
import type { ReactElement } from "react";
import { Notice } from "@/components/common/Notice";
import { PagedList } from "@/components/common/PagedList";
import { WineRow } from "@/components/wine/WineRow";
import { usePagedEndpoint } from "@/hooks/use-endpoint";
import { useProvince } from "@/hooks/use-province";
import { Happening } from "./Happening";

export function FriendFeed(): ReactElement {
  const query = usePagedEndpoint(friendFeedEndpoint, { query: { province: useProvince() } });
  const empty = (
    <Notice
      icon="account-multiple-outline"
      title="Nothing shared yet"
      message="Follow a friend under People to see the wines that they share."
    />
  );
  return (
    <PagedList query={query} empty={empty}>
      {({ handle, addedAt, wine }) => (
        <WineRow wine={wine} heading={<Happening what={`Added by @${handle}`} at={addedAt} />} />
      )}
    </PagedList>
  );
}
