import type { Video } from "@wrs/schemas/content";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton } from "@/components/common/ActionButton";
import { Muted } from "@/components/common/Muted";
import { Tag } from "@/components/common/Tag";
import { backendLink } from "@/lib/backend-link";
import { openWebLink } from "@/lib/links";
import { HtmlView } from "@/platform/html-view";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import { RADIUS } from "@/styles/tokens";
import { htmlPage } from "./html-page";
import { describeLength } from "./VideoRow";

const VIDEO_FILE = /^[^?#]*\.(mp4|m4v|mov|webm|m3u8)([?#]|$)/i;

/** A video file plays here. A link to a site's page needs that site's scripts, so it opens outside. */
export function VideoPlayer({ video }: { video: Video }): ReactElement {
  const palette = usePalette();
  const url = backendLink(video.url);
  const playsHere = VIDEO_FILE.test(url);
  const source = url.replace(/["&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);
  return (
    <>
      {playsHere && (
        <View style={styles.screen}>
          <HtmlView
            title={video.title}
            html={htmlPage(palette, `<video controls playsinline src="${source}"></video>`)}
          />
        </View>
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
