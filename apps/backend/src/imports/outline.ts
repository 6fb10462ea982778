import type { ErrorDetail } from "@wrs/schemas/errors";
import type { FileOutline } from "@wrs/schemas/imports";
import { Problem } from "@/problem";
import { openMapped } from "./reading/mapping";

const SAMPLE_ROWS = 5;
const MAX_SHOWN = { columns: 300, characters: 200 };

export type OutlineTask = Parameters<typeof openMapped>;

/** A refusal is returned, because an error loses its class between threads. */
export type Outlined = Omit<FileOutline, "fileId"> | ErrorDetail;

export async function outlineFile(task: OutlineTask): Promise<Outlined> {
  try {
    const { sheet, ...suggestion } = await openMapped(...task);
    const [headers = [], ...sampleRows] = [
      sheet.header,
      ...sheet.firstRows.slice(0, SAMPLE_ROWS),
    ].map(({ cells }) =>
      cells.slice(0, MAX_SHOWN.columns).map((cell) => cell.slice(0, MAX_SHOWN.characters)),
    );
    return { headers, sampleRows, ...suggestion };
  } catch (error) {
    if (error instanceof Problem) return { code: error.code, message: error.message };
    throw error;
  }
}
