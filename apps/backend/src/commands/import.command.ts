import { readFile } from "node:fs/promises";
import { constants, getPriority, setPriority } from "node:os";
import { basename } from "node:path";
import { readFileDate } from "@wrs/rules/imports/dates";
import { formatCents } from "@wrs/rules/price/money";
import { countOf } from "@wrs/rules/text";
import {
  IMPORT_KINDS,
  mappingSchema,
  type DateOrder,
  type ImportKind,
  type Mapping,
} from "@wrs/schemas/import-mapping";
import type { HeldRow } from "@wrs/schemas/imports";
import { Argument, Option, type Command } from "commander";
import { v7 } from "uuid";
import { heldRows } from "@/controllers/imports/held-rows.controller";
import type { ImportRequest } from "@/imports/importer";
import { importFile } from "@/imports/pipeline";
import { releaseHeldRows } from "@/imports/release";
import { retailerFor } from "@/imports/retailer";
import type { Services } from "@/services";
import { Problem } from "@/utils/problem";
import { showLog, undo } from "./import-log";
import { jsonReport, showProgress, textReport } from "./import-report";
import { withServices } from "./with-services";

type Options = Omit<ImportRequest, "retailer" | "mapping"> & {
  retailer?: string;
  mapping?: string;
  json?: boolean;
};

async function readMapping(path: string): Promise<Mapping> {
  let json: unknown;
  try {
    json = JSON.parse((await readFile(path, "utf8")).trim());
  } catch (error) {
    throw new Problem(
      "invalid",
      `The mapping ${path} can't be read: ${(error as Error).message.split("\n")[0]}`,
    );
  }
  const { data, error } = mappingSchema.safeParse(json);
  if (data) return data;
  const [issue] = error.issues;
  throw new Problem(
    "invalid",
    `The mapping ${path} is wrong at ${issue?.path.join(".") || "its top"}: ${issue?.message}. See docs/imports.md.`,
  );
}

function readAsOf(text: string, order?: DateOrder): string {
  const date = readFileDate(text, order);
  if (date && date !== "ambiguous") return date.day;
  throw new Problem(
    "invalid",
    `--as-of ${text} is ${date ?? "not a date"}. Write it as 2027-01-31.`,
  );
}

async function importOne(
  kind: ImportKind,
  path: string,
  { json, ...options }: Options,
): Promise<void> {
  const mapping = options.mapping ? await readMapping(options.mapping) : undefined;
  const asOf = options.asOf && readAsOf(options.asOf, options.dateOrder);
  if (options.complete && kind !== "prices" && kind !== "stock")
    throw new Problem("invalid", "--complete is for prices and stock only.");
  // A server on the same cores answers its shoppers first.
  setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
  const tally = await withServices(async (services) => {
    const retailer = await retailerFor(services, kind, options.retailer);
    const request: ImportRequest = {
      ...options,
      runId: v7(),
      kind,
      origin: "command",
      fileName: basename(path),
      retailer,
      mapping,
      asOf,
    };
    return importFile(services, request, path, showProgress);
  });
  console.log(json ? jsonReport(tally) : textReport(tally, options.dryRun));
}

async function heldJumps(services: Services): Promise<HeldRow[]> {
  const rows: HeldRow[] = [];
  for (let cursor: string | null | undefined; cursor !== null;) {
    const page = await heldRows(services, "price_jump", cursor);
    rows.push(...page.items);
    cursor = page.nextCursor;
  }
  return rows;
}

async function showHeld(services: Services): Promise<void> {
  const rows = await heldJumps(services);
  for (const { id, retailer, sku, name, currentCents, priceCents, saleCents } of rows)
    console.log(
      `${id}  ${retailer} ${sku}  ${name}: ${currentCents ? formatCents(currentCents) : "new"} to ${formatCents(priceCents)}${saleCents ? `, on sale at ${formatCents(saleCents)}` : ""}`,
    );
  if (rows.length === 0) console.log("No prices are held.");
}

async function release(services: Services, ids: string[]): Promise<void> {
  const released = await releaseHeldRows(services, ids, "command");
  if (released === 0)
    throw new Problem("not_found", 'No held price has that id. List them with "import held".');
  console.log(`Released ${countOf(released, "price")}.`);
}

export function importCommand(program: Command): void {
  const command = program
    .command("import")
    .description("load a CSV, TSV or xlsx file; the server may keep running")
    .addArgument(new Argument("<kind>").choices(IMPORT_KINDS))
    .argument("<file>")
    .option("--retailer <slug>", "whose prices, stores or stock these are")
    .option("--as-of <date>", "the day the prices were seen, or will take effect")
    .option(
      "--mapping <file>",
      "JSON that says which header feeds each column; saved for the retailer",
    )
    .addOption(new Option("--date-order <order>", "how to read 03/04/2027").choices(["dmy", "mdy"]))
    .option("--complete", "delist what the file leaves out")
    .option("--confirm-delisting", "let --complete delist over 5% of a list")
    .option("--accept-jumps", "take unlikely prices without holding them")
    .option("--dry-run", "show what would change, and change nothing")
    .option("--json", "report as JSON")
    .action(importOne);
  command
    .command("log")
    .description("list the latest imports")
    .action(() => withServices(showLog));
  command
    .command("undo [id]")
    .description(
      "undo an import, by the id that `import log` shows; else the last that a person ran",
    )
    .action((id?: string) => withServices((services) => undo(services, id)));
  command
    .command("held")
    .description("list the unlikely prices that are held")
    .action(() => withServices(showHeld));
  command
    .command("release <id...>")
    .description("take held prices, by the ids that `import held` shows")
    .action((ids: string[]) => withServices((services) => release(services, ids)));
}
