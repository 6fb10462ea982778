import { ownSubmissionsEndpoint, type Submission } from "@wrs/schemas/submission";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { ActionButton } from "@/components/common/ActionButton";
import { Page } from "@/components/common/Page";
import { BackToScanner } from "@/components/scanner/BackToScanner";
import { SubmissionForm, type MissedScan } from "@/components/submission/SubmissionForm";
import { SubmissionNotice } from "@/components/submission/SubmissionNotice";
import { Suggestions } from "@/components/submission/Suggestions";
import { useCurrentUser } from "@/hooks/use-account";
import { useEndpoint } from "@/hooks/use-endpoint";
import { usePhoneState } from "@/store/store";

export default function SubmitWine(): ReactElement {
  const {
    gtin,
    title,
    brand,
    draft = gtin ?? "",
  } = useLocalSearchParams<MissedScan & { draft?: string }>();
  const [sent, setSent] = useState<Submission>();
  const [again, setAgain] = useState(false);
  const unsent = usePhoneState((state) => draft in state.submissionDrafts);
  const own = useEndpoint(
    ownSubmissionsEndpoint,
    {},
    { enabled: useCurrentUser() !== null && !!gtin, staleTime: 0 },
  );
  const earlier = own.data?.items.find(({ barcode }) => barcode === gtin);
  const scanAnother = <BackToScanner>Scan another bottle</BackToScanner>;

  if (sent)
    return (
      <Page title="Submit Wine">
        <SubmissionNotice submission={sent} justSent>
          {scanAnother}
        </SubmissionNotice>
      </Page>
    );
  const answered = earlier && !unsent && !again;
  return (
    <Page title="Submit Wine">
      {answered && (
        <SubmissionNotice submission={earlier}>
          {scanAnother}
          {earlier.state !== "pending" && (
            <ActionButton mode="text" onPress={() => setAgain(true)}>
              Submit it again
            </ActionButton>
          )}
        </SubmissionNotice>
      )}
      {gtin && <Suggestions gtin={gtin} />}
      {!answered && (
        <SubmissionForm key={draft} draftKey={draft} {...{ gtin, title, brand }} onSent={setSent} />
      )}
    </Page>
  );
}
