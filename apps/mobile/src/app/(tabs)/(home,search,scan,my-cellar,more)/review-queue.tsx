import { submissionQueueEndpoint, type QueuedSubmission } from "@wrs/schemas/submission";
import { usePreventRemove } from "expo-router/react-navigation";
import { useState, type ReactElement } from "react";
import { SignedInOnly } from "@/components/account/SignedInOnly";
import { Notice } from "@/components/common/Notice";
import { Page } from "@/components/common/Page";
import { PagedList } from "@/components/common/PagedList";
import { ApprovalForm } from "@/components/submission/ApprovalForm";
import { QueuedCard, SubmissionFacts } from "@/components/submission/QueuedCard";
import { useCurrentUser } from "@/hooks/use-account";
import { usePagedEndpoint } from "@/hooks/use-endpoint";

export default function ReviewQueue(): ReactElement {
  const [approving, setApproving] = useState<QueuedSubmission | null>(null);
  const queue = usePagedEndpoint(
    submissionQueueEndpoint,
    { query: {} },
    { enabled: useCurrentUser() !== null },
  );
  const backToQueue = (): void => setApproving(null);
  // Any way back closes the form, and only then the queue.
  usePreventRemove(approving !== null, backToQueue);
  return (
    <Page
      title="Review Queue"
      scrolls={approving !== null}
      onBack={approving ? backToQueue : undefined}
    >
      <SignedInOnly reason="Editors approve the wines that shoppers submit.">
        {approving ? (
          <>
            <SubmissionFacts submission={approving} />
            <ApprovalForm submission={approving} onDone={backToQueue} />
          </>
        ) : (
          <PagedList
            query={queue}
            empty={
              <Notice
                icon="check-all"
                title="Nothing to review"
                message="New submissions appear here."
              />
            }
          >
            {(submission) => (
              <QueuedCard submission={submission} onApprove={() => setApproving(submission)} />
            )}
          </PagedList>
        )}
      </SignedInOnly>
    </Page>
  );
}
