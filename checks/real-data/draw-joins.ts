// Prints joins drawn at random from the catalogue in DATA_DIR, to be judged by reading.
import type { NamingRow } from "@wrs/backend/catalogue/namings";
import { withServices } from "@wrs/backend/commands/with-services";
import { groupBy } from "@wrs/rules/group-by";
import { seededRandom } from "../support/random";

const [seed = Date.now() % 1_000_000, count = 100] = process.argv.slice(2).map(Number);
const random = seededRandom(seed);
const namings = await withServices(({ db }) =>
  db.selectFrom("namings").selectAll().orderBy("id").execute(),
);
const joins = [...groupBy(namings, ({ familyId }) => familyId).values()].flatMap(
  ([first, ...later]) => later.map((naming) => [first!, naming]),
);

function lineOf({ name, producer, style, region, centsPerLitre }: NamingRow): string {
  const bottle = centsPerLitre && `$${Math.round((centsPerLitre * 0.75) / 100)}`;
  return [name, producer, style, region, bottle].filter(Boolean).join(" | ");
}

console.log(`Seed ${seed}, of ${joins.length} joins`);
for (let drawn = 1; drawn <= count && joins.length > 0; drawn++) {
  const pair = joins.splice(random.int(0, joins.length - 1), 1)[0]!;
  console.log(`${drawn}. ${pair.map(lineOf).join("\n   = ")}`);
}
