import type { ReactElement } from "react";
import { OVERLAY } from "@/styles/tokens";
import type { VideoViewProps } from "./video-view.types";

const FILLING = { width: "100%", height: "100%", background: OVERLAY.ground };

export function VideoView({ title, url, onFailure }: VideoViewProps): ReactElement {
  return (
    <video aria-label={title} src={url} controls playsInline onError={onFailure} style={FILLING} />
  );
}
