import { v7 } from "uuid";
import type { PriceRow } from "@/schema/imports";
import type { Services } from "@/services";
import type { ImportRequest, ImportRetailer, RunningImport } from "./importer";
import { priceImporter } from "./kinds/prices";
import { importRows } from "./pipeline";
import type { RowBatch } from "./reading/read-rows";
import type { Journal } from "./saving/journal";
import { forgetJournal } from "./saving/journal-keeping";
import { q, type Statement } from "./saving/statement";

const ROWS_PER_READ = 1000;

interface Waiting {
  sku: string;
  line: number;
  priceRow: string | null;
  request: string;
}

/** `day` selects all of a day's rows. Those that came in another file are only spared from delisting. */
async function* rowsOf(
  { space, tally }: RunningImport,
  day: Statement,
  request: string,
): AsyncIterable<RowBatch<PriceRow>> {
  for (let after = ""; ;) {
    const page = await space.all<Waiting>(
      q`select * from ${day} and sku > ${after} order by sku limit ${ROWS_PER_READ}`,
    );
    if (page.length === 0) return;
    after = page.at(-1)!.sku;
    const rows: RowBatch<PriceRow>["rows"] = [];
    for (const { sku, line, priceRow, request: from } of page) {
      if (priceRow && from === request) rows.push({ ...JSON.parse(priceRow), line });
      else tally.rejectedSkus.add(sku);
    }
    yield { rows, percent: 0 };
  }
}

/** Imports the prices that were kept for a day, each file's as an import of its own. */
export async function importDuePrices(
  services: Services,
  retailer: ImportRetailer,
  asOf: string,
): Promise<void> {
  const day = q`upcomingPrices where retailerId = ${retailer.id} and startsOn = ${asOf}`;
  // Each starts with its run's id, so they come in the order that they were asked for.
  const files = await q`select distinct request from ${day} order by request`.execute(services.db);
  for (const { request } of files.rows as Waiting[]) {
    const asked = JSON.parse(request) as ImportRequest;
    async function save(run: RunningImport, journal: Journal): Promise<void> {
      await priceImporter.save(run, journal);
      // Not journalled, or undoing this import would make it due again. This is now the one to undo.
      await run.space.run(q`delete from ${day} and request = ${request}`);
      const scheduling = await run.space.all<{ id: number }>(
        q`select distinct importId as id from undoUpcomingPrices where retailerId = ${retailer.id} and startsOn = ${asOf}`,
      );
      for (const { id } of scheduling) await forgetJournal(run.space, id);
    }
    await importRows(
      services,
      // What it delists was judged when the file came.
      { ...asked, runId: v7(), kind: "prices", retailer, asOf, confirmDelisting: true },
      { ...priceImporter, save },
      (run) => rowsOf(run, day, request),
    );
  }
}
