import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { SignedInOnly } from "@/components/account/SignedInOnly";
import { Notice } from "@/components/common/Notice";
import { Page } from "@/components/common/Page";
import { ListActions } from "@/components/lists/ListActions";
import { ListWines } from "@/components/lists/ListWines";
import { selectLists } from "@/store/holdings-selectors";
import { usePhoneState } from "@/store/store";

export default function ListDetail(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const list = usePhoneState(selectLists).find((held) => held.id === id);
  return (
    <Page
      scrolls={false}
      title={list?.name ?? "Shopping list"}
      actions={list && <ListActions list={list} />}
    >
      <SignedInOnly>
        {list ? <ListWines list={list} /> : <Notice icon="cart-off" title="That list is gone" />}
      </SignedInOnly>
    </Page>
  );
}
