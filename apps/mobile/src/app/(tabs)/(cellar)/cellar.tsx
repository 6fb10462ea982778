import type { ReactElement } from "react";
import { Page } from "@/components/common/Page";

export default function CellarTab(): ReactElement {
  return (
    <Page root title="Cellar">
      {null}
    </Page>
  );
}
