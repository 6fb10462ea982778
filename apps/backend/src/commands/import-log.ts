import { createInterface } from "node:readline/promises";
import type { ImportRun } from "@wrs/schemas/imports";
import {
  importLog,
  importRunById,
  latestByHand,
} from "@/controllers/imports/import-log.controller";
import { undoRun } from "@/imports/undo";
import type { Services } from "@/services";
import { Problem } from "@/utils/problem";
import { describeCounts } from "./import-report";

function describeRun(run: ImportRun): string {
  const { id, startedAt, kind, retailer, origin, fileName, state, summary, error } = run;
  const source = origin === "feed" ? `feed from ${fileName}` : fileName;
  return `${startedAt}  ${kind}  ${retailer ?? "-"}  ${source}  ${state}: ${summary ? describeCounts(summary) : (error ?? "")}  ${id}`;
}

export async function showLog(services: Services): Promise<void> {
  const { items } = await importLog(services);
  for (const run of items) console.log(describeRun(run));
  if (items.length === 0) console.log("Nothing has been imported.");
}

/** A script can't be asked. */
async function agreed(question: string): Promise<boolean> {
  if (!process.stdin.isTTY) return true;
  const terminal = createInterface({ input: process.stdin, output: process.stdout });
  const answer = await terminal.question(`${question} [y/N] `).finally(() => terminal.close());
  return /^y/i.test(answer);
}

export async function undo(services: Services, id?: string): Promise<void> {
  const run = await (id ? importRunById(services, id) : latestByHand(services));
  if (!run || (!id && !run.canUndo))
    throw new Problem(
      "conflict",
      'There is nothing to undo by default. To undo an earlier import or a feed, give its id from "import log".',
    );
  console.log(`To undo: ${describeRun(run)}`);
  if (run.canUndo && !(await agreed("Undo this import?"))) return;
  await undoRun(services, run.id);
  console.log(`Undid the import of ${run.kind} from ${run.fileName}.`);
  for (const kept of (await importRunById(services, run.id)).summary?.kept ?? [])
    console.log(`Kept: ${kept}`);
}
