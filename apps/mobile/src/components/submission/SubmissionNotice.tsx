import { describeVintage } from "@wrs/rules/catalogue/vintage";
import type { Submission } from "@wrs/schemas/submission";
import { useRouter } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { ActionButton } from "@/components/common/ActionButton";
import { Notice } from "@/components/common/Notice";
import { joinFacts } from "@/lib/wine-words";

const STATES = {
  pending: {
    icon: "clock-outline",
    title: "Waiting for an editor",
    news: "Your submission is pending. Once an editor approves it, everyone can scan this bottle.",
  },
  approved: {
    icon: "check-circle-outline",
    title: "Approved",
    news: "An editor approved your submission.",
  },
  rejected: {
    icon: "alert-circle-outline",
    title: "Rejected",
    news: "An editor couldn't use your submission. A clear photo of the label helps.",
  },
} as const;

interface Props {
  submission: Submission;
  justSent?: boolean;
  children?: ReactNode;
}

/** Where a submission stands, with what was stored. */
export function SubmissionNotice({ submission, justSent, children }: Props): ReactElement {
  const router = useRouter();
  const { state, name, wineId } = submission;
  const { news, ...look } = STATES[state];
  const thanks =
    justSent &&
    state === "pending" &&
    ({ icon: "check-circle-outline", title: "Thank you" } as const);
  return (
    <Notice
      {...(thanks || look)}
      message={`${joinFacts(name, describeVintage(submission))}\n${news}`}
    >
      {state === "approved" && wineId && (
        <ActionButton mode="outlined" onPress={() => router.push(`/wines/${wineId}`)}>
          Open the wine
        </ActionButton>
      )}
      {children}
    </Notice>
  );
}
