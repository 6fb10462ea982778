import { videosEndpoint } from "@wrs/schemas/content";
import type { ReactElement } from "react";
import { Notice } from "@/components/common/Notice";
import { Page } from "@/components/common/Page";
import { PagedList } from "@/components/common/PagedList";
import { VideoRow } from "@/components/content/VideoRow";
import { usePagedEndpoint } from "@/hooks/use-endpoint";

export default function VideoLibrary(): ReactElement {
  const empty = (
    <Notice
      icon="play-circle-outline"
      title="No videos yet"
      message="New ones appear here and on Home. Look again later."
    />
  );
  return (
    <Page title="Videos" scrolls={false}>
      <PagedList query={usePagedEndpoint(videosEndpoint, { query: {} })} empty={empty}>
        {(video) => <VideoRow video={video} />}
      </PagedList>
    </Page>
  );
}
