import { analyseReview } from "@wrs/rules/plain-words/analyse";
import { checkPlainLanguage } from "@wrs/rules/plain-words/check";
import type { ReactNode } from "react";
import type { Entries } from "@/components/form/fields";
import { WINE_FIELD } from "@/components/form/Picker";
import type { RecordLayout } from "@/components/form/RecordDialog";
import { Button } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { PhonePreview } from "./PhonePreview";
import { PlainCheck } from "./PlainCheck";

function needsOverride({ imported, text, editorSummary }: Entries): boolean {
  const written = imported ? [editorSummary] : [text, editorSummary];
  return written.some((words) => checkPlainLanguage(String(words)).length > 0);
}

function textAdvice({ imported, text }: Entries): ReactNode {
  if (!imported) return <PlainCheck text={String(text)} />;
  return <Callout>These are the critic&apos;s own words, so they stay as imported.</Callout>;
}

function summaryAdvice(
  { text, editorSummary, score }: Entries,
  enter: (value: string) => void,
): ReactNode {
  if (editorSummary) return <PlainCheck text={String(editorSummary)} />;
  const { summary } = analyseReview(String(text), { score: Number(score) });
  return (
    <Button variant="outline" size="small" disabled={!summary} onClick={() => enter(summary ?? "")}>
      Start from the automatic summary
    </Button>
  );
}

export const REVIEW_FORM: RecordLayout = {
  aside: (entries) => <PhonePreview entries={entries} />,
  submitLabel: ({ state }) => (state === "published" ? "Publish" : "Save draft"),
  fields: [
    { name: "imported", label: "Imported", kind: "check", shownIf: () => false },
    WINE_FIELD,
    { name: "reviewer", label: "Reviewer", half: true },
    { name: "score", label: "Score (80 to 100)", kind: "number", half: true },
    {
      name: "text",
      label: "Review text",
      lines: 6,
      lockedIf: ({ imported }) => imported === true,
      advice: textAdvice,
    },
    {
      name: "editorSummary",
      label: "Summary in plain words",
      kind: "textOrNull",
      lines: 3,
      hint: "Up to three short sentences. Left blank, shoppers see the automatic one.",
      advice: summaryAdvice,
    },
    {
      name: "overrideReason",
      label: "Reason to publish anyway",
      kind: "textOrNull",
      hint: "Kept with the review. Shoppers don't see it.",
      shownIf: (entries) => entries.state === "published" && needsOverride(entries),
    },
    {
      name: "rights",
      label: "Our right to show it",
      hint: "Such as: written for us, or a licence.",
    },
    {
      name: "state",
      label: "State",
      half: true,
      options: [
        ["published", "Published"],
        ["draft", "Draft"],
      ],
    },
    { name: "publishedAt", label: "Date", kind: "day", hint: "Blank for today.", half: true },
  ],
};
