import { LIST_IS_FULL, MAX_ITEM_QUANTITY, MAX_LIST_WINES } from "@wrs/schemas/shopping-list";
import { keptWineSchema } from "@wrs/schemas/synced";
import type { Wine } from "@wrs/schemas/wine";
import type { ReactElement } from "react";
import { SignedInSheet } from "@/components/account/SignedInSheet";
import { Section } from "@/components/common/Section";
import { useProvince } from "@/hooks/use-province";
import { saveChange, startList } from "@/lib/edits";
import { showDone, showProblem } from "@/lib/toasts";
import { selectLists, type ListWithItems } from "@/store/holdings-selectors";
import { pricesSeen } from "@/store/list-prices";
import { usePhoneDispatch, usePhoneState } from "@/store/store";
import { ListNameForm } from "./ListNameForm";
import { ListRow } from "./ListRow";

function ListChooser({ wine, onDone }: { wine: Wine; onDone: () => void }): ReactElement {
  const dispatch = usePhoneDispatch();
  const province = useProvince();
  const lists = usePhoneState(selectLists);

  function addTo({ id, name, items }: Pick<ListWithItems, "id" | "name" | "items">): void {
    onDone();
    const held = items.find((item) => item.wine.id === wine.id);
    if (!held && items.length >= MAX_LIST_WINES) return showProblem(LIST_IS_FULL);
    const steppedFrom = held?.quantity ?? 0;
    const quantity = Math.min(steppedFrom + 1, MAX_ITEM_QUANTITY);
    const kept = keptWineSchema.parse({ ...wine, score: wine.review?.score ?? null });
    // Offline, the wine may be a copy that was priced in another province.
    if (wine.price?.province === province)
      dispatch(pricesSeen({ province, pricing: { [wine.id]: { price: wine.price } } }));
    showDone(held ? `“${name}” now has ${quantity} of these.` : `Added to “${name}”.`);
    void saveChange(
      { kind: "item", listId: id, body: { quantity, steppedFrom, wine: kept } },
      held,
    );
  }

  return (
    <>
      {lists.length > 0 && (
        <Section flush>
          {lists.map((list) => (
            <ListRow key={list.id} list={list} onPress={() => addTo(list)} />
          ))}
        </Section>
      )}
      <ListNameForm
        action="Add to a new list"
        onSubmit={(name) => addTo({ id: startList(name), name, items: [] })}
      />
    </>
  );
}

export function AddToList({ wine }: { wine: Wine }): ReactElement {
  return (
    <SignedInSheet title="Add to list" icon="cart-plus" mode="outlined">
      {(close) => <ListChooser wine={wine} onDone={close} />}
    </SignedInSheet>
  );
}
