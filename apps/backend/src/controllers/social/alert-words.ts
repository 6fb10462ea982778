import { formatCents } from "@wrs/rules/price/money";
import { describeSize, isStandardBottle } from "@wrs/rules/price/size";
import type { AlertKind } from "@wrs/schemas/alert";
import type { SaleNews } from "./wine-news";

export interface AlertWords {
  kind: AlertKind;
  headline: string;
  detail: string;
}

const PLAIN_HEADLINES = { sale: "Went on sale", new_vintage: "New vintage in stores" };

export function headlineOf(alert: { kind: AlertKind; headline: string | null }): string {
  return alert.headline ?? PLAIN_HEADLINES[alert.kind];
}

export function wordNewVintage(year: number): AlertWords {
  const detail = `The ${year} has arrived.`;
  return { kind: "new_vintage", headline: PLAIN_HEADLINES.new_vintage, detail };
}

/** "The 2022 in 1.5 L: $39.99 at LCBO, usually $45.99." */
export function wordSale({ listing, earlierCents }: SaleNews, likedWineId: number): AlertWords {
  const { wineId, vintageKey, shownCents, priceCents, retailer } = listing;
  const undated = vintageKey < 0 ? "The non-vintage" : "Listed without a year";
  const year = vintageKey > 0 ? `The ${vintageKey}` : wineId === likedWineId ? null : undated;
  const size = isStandardBottle(listing) ? null : describeSize(listing);
  const bottle = [year, size].filter(Boolean).join(" in ");
  const price = `${bottle && `${bottle}: `}${formatCents(shownCents)} at ${retailer}`;
  const usual = `usually ${formatCents(priceCents)}.`;
  if (earlierCents === null)
    return { kind: "sale", headline: PLAIN_HEADLINES.sale, detail: `${price}, ${usual}` };
  const way = shownCents > earlierCents ? "up" : "down";
  const detail = `${price}, ${way} from ${formatCents(earlierCents)} and ${usual}`;
  return { kind: "sale", headline: `Sale price went ${way}`, detail };
}
