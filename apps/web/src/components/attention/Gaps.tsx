import { printedDigits } from "@wrs/rules/barcode/gtin";
import { formatDay } from "@wrs/rules/days";
import { MOST_COUNTED, type Attention } from "@wrs/schemas/admin/attention";
import type { Named } from "@wrs/schemas/admin/collection";
import { reviewCollection } from "@wrs/schemas/admin/reviews";
import Link from "next/link";
import { useState, type ReactElement } from "react";

import { RecordDialog } from "@/components/form/RecordDialog";
import { REVIEW_FORM } from "@/components/reviews/review-form";
import { Rows } from "@/components/table/Rows";
import { Button } from "@/components/ui/button";
import { Card, Section } from "@/components/ui/card";
import { UnknownCodeButtons } from "@/components/wines/UnknownCodeButtons";
import { WineLink } from "@/components/wines/WineLink";

export function cappedCount(count: number): number | string {
  return count < MOST_COUNTED ? count : `${MOST_COUNTED.toLocaleString("en-CA")}+`;
}

export function Gaps({ unknownCodes, unreviewed, stalePrices }: Attention): ReactElement {
  const [reviewing, setReviewing] = useState<Named>();
  return (
    <div className="grid gap-6 xl:grid-cols-2">
      {reviewing && (
        <RecordDialog
          {...REVIEW_FORM}
          collection={reviewCollection}
          record={{ wine: reviewing }}
          onClose={() => setReviewing(undefined)}
        />
      )}
      <Section title="Most scanned unknown codes">
        <Card>
          <Rows
            rows={unknownCodes}
            empty="No scan has come up empty."
            columns={[
              { header: "Code", cell: ({ id }) => printedDigits(id) },
              { header: "Scans", numeric: true, cell: ({ scans }) => scans },
            ]}
            actions={({ id }) => <UnknownCodeButtons gtin={id} />}
          />
        </Card>
        <Link href="/unknown-codes" className="link">
          See what shoppers chose
        </Link>
      </Section>
      <Section title="Most scanned wines with no review">
        <Card>
          <Rows
            rows={unreviewed}
            empty="Every scanned wine has a review."
            columns={[
              { header: "Wine", cell: (wine) => <WineLink wine={wine} /> },
              { header: "Scans", numeric: true, cell: ({ scans }) => scans },
            ]}
            actions={(wine) => (
              <Button variant="ghost" size="small" onClick={() => setReviewing(wine)}>
                Add review
              </Button>
            )}
          />
        </Card>
      </Section>
      <Section title="Stale prices" className="xl:col-span-2">
        <Card>
          <Rows
            compact
            rows={stalePrices}
            empty="Every price is recent."
            columns={[
              {
                header: "Retailer",
                cell: ({ retailer, name }) => (
                  <Link href={`/prices?retailer=${retailer}&show=stale`} className="link">
                    {name}
                  </Link>
                ),
              },
              { header: "Prices", numeric: true, cell: ({ prices }) => cappedCount(prices) },
              { header: "Oldest", numeric: true, cell: ({ oldest }) => formatDay(oldest) },
            ]}
          />
        </Card>
      </Section>
    </div>
  );
}
