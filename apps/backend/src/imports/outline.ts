import type { FileOutline } from "@wrs/schemas/imports";
import type { Services } from "@/services";
import { openMapped } from "./reading/mapping";
import { savedMapping, type MappingChoice } from "./saved-mappings";

const SAMPLE_ROWS = 5;
const MAX_SHOWN = { columns: 300, characters: 200 };

export async function outlineFile(
  { db }: Services,
  choice: MappingChoice,
  path: string,
): Promise<Omit<FileOutline, "fileId">> {
  const { sheet, ...suggestion } = await openMapped(
    path,
    choice.kind,
    undefined,
    await savedMapping(db, choice),
  );
  const [headers = [], ...sampleRows] = [
    sheet.header,
    ...sheet.firstRows.slice(0, SAMPLE_ROWS),
  ].map(({ cells }) =>
    cells.slice(0, MAX_SHOWN.columns).map((cell) => cell.slice(0, MAX_SHOWN.characters)),
  );
  return { headers, sampleRows, ...suggestion };
}
