import { createSelector } from "@reduxjs/toolkit";
import { inCellarOrder } from "@wrs/rules/cellar/entries";
import { groupBy } from "@wrs/rules/group-by";
import { NO_HOLDINGS, withEdits, type Holdings } from "@wrs/rules/sync/holdings";
import type { ListItem, ShoppingList } from "@wrs/schemas/shopping-list";
import type { PhoneState } from "./store";

export type ListWithItems = ShoppingList & { items: ListItem[] };

export const selectOwnEdits = createSelector(
  [(state: PhoneState) => state.outbox.edits, (state: PhoneState) => state.account.user?.id],
  (edits, userId) => edits.filter((edit) => edit.userId === userId),
);

export function selectHeld({ holdings, account }: PhoneState): Holdings {
  return holdings.userId === account.user?.id ? holdings.held : NO_HOLDINGS;
}

export const selectHoldings = createSelector([selectHeld, selectOwnEdits], withEdits);

function living<T extends { deleted: boolean }>(records: Record<string, T>): T[] {
  return Object.values(records).filter(({ deleted }) => !deleted);
}

export const selectEntries = createSelector([selectHoldings], ({ entries }) =>
  inCellarOrder(living(entries)),
);

export const selectEntriesWithLostNotes = createSelector([selectHoldings], ({ entries }) =>
  Object.values(entries).filter(({ lostNotes }) => lostNotes.length > 0),
);

export const selectLists = createSelector([selectHoldings], ({ lists, items }): ListWithItems[] => {
  const byList = groupBy(living(items), ({ listId }) => listId);
  return living(lists)
    .map((list) => ({ ...list, items: byList.get(list.id) ?? [] }))
    .sort((a, b) => a.name.localeCompare(b.name));
});
