import type { ReactElement } from "react";
import type { HtmlViewProps } from "./html-view.types";

export function HtmlView({ title, html }: HtmlViewProps): ReactElement {
  return (
    <iframe
      title={title}
      srcDoc={html.replace("<head>", '<head><base target="_blank">')}
      sandbox="allow-popups allow-popups-to-escape-sandbox"
      style={{ flex: 1, border: 0, width: "100%" }}
    />
  );
}
