import type { ReactElement } from "react";
import { Page } from "@/components/common/Page";

export default function HomeTab(): ReactElement {
  return (
    <Page root title="Home">
      {null}
    </Page>
  );
}
