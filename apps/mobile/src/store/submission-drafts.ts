import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

interface SubmissionDraft {
  /** Sent with it, so that a retry can't submit it twice. */
  id: string;
  name: string;
  producer: string;
  vintage: string;
  barcode: string;
  /** A file from `keepPhoto`. */
  photoId: string;
  /** The listed wine that it belongs to, or empty. */
  wineId: string;
}

/** By the barcode that opened the form, or an id for a label, so that scanning another bottle overwrites nothing. */
type Drafts = Record<string, Partial<SubmissionDraft>>;

export const submissionDraftsSlice = createSlice({
  name: "submissionDrafts",
  initialState: {} as Drafts,
  reducers: {
    draftEdited(drafts, { payload }: PayloadAction<{ key: string } & Partial<SubmissionDraft>>) {
      const { key, ...changes } = payload;
      drafts[key] = { ...drafts[key], ...changes };
    },
    draftDropped: (drafts, { payload: key }: PayloadAction<string>) => void delete drafts[key],
  },
});

export const { draftEdited, draftDropped } = submissionDraftsSlice.actions;
