import { dropPhotoFile, keepPhotoFile } from "@/platform/photo-files";
import { store } from "@/store/store";
import { draftEdited } from "@/store/submission-drafts";
import { newId } from "./ids";

export const LABEL_PHOTO_EDGE = 1024;

/** Gives a submission's draft a photo that outlasts a restart, and returns its id. */
export async function attachDraftPhoto(key: string, uri: string): Promise<string> {
  const replaced = store.getState().submissionDrafts[key]?.photoId;
  const photoId = newId();
  await keepPhotoFile(photoId, uri);
  store.dispatch(draftEdited({ key, photoId }));
  if (replaced) await dropPhotoFile(replaced);
  return photoId;
}
