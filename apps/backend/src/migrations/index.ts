import { Migrator, sql } from "kysely";
import type { Storage } from "@/database/open";
import { Problem } from "@/utils/problem";
import { catalogue } from "./001_catalogue";
import { reviews } from "./002_reviews";
import { prices } from "./003_prices";
import { accounts } from "./004_accounts";
import { cellar } from "./005_cellar";
import { stores } from "./006_stores";
import { content } from "./007_content";
import { scanning } from "./008_scanning";
import { operations } from "./009_operations";
import { imports } from "./010_imports";
import { search } from "./011_search";
import { labels } from "./012_labels";
import { social } from "./013_social";
import { editing } from "./014_editing";
import { narrowerReads } from "./015_narrower_reads";
import { bareSkus } from "./016_bare_skus";
import { namings } from "./017_namings";
import { splitting } from "./020_splitting";
import { datedHistory } from "./023_dated-history";
import { undoing } from "./026_undoing";
import { doubtfulFiles } from "./027_doubtful-files";
import { contentOrder } from "./030_content_order";
import { sortedTables } from "./031_sorted_tables";
import { retailersWords } from "./033_tasting-notes";
import { scanChoices } from "./036_scan_choices";
import { searchDescriptions } from "./039_search-descriptions";
import { alertNews } from "./040_alert-news";
import { restores } from "./042_restores";
import { quickerReads } from "./046_quicker-reads";
import type { MigrationStep } from "./ddl";

const STEPS: Record<string, MigrationStep> = {
  "001_catalogue": catalogue,
  "002_reviews": reviews,
  "003_prices": prices,
  "004_accounts": accounts,
  "005_cellar": cellar,
  "006_stores": stores,
  "007_content": content,
  "008_scanning": scanning,
  "009_operations": operations,
  "010_imports": imports,
  "011_search": search,
  "012_labels": labels,
  "013_social": social,
  "014_editing": editing,
  "015_narrower_reads": narrowerReads,
  "016_bare_skus": bareSkus,
  "017_namings": namings,
  "020_splitting": splitting,
  "023_dated-history": datedHistory,
  "026_undoing": undoing,
  "027_doubtful-files": doubtfulFiles,
  "030_content_order": contentOrder,
  "031_sorted_tables": sortedTables,
  "033_tasting-notes": retailersWords,
  "036_scan_choices": scanChoices,
  "039_search-descriptions": searchDescriptions,
  "040_alert-news": alertNews,
  "042_restores": restores,
  "046_quicker-reads": quickerReads,
};

async function appliedSteps({ db }: Storage): Promise<string[]> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === "kysely_migration")) return [];
  const { rows } = await sql<{ name: string }>`select name from kysely_migration`.execute(db);
  return rows.map(({ name }) => name);
}

export function knowsSteps(names: string[]): boolean {
  return names.every((name) => name in STEPS);
}

export async function migrate(storage: Storage, upTo = Object.keys(STEPS).at(-1)!): Promise<void> {
  // Looking first takes no write lock, so a server can start during an import.
  const applied = await appliedSteps(storage);
  if (!knowsSteps(applied)) {
    throw new Problem(
      "conflict",
      "This database was written by a newer release. Upgrade before opening it.",
    );
  }
  if (applied.length === Object.keys(STEPS).length) return;

  const migrations = Object.entries(STEPS).map(([name, step]) => [
    name,
    { up: (db: Parameters<MigrationStep>[0]) => step(db, storage.engine) },
  ]);
  const provider = { getMigrations: async () => Object.fromEntries(migrations) };
  const { error } = await new Migrator({ db: storage.db, provider }).migrateTo(upTo);
  if (error) throw error;
}
