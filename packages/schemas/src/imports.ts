import { z } from "zod";
import { defineEndpoint } from "./endpoint";
import { byIdSchema, daySchema, instantSchema, queryInt, uuidSchema } from "./fields";
import { headerPlaceSchema, importKindSchema, mappingSchema } from "./import-mapping";

export const MAX_UPLOAD_BYTES = 100 * 2 ** 20;

export const retailerKeySchema = z.string().min(1).max(80).describe("The retailer's slug");
export const olderThanSchema = z.object({ cursor: uuidSchema.optional() });

const issueSchema = z.object({ line: z.int(), reason: z.string() });
export type ImportIssue = z.infer<typeof issueSchema>;
const issueLevelSchema = z.enum(["rejected", "warning"]);
export type IssueLevel = z.infer<typeof issueLevelSchema>;

const matchingSchema = z.object({
  joined: z.int().describe("Joined to a wine that was already known"),
  toCheck: z.int().describe("Added apart, with a likely match that waits in Duplicates"),
  added: z.int().describe("Added as wines that nothing known resembles"),
});
export type ImportMatching = z.infer<typeof matchingSchema>;

const summarySchema = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  skipped: z.int(),
  rejected: z.int(),
  warnings: z.int(),
  delisted: z.int(),
  held: z.int().describe("Skipped rows that wait for an editor"),
  upcoming: z.int().optional().describe("Skipped rows that wait for their day"),
  newWines: z.int(),
  matching: matchingSchema.optional().describe("Of the rows whose names were new from this source"),
  unreachable: z.int().optional().describe("Reviews of wines with no barcode, which no scan opens"),
  examples: z
    .array(z.object({ line: z.int(), name: z.string(), change: z.string() }))
    .describe("The first rows that change something"),
  kept: z.array(z.string()).optional().describe("Once it is undone, what stayed"),
});
export type ImportSummary = z.infer<typeof summarySchema>;

export const importRunSchema = z
  .object({
    id: uuidSchema,
    kind: importKindSchema,
    retailer: z.string().nullable().describe("Its name"),
    fileName: z.string(),
    origin: z.enum(["command", "console", "feed"]),
    dryRun: z.boolean(),
    state: z.enum(["reading", "saving", "done", "failed", "undone"]),
    rowsRead: z.int(),
    percent: z.int().describe("How much of the file has been read"),
    startedAt: instantSchema,
    summary: summarySchema.nullable(),
    error: z.string().nullable(),
    needsConfirmation: z.boolean().describe("It failed only for want of confirmDelisting"),
    canUndo: z.boolean(),
  })
  .meta({ id: "ImportRun" });
export type ImportRun = z.infer<typeof importRunSchema>;

const targetSchema = z.object({
  kind: importKindSchema.exclude(["labels"]),
  retailer: retailerKeySchema.optional(),
});

const fileOutlineSchema = z.object({
  fileId: uuidSchema,
  headers: z.array(z.string()),
  sampleRows: z.array(z.array(z.string())),
  sheetNames: z.array(z.string()).describe("Empty for a text file"),
  openingRows: z
    .array(z.object({ line: z.int(), text: z.string() }))
    .describe("The rows that could be the header"),
  mapping: mappingSchema.describe("Suggested; edit it and send it back"),
  mappingSource: z.enum(["headers", "saved", "bc_price_list"]),
  missing: z.array(z.string()).describe("Required columns that it leaves unmapped"),
});
export type FileOutline = z.infer<typeof fileOutlineSchema>;

export const uploadImportFileEndpoint = defineEndpoint({
  method: "post",
  path: "/admin/import-files",
  summary: "Keeps a file for a day, and answers with its headers and a suggested mapping",
  query: targetSchema,
  form: z.object({ file: z.file("Attach a file.").meta({ type: "string", format: "binary" }) }),
  response: fileOutlineSchema,
});

export const outlineImportFileEndpoint = defineEndpoint({
  method: "post",
  path: "/admin/import-files/{id}/outline",
  summary: "Outlines a kept file again, with its header where the editor says",
  params: byIdSchema,
  body: targetSchema.extend({ header: headerPlaceSchema }),
  response: fileOutlineSchema,
});

export const startImportEndpoint = defineEndpoint({
  method: "post",
  path: "/admin/imports",
  summary: "Starts an import or its preview. Read the run until it is done or failed",
  body: targetSchema.extend({
    fileId: uuidSchema,
    mapping: mappingSchema.optional(),
    asOf: daySchema.optional(),
    dryRun: z.boolean(),
    complete: z.boolean().optional(),
    confirmDelisting: z.boolean().optional(),
  }),
  response: importRunSchema,
});

export const importRunEndpoint = defineEndpoint({
  method: "get",
  path: "/admin/imports/{id}",
  summary: "An import's progress or result",
  params: byIdSchema,
  response: importRunSchema,
});

export const importLogEndpoint = defineEndpoint({
  method: "get",
  path: "/admin/imports",
  summary: "The log of imports, newest first, without previews",
  query: olderThanSchema,
  response: z.object({ items: z.array(importRunSchema), nextCursor: uuidSchema.nullable() }),
});

export const importIssuesEndpoint = defineEndpoint({
  method: "get",
  path: "/admin/imports/{id}/issues",
  summary: "An import's rejected rows or warnings, by line",
  params: byIdSchema,
  query: z.object({ level: issueLevelSchema, cursor: queryInt(0, 1_000_000).optional() }),
  response: z.object({ items: z.array(issueSchema), nextCursor: z.int().nullable() }),
});

export const importIssuesCsvEndpoint = defineEndpoint({
  method: "get",
  path: "/admin/imports/{id}/issues-csv",
  summary: "All of its rejected rows and warnings, as the text of a CSV file",
  params: byIdSchema,
  response: z.object({ fileName: z.string(), csv: z.string() }),
});

export const undoImportEndpoint = defineEndpoint({
  method: "post",
  path: "/admin/imports/{id}/undo",
  summary: "Undoes an import, unless a later one changed the same rows",
  params: byIdSchema,
  response: importRunSchema,
});

export const holdReasonSchema = z.enum(["price_jump", "new_wine"]);
export type HoldReason = z.infer<typeof holdReasonSchema>;

const heldRowSchema = z.object({
  id: uuidSchema,
  retailer: z.string(),
  sku: z.string(),
  name: z.string(),
  producer: z.string(),
  vintage: z.int().nullable(),
  style: z.string().nullable(),
  priceCents: z.int(),
  saleCents: z.int().nullable(),
  currentCents: z.int().nullable().describe("What the listing costs now"),
  seenOn: daySchema,
});
export type HeldRow = z.infer<typeof heldRowSchema>;

export const heldRowsEndpoint = defineEndpoint({
  method: "get",
  path: "/admin/held-rows",
  summary: "Unlikely prices, or feeds' new wines, that wait for an editor",
  query: olderThanSchema.extend({ reason: holdReasonSchema }),
  response: z.object({
    items: z.array(heldRowSchema),
    total: z.int(),
    nextCursor: uuidSchema.nullable(),
  }),
});

export const decideHeldRowsEndpoint = defineEndpoint({
  method: "post",
  path: "/admin/held-rows/decisions",
  summary: "Imports held rows, or dismisses them",
  body: z.object({ ids: z.array(uuidSchema).min(1).max(200), accept: z.boolean() }),
  response: z.object({ decided: z.int() }),
});
