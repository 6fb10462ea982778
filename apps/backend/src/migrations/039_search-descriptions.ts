import { ddl } from "./ddl";

const STYLES = [0, 1, 2, 3, 4, 5];
const closed = STYLES.reduce(
  (text, style) => `replace(${text}, '",${style},', '"]],${style},')`,
  "entry",
);

/** An entry's words and places become its first description, which serves until the family is read again. */
export const searchDescriptions = ddl(`
  update searchEntries set entry = '[[' || ${closed};
  insert into staleFamilies select id from families where true on conflict do nothing;
  create table searchSnapshots (token text primary key, revision bigint not null);
`);
