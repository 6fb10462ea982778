import type { PricePoint } from "@wrs/schemas/price";
import { addDays } from "../days";
import { offerOn, realEnd, type ListingTerms } from "./offer";

/** A listing's terms as they were known from a day on. */
export type Sighting = Omit<ListingTerms, "bonusPoints" | "priceEndsOn"> & { seenOn: string };

/**
 * Each price from its own first day, up to today. Sightings come oldest first, and each holds until
 * the next. The last one gives a point even when it changed nothing, to show how far we know.
 */
export function priceTimeline(sightings: readonly Sighting[], today: string): PricePoint[] {
  const past = sightings.filter(({ seenOn }) => seenOn <= today);
  const points: PricePoint[] = [];
  for (const [place, sighting] of past.entries()) {
    const { seenOn, validFrom } = sighting;
    const until = past[place + 1]?.seenOn ?? addDays(today, 1);
    const lastDay = realEnd(sighting.validTo);
    const turns = [validFrom, lastDay && addDays(lastDay, 1)].filter(
      (day): day is string => day !== null && seenOn < day && day < until,
    );
    for (const day of [seenOn, ...turns.sort()]) {
      const offer = offerOn({ ...sighting, bonusPoints: null, priceEndsOn: null }, day)!;
      const point = { day, cents: offer.shownCents, sale: offer.onSale };
      const last = points.at(-1);
      const changed = point.cents !== last?.cents || point.sale !== last.sale;
      if (changed || day === past.at(-1)?.seenOn) points.push(point);
    }
  }
  return points;
}
