import { useEffect, type ReactElement } from "react";
import { useSync } from "@/hooks/use-sync";
import { sendEdits } from "@/lib/edits";
import { usePhoneState } from "@/store/store";
import { SignInAgain } from "./SignInAgain";

export function AccountEffects(): ReactElement | null {
  const { user, expired, unsentChoices } = usePhoneState((state) => state.account);
  useSync();
  useEffect(() => void (unsentChoices && sendEdits()), [unsentChoices]);
  return user && expired ? <SignInAgain email={user.email} /> : null;
}
