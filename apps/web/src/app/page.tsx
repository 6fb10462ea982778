import type { ReactElement } from "react";

export default function AttentionPage(): ReactElement {
  return <h1>Needs attention</h1>;
}
