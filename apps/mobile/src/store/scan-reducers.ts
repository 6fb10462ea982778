import { recentScansSlice } from "./recent-scans";
import { submissionDraftsSlice } from "./submission-drafts";

export const scanReducers = {
  recentScans: recentScansSlice.reducer,
  submissionDrafts: submissionDraftsSlice.reducer,
};
