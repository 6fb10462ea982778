import type { ReactElement } from "react";
import { SignedInOnly } from "@/components/account/SignedInOnly";
import { Page } from "@/components/common/Page";
import { LikedWines } from "@/components/social/LikedWines";

export default function LikedWinesScreen(): ReactElement {
  return (
    <Page title="Liked wines" scrolls={false}>
      <SignedInOnly icon="heart-outline" reason="Keep the wines you like, with today's sales.">
        <LikedWines />
      </SignedInOnly>
    </Page>
  );
}
