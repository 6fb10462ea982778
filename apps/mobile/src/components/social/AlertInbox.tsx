import type { ReactElement } from "react";
import { Notice } from "@/components/common/Notice";
import { PagedList } from "@/components/common/PagedList";
import { Tag } from "@/components/common/Tag";
import { WineRow } from "@/components/wine/WineRow";
import { useAlerts } from "@/hooks/use-alerts";
import { openAlert } from "@/lib/alerts";
import { Happening } from "./Happening";

export function AlertInbox(): ReactElement {
  const query = useAlerts({ staleTime: 0 });
  const empty = (
    <Notice
      icon="bell-outline"
      title="No alerts yet"
      message="Like a wine, and we'll tell you when it goes on sale or returns in a new year."
    />
  );
  return (
    <PagedList query={query} empty={empty}>
      {({ id, kind, state, createdAt, wine }) => (
        <WineRow
          wine={wine}
          onPress={() => void openAlert({ alertId: id, wineId: wine.id })}
          heading={
            <Happening
              what={kind === "sale" ? "Went on sale" : "New vintage in stores"}
              at={createdAt}
            >
              {state === "unread" && <Tag tone="primary">Unread</Tag>}
            </Happening>
          }
        />
      )}
    </PagedList>
  );
}
