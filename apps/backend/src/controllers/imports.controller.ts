import { readFile, writeFile } from "node:fs/promises";
import { PROVINCE_FACTS } from "@wrs/rules/provinces";
import type { EndpointParsed } from "@wrs/schemas/endpoint";
import { retailerKindSchema, type ImportKind } from "@wrs/schemas/import-mapping";
import type { FileOutline, ImportRun, startImportEndpoint } from "@wrs/schemas/imports";
import type { RetailerRules } from "@wrs/schemas/retailer-rules";
import { v7 } from "uuid";
import type { Db } from "@/database/open";
import { outlineInBackground, startInBackground } from "@/imports/background";
import type { ImportRetailer } from "@/imports/importer";
import { inboxPath, receiveFile } from "@/imports/inbox";
import { savedMapping } from "@/imports/saved-mappings";
import { revert } from "@/imports/saving/revert";
import { Workspace } from "@/imports/saving/workspace";
import { Problem } from "@/problem";
import type { Services } from "@/services";
import { importRunById } from "./import-log.controller";
import { removeLabel } from "./labels.controller";
import { refreshSearch } from "./search-index.controller";

const MAX_NAME_LENGTH = 200;

export async function importRetailer(db: Db, slug: string): Promise<ImportRetailer> {
  const retailer = await db
    .selectFrom("retailers")
    .leftJoin("retailerRules", "retailerId", "id")
    .select(["id", "province", "sample", "rules"])
    .where("slug", "=", slug.toLowerCase())
    .orderBy("effectiveFrom", "desc")
    .executeTakeFirst();
  if (!retailer)
    throw new Problem(
      "not_found",
      `There is no retailer "${slug}". Use a board's slug, such as bcliquor, or add it with "retailer add".`,
    );
  if (retailer.sample)
    throw new Problem(
      "invalid",
      "That is a sample retailer, and removing the samples would remove your data. Choose a real one.",
    );
  const { timeZone } = retailer.rules
    ? (JSON.parse(retailer.rules) as RetailerRules)
    : PROVINCE_FACTS[retailer.province];
  return { id: retailer.id, timeZone };
}

/** Undefined for the kinds that belong to no retailer. */
export async function retailerFor(
  db: Db,
  kind: ImportKind,
  slug?: string,
): Promise<ImportRetailer | undefined> {
  if (!retailerKindSchema.safeParse(kind).success) return undefined;
  if (!slug)
    throw new Problem(
      "invalid",
      `Name the retailer whose ${kind} the file holds (--retailer <slug>).`,
    );
  return importRetailer(db, slug);
}

export async function outlineUpload(
  services: Services,
  kind: ImportKind,
  slug: string | undefined,
  file: File,
): Promise<FileOutline> {
  const retailer = await retailerFor(services.db, kind, slug);
  const fileId = v7();
  const path = await receiveFile(services, fileId, file.stream());
  await writeFile(`${path}.name`, file.name.replaceAll("\0", "").slice(0, MAX_NAME_LENGTH));
  const saved = await savedMapping(services.db, { kind, retailer });
  const outline = await outlineInBackground(services, [path, kind, undefined, saved]);
  if ("code" in outline) throw new Problem(outline.code, outline.message);
  return { fileId, ...outline };
}

export async function startUploadedImport(
  services: Services,
  { fileId, retailer: slug, ...options }: EndpointParsed<typeof startImportEndpoint>["body"],
): Promise<ImportRun> {
  const retailer = await retailerFor(services.db, options.kind, slug);
  const path = inboxPath(services, fileId);
  const fileName = await readFile(`${path}.name`, "utf8").catch(() => {
    throw new Problem("not_found", "That file is no longer here. Upload it again.");
  });
  const runId = v7();
  await startInBackground(
    services,
    { ...options, runId, origin: "console", fileName, retailer },
    async () => path,
  );
  return importRunById(services, runId);
}

/** Undoes the last import that changed something, provided that it is `runId` when that is given. */
export async function undoLastImport(services: Services, runId?: string): Promise<string> {
  const lastRun = (db: Db): Promise<{ id: number; uuid: string }> =>
    db
      .selectFrom("importRuns")
      .select(["id", "uuid"])
      .where("undoable", "=", 1)
      .$if(runId !== undefined, (query) => query.where("uuid", "=", runId ?? ""))
      .executeTakeFirstOrThrow(
        () =>
          new Problem(
            "conflict",
            "There is nothing to undo. Only the last import that changed something can be undone, once.",
          ),
      );

  const { id, uuid } = await lastRun(services.db);
  const labels = services.db
    .selectFrom("undoLabels")
    .innerJoin("labels", "labels.uuid", "undoLabels.uuid")
    .select("labels.uuid")
    .where("importId", "=", id);
  for (const label of await labels.execute()) await removeLabel(services, label.uuid);
  runId = uuid;
  await Workspace.open(services, (space) =>
    space.transaction(true, async () => {
      await lastRun(space.db);
      await revert(space, id);
      await space.db
        .updateTable("importRuns")
        .set({ state: "undone", undoable: 0 })
        .where("id", "=", id)
        .execute();
    }),
  );
  await refreshSearch(services);
  return uuid;
}
