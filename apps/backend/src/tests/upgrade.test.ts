import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { winesByBarcode } from "@/controllers/wines.controller";
import { openDatabase } from "@/database/open";
import { migrate } from "@/migrations";
import { openServices } from "@/services";
import { readSettings } from "@/settings";
import { createScratchDatabase } from "./helpers/postgres";

const FIRST_RELEASE = "014_editing";
const GTIN = "09520000000011";
const STORED = [
  `insert into families (id, "familyKey", name, style) values (1, 'kept|red', 'Kept', 'red')`,
  `insert into wines (id, uuid, "familyId", "vintageKey", "createdAt") values (1, 'w', 1, 2020, '2027')`,
  `insert into barcodes (gtin, "wineId") values ('${GTIN}', 1)`,
  `insert into reviews (uuid, "wineId", score, text, reviewer, state, analysis, "rulesVersion")
    values ('r', 1, 91, 'Dry, with cherry.', 'Test Reviewer', 'published', '[]', 1)`,
  `insert into listings ("retailerId", sku, "wineId", "priceCents", "seenOn")
    select id, '7', 1, 1995, '2027-01-01' from retailers where slug = 'lcbo'`,
];

test("what the first release stored opens whole", async () => {
  const [DATA_DIR, scratch] = [
    mkdtempSync(join(tmpdir(), "wrs-test-")),
    await createScratchDatabase(),
  ];
  const settings = readSettings({ DATA_DIR, DATABASE_URL: scratch?.url });
  const old = openDatabase(settings);
  await migrate(old, FIRST_RELEASE);
  for (const statement of STORED) await sql.raw(statement).execute(old.db);
  await old.db.destroy();

  const services = await openServices(settings);
  onTestFinished(async () => {
    await services.close();
    await scratch?.drop();
    rmSync(DATA_DIR, { recursive: true });
  });
  expect(await winesByBarcode(services, GTIN, "ON")).toMatchObject([
    {
      name: "Kept",
      vintage: 2020,
      review: { score: 91, plain: { sweetness: "dry" } },
      price: { shownCents: 1995 },
    },
  ]);
});
