import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { WebView } from "react-native-webview";
import { openWebLink } from "@/lib/links";
import type { HtmlViewProps } from "./html-view.types";

function staysInside({ url }: { url: string }): boolean {
  openWebLink(url);
  return url === "about:blank";
}

export function HtmlView({ title, html }: HtmlViewProps): ReactElement {
  return (
    <WebView
      aria-label={title}
      source={{ html }}
      javaScriptEnabled={false}
      // The library hands a link that is not on this list to the system, whatever its scheme.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={staysInside}
      setSupportMultipleWindows={false}
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({ view: { backgroundColor: "transparent" } });
