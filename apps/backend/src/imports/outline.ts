import type { HeaderPlace } from "@wrs/schemas/import-mapping";
import type { FileOutline } from "@wrs/schemas/imports";
import type { Services } from "@/services";
import type { GridRow } from "./reading/grid";
import { openMapped } from "./reading/mapping";
import { savedMapping, type MappingChoice } from "./saved-mappings";

const SAMPLE_ROWS = 5;
const MAX_SHOWN = { columns: 300, characters: 200 };

function shown({ cells }: GridRow): string[] {
  return cells.slice(0, MAX_SHOWN.columns).map((cell) => cell.slice(0, MAX_SHOWN.characters));
}

export async function outlineFile(
  { db }: Services,
  choice: MappingChoice,
  path: string,
  place?: HeaderPlace,
): Promise<Omit<FileOutline, "fileId">> {
  const saved = await savedMapping(db, choice);
  const mapped = await openMapped(path, choice.kind, undefined, saved, place);
  const { sheet, mapping, mappingSource, missing } = mapped;
  const { grid, header, sheetNames } = sheet;
  // Whoever made a mapping has already passed over the other headers.
  const suggested = mappingSource === "headers" ? mapped.suggested : {};
  return {
    headers: shown(header),
    sampleRows: sheet.firstRows.slice(0, SAMPLE_ROWS).map(shown),
    sheetNames,
    openingRows: grid.firstRows
      .filter(({ cells }) => cells.some(Boolean))
      .map((row) => ({
        line: row.line,
        text: shown(row).filter(Boolean).join(" · ").slice(0, MAX_SHOWN.characters),
      })),
    mapping: {
      ...mapping,
      header: { line: header.line, separator: grid.separator, sheet: grid.sheet },
      columns: { ...suggested, ...mapping.columns },
    },
    mappingSource,
    missing: missing.filter((column) => !(column in suggested)),
  };
}
