import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { SignedInOnly } from "@/components/account/SignedInOnly";
import { CellarList } from "@/components/cellar/CellarList";
import { IconAction } from "@/components/common/IconAction";
import { Page } from "@/components/common/Page";

export default function CellarTab(): ReactElement {
  const { navigate } = useRouter();
  const add = <IconAction icon="plus" label="Add a bottle" onPress={() => navigate("/scan")} />;
  return (
    <Page root scrolls={false} title="My Cellar" actions={add}>
      <SignedInOnly
        icon="bottle-wine-outline"
        reason="Keep track of your bottles, with your own notes and photos. It works offline too."
      >
        <CellarList />
      </SignedInOnly>
    </Page>
  );
}
