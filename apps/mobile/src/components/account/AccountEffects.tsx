import type { ReactElement } from "react";
import { usePhoneState } from "@/store/store";
import { SignInAgain } from "./SignInAgain";

export function AccountEffects(): ReactElement | null {
  const { user, expired } = usePhoneState((state) => state.account);
  return user && expired ? <SignInAgain email={user.email} /> : null;
}
