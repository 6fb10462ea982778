import { bareCode } from "@wrs/rules/catalogue/sku";
import type { ImportIssue, ImportMatching, ImportSummary } from "@wrs/schemas/imports";
import { Problem } from "@/utils/problem";
import type { Cells } from "./reading/mapping";

export const MAX_ISSUES = 100_000;

/** What became of a file's rows. */
export class ImportTally {
  created = 0;
  updated = 0;
  unchanged = 0;
  skipped = 0;
  delisted = 0;
  held = 0;
  upcoming = 0;
  newWines = 0;
  matching?: ImportMatching;
  unreachable?: number;
  examples: ImportSummary["examples"] = [];
  readonly rejected: ImportIssue[] = [];
  readonly warnings: ImportIssue[] = [];
  /** A rejected or upcoming row still shows that its SKU is on the list. */
  readonly rejectedSkus = new Set<string>();

  reject(line: number, reason: string, cells?: Cells | null): void {
    if (cells?.sku) this.rejectedSkus.add(bareCode(cells.sku.slice(0, 80)));
    if (this.rejected.push({ line, reason }) <= MAX_ISSUES) return;
    const first = this.rejected[0];
    throw new Problem(
      "invalid",
      `Over 100,000 rows were rejected, so nothing was imported. Line ${first?.line}: ${first?.reason}`,
    );
  }

  warn(line: number, reason: string): void {
    if (this.warnings.length < MAX_ISSUES) this.warnings.push({ line, reason });
  }

  sortIssues(): void {
    for (const issues of [this.rejected, this.warnings]) issues.sort((a, b) => a.line - b.line);
  }

  summary(): ImportSummary {
    const { rejected, warnings, rejectedSkus, ...counts } = this;
    return { ...counts, rejected: rejected.length, warnings: warnings.length };
  }
}
