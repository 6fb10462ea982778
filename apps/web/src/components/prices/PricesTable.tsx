import { daysBetween, formatDay } from "@wrs/rules/days";
import { FRESH_DAYS } from "@wrs/rules/price/ageing";
import { formatCents } from "@wrs/rules/price/money";
import { offerOn, realEnd } from "@wrs/rules/price/offer";
import { describeSize } from "@wrs/rules/price/size";
import { countOf } from "@wrs/rules/text";
import { listingCollection, type ListingRow } from "@wrs/schemas/admin/listings";
import type { ReactElement, ReactNode } from "react";
import { CollectionTable } from "@/components/table/CollectionTable";
import type { TableFilter } from "@/components/table/use-table-query";
import { Badge } from "@/components/ui/badge";
import { Detailed } from "@/components/ui/card";
import { familyScope, type FamilyScoped } from "@/components/wines/family-scope";
import { WineLink } from "@/components/wines/WineLink";
import { useRetailers } from "@/hooks/use-retailers";
import { dotted } from "@/lib/format";
import { priceForm } from "./price-form";

const SHOW: TableFilter = {
  name: "show",
  label: "Kind of price",
  options: [
    ["", "All prices"],
    ["offers", "Sales and points"],
    ["stale", `Over ${FRESH_DAYS} days old`],
    ["delisted", "Delisted"],
  ],
};

function offerCell({ saleCents, bonusPoints, validFrom, validTo, today }: ListingRow): ReactNode {
  const offer = dotted(
    saleCents && formatCents(saleCents),
    bonusPoints && countOf(bonusPoints, "point"),
  );
  if (!offer) return null;
  const end = realEnd(validTo);
  const ended = end !== null && end < today;
  const coming = validFrom !== null && validFrom > today;
  const until = end ? `${ended ? "Ended" : "Until"} ${formatDay(end)}` : "No end";
  return (
    <Detailed detail={coming ? `From ${formatDay(validFrom)}` : until}>
      <Badge tone={ended || coming ? "plain" : saleCents ? "danger" : "good"}>{offer}</Badge>
    </Detailed>
  );
}

function standingOf(listing: ListingRow): string | null {
  if (listing.delisted) return "Delisted";
  if (!offerOn(listing, listing.today)) return "Price ended";
  return daysBetween(listing.lastSeenOn, listing.today) > FRESH_DAYS ? "May have changed" : null;
}

export function PricesTable({ family }: FamilyScoped): ReactElement {
  const retailers = useRetailers();
  return (
    <CollectionTable
      collection={listingCollection}
      {...familyScope(family, "Search by wine, barcode or SKU", [retailers.filter, SHOW])}
      form={priceForm(retailers.field)}
      defaults={({ retailer }) => ({ retailer, wine: family?.vintages[0], sizeMl: 750, pack: 1 })}
      deleting="Its price history goes with it. To keep that, edit it and tick Delisted instead."
      empty="No prices here. Add one, or import a price list."
      columns={[
        {
          header: "Wine",
          sort: "wine",
          cell: (listing) => (
            <WineLink wine={listing.wine} more={dotted(describeSize(listing), listing.barcode)} />
          ),
        },
        {
          header: "Retailer",
          sort: "retailer",
          cell: ({ retailerName, sku }) => (
            <Detailed detail={`SKU ${sku}`}>{retailerName}</Detailed>
          ),
        },
        {
          header: "Regular",
          sort: "price",
          numeric: true,
          cell: ({ priceCents }) => formatCents(priceCents),
        },
        { header: "Sale or points", sort: "offer", cell: offerCell },
        {
          header: "Seen",
          sort: "seen",
          cell: (listing) => (
            <Detailed detail={<span className="text-caution">{standingOf(listing)}</span>}>
              <span className="whitespace-nowrap">{formatDay(listing.lastSeenOn)}</span>
            </Detailed>
          ),
        },
      ]}
    />
  );
}
