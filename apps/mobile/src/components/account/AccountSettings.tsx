import { countOf } from "@wrs/rules/text";
import { deleteMeEndpoint, type Account } from "@wrs/schemas/account";
import { useState, type ReactElement } from "react";
import { ConfirmPrompt } from "@/components/common/ConfirmPrompt";
import { LinkRow } from "@/components/common/LinkRow";
import { Section } from "@/components/common/Section";
import { useEndpointAction } from "@/hooks/use-endpoint";
import { forgetDeletedUser, signOut } from "@/lib/session";
import { showDone } from "@/lib/toasts";
import { selectOwnEdits } from "@/store/holdings-selectors";
import { usePhoneState } from "@/store/store";

export function AccountSettings({ user }: { user: Account }): ReactElement {
  const edits = usePhoneState(selectOwnEdits);
  const [asking, setAsking] = useState<"sign-out" | "deletion">();
  const deletion = useEndpointAction(deleteMeEndpoint, {
    onDone() {
      forgetDeletedUser(user.id);
      showDone("Your data is deleted.");
    },
  });
  const close = (): void => setAsking(undefined);
  return (
    <>
      <Section title={`Signed in as @${user.handle}`} flush>
        <LinkRow
          icon="logout"
          title="Sign out"
          onPress={() => (edits.length > 0 ? setAsking("sign-out") : signOut())}
        />
        <LinkRow
          icon="delete-outline"
          title="Delete my data"
          onPress={() => setAsking("deletion")}
        />
      </Section>
      <ConfirmPrompt
        open={asking === "sign-out"}
        title="Sign out before syncing?"
        message={`${countOf(edits.length, "change")} will wait on this device until you sign in here as ${user.email}.`}
        action="Sign out anyway"
        onConfirm={signOut}
        onClose={close}
      />
      <ConfirmPrompt
        open={asking === "deletion"}
        title="Delete all your data?"
        message="This removes your cellar, photos, lists, likes, alerts, follows and submissions, and signs you out everywhere. It can't be undone."
        action="Delete everything"
        busy={deletion.isPending}
        onConfirm={() => deletion.mutate({}, { onError: close })}
        onClose={close}
      />
    </>
  );
}
