import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { QueuedEdit } from "@wrs/rules/sync/holdings";
import { newId } from "@/lib/ids";
import { signedIn, userRemade } from "./account";
import { changesRead } from "./holdings";

export type OwnedEdit = QueuedEdit & { userId: string; email: string };

interface Outbox {
  device: string;
  /** Oldest first. They outlast a sign-out, and only ever go to their own user. */
  edits: OwnedEdit[];
}

function drop(outbox: Outbox, goes: (edit: OwnedEdit) => boolean): void {
  if (outbox.edits.some(goes)) outbox.edits = outbox.edits.filter((edit) => !goes(edit));
}

export const outboxSlice = createSlice({
  name: "outbox",
  initialState: (): Outbox => ({ device: newId(), edits: [] }),
  reducers: {
    editQueued: (outbox, { payload }: PayloadAction<OwnedEdit>) => void outbox.edits.push(payload),
    editsOfferedAgain(outbox, { payload }: PayloadAction<OwnedEdit[]>) {
      outbox.edits = [...payload, ...outbox.edits];
    },
    editMarked(outbox, { payload }: PayloadAction<Pick<QueuedEdit, "id" | "sent" | "refusal">>) {
      Object.assign(outbox.edits.find(({ id }) => id === payload.id) ?? {}, payload);
    },
    editsDiscarded: (outbox, { payload }: PayloadAction<string[]>) =>
      drop(outbox, ({ id }) => payload.includes(id)),
  },
  extraReducers: (builder) =>
    builder
      .addCase(changesRead, (outbox, { payload }) =>
        drop(outbox, ({ id }) => payload.settled.includes(id)),
      )
      .addCase(userRemade, ({ edits }, { payload: { from, to } }) => {
        for (const edit of edits) if (edit.userId === from) edit.userId = to;
      })
      // Otherwise the same login with a new user means that the old user's data was deleted.
      .addCase(signedIn, (outbox, { payload: user }) =>
        drop(outbox, ({ userId, email }) => email === user.email && userId !== user.id),
      ),
});

export const { editQueued, editsOfferedAgain, editMarked, editsDiscarded } = outboxSlice.actions;
