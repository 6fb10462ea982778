import { printedDigits } from "@wrs/rules/barcode/gtin";
import { formatDay } from "@wrs/rules/days";
import { MOST_COUNTED, type Attention } from "@wrs/schemas/admin/attention";
import { reviewCollection } from "@wrs/schemas/admin/reviews";
import Link from "next/link";
import type { ReactElement } from "react";
import { FormButton } from "@/components/form/FormButton";
import { WINE_FIELD } from "@/components/form/Picker";
import { REVIEW_FORM } from "@/components/reviews/review-form";
import { Rows } from "@/components/table/Rows";
import { Card, Section } from "@/components/ui/card";
import { AddWineButton, LinkBarcodeButton } from "@/components/wines/WineButtons";
import { WineLink } from "@/components/wines/WineLink";
import { callApi } from "@/lib/api";

export function cappedCount(count: number): number | string {
  return count < MOST_COUNTED ? count : `${MOST_COUNTED.toLocaleString("en-CA")}+`;
}

export function Gaps({ unknownCodes, unreviewed, stalePrices }: Attention): ReactElement {
  return (
    <div className="grid gap-6 xl:grid-cols-2">
      <Section title="Most scanned unknown codes">
        <Card>
          <Rows
            rows={unknownCodes}
            empty="No scan has come up empty."
            columns={[
              { header: "Code", cell: ({ id }) => printedDigits(id) },
              { header: "Scans", numeric: true, cell: ({ scans }) => scans },
            ]}
            actions={({ id }) => (
              <>
                <LinkBarcodeButton
                  variant="ghost"
                  title="Link to a wine"
                  wineField={WINE_FIELD}
                  barcode={printedDigits(id)}
                />
                <AddWineButton variant="ghost" barcode={printedDigits(id)} />
              </>
            )}
          />
        </Card>
      </Section>
      <Section title="Most scanned wines with no review">
        <Card>
          <Rows
            rows={unreviewed}
            empty="Every scanned wine has a review."
            columns={[
              { header: "Wine", cell: ({ id, title }) => <WineLink {...{ id, title }} /> },
              { header: "Scans", numeric: true, cell: ({ scans }) => scans },
            ]}
            actions={(wine) => (
              <FormButton
                {...REVIEW_FORM}
                variant="ghost"
                title="Add review"
                record={{ wine }}
                schema={reviewCollection.add.body}
                send={(body) => callApi(reviewCollection.add, { body })}
              />
            )}
          />
        </Card>
      </Section>
      <Section title="Stale prices">
        <Card>
          <Rows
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
