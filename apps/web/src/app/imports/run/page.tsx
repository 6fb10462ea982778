"use client";

import { capitalise } from "@wrs/rules/text";
import { undoImportEndpoint } from "@wrs/schemas/imports";
import { useQueryState } from "nuqs";
import type { ReactElement } from "react";
import { Answered } from "@/components/Answered";
import { ConfirmButton } from "@/components/Confirm";
import { ConsolePage } from "@/components/ConsolePage";
import { RunReport } from "@/components/imports/RunReport";
import { useRun } from "@/components/imports/use-run";
import { Callout } from "@/components/ui/callout";
import { useChange } from "@/hooks/use-api";
import { dotted, formatInstant } from "@/lib/format";

export default function ImportRunPage(): ReactElement {
  const [id] = useQueryState("id", { defaultValue: "" });
  const undo = useChange(undoImportEndpoint);
  const undoButton = (
    <ConfirmButton
      variant="outline"
      size="regular"
      disabled={undo.isPending}
      question="Undo this import?"
      consequence="What it changed goes back to how it was before."
      answer="Undo import"
      onConfirm={() => undo.mutate({ params: { id } })}
    />
  );
  return (
    <Answered query={useRun(id)}>
      {(run) => (
        <ConsolePage
          title={run.fileName}
          description={dotted(capitalise(run.kind), run.retailer, formatInstant(run.startedAt))}
          actions={run.canUndo && undoButton}
        >
          {run.state === "done" && !run.dryRun && (
            <Callout tone="good">The import is done.</Callout>
          )}
          {run.state === "undone" && <Callout>This import was undone.</Callout>}
          <RunReport run={run} />
        </ConsolePage>
      )}
    </Answered>
  );
}
