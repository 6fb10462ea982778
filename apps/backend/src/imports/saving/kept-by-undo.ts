import { groupBy } from "@wrs/rules/group-by";
import { countOf } from "@wrs/rules/text";
import { sql } from "kysely";
import { nameFields } from "./field-names";
import { journalled } from "./revert";
import { q, sameKey, type Statement } from "./statement";
import { LISTINGS, REVIEWS, STORES, WINES, type Target } from "./targets";
import type { Workspace } from "./workspace";

const MAX_LISTED = 100;
const FAMILY_NAME = q`(select f.name from wines w join families f on f.id = w.familyId where w.id = t.wineId)`;

const ROW_NAMES = new Map<Target, Statement>([
  [LISTINGS, q`'SKU ' || t.sku || ', ' || ${FAMILY_NAME}`],
  [REVIEWS, q`t.reviewer || '''s review of ' || ${FAMILY_NAME}`],
  [STORES, q`'Store ' || t.code || ', ' || t.name`],
]);

const HIDDEN_UNLESS = new Map([
  [LISTINGS, ["priceCents", "delisted"]],
  [REVIEWS, ["score", "a draft"]],
]);

type Edit = Record<"name" | "field" | "step", string> & { id: number };

function describeEdits(target: Target, edits: Edit[]): string {
  const fields = edits.map(({ field }) => field);
  const { name, step } = edits[0]!;
  const [field, fate] = HIDDEN_UNLESS.get(target) ?? [];
  const isHidden = field && step === "created" && !fields.includes(field);
  return `${name}: an editor's ${nameFields(fields)}.${isHidden ? ` The import added it, so it is now ${fate}.` : ""}`;
}

/** What editors have set since on an import's rows, in sentences. Ask before reverting. */
export async function editsKept(space: Workspace, importId: number): Promise<string[]> {
  const kept: string[] = [];
  for (const [target, name] of ROW_NAMES) {
    const edits = await space.all<Edit>(q`
      select t.id, ${name} as name, k.field, r.step from ${journalled(target, importId)}
      cross join ${sql.id(target.table)} t cross join corrections k
      where r.step <> 'seen' and ${sameKey(target.key, "t", "r")} and k.tableName = ${target.table} and k.rowId = t.id
        and k.version > coalesce(r.version, 0) order by t.id, k.field`);
    for (const group of groupBy(edits, ({ id }) => id).values())
      kept.push(describeEdits(target, group));
  }
  const more = kept.splice(MAX_LISTED).length;
  return more > 0 ? [...kept, `Editors' work on ${countOf(more, "more row")}.`] : kept;
}

/** Ask after reverting. */
export async function winesKept(space: Workspace, importId: number): Promise<string[]> {
  const inUse = await space.count(
    q`${journalled(WINES, importId, "created")} cross join wines t where ${sameKey(WINES.key, "t", "r")}`,
  );
  return inUse > 0 ? [`${countOf(inUse, "new wine")} now in use by people or other imports.`] : [];
}
