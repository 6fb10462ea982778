import { countOf } from "@wrs/rules/text";
import { duplicatesEndpoint, type Duplicate } from "@wrs/schemas/admin/duplicates";
import { useEffect, useRef, useState, type KeyboardEvent, type ReactElement } from "react";
import { PagedTable } from "@/components/table/PagedTable";
import { useTableQuery, type TableFilter } from "@/components/table/use-table-query";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { familyScope, type FamilyScoped } from "@/components/wines/family-scope";
import { WineSide } from "./Sightings";
import { useDecisions, type Decision } from "./use-decisions";

const RANK: TableFilter = {
  name: "rank",
  label: "Order",
  options: [
    ["scans", "Scanned and likely first"],
    ["confidence", "Likeliest first"],
    ["reports", "Reported by shoppers"],
  ],
};

const STEPS: Record<string, number> = { arrowdown: 1, j: 1, arrowup: -1, k: -1 };
const DECISIONS: Record<string, Decision> = { m: "merge", d: "apart" };

function Evidence({ pair }: { pair: Duplicate }): ReactElement {
  return (
    <div className="space-y-1 text-xs font-normal">
      <div className="text-sm font-medium">{pair.confidence}% likely</div>
      <div className="text-muted-foreground">{pair.reason}</div>
      <div className="flex flex-wrap gap-1 empty:hidden">
        {pair.scans > 0 && <Badge>{countOf(pair.scans, "scan")}</Badge>}
        {pair.reports > 0 && <Badge tone="danger">{countOf(pair.reports, "report")}</Badge>}
        {pair.warning && <Badge tone="caution">{pair.warning}</Badge>}
      </div>
    </div>
  );
}

export function DuplicatesTable({ family }: FamilyScoped): ReactElement {
  const table = useTableQuery({
    endpoint: duplicatesEndpoint,
    ...familyScope(family, "Search by wine or barcode", [RANK]),
  });
  const { decide, busy, warning } = useDecisions();
  const pairs = table.query.data?.items;
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const ticked = pairs?.filter(({ id }) => tickedIds.includes(id)) ?? [];
  const allTicked = ticked.length > 0 && ticked.length === pairs?.length;
  const tickAll = (): void => setTickedIds(allTicked ? [] : (pairs?.map(({ id }) => id) ?? []));

  const frame = useRef<HTMLDivElement>(null);
  const keyedPlace = useRef<number>(undefined);
  const boxes = (): HTMLElement[] => [
    ...frame.current!.querySelectorAll("input[data-pair]" as "input"),
  ];
  // A decided pair takes the focus away with it, so the one in its place gets it.
  useEffect(() => {
    if (keyedPlace.current === undefined || document.activeElement !== document.body) return;
    (boxes()[keyedPlace.current] ?? boxes().at(-1))?.focus();
  }, [pairs]);

  function onKeyDown(event: KeyboardEvent): void {
    const place = boxes().indexOf(event.target as HTMLElement);
    const [key, pair] = [event.key.toLowerCase(), pairs?.[place]];
    if (!pair || event.ctrlKey || event.metaKey || event.altKey) return;
    keyedPlace.current = place;
    if (STEPS[key]) boxes()[place + STEPS[key]]?.focus();
    else if (key === "a") tickAll();
    // A key held down would decide pairs that nobody has read.
    else if (DECISIONS[key] && !event.repeat) decide(DECISIONS[key], ticked[0] ? ticked : [pair]);
    else return;
    event.preventDefault();
  }

  const tickBox = (pair: Duplicate): ReactElement => (
    <label className="flex cursor-pointer gap-3">
      <input
        data-pair
        type="checkbox"
        aria-label={`${pair.one.title} and ${pair.other.title}`}
        className="mt-0.5 size-4 shrink-0 scroll-m-24 accent-primary"
        checked={tickedIds.includes(pair.id)}
        onChange={({ target }) =>
          setTickedIds(
            target.checked ? [...tickedIds, pair.id] : tickedIds.filter((id) => id !== pair.id),
          )
        }
      />
      <Evidence pair={pair} />
    </label>
  );
  const idle = busy || ticked.length === 0;
  return (
    <div
      ref={frame}
      className="space-y-2 [&_td]:py-2 [&_td]:align-top [&_tr:has(input:focus)]:bg-primary/5"
      onKeyDown={onKeyDown}
    >
      <p className="text-xs text-muted-foreground pointer-coarse:hidden">
        From a pair&apos;s tick box: <kbd>↑</kbd> <kbd>↓</kbd> move, <kbd>Space</kbd> ticks,{" "}
        <kbd>A</kbd> ticks all, <kbd>M</kbd> merges, <kbd>D</kbd> says they differ.
      </p>
      <PagedTable
        table={table}
        empty="No pairs are waiting."
        tools={
          <>
            <Button variant="ghost" disabled={!pairs?.length} onClick={tickAll}>
              {allTicked ? "Tick none" : "Tick all"}
            </Button>
            <Button variant="outline" disabled={idle} onClick={() => decide("apart", ticked)}>
              Keep {ticked.length || "ticked"} apart
            </Button>
            <Button disabled={idle} onClick={() => decide("merge", ticked)}>
              Merge {ticked.length || "ticked"}
            </Button>
          </>
        }
        columns={[
          { header: "Match", cell: tickBox },
          {
            header: "Wine",
            cell: ({ one, other }) => <WineSide wine={one} against={other.title} />,
          },
          {
            header: "Looks like",
            cell: ({ one, other }) => <WineSide wine={other} against={one.title} />,
          },
        ]}
        actions={(pair) => (
          <div className="flex gap-1 md:flex-col">
            <Button variant="outline" size="small" onClick={() => decide("merge", [pair])}>
              Merge
            </Button>
            <Button variant="ghost" size="small" onClick={() => decide("apart", [pair])}>
              They differ
            </Button>
            {pair.reports > 0 && (
              <Button variant="ghost" size="small" onClick={() => decide("dismiss", [pair])}>
                Dismiss report
              </Button>
            )}
          </div>
        )}
      />
      {warning}
    </div>
  );
}
