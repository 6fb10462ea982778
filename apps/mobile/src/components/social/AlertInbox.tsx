import { alertsEndpoint } from "@wrs/schemas/alert";
import type { ReactElement } from "react";
import { Notice } from "@/components/common/Notice";
import { PagedList } from "@/components/common/PagedList";
import { Tag } from "@/components/common/Tag";
import { WineRow } from "@/components/wine/WineRow";
import { usePagedEndpoint } from "@/hooks/use-endpoint";
import { useProvince } from "@/hooks/use-province";
import { openAlert } from "@/lib/alerts";

export function AlertInbox(): ReactElement {
  const query = usePagedEndpoint(alertsEndpoint, { query: { province: useProvince() } });
  const empty = (
    <Notice
      icon="bell-outline"
      title="No alerts yet"
      message="Like a wine, and we'll tell you when it goes on sale or returns in a new year."
    />
  );
  return (
    <PagedList query={query} empty={empty}>
      {({ id, kind, state, wine }) => (
        <WineRow wine={wine} onPress={() => void openAlert({ alertId: id, wineId: wine.id })}>
          {state === "unread" && <Tag tone="primary">Unread</Tag>}
          {kind === "sale" ? (
            <Tag tone="sale">Went on sale</Tag>
          ) : (
            <Tag tone="good">New vintage in stores</Tag>
          )}
        </WineRow>
      )}
    </PagedList>
  );
}
