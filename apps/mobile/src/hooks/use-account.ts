import type { Account } from "@wrs/schemas/account";
import { signIn } from "@/lib/session";
import { usePhoneState } from "@/store/store";

/** Null for a guest, and while the backend refuses the session. */
export function useCurrentUser(): Account | null {
  return usePhoneState(({ account }) => (account.expired ? null : account.user));
}

/** Runs an action at once for a signed-in user, and after sign-in for a guest. */
export function useWithSignIn(): (action: () => void) => void {
  const user = useCurrentUser();
  return (action) => (user ? action() : void signIn().then((done) => done && action()));
}
