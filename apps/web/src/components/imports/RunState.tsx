import type { ImportRun } from "@wrs/schemas/imports";
import type { ReactElement } from "react";
import { Badge, type Tone } from "@/components/ui/badge";
import { Detailed } from "@/components/ui/card";
import { dotted } from "@/lib/format";

const STATES: Record<ImportRun["state"], [label: string, tone: Tone]> = {
  reading: ["Reading", "caution"],
  saving: ["Saving", "caution"],
  done: ["Done", "good"],
  failed: ["Failed", "danger"],
  undone: ["Undone", "plain"],
};

const HELD = ["Held", "caution"] as const;

export const LIST_POLL_MS = 3000;

export function isRunning({ state }: ImportRun): boolean {
  return state === "reading" || state === "saving";
}

export function runPath({ id }: ImportRun): string {
  return `/imports/run?id=${id}`;
}

export function RunState({
  run: { state, error, summary, needsConfirmation },
}: {
  run: ImportRun;
}): ReactElement {
  const [label, tone] = needsConfirmation ? HELD : STATES[state];
  const counts = (
    ["created", "updated", "unchanged", "delisted", "held", "upcoming", "rejected"] as const
  ).map((name) => summary?.[name] && `${summary[name].toLocaleString("en-CA")} ${name}`);
  return (
    <Detailed detail={error ?? dotted(...counts)}>
      <Badge tone={tone}>{label}</Badge>
    </Detailed>
  );
}
