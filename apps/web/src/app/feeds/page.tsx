"use client";

import {
  feedsEndpoint,
  fetchFeedEndpoint,
  removeFeedEndpoint,
  type Feed,
} from "@wrs/schemas/feeds";
import Link from "next/link";
import type { ReactElement } from "react";
import { Answered } from "@/components/Answered";
import { ConfirmButton } from "@/components/Confirm";
import { ConsolePage } from "@/components/ConsolePage";
import { FeedButton } from "@/components/imports/FeedButton";
import { HeldRows } from "@/components/imports/HeldRows";
import { LIST_POLL_MS, runPath, RunState } from "@/components/imports/RunState";
import { Rows, type RowsColumn } from "@/components/table/Rows";
import { Button } from "@/components/ui/button";
import { Card, Detailed } from "@/components/ui/card";
import { useChange, useRead } from "@/hooks/use-api";
import { formatInstant } from "@/lib/format";

const COLUMNS: RowsColumn<Feed>[] = [
  {
    header: "Feed",
    cell: ({ retailerName, kind, url }) => (
      <Detailed detail={url}>{`${retailerName}: ${kind}`}</Detailed>
    ),
  },
  {
    header: "Last fetch",
    cell: ({ lastRun }) =>
      lastRun && (
        <Link href={runPath(lastRun)} className="link">
          {formatInstant(lastRun.startedAt)}
        </Link>
      ),
  },
  { header: "Result", cell: ({ lastRun }) => (lastRun ? <RunState run={lastRun} /> : "None yet") },
  { header: "Next fetch", cell: ({ nextFetchAt }) => formatInstant(nextFetchAt) },
];

export default function FeedsPage(): ReactElement {
  const feeds = useRead(feedsEndpoint, {}, { refetchInterval: LIST_POLL_MS });
  const fetchNow = useChange(fetchFeedEndpoint, "Fetching");
  const remove = useChange(removeFeedEndpoint, "Feed removed");

  function actions(feed: Feed): ReactElement {
    const params = { retailer: feed.retailer, kind: feed.kind };
    return (
      <>
        {feed.lastRun?.needsConfirmation && (
          <ConfirmButton
            variant="outline"
            question="Take this file, and delist what it leaves out?"
            consequence={feed.lastRun.error!}
            answer="Take file"
            onConfirm={() => fetchNow.mutate({ params, query: { heldRunId: feed.lastRun!.id } })}
          />
        )}
        <Button variant="ghost" size="small" onClick={() => fetchNow.mutate({ params, query: {} })}>
          Fetch now
        </Button>
        <FeedButton feed={feed} />
        <ConfirmButton
          question="Remove this feed?"
          consequence="What it has loaded stays."
          answer="Remove"
          onConfirm={() => remove.mutate({ params })}
        />
      </>
    );
  }
  return (
    <ConsolePage
      title="Feeds"
      description="Files fetched on a schedule. A failed fetch keeps the old data and is soon tried again. New wines wait here for you."
      actions={<FeedButton />}
    >
      <Card className="overflow-x-auto">
        <Answered query={feeds}>
          {({ items }) => (
            <Rows
              rows={items.map((feed) => ({ ...feed, id: `${feed.retailer} ${feed.kind}` }))}
              columns={COLUMNS}
              actions={actions}
              empty="No feeds yet. Add the address of a retailer's file."
            />
          )}
        </Answered>
      </Card>
      <HeldRows reason="new_wine" />
    </ConsolePage>
  );
}
