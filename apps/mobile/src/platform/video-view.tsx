import type { ReactElement } from "react";
import { WebView } from "react-native-webview";
import { OVERLAY } from "@/styles/tokens";
import type { VideoViewProps } from "./video-view.types";

const POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; script-src 'unsafe-inline'; media-src http: https:";

/** The page is all ours, and its one script reports a failure. */
export function VideoView({ title, url, onFailure }: VideoViewProps): ReactElement {
  const source = url.replace(/["&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);
  const html = `<!doctype html><meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<video controls playsinline src="${source}" onerror="ReactNativeWebView.postMessage('failed')"
  style="position: fixed; inset: 0; width: 100%; height: 100%; background: ${OVERLAY.ground}"></video>`;
  return (
    <WebView
      aria-label={title}
      source={{ html }}
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={(request) => request.url === "about:blank"}
      onMessage={onFailure}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
    />
  );
}
