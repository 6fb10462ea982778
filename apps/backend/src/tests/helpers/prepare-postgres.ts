import { openDatabase } from "@/database/open";
import { migrate } from "@/migrations";
import { readSettings } from "@/settings";
import { createScratchDatabase } from "./postgres";

/** Migrating takes longer than most tests, so they copy one database. */
export default async function preparePostgres() {
  const template = await createScratchDatabase();
  if (!template) return;
  const storage = openDatabase(readSettings({ DATABASE_URL: template.url }));
  await migrate(storage).finally(() => storage.db.destroy());
  process.env.TEST_DATABASE_TEMPLATE = template.name;
  return template.drop;
}
