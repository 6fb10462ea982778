"use client";

import { capitalise } from "@wrs/rules/text";
import { importLogEndpoint } from "@wrs/schemas/imports";
import Link from "next/link";
import { useState, type ReactElement } from "react";
import { ConsolePage } from "@/components/ConsolePage";
import { HeldRows } from "@/components/imports/HeldRows";
import { ImportSteps } from "@/components/imports/ImportSteps";
import { LIST_POLL_MS, runPath, RunState } from "@/components/imports/RunState";
import { UploadButton, type Upload } from "@/components/imports/UploadButton";
import { PagedTable } from "@/components/table/PagedTable";
import { useTableQuery } from "@/components/table/use-table-query";
import { Detailed, Section } from "@/components/ui/card";
import { dotted, formatInstant } from "@/lib/format";

export default function ImportsPage(): ReactElement {
  const [upload, setUpload] = useState<Upload>();
  const log = useTableQuery({ endpoint: importLogEndpoint, refetchInterval: LIST_POLL_MS });
  if (upload) return <ImportSteps upload={upload} onCancel={() => setUpload(undefined)} />;
  return (
    <ConsolePage
      title="Imports"
      description="Prices, reviews, stores and stock from a file. Open an import to undo it."
      actions={<UploadButton onUploaded={setUpload} />}
    >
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
