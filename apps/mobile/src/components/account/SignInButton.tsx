import type { ReactElement } from "react";
import { ActionButton } from "@/components/common/ActionButton";
import { signIn } from "@/lib/session";

export function SignInButton(): ReactElement {
  return <ActionButton onPress={() => void signIn()}>Sign in</ActionButton>;
}
