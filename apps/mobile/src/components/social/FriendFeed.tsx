import { friendFeedEndpoint } from "@wrs/schemas/friend";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { Notice } from "@/components/common/Notice";
import { PagedList } from "@/components/common/PagedList";
import { WineRow } from "@/components/wine/WineRow";
import { usePagedEndpoint } from "@/hooks/use-endpoint";
import { useProvince } from "@/hooks/use-province";
import { Happening } from "./Happening";

export function FriendFeed(): ReactElement {
  const router = useRouter();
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
        <WineRow
          wine={wine}
          onPress={() =>
            router.push({
              pathname: "/wines/[id]",
              params: { id: wine.id, friendsYear: wine.vintage ?? undefined },
            })
          }
          heading={<Happening what={`Added by @${handle}`} at={addedAt} />}
        />
      )}
    </PagedList>
  );
}
