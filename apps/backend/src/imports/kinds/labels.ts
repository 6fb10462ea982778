import { readFile, stat } from "node:fs/promises";
import { dirname, resolve } from "node:path";
import { groupBy } from "@wrs/rules/group-by";
import { addLabel, findLabel } from "@/catalogue/labels";
import type { NamedWine } from "@/schema/imports";
import { Problem } from "@/utils/problem";
import { MAX_PHOTO_BYTES } from "@/vision/open-photo";
import type { Importer, RunningImport } from "../importer";
import { quoted, Rejection, requiredText } from "../reading/fields";
import { readNamedWine } from "../reading/named-wine";
import type { Journal } from "../saving/journal";
import { matchFamilies } from "../saving/match-families";
import { deleteCreated } from "../saving/revert";
import { NAMED_WINE_COLUMNS, placeWines } from "../saving/save-wines";
import { linkSharedBarcodes } from "../saving/shared-barcodes";
import { q } from "../saving/statement";
import { FAMILIES, WINES } from "../saving/targets";

type LabelRow = NamedWine & { image: string };
type PlacedLabel = { line: number; wineId: number; image: string };

const AT_ONCE = 4;

async function picturePath(folder: string, image: string): Promise<string> {
  const path = resolve(folder, image.replaceAll("\\", "/"));
  const facts = await stat(path).catch(() => undefined);
  if (!facts?.isFile())
    throw new Rejection(`The picture ${quoted(image)} can't be found beside the file.`);
  if (facts.size > MAX_PHOTO_BYTES)
    throw new Rejection(`The picture ${quoted(image)} is over ${MAX_PHOTO_BYTES / 2 ** 20} MB.`);
  return path;
}

async function* placedLabels({ space }: RunningImport): AsyncIterable<PlacedLabel[]> {
  for (let after = 0; ;) {
    const rows =
      await space.all<PlacedLabel>(q`select s.line, p.wineId, s.image from staged s join placed p on p.line = s.line
      where s.line > ${after} order by s.line limit ${AT_ONCE}`);
    if (rows.length === 0) return;
    after = rows.at(-1)!.line;
    yield rows;
  }
}

async function saveWines(run: RunningImport, journal: Journal): Promise<void> {
  await matchFamilies(run, journal);
  await placeWines(run, journal);
  if (!run.dryRun) return;
  for await (const rows of placedLabels(run)) {
    for (const { wineId, image } of rows)
      run.tally[
        (await findLabel(run.space.db, wineId, await readFile(image))) ? "unchanged" : "created"
      ]++;
  }
}

/** Pictures are slow to index, so they are added after the wines are saved, with nothing locked. */
async function addPictures(run: RunningImport, journal: Journal): Promise<void> {
  const { services, space, tally } = run;
  // One wine's rows go in turn, so that a repeated picture is seen to be one.
  async function addInTurn(rows: PlacedLabel[]): Promise<void> {
    for (const { line, wineId, image } of rows) {
      try {
        const { labelId, added } = await addLabel(services, wineId, await readFile(image));
        tally[added ? "created" : "unchanged"]++;
        if (!added) continue;
        await services.db
          .insertInto("undoLabels")
          .values({ importId: journal.importId, uuid: labelId })
          .execute();
        journal.changed = true;
      } catch (error) {
        if (!(error instanceof Problem)) throw error;
        tally.reject(line, error.message);
      }
    }
  }
  for await (const rows of placedLabels(run))
    await Promise.all(Array.from(groupBy(rows, (row) => row.wineId).values(), addInTurn));
  tally.newWines -= await deleteCreated(space, WINES, journal.importId);
  await deleteCreated(space, FAMILIES, journal.importId);
}

export const labelImporter: Importer<LabelRow> = {
  columns: { ...NAMED_WINE_COLUMNS, image: "text" },
  read: (file, { tally, today }, path) =>
    file.read(
      async (cells, context) => ({
        ...readNamedWine(cells, context, today),
        image: await picturePath(dirname(path), requiredText(cells, "image", 1000)),
      }),
      tally,
    ),
  prepare: linkSharedBarcodes,
  save: saveWines,
  finish: addPictures,
};
