import { accountSlice } from "./account";

export const accountReducers = { account: accountSlice.reducer };
