import type { ReactElement } from "react";
import { Page } from "@/components/common/Page";

export default function ScanTab(): ReactElement {
  return (
    <Page root title="Scan">
      {null}
    </Page>
  );
}
