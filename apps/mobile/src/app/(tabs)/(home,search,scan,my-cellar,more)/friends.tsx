import type { ReactElement } from "react";
import { SignedInOnly } from "@/components/account/SignedInOnly";
import { Page } from "@/components/common/Page";
import { Friends } from "@/components/social/Friends";

export default function FriendsScreen(): ReactElement {
  return (
    <Page title="Friends" scrolls={false}>
      <SignedInOnly icon="account-multiple-outline" reason="See what your friends are drinking.">
        <Friends />
      </SignedInOnly>
    </Page>
  );
}
