import { readFile, writeFile } from "node:fs/promises";
import type { EndpointParsed } from "@wrs/schemas/endpoint";
import type { ImportKind } from "@wrs/schemas/import-mapping";
import type {
  FileOutline,
  ImportRun,
  outlineImportFileEndpoint,
  startImportEndpoint,
} from "@wrs/schemas/imports";
import { v7 } from "uuid";
import { onTaskThread, startInBackground } from "@/controllers/threads/task-threads";
import { inboxPath, receiveFile } from "@/imports/inbox";
import { retailerFor } from "@/imports/retailer";
import type { Services } from "@/services";
import { Problem } from "@/utils/problem";
import { importRunById } from "./import-log.controller";

const MAX_NAME_LENGTH = 200;

export async function outlineUpload(
  services: Services,
  kind: ImportKind,
  slug: string | undefined,
  file: File,
): Promise<FileOutline> {
  const retailer = await retailerFor(services, kind, slug);
  const fileId = v7();
  const path = await receiveFile(services, fileId, file.stream());
  await writeFile(`${path}.name`, file.name.replaceAll("\0", "").slice(0, MAX_NAME_LENGTH));
  return { fileId, ...(await onTaskThread(services, "outlineFile", { kind, retailer }, path)) };
}

function uploadedName(path: string): Promise<string> {
  return readFile(`${path}.name`, "utf8").catch(() => {
    throw new Problem("not_found", "That file is no longer here. Upload it again.");
  });
}

export async function outlineAgain(
  services: Services,
  fileId: string,
  { kind, retailer: slug, header }: EndpointParsed<typeof outlineImportFileEndpoint>["body"],
): Promise<FileOutline> {
  const choice = { kind, retailer: await retailerFor(services, kind, slug) };
  const path = inboxPath(services, fileId);
  await uploadedName(path);
  return { fileId, ...(await onTaskThread(services, "outlineFile", choice, path, header)) };
}

export async function startUploadedImport(
  services: Services,
  { fileId, retailer: slug, ...options }: EndpointParsed<typeof startImportEndpoint>["body"],
): Promise<ImportRun> {
  const retailer = await retailerFor(services, options.kind, slug);
  const path = inboxPath(services, fileId);
  const fileName = await uploadedName(path);
  const runId = v7();
  await startInBackground(
    services,
    { ...options, runId, origin: "console", fileName, retailer },
    async () => path,
  );
  return importRunById(services, runId);
}

export async function undoImport(services: Services, runId: string): Promise<ImportRun> {
  await onTaskThread(services, "undoRun", runId);
  return importRunById(services, runId);
}
