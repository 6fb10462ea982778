import { createAction, createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Account, AccountChoices } from "@wrs/schemas/account";
import { provinceChosen } from "./preferences";

interface AccountState {
  user: Account | null;
  /** The backend refused the session. The user's data stays until they sign in again. */
  expired: boolean;
  unsentChoices: Partial<AccountChoices> | null;
}

const initialState: AccountState = { user: null, expired: false, unsentChoices: null };

/** A restore lost a user whole, and they signed up again. What the phone holds passes to the new user. */
export const userRemade = createAction<{ from: string; to: string }>("userRemade");

function choose(state: AccountState, choices: Partial<AccountChoices>): void {
  if (!state.user) return;
  Object.assign(state.user, choices);
  state.unsentChoices = { ...state.unsentChoices, ...choices };
}

export const accountSlice = createSlice({
  name: "account",
  initialState,
  reducers: {
    signedIn: (state, { payload: user }: PayloadAction<Account>) => ({
      user,
      expired: false,
      unsentChoices: state.unsentChoices,
    }),
    signedOut: () => initialState,
    sessionRefused: (state) => ({ ...state, expired: state.user !== null }),
    choicesMade: (state, { payload }: PayloadAction<Partial<AccountChoices>>) =>
      choose(state, payload),
    accountSynced: (state, { payload: user }: PayloadAction<Account>) => ({
      ...state,
      user,
      unsentChoices: null,
    }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(userRemade, ({ user }, { payload }) => {
        if (user) user.id = payload.to;
      })
      .addCase(provinceChosen, (state, { payload: province }) => {
        if (province !== state.user?.province) choose(state, { province });
      }),
});

export const { signedIn, signedOut, sessionRefused, choicesMade, accountSynced } =
  accountSlice.actions;
