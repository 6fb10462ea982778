import { addDays } from "@wrs/rules/days";
import type { Province } from "@wrs/schemas/province";
import type { RetailerRules } from "@wrs/schemas/retailer-rules";
import type { Insertable } from "kysely";
import type { RetailerSeed } from "@/catalogue/retailers";
import type { Tables } from "@/schema/tables";
import type { SampleListing } from "./sample-family";

const ADDED_AT_TILL = { includesTax: false, includesDeposit: false, confirmed: true };
const ALL_INCLUDED = { includesTax: true, includesDeposit: true, confirmed: true };

const KNOWN_RULES: Partial<Record<Province, Partial<RetailerRules>>> = {
  BC: ADDED_AT_TILL,
  AB: ADDED_AT_TILL,
  MB: ADDED_AT_TILL,
  ON: ALL_INCLUDED,
  QC: ALL_INCLUDED,
};

const MARKUP: Record<Province, number> = {
  BC: 1,
  AB: 0.93,
  SK: 1.04,
  MB: 0.97,
  ON: 1.07,
  QC: 1.14,
  NB: 1.18,
  NS: 1.18,
  PE: 1.2,
  NL: 1.25,
  YT: 1.11,
  NT: 1.32,
  NU: 1.4,
};
const OFFER_DAYS: [number, number] = [-4, 24];

/** Invented prices sit in invented shops, so that a board's real list never meets them. */
export function sampleShop(province: Province, corner = false): RetailerSeed {
  return {
    slug: `sample-${corner ? "corner-" : ""}${province.toLowerCase()}`,
    name: `Sample ${corner ? "Corner Wines" : "Cellars"} ${province}`,
    province,
    sample: 1,
    known: { ...KNOWN_RULES[province], programme: "Sample Rewards" },
  };
}

type Terms = Omit<Insertable<Tables["listings"]>, "retailerId" | "sku" | "wineId">;

export function sampleTerms(listing: SampleListing, province: Province, today: string): Terms {
  const pennies = KNOWN_RULES[province]?.includesTax ? 5 : 1;
  const priceCents = Math.round(listing.dollars * MARKUP[province]) * 100 - pennies;
  const offer = listing.offers?.find((each) => each.in.includes(province));
  const [firstDay, lastDay] = offer?.days ?? OFFER_DAYS;
  return {
    priceCents,
    saleCents: offer?.dollarsOff ? priceCents - offer.dollarsOff * 100 : null,
    bonusPoints: offer?.points ?? null,
    validFrom: offer ? addDays(today, firstDay) : null,
    validTo: offer ? addDays(today, lastDay) : null,
    seenOn: addDays(today, -(listing.seenDaysAgo ?? 2)),
  };
}

/** A past sale and a past rise, so that the chart has something to show. */
export function sampleHistory(listing: {
  id: number;
  priceCents: number;
  seenOn: string;
}): Insertable<Tables["priceHistory"]>[] {
  const { id: listingId, priceCents, seenOn } = listing;
  const step = Math.ceil(priceCents / 2000) * 100;
  return [
    { listingId, seenOn: addDays(seenOn, -180), priceCents: priceCents - step, saleCents: null },
    {
      listingId,
      seenOn: addDays(seenOn, -120),
      priceCents: priceCents - step,
      saleCents: priceCents - step - 100,
    },
    { listingId, seenOn: addDays(seenOn, -90), priceCents, saleCents: null },
  ];
}
