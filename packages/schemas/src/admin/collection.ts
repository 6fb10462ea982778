import { z } from "zod";
import { doneSchema } from "../endpoint";
import { queryInt, uuidSchema } from "../fields";

export const ROWS_PER_PAGE = 25;
/** Skipping rows costs time, so an editor narrows the search to reach those past this. */
export const MAX_ROWS_SKIPPED = 10_000;

export const tableQuerySchema = z.object({
  q: z.string().trim().max(200).optional(),
  cursor: queryInt(0, MAX_ROWS_SKIPPED).optional(),
});
export type TableQuery = z.output<typeof tableQuerySchema>;

export type Sort<Column extends string> = Column | `-${Column}`;

/** Large tables have no index for some columns, and sort by those only within a search or one wine. */
export const NARROWED_SORTS = ["wine", "reviewer", "state", "offer", "seen", "store", "quantity"];

export function sortSchema<const Column extends string>(
  ...columns: Column[]
): z.ZodOptional<z.ZodEnum<{ [Each in Sort<Column>]: Each }>> {
  const sorts = columns.flatMap((column): Sort<Column>[] => [column, `-${column}`]);
  return z.enum(sorts).optional().describe("A column, with a minus sign for descending order");
}

/** For a table that can be narrowed to the family of one wine. */
export const familyQuerySchema = tableQuerySchema.extend({ wineId: uuidSchema.optional() });
export type FamilyQuery = z.output<typeof familyQuerySchema>;

export interface TablePage<Row> {
  items: Row[];
  nextCursor: string | null;
}

export function tablePageOf<Row>(row: z.ZodType<Row>): z.ZodType<TablePage<Row>> {
  return z.object({ items: z.array(row), nextCursor: z.string().nullable() });
}

export const recordKeySchema = z.object({ id: z.string().max(300) });
export const storedSchema = recordKeySchema.extend({ version: z.int() });
export type Stored = z.infer<typeof storedSchema>;

export const versionQuerySchema = z.object({
  version: queryInt(1, Number.MAX_SAFE_INTEGER).describe(
    "As last read. A newer one in store gives 409",
  ),
});

/** A wine or a store, ready to name in a table or a picker. */
export const namedSchema = z.object({ id: uuidSchema, title: z.string(), detail: z.string() });
export type Named = z.infer<typeof namedSchema>;

export const choicesSchema = z.object({ items: z.array(namedSchema) });

export function optionalText(max: number): z.ZodString {
  return z.string().trim().max(max, `Use at most ${max} characters.`);
}

export function requiredText(what: string, max: number): z.ZodString {
  return optionalText(max).min(1, `Enter ${what}.`);
}

interface Route<Method, Answer> {
  method: Method;
  path: `/admin/${string}`;
  summary: string;
  response: Answer;
}
type KeySchema = typeof recordKeySchema;
type OfVersion = { params: KeySchema; query: typeof versionQuerySchema };

/** The four routes of one kind of record that editors keep. */
export interface Collection<
  Row extends Stored = Stored,
  Draft extends z.ZodType = z.ZodType,
  Query extends z.ZodObject = z.ZodObject,
  Changes extends z.ZodType = Draft,
> {
  noun: string;
  list: Route<"get", z.ZodType<TablePage<Row>>> & { query: Query };
  add: Route<"post", KeySchema> & { body: Draft };
  save: Route<"put", typeof doneSchema> & OfVersion & { body: Changes };
  remove: Route<"delete", typeof doneSchema> & OfVersion;
}

export function defineCollection<
  Row extends Stored,
  Draft extends z.ZodType,
  Query extends z.ZodObject,
  Changes extends z.ZodType = Draft,
>(
  path: `/admin/${string}`,
  noun: string,
  schemas: { row: z.ZodType<Row>; query: Query; draft: Draft; changes?: Changes },
): Collection<Row, Draft, Query, Changes> {
  const { row, query, draft, changes = draft as z.ZodType as Changes } = schemas;
  const one = {
    path: `${path}/{id}`,
    params: recordKeySchema,
    query: versionQuerySchema,
    response: doneSchema,
  } as const;
  return {
    noun,
    list: { method: "get", path, summary: `Lists ${noun}s`, query, response: tablePageOf(row) },
    add: {
      method: "post",
      path,
      summary: `Adds a ${noun}`,
      body: draft,
      response: recordKeySchema,
    },
    save: { ...one, method: "put", summary: `Changes a ${noun}`, body: changes },
    remove: { ...one, method: "delete", summary: `Deletes a ${noun}` },
  };
}
