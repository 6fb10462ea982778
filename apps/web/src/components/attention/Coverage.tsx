import { PROVINCE_FACTS } from "@wrs/rules/provinces";
import { coverageEndpoint } from "@wrs/schemas/admin/attention";
import type { ReactElement } from "react";
import { Answered } from "@/components/Answered";
import { Rows } from "@/components/table/Rows";
import { Card, Section } from "@/components/ui/card";
import { useRead } from "@/hooks/use-api";

const POLL_MS = 1000;

function Share({ part, whole }: { part: number; whole: number }): ReactElement {
  // Rounded down, so that 100% means all.
  const percent = Math.floor((100 * part) / whole);
  return (
    <div className="flex items-center gap-2 tabular-nums">
      <span className="w-12 text-right font-medium">
        {part > 0 && percent === 0 ? "<1" : percent}%
      </span>
      <div aria-hidden className="h-1.5 w-24 rounded-full bg-muted">
        <div className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
      </div>
      <span className="text-muted-foreground">{part.toLocaleString("en-CA")}</span>
    </div>
  );
}

export function CoverageTable(): ReactElement {
  const query = useRead(
    coverageEndpoint,
    {},
    { refetchInterval: ({ state }) => (state.data?.counting ? POLL_MS : false) },
  );
  return (
    <Section title="How well shoppers are served">
      <Card>
        <Answered query={query}>
          {({ provinces, counting }) => (
            <Rows
              rows={provinces}
              empty={counting ? "Counting…" : "No real prices yet. Import a price list."}
              columns={[
                { header: "Province", cell: ({ province }) => PROVINCE_FACTS[province].name },
                { header: "Priced wines", cell: ({ priced }) => priced.toLocaleString("en-CA") },
                {
                  header: "A scan can reach",
                  cell: ({ scannable, priced }) => <Share part={scannable} whole={priced} />,
                },
                {
                  header: "With a review",
                  cell: ({ reviewed, priced }) => <Share part={reviewed} whole={priced} />,
                },
              ]}
            />
          )}
        </Answered>
      </Card>
    </Section>
  );
}
