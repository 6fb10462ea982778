import { describeMatching } from "@wrs/rules/imports/report";
import { countOf } from "@wrs/rules/text";
import {
  importIssuesCsvEndpoint,
  importIssuesEndpoint,
  type ImportRun,
  type ImportSummary,
} from "@wrs/schemas/imports";
import { Progress } from "radix-ui";
import type { ReactElement } from "react";
import { PagedTable } from "@/components/table/PagedTable";
import { Rows } from "@/components/table/Rows";
import { useTableQuery } from "@/components/table/use-table-query";
import { CountTile } from "@/components/CountTile";
import { Button } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { Card, Section } from "@/components/ui/card";
import { useChange } from "@/hooks/use-api";
import { isRunning } from "./RunState";

const TALLIES = [
  ["created", "Rows created"],
  ["updated", "Updated"],
  ["unchanged", "Unchanged"],
  ["skipped", "Skipped"],
  ["newWines", "New wines"],
  ["delisted", "Delisted"],
  ["held", "Held for a look"],
  ["rejected", "Rejected"],
] as const;

function download({ fileName, csv }: { fileName: string; csv: string }): void {
  const href = URL.createObjectURL(new Blob([csv], { type: "text/csv" }));
  Object.assign(document.createElement("a"), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

function RowIssues({ id, summary }: { id: string; summary: ImportSummary }): ReactElement {
  const levels = [
    ["rejected", countOf(summary.rejected, "rejected row")],
    ["warning", countOf(summary.warnings, "warning")],
  ] as const;
  const table = useTableQuery({
    endpoint: importIssuesEndpoint,
    params: { id },
    filters: [
      { name: "level", label: "Show", options: summary.rejected ? levels : levels.slice(1) },
    ],
  });
  const csv = useChange(importIssuesCsvEndpoint);
  return (
    <Section title={levels.map(([, count]) => count).join(" and ")}>
      <PagedTable
        table={table}
        empty="None."
        columns={[
          { header: "Line", cell: ({ line }) => `Line ${line}` },
          { header: "Reason", cell: ({ reason }) => reason },
        ]}
        tools={
          <Button
            variant="outline"
            onClick={() => csv.mutate({ params: { id } }, { onSuccess: download })}
          >
            Download CSV
          </Button>
        }
      />
    </Section>
  );
}

export function RunReport({ run }: { run: ImportRun }): ReactElement {
  const { id, state, percent, rowsRead, summary, error } = run;
  if (isRunning(run)) {
    return (
      <Card className="space-y-2 p-4">
        <p>{state === "saving" ? "Saving…" : `${countOf(rowsRead, "row")} read…`}</p>
        <Progress.Root
          aria-label="Progress"
          value={percent || null}
          className="h-2 rounded-full bg-muted"
        >
          <Progress.Indicator
            className="h-full rounded-full bg-primary transition-[width] data-[state=indeterminate]:animate-pulse data-[state=indeterminate]:bg-primary/30"
            style={{ width: `${percent || 100}%` }}
          />
        </Progress.Root>
      </Card>
    );
  }
  if (!summary) return <Callout tone="danger">{error}</Callout>;
  return (
    <>
      {error && <Callout tone="danger">{error}</Callout>}
      <Card className="grid grid-cols-2 sm:grid-cols-4">
        {TALLIES.map(([name, label]) => (
          <CountTile key={name} label={label} count={summary[name]} />
        ))}
      </Card>
      {describeMatching(summary) && <p className="text-sm">{describeMatching(summary)}</p>}
      {summary.rejected + summary.warnings > 0 && <RowIssues id={id} summary={summary} />}
      <Section title="The first changes">
        <Card>
          <Rows
            rows={summary.examples}
            empty="This file changes nothing."
            columns={[
              { header: "Name", cell: ({ name }) => name },
              { header: "Change", cell: ({ change }) => change },
              { header: "Line", numeric: true, cell: ({ line }) => line },
            ]}
          />
        </Card>
      </Section>
    </>
  );
}
