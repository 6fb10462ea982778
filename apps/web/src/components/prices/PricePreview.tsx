import { formatCents } from "@wrs/rules/price/money";
import { offerOn, type ListingTerms } from "@wrs/rules/price/offer";
import type { Packaging } from "@wrs/rules/price/size";
import { countOf } from "@wrs/rules/text";
import { rulesCollection } from "@wrs/schemas/admin/retailers";
import type { ReactElement } from "react";
import { Badge } from "@/components/ui/badge";
import { useRead } from "@/hooks/use-api";
import { TillSlip } from "./TillSlip";

export type TypedListing = ListingTerms &
  Packaging & { retailer: string | null; delisted: boolean };

export function PricePreview({ listing }: { listing: TypedListing }): ReactElement {
  const retailer = listing.retailer ?? "";
  const sets = useRead(rulesCollection.list, { query: { retailer } }, { enabled: retailer !== "" });
  const rules = sets.data?.items.find(({ inForce }) => inForce);
  if (!rules || !listing.priceCents) return <p>Choose a retailer and enter a price.</p>;

  const offer = listing.delisted ? null : offerOn(listing, rules.today);
  if (!offer) return <p>Nothing: this price has ended or is delisted.</p>;
  const { shownCents, onSale, bonusPoints } = offer;
  return (
    <>
      <p className="flex flex-wrap items-baseline gap-2">
        <span className="font-display text-3xl font-semibold">{formatCents(shownCents)}</span>
        {onSale && <s className="text-muted-foreground">{formatCents(listing.priceCents)}</s>}
        {onSale && <Badge tone="danger">Save {formatCents(listing.priceCents - shownCents)}</Badge>}
        {bonusPoints && (
          <Badge tone="good">{countOf(bonusPoints, `${rules.programme ?? "bonus"} point`)}</Badge>
        )}
      </p>
      <TillSlip shelfCents={shownCents} rules={rules} bottle={listing} />
    </>
  );
}
