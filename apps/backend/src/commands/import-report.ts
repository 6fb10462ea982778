import { describeMatching } from "@wrs/rules/imports/report";
import { countOf } from "@wrs/rules/text";
import type { ImportIssue, ImportSummary } from "@wrs/schemas/imports";
import type { Progress } from "@/imports/pipeline";
import type { ImportTally } from "@/imports/tally";

const ISSUES_SHOWN = 20;
const QUIET_ROWS = 50_000;

export function showProgress({ state, rowsRead, percent }: Progress): void {
  if (state === "reading")
    console.error(`Reading: ${countOf(rowsRead, "row")}${percent ? `, ${percent}%` : ""}`);
  else if (rowsRead > QUIET_ROWS) console.error(`Saving ${countOf(rowsRead, "row")}`);
}

export function describeCounts(summary: ImportSummary): string {
  const always = ["created", "updated", "unchanged", "skipped", "rejected"] as const;
  const counts = [
    ...always,
    ...(["delisted", "held", "upcoming"] as const).filter((name) => summary[name]),
  ];
  return counts.map((name) => `${summary[name]!.toLocaleString("en-CA")} ${name}`).join(", ");
}

function issueLines(heading: string, issues: ImportIssue[]): string[] {
  const lines = issues
    .slice(0, ISSUES_SHOWN)
    .map(({ line, reason }) => `${heading}, line ${line}: ${reason}`);
  const more = issues.length - lines.length;
  return more > 0
    ? [...lines, `…and ${more.toLocaleString("en-CA")} more; --json lists them all.`]
    : lines;
}

export function textReport(tally: ImportTally, dryRun = false): string {
  return [
    ...(dryRun
      ? tally.examples.map(({ line, name, change }) => `Line ${line}, ${name}. ${change}`)
      : []),
    ...issueLines("Rejected", tally.rejected),
    ...issueLines("Warning", tally.warnings),
    `${dryRun ? "Dry run, nothing changed. It would give" : "Imported"}: ${describeCounts(tally.summary())}.`,
    ...[describeMatching(tally.summary())].filter(Boolean),
    ...(tally.held > 0 && !dryRun
      ? ['See held rows with "import held", and take them with "import release".']
      : []),
  ].join("\n");
}

export function jsonReport(tally: ImportTally): string {
  const { created, updated, unchanged, skipped, rejected, warnings, matching, unreachable } = tally;
  const counts = { created, updated, unchanged, skipped };
  return JSON.stringify({ ...counts, rejected, warnings, ...matching, unreachable });
}
