import { videoEndpoint } from "@wrs/schemas/content";
import { useIsFocused, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { Loaded } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { VideoPlayer } from "@/components/content/VideoPlayer";
import { useEndpoint } from "@/hooks/use-endpoint";

export default function WatchVideo(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  // Another tab hides this screen without closing it, and the sound would go on.
  const focused = useIsFocused();
  return (
    <Page title="Video">
      <Loaded query={useEndpoint(videoEndpoint, { params: { id } })}>
        {(video) => focused && <VideoPlayer video={video} />}
      </Loaded>
    </Page>
  );
}
