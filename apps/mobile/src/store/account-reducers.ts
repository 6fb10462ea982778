import { accountSlice } from "./account";
import { holdingsSlice } from "./holdings";
import { listPricesSlice } from "./list-prices";
import { outboxSlice } from "./outbox";

// Slices are stored in this order, so an edit leaves the outbox only once the holdings have it.
export const accountReducers = {
  holdings: holdingsSlice.reducer,
  outbox: outboxSlice.reducer,
  account: accountSlice.reducer,
  listPrices: listPricesSlice.reducer,
};
