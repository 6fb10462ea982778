"use client";

import { capitalise } from "@wrs/rules/text";
import { importLogEndpoint } from "@wrs/schemas/imports";
import Link from "next/link";
import { useState, type ReactElement } from "react";
import { ConsolePage } from "@/components/ConsolePage";
import { HeldRows } from "@/components/imports/HeldRows";
import { DiscardDraftButton, ImportSteps } from "@/components/imports/ImportSteps";
import { LIST_POLL_MS, runPath, RunState } from "@/components/imports/RunState";
import { UploadButton, type Upload } from "@/components/imports/UploadButton";
import { draftFor, useImportDraft } from "@/components/imports/use-import-draft";
import { PagedTable } from "@/components/table/PagedTable";
import { useTableQuery } from "@/components/table/use-table-query";
import { Button } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { Detailed, Section } from "@/components/ui/card";
import { dotted, formatInstant } from "@/lib/format";

export default function ImportsPage(): ReactElement {
  const [draft, setDraft] = useImportDraft();
  const [mapping, setMapping] = useState(false);
  const log = useTableQuery({ endpoint: importLogEndpoint, refetchInterval: LIST_POLL_MS });
  if (draft && mapping) return <ImportSteps draft={draft} onChange={setDraft} />;

  function begin(upload: Upload): void {
    setDraft(draftFor(upload, draft));
    setMapping(true);
  }
  return (
    <ConsolePage
      title="Imports"
      description="Prices, reviews, stores and stock from a file. Open an import to undo it."
      actions={<UploadButton onUploaded={begin} />}
    >
      {draft && (
        <Callout>
          <p>You began to import {draft.upload.fileName}. Your columns and filters are kept.</p>
          <div className="flex gap-2">
            <Button onClick={() => setMapping(true)}>Continue</Button>
            <DiscardDraftButton onDiscard={() => setDraft(null)} />
          </div>
        </Callout>
      )}
      <HeldRows reason="price_jump" />
      <Section title="Log">
        <PagedTable
          table={log}
          empty="Nothing has been imported yet."
          columns={[
            {
              header: "File",
              cell: (run) => (
                <Detailed detail={dotted(capitalise(run.kind), run.retailer)}>
                  <Link href={runPath(run)} className="link">
                    {run.fileName}
                  </Link>
                </Detailed>
              ),
            },
            {
              header: "Started",
              cell: ({ startedAt, origin }) => (
                <Detailed detail={`By ${origin}`}>{formatInstant(startedAt)}</Detailed>
              ),
            },
            { header: "Result", cell: (run) => <RunState run={run} /> },
          ]}
        />
      </Section>
    </ConsolePage>
  );
}
