import { createReadStream, existsSync } from "node:fs";
import { createInterface } from "node:readline";

const HEADING = /^-- (?:Data for )?Name: .*; Type: .*; Schema: (.*); Owner: /;
const COPY = /^COPY .*\."?(\w+)"? \((.*)\) FROM stdin;$/;

interface DumpLine {
  text: string;
  /** The schema of the section that it is in: "-" for none, and undefined before the first. */
  schema?: string;
  /** Set on a row of data. */
  copy?: { table: string; columns: string[] };
}

/** The lines of a plain pg_dump file. Rows are told apart, as users' text could pass for a heading. */
async function* linesOf(path: string): AsyncGenerator<DumpLine> {
  let schema: DumpLine["schema"];
  let copy: DumpLine["copy"];
  for await (const text of createInterface(createReadStream(path))) {
    if (text === "\\.") copy = undefined;
    if (!copy) schema = HEADING.exec(text)?.[1] ?? schema;
    yield { text, schema, copy };
    const [, table, columns] = (!copy && COPY.exec(text)) || [];
    if (table && columns) copy = { table, columns: columns.replaceAll('"', "").split(", ") };
  }
}

/** A dump's text without any other schema, since a first release's dump has them all. */
export async function* schemaOfDump(path: string, wanted: string): AsyncGenerator<string> {
  for await (const { text, schema = wanted, copy } of linesOf(path))
    if (schema === wanted || (!copy && text.startsWith("\\unrestrict "))) yield `${text}\n`;
}

export async function rowsOfDump<Column extends string>(
  path: string,
  wanted: { schema: string; table: string; columns: Column[] },
): Promise<Record<Column, string | null>[]> {
  const rows = [];
  for await (const { text, schema, copy } of existsSync(path) ? linesOf(path) : []) {
    if (schema !== wanted.schema || copy?.table !== wanted.table) continue;
    const cells = text.split("\t").map((cell) => (cell === "\\N" ? null : cell));
    rows.push(
      Object.fromEntries(wanted.columns.map((name) => [name, cells[copy.columns.indexOf(name)]])),
    );
  }
  return rows as Record<Column, string | null>[];
}
