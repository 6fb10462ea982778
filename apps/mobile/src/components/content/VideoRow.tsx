import type { Video } from "@wrs/schemas/content";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { LinkRow } from "@/components/common/LinkRow";
import { Tag } from "@/components/common/Tag";

export function describeLength(seconds: number): string {
  return seconds < 60 ? `${seconds} sec` : `${Math.round(seconds / 60)} min`;
}

export function VideoRow({ video }: { video: Video }): ReactElement {
  const router = useRouter();
  return (
    <LinkRow
      icon="play-circle"
      title={video.title}
      detail={describeLength(video.durationSec)}
      trailing={video.sample && <Tag>Sample</Tag>}
      onPress={() => router.push(`/videos/${video.id}`)}
    />
  );
}
