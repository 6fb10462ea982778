import { useState, type ReactElement } from "react";
import { ActionButton } from "@/components/common/ActionButton";
import { ConfirmPrompt } from "@/components/common/ConfirmPrompt";
import { useGoBack } from "@/hooks/use-go-back";
import { usePhoneDispatch } from "@/store/store";
import { draftDropped } from "@/store/submission-drafts";

export function DiscardDraft({ draftKey }: { draftKey: string }): ReactElement {
  const dispatch = usePhoneDispatch();
  const goBack = useGoBack("/scan");
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ActionButton mode="text" icon="delete-outline" onPress={() => setAsking(true)}>
        Discard this draft
      </ActionButton>
      <ConfirmPrompt
        open={asking}
        title="Discard this draft?"
        message="What you typed and its photo are deleted."
        action="Discard"
        onConfirm={() => {
          dispatch(draftDropped(draftKey));
          goBack();
        }}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
