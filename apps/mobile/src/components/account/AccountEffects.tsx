import { useQuery } from "@tanstack/react-query";
import { useEffect, useState, type ReactElement } from "react";
import { Muted } from "@/components/common/Muted";
import { Sheet } from "@/components/common/Sheet";
import { useSync } from "@/hooks/use-sync";
import { sendEdits } from "@/lib/edits";
import { hearOfDeletions } from "@/lib/session";
import { usePhoneState } from "@/store/store";
import { SignInAgain } from "./SignInAgain";

export function AccountEffects(): ReactElement {
  const { user, expired, unsentChoices } = usePhoneState((state) => state.account);
  useSync();
  useEffect(() => void (unsentChoices && sendEdits()), [unsentChoices]);

  // Kept as state, since a user's leaving empties every query.
  const [deleted, setDeleted] = useState(false);
  const { isFetched } = useQuery({
    queryKey: ["deletions", expired],
    async queryFn() {
      if (await hearOfDeletions()) setDeleted(true);
      return null;
    },
    staleTime: 0,
    gcTime: 0,
  });
  if (user && expired && isFetched) return <SignInAgain email={user.email} />;
  return (
    <Sheet title="Your data was deleted" open={deleted} onClose={() => setDeleted(false)}>
      <Muted variant="bodyLarge">
        “Delete my data” was chosen for your account, so your cellar and lists are gone from this
        device too.
      </Muted>
    </Sheet>
  );
}
