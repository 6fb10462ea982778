import { isRetryable } from "@wrs/api-client/outcome";
import {
  ownSubmissionsEndpoint,
  submitWineEndpoint,
  type Submission,
} from "@wrs/schemas/submission";
import { useEffect, useRef, useState } from "react";
import { callApi } from "@/lib/api";
import { showProblem } from "@/lib/toasts";
import { keptPhotoUri } from "@/platform/photo-files";
import { photoForm } from "@/platform/photo-form";
import { store } from "@/store/store";
import { draftDropped, draftEdited } from "@/store/submission-drafts";
import { useCurrentUser, useWithSignIn } from "./use-account";
import { refreshEndpoints } from "./use-endpoint";

interface Sender {
  sending: boolean;
  send: (typed: Record<string, string>) => void;
}

/** A retry, or a new sign-in, calls `submitAgain`, so that what goes is what is on screen by then. */
export function useSendSubmission(
  draftKey: string,
  submitAgain: () => void,
  onSent: (submission: Submission) => void,
): Sender {
  const withSignIn = useWithSignIn();
  const signedIn = useCurrentUser() !== null;
  const [sending, setSending] = useState(false);
  const awaitsSignIn = useRef(false);
  useEffect(() => {
    if (!signedIn || !awaitsSignIn.current) return;
    awaitsSignIn.current = false;
    submitAgain();
  }, [signedIn, submitAgain]);

  async function upload(typed: Record<string, string>): Promise<void> {
    awaitsSignIn.current = false;
    setSending(true);
    // The draft keeps the id, so that a try after a restart corrects this one.
    store.dispatch(draftEdited({ key: draftKey, ...typed }));
    const photoId = store.getState().submissionDrafts[draftKey]?.photoId;
    const form = await photoForm(photoId ? await keptPhotoUri(photoId) : null, typed);
    const outcome = await callApi(submitWineEndpoint, { form });
    if (outcome.ok) {
      onSent(outcome.data);
      store.dispatch(draftDropped(draftKey));
      return refreshEndpoints([ownSubmissionsEndpoint]);
    }
    if (outcome.error.code === "unauthenticated") awaitsSignIn.current = true;
    else showProblem(outcome.error.message, isRetryable(outcome.error) ? submitAgain : undefined);
  }

  return {
    sending,
    send: (typed) => withSignIn(() => void upload(typed).finally(() => setSending(false))),
  };
}
