import { printedDigits } from "@wrs/rules/barcode/gtin";
import { describeVintage } from "@wrs/rules/catalogue/vintage";
import {
  rejectSubmissionEndpoint,
  submissionQueueEndpoint,
  type QueuedSubmission,
} from "@wrs/schemas/submission";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton } from "@/components/common/ActionButton";
import { ConfirmPrompt } from "@/components/common/ConfirmPrompt";
import { Muted } from "@/components/common/Muted";
import { Tag } from "@/components/common/Tag";
import { useEndpointAction } from "@/hooks/use-endpoint";
import { backendLink } from "@/lib/backend-link";
import { joinFacts } from "@/lib/wine-words";
import { layout } from "@/styles/layout";
import { SPACE } from "@/styles/tokens";
import { LabelPhoto } from "./LabelPhoto";

export function SubmissionFacts({ submission }: { submission: QueuedSubmission }): ReactElement {
  const { name, producer, barcode, photoUrl } = submission;
  return (
    <>
      {photoUrl && <LabelPhoto uri={backendLink(photoUrl)} />}
      <Text variant="titleMedium">{name}</Text>
      <Muted>
        {joinFacts(producer, describeVintage(submission), barcode && printedDigits(barcode))}
      </Muted>
    </>
  );
}

interface Props {
  submission: QueuedSubmission;
  onApprove: () => void;
}

export function QueuedCard({ submission, onApprove }: Props): ReactElement {
  const [rejecting, setRejecting] = useState(false);
  const reject = useEndpointAction(rejectSubmissionEndpoint, {
    refreshes: [submissionQueueEndpoint],
  });
  return (
    <View style={styles.card}>
      <SubmissionFacts submission={submission} />
      <View style={layout.wrap}>
        <ActionButton onPress={onApprove}>Approve</ActionButton>
        <ActionButton mode="outlined" loading={reject.isPending} onPress={() => setRejecting(true)}>
          Reject
        </ActionButton>
        {submission.barcodeUsedBy.length > 0 && <Tag tone="caution">Barcode in use</Tag>}
      </View>
      <ConfirmPrompt
        open={rejecting}
        title={`Reject ${submission.name}?`}
        message="It leaves the queue, and its photo is deleted."
        action="Reject submission"
        onConfirm={() => {
          setRejecting(false);
          reject.mutate({ params: { id: submission.id } });
        }}
        onClose={() => setRejecting(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.sm, padding: SPACE.lg } });
