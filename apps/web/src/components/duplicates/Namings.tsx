import { countOf } from "@wrs/rules/text";
import {
  dismissReportsEndpoint,
  familyNamingsEndpoint,
  reportedJoinsEndpoint,
  splitFamilyEndpoint,
  type Naming,
} from "@wrs/schemas/admin/duplicates";
import type { FamilySheet } from "@wrs/schemas/admin/wines";
import { useRouter } from "next/navigation";
import { useState, type ReactElement } from "react";
import { toast } from "sonner";
import { Answered } from "@/components/Answered";
import { ConfirmButton } from "@/components/Confirm";
import { PagedTable } from "@/components/table/PagedTable";
import { Rows } from "@/components/table/Rows";
import { useTableQuery } from "@/components/table/use-table-query";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Card, Detailed, Section } from "@/components/ui/card";
import { winePath } from "@/components/wines/WineLink";
import { useChange, useRead } from "@/hooks/use-api";
import { dotted } from "@/lib/format";
import { MarkedName, Sightings, WineSide } from "./Sightings";

function SplitButton({
  wineId,
  namings,
  disabled,
}: {
  wineId: string;
  namings: Naming[];
  disabled?: boolean;
}): ReactElement {
  const router = useRouter();
  const split = useChange(splitFamilyEndpoint);
  async function splitOut(): Promise<void> {
    const body = { namingIds: namings.map(({ id }) => id) };
    const made = await split.mutateAsync({ params: { id: wineId }, body }).catch(() => undefined);
    if (!made) return;
    const action = { label: "Open it", onClick: () => router.push(winePath(made.id)) };
    toast.success("Split into a wine of its own", { action });
  }
  return (
    <ConfirmButton
      variant="outline"
      disabled={disabled || split.isPending}
      question={`Split out ${namings.map(({ source }) => source).join(" and ")}?`}
      consequence={`${namings[0]?.title} becomes a wine of its own, with its prices, stock, reviews and barcodes. Imports will keep the two apart.`}
      answer="Split out"
      onConfirm={splitOut}
    />
  );
}

function NamingName({ naming, against }: { naming: Naming; against: string }): ReactElement {
  return (
    <Detailed detail={dotted(naming.source, naming.detail)}>
      <MarkedName name={naming.title} against={against} />{" "}
      {naming.reports > 0 && <Badge tone="danger">{countOf(naming.reports, "report")}</Badge>}
    </Detailed>
  );
}

/** The names that a wine was joined from. One name is no join, so nothing is shown for it. */
export function FamilyNamings({ family }: { family: FamilySheet }): ReactElement | null {
  const query = useRead(familyNamingsEndpoint, { params: { id: family.id } });
  const [tickedIds, setTickedIds] = useState<number[]>([]);
  const namings = query.data?.items ?? [];
  if (namings.length < 2 && !query.error) return null;
  const ticked = namings.filter(({ id }) => tickedIds.includes(id));
  const tickBox = (naming: Naming): ReactElement => (
    <label className="flex cursor-pointer gap-3">
      <input
        type="checkbox"
        className="mt-0.5 size-4 shrink-0 accent-primary"
        checked={ticked.includes(naming)}
        onChange={({ target }) =>
          setTickedIds(
            target.checked ? [...tickedIds, naming.id] : tickedIds.filter((id) => id !== naming.id),
          )
        }
      />
      <NamingName naming={naming} against={family.title} />
    </label>
  );
  const disabled = ticked.length === 0 || ticked.length === namings.length;
  return (
    <Section
      title="Joined from"
      action={<SplitButton wineId={family.id} namings={ticked} disabled={disabled} />}
    >
      <Card className="[&_td]:py-2 [&_td]:align-top">
        <Answered query={query}>
          {({ items }) => (
            <Rows
              rows={items}
              empty="No names."
              columns={[
                { header: "Tick the names that are another wine", cell: tickBox },
                { header: "Seen as", cell: (naming) => <Sightings of={naming} /> },
              ]}
            />
          )}
        </Answered>
      </Card>
    </Section>
  );
}

export function ReportedJoins(): ReactElement | null {
  const table = useTableQuery({ endpoint: reportedJoinsEndpoint });
  const dismiss = useChange(dismissReportsEndpoint, "Dismissed");
  if (!table.query.data?.items.length && !table.query.error && !table.trail[0]) return null;
  return (
    <Section title="Shoppers said “Not this wine”" className="[&_td]:py-2 [&_td]:align-top">
      <PagedTable
        table={table}
        empty="No reports."
        columns={[
          {
            header: "Reported",
            cell: (naming) => (
              <div className="space-y-1.5">
                <NamingName naming={naming} against={naming.wine.title} />
                <Sightings of={naming} />
              </div>
            ),
          },
          {
            header: "Joined to",
            cell: ({ wine, title }) => <WineSide wine={wine} against={title} />,
          },
        ]}
        actions={(naming) => (
          <>
            <SplitButton wineId={naming.wine.id} namings={[naming]} />
            <Button
              variant="ghost"
              size="small"
              onClick={() => dismiss.mutate({ params: { id: naming.id } })}
            >
              Dismiss
            </Button>
          </>
        )}
      />
    </Section>
  );
}
