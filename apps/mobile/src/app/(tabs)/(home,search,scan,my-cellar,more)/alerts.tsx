import type { ReactElement } from "react";
import { SignedInOnly } from "@/components/account/SignedInOnly";
import { Page } from "@/components/common/Page";
import { AlertInbox } from "@/components/social/AlertInbox";

export default function AlertInboxScreen(): ReactElement {
  return (
    <Page title="Alerts" scrolls={false}>
      <SignedInOnly icon="bell-outline" reason="Hear about sales and new vintages.">
        <AlertInbox />
      </SignedInOnly>
    </Page>
  );
}
