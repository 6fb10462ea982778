import { useState, type ReactElement } from "react";
import { Muted } from "@/components/common/Muted";
import { Sheet } from "@/components/common/Sheet";
import { SignInButton } from "./SignInButton";

/** Opens over the current screen, which keeps whatever was typed. */
export function SignInAgain({ email }: { email: string }): ReactElement {
  const [open, setOpen] = useState(true);
  return (
    <Sheet title="Sign in again" open={open} onClose={() => setOpen(false)}>
      <Muted variant="bodyLarge">
        Your changes are safe on this device. They are sent once you sign in as {email}.
      </Muted>
      <SignInButton />
    </Sheet>
  );
}
