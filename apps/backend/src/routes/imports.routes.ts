import {
  decideHeldRowsEndpoint,
  heldRowsEndpoint,
  importIssuesCsvEndpoint,
  importIssuesEndpoint,
  importLogEndpoint,
  importRunEndpoint,
  MAX_UPLOAD_BYTES,
  outlineImportFileEndpoint,
  startImportEndpoint,
  undoImportEndpoint,
  uploadImportFileEndpoint,
} from "@wrs/schemas/imports";
import { decideHeldRows, heldRows } from "@/controllers/imports/held-rows.controller";
import {
  importIssues,
  importIssuesCsv,
  importLog,
  importRunById,
} from "@/controllers/imports/import-log.controller";
import {
  outlineAgain,
  outlineUpload,
  startUploadedImport,
  undoImport,
} from "@/controllers/imports/imports.controller";
import type { Router } from "./router";

export function importRoutes({ on, services }: Router): void {
  on(
    uploadImportFileEndpoint,
    ({ query, form }) => outlineUpload(services, query.kind, query.retailer, form.file),
    { maxBodyBytes: MAX_UPLOAD_BYTES },
  );
  on(outlineImportFileEndpoint, ({ params, body }) => outlineAgain(services, params.id, body));
  on(startImportEndpoint, ({ body }) => startUploadedImport(services, body));
  on(importLogEndpoint, ({ query }) => importLog(services, query.cursor));
  on(importRunEndpoint, ({ params }) => importRunById(services, params.id));
  on(importIssuesEndpoint, ({ params, query }) =>
    importIssues(services, params.id, query.level, query.cursor),
  );
  on(importIssuesCsvEndpoint, ({ params }) => importIssuesCsv(services, params.id));
  on(undoImportEndpoint, ({ params }) => undoImport(services, params.id));
  on(heldRowsEndpoint, ({ query }) => heldRows(services, query.reason, query.cursor));
  on(decideHeldRowsEndpoint, async ({ body: { ids, accept } }) => ({
    decided: await decideHeldRows(services, ids, accept),
  }));
}
