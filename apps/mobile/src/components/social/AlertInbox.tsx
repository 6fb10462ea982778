import type { ReactElement } from "react";
import { Notice } from "@/components/common/Notice";
import { PagedList } from "@/components/common/PagedList";
import { Tag } from "@/components/common/Tag";
import { WineRow } from "@/components/wine/WineRow";
import { useAlerts, useIsUnread } from "@/hooks/use-alerts";
import { openAlert } from "@/lib/alerts";
import { Happening } from "./Happening";

export function AlertInbox(): ReactElement {
  const query = useAlerts({ staleTime: 0 });
  const isUnread = useIsUnread();
  const empty = (
    <Notice
      icon="bell-outline"
      title="No alerts yet"
      message="Like a wine, and we'll tell you when it goes on sale or returns in a new year."
    />
  );
  return (
    <PagedList query={query} empty={empty}>
      {(alert) => (
        <WineRow
          wine={alert.wine}
          onPress={() => void openAlert({ alertId: alert.id, wineId: alert.wine.id })}
          heading={
            <Happening what={alert.headline} detail={alert.detail} at={alert.createdAt}>
              {isUnread(alert) && <Tag tone="primary">Unread</Tag>}
            </Happening>
          }
        />
      )}
    </PagedList>
  );
}
