import type { ReactElement } from "react";
import { Page } from "@/components/common/Page";

export default function SearchTab(): ReactElement {
  return (
    <Page root title="Search">
      {null}
    </Page>
  );
}
