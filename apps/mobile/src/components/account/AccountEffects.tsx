import { useEffect, useRef, type ReactElement } from "react";
import { useSync } from "@/hooks/use-sync";
import { sendEdits } from "@/lib/edits";
import { dropPhotoFile } from "@/platform/photo-files";
import { usePhoneState } from "@/store/store";
import { SignInAgain } from "./SignInAgain";

/** A photo's file goes when its edit leaves the outbox, sent or discarded. */
function useDroppedPhotoFiles(): void {
  const edits = usePhoneState((state) => state.outbox.edits);
  const before = useRef(edits);
  useEffect(() => {
    for (const { kind, id } of before.current)
      if (kind === "photo" && !edits.some((edit) => edit.id === id)) void dropPhotoFile(id);
    before.current = edits;
  }, [edits]);
}

export function AccountEffects(): ReactElement | null {
  const { user, expired, unsentChoices } = usePhoneState((state) => state.account);
  useSync();
  useDroppedPhotoFiles();
  useEffect(() => void (unsentChoices && sendEdits()), [unsentChoices]);
  return user && expired ? <SignInAgain email={user.email} /> : null;
}
