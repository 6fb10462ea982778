import type { Video } from "@wrs/schemas/content";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton } from "@/components/common/ActionButton";
import { Muted } from "@/components/common/Muted";
import { Notice } from "@/components/common/Notice";
import { Section } from "@/components/common/Section";
import { Tag } from "@/components/common/Tag";
import { backendLink } from "@/lib/backend-link";
import { openWebLink } from "@/lib/links";
import { VideoView } from "@/platform/video-view";
import { layout } from "@/styles/layout";
import { RADIUS } from "@/styles/tokens";
import { describeLength } from "./VideoRow";

const VIDEO_FILE = /^[^?#]*\.(mp4|m4v|mov|webm|m3u8)([?#]|$)/i;

/** A video file plays here. A link to a site's page needs that site's scripts, so it opens outside. */
export function VideoPlayer({ video }: { video: Video }): ReactElement {
  const [failed, setFailed] = useState(false);
  const url = backendLink(video.url);
  const playsHere = VIDEO_FILE.test(url);
  return (
    <>
      {playsHere && !failed && (
        <View style={styles.screen}>
          <VideoView title={video.title} url={url} onFailure={() => setFailed(true)} />
        </View>
      )}
      {failed && (
        <Section flush>
          <Notice
            icon="alert-circle-outline"
            title="This video won't play"
            message="It may have been moved, or this device may not know its format."
          >
            <ActionButton onPress={() => setFailed(false)}>Try again</ActionButton>
          </Notice>
        </Section>
      )}
      <Text variant="titleLarge">{video.title}</Text>
      <View style={layout.wrap}>
        <Muted>{describeLength(video.durationSec)}</Muted>
        {video.sample && <Tag>Sample</Tag>}
      </View>
      <ActionButton
        mode={playsHere ? "outlined" : "contained"}
        icon="open-in-new"
        onPress={() => openWebLink(url)}
      >
        {playsHere ? "Open in the browser" : "Watch on its own site"}
      </ActionButton>
    </>
  );
}

const styles = StyleSheet.create({
  screen: { aspectRatio: 16 / 9, borderRadius: RADIUS.card, overflow: "hidden" },
});
