import { createSelector } from "@reduxjs/toolkit";
import { dropPhotoFile, keepPhotoFile } from "@/platform/photo-files";
import { store, watchState, type PhoneState } from "@/store/store";
import { draftEdited } from "@/store/submission-drafts";
import { newId } from "./ids";
import { showProblem } from "./toasts";

export const LABEL_PHOTO_EDGE = 1024;

const selectKeptPhotoIds = createSelector(
  [(state: PhoneState) => state.outbox.edits, (state: PhoneState) => state.submissionDrafts],
  (edits, drafts) => [
    ...edits.flatMap(({ kind, id }) => (kind === "photo" ? id : [])),
    ...Object.values(drafts).flatMap(({ photoId }) => photoId ?? []),
  ],
);

// A file lasts as long as a queued edit or a draft names it.
watchState(selectKeptPhotoIds, (named, before) => {
  for (const id of before) if (!named.includes(id)) void dropPhotoFile(id);
});

/** Copies a picked photo to where it outlasts a restart. Null after telling the user that it can't. */
export async function keepPhoto(uri: string): Promise<string | null> {
  const id = newId();
  try {
    await keepPhotoFile(id, uri);
    return id;
  } catch {
    showProblem("There is no room for that photo on this device.");
    return null;
  }
}

export async function attachDraftPhoto(key: string, uri: string): Promise<void> {
  const photoId = await keepPhoto(uri);
  if (photoId) store.dispatch(draftEdited({ key, photoId }));
}
