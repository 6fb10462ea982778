import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";
import { SignedInOnly } from "@/components/account/SignedInOnly";
import { SyncedList } from "@/components/account/SyncedList";
import { ActionButton } from "@/components/common/ActionButton";
import { Notice } from "@/components/common/Notice";
import { Page } from "@/components/common/Page";
import { Sheet } from "@/components/common/Sheet";
import { ListNameForm } from "@/components/lists/ListNameForm";
import { ListRow } from "@/components/lists/ListRow";
import { startList } from "@/lib/edits";
import { selectLists } from "@/store/holdings-selectors";
import { usePhoneState } from "@/store/store";

export default function ShoppingLists(): ReactElement {
  const { push } = useRouter();
  const lists = usePhoneState(selectLists);
  const [naming, setNaming] = useState(false);
  const newList = (
    <ActionButton icon="plus" onPress={() => setNaming(true)}>
      New list
    </ActionButton>
  );
  return (
    <Page scrolls={false} title="Shopping lists">
      <SignedInOnly icon="cart-outline" reason="Plan what to buy, and find the store that has it.">
        <SyncedList
          rows={lists}
          keyOf={({ id }) => id}
          renderRow={(list) => <ListRow list={list} onPress={() => push(`/lists/${list.id}`)} />}
          header={lists.length > 0 && newList}
          empty={
            <Notice
              icon="cart-outline"
              title="No lists yet"
              message="Plan what to buy, and find the store that has it."
            >
              {newList}
            </Notice>
          }
        />
      </SignedInOnly>
      <Sheet title="New list" open={naming} onClose={() => setNaming(false)}>
        <ListNameForm
          action="Create list"
          onSubmit={(name) => {
            startList(name);
            setNaming(false);
          }}
        />
      </Sheet>
    </Page>
  );
}
