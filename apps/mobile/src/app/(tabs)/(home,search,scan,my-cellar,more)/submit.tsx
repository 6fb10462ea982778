import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { Notice } from "@/components/common/Notice";
import { Page } from "@/components/common/Page";
import { BackToScanner } from "@/components/scanner/BackToScanner";
import { SubmissionForm, type MissedScan } from "@/components/submission/SubmissionForm";

export default function SubmitWine(): ReactElement {
  const { gtin, title, brand } = useLocalSearchParams<MissedScan>();
  const [sent, setSent] = useState(false);
  return (
    <Page title="Submit Wine">
      {sent ? (
        <Notice
          icon="check-circle-outline"
          title="Thank you"
          message="Your submission is pending. Once an editor approves it, everyone can scan this bottle."
        >
          <BackToScanner>Scan another bottle</BackToScanner>
        </Notice>
      ) : (
        <SubmissionForm
          key={gtin}
          gtin={gtin}
          title={title}
          brand={brand}
          onSent={() => setSent(true)}
        />
      )}
    </Page>
  );
}
