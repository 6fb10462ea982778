"use client";

import { capitalise } from "@wrs/rules/text";
import { undoImportEndpoint, type ImportRun } from "@wrs/schemas/imports";
import { useQueryState } from "nuqs";
import type { ReactElement } from "react";
import { Answered } from "@/components/Answered";
import { ConfirmButton } from "@/components/Confirm";
import { ConsolePage } from "@/components/ConsolePage";
import { RunReport } from "@/components/imports/RunReport";
import { useRun } from "@/components/imports/use-run";
import { Callout } from "@/components/ui/callout";
import { Card, Section } from "@/components/ui/card";
import { useChange } from "@/hooks/use-api";
import { dotted, formatInstant } from "@/lib/format";

export default function ImportRunPage(): ReactElement {
  const [id] = useQueryState("id", { defaultValue: "" });
  const undo = useChange(undoImportEndpoint);
  const undoButton = ({ fileName, kind, retailer, startedAt }: ImportRun): ReactElement => (
    <ConfirmButton
      variant="outline"
      size="regular"
      disabled={undo.isPending}
      question={`Undo ${fileName}?`}
      consequence={`What this import of ${retailer ? `${retailer} ` : ""}${kind} changed on ${formatInstant(startedAt)} goes back to how it was. What editors have set since stays.`}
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
          actions={run.canUndo && undoButton(run)}
        >
          {run.state === "done" && !run.dryRun && (
            <Callout tone="good">The import is done.</Callout>
          )}
          {run.state === "undone" && <Callout>This import was undone.</Callout>}
          {Boolean(run.summary?.kept?.length) && (
            <Section title="What was kept">
              <Card className="p-4">
                <ul className="list-disc space-y-1 pl-5">
                  {run.summary!.kept!.map((kept) => (
                    <li key={kept}>{kept}</li>
                  ))}
                </ul>
              </Card>
            </Section>
          )}
          <RunReport run={run} />
        </ConsolePage>
      )}
    </Answered>
  );
}
