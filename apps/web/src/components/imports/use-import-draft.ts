import type { Mapping } from "@wrs/schemas/import-mapping";
import { useState } from "react";
import type { Upload } from "./UploadButton";

const DRAFT_KEY = "console.import";

/** An upload, with all that the editor has chosen for it so far. */
export interface ImportDraft {
  upload: Upload;
  mapping: Mapping;
  asOf: string;
  complete: boolean;
}

/** The server keeps a file for a day. Uploading it again takes up the mapping where it was left. */
export function draftFor(upload: Upload, earlier?: ImportDraft | null): ImportDraft {
  const layoutOf = ({ target, headers }: Upload): string => JSON.stringify([target, headers]);
  const resumed =
    upload.mappingSource !== "file" && earlier && layoutOf(earlier.upload) === layoutOf(upload);
  const mapping = resumed ? { ...earlier.mapping, header: upload.mapping.header } : upload.mapping;
  return { upload, mapping, asOf: "", complete: false };
}

/** Kept in the browser, so that leaving the page loses nothing. */
export function useImportDraft(): [ImportDraft | null, (draft: ImportDraft | null) => void] {
  const [draft, setDraft] = useState<ImportDraft | null>(() =>
    JSON.parse(localStorage.getItem(DRAFT_KEY) ?? "null"),
  );
  function keep(next: ImportDraft | null): void {
    setDraft(next);
    localStorage.setItem(DRAFT_KEY, JSON.stringify(next));
  }
  return [draft, keep];
}
