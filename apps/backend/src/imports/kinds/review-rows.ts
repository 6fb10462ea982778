import type { RunningImport } from "../importer";
import type { Journal } from "../saving/journal";
import {
  correctedFields,
  isCorrected,
  mergeFields,
  selectFields,
  stagedFields,
} from "../saving/merge-fields";
import { journalled } from "../saving/revert";
import { q, type Statement } from "../saving/statement";
import { REVIEWS } from "../saving/targets";
import { uuidFor, type Workspace } from "../saving/workspace";

const SAME_WORDS = q`t.reviewer = s.reviewer and t.text = s.text`;
const ON_ITS_WINE = q`t.wineId = p.wineId and ${SAME_WORDS}`;
/** A file still names the wine that an editor has moved its review from. */
const ON_ITS_WINE_OR_MOVED = q`t.id = coalesce(
  (select min(t.id) from reviews t where ${ON_ITS_WINE}),
  (select min(t.id) from corrections k cross join reviews t where k.tableName = 'reviews' and k.field = ${"wineId"}
    and k.filed = cast(p.wineId as text) and t.id = k.rowId and ${SAME_WORDS}))`;

/** A new review stays through an undo for an editor's work on it, but its undone score must not be shown. */
export async function unpublishKept(space: Workspace, importId: number): Promise<void> {
  await space.run(q`update reviews as t set state = 'draft', version = t.version + 1
    from ${journalled(REVIEWS, importId, "created")} where t.uuid = r.uuid and not ${isCorrected(REVIEWS, "score")}`);
}

/** Selects each placed row as its review (`t`) is to be. */
export async function reviewRows(run: RunningImport, journal: Journal): Promise<Statement> {
  const anyMoved = (await correctedFields(run.space, REVIEWS)).has("wineId");
  const rows = q`staged s join placed p on p.line = s.line
    left join reviews t on ${anyMoved ? ON_ITS_WINE_OR_MOVED : ON_ITS_WINE}`;
  const given = { ...stagedFields(REVIEWS.values), wineId: q`p.wineId` };
  const fields = await mergeFields(run, journal, REVIEWS, { given, rows });
  // A blank cell leaves what an editor or an earlier file gave.
  const editorSummary = q`coalesce(${fields.editorSummary!}, t.editorSummary)`;
  const filled = {
    publishedAt: q`coalesce(${fields.publishedAt!}, t.publishedAt, s.signedOn)`,
    editorSummary,
    readable: q`case when ${editorSummary} is null then s.readable else 1 end`,
    rights: q`coalesce(nullif(${fields.rights!}, ''), t.rights, '')`,
  };
  return q`
    select coalesce(t.uuid, ${uuidFor(q`s.line`)}) as uuid, s.line, s.name, s.listedAs, p.namingId, s.reviewer, s.state, s.rulesVersion, s.text, s.analysis,
      ${selectFields({ ...fields, ...filled })}
    from ${rows}`;
}
