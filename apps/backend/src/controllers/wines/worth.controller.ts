import { placesOf } from "@wrs/rules/catalogue/read-wine";
import { lineageOf, narrowest, termsIn } from "@wrs/rules/catalogue/terms";
import { vintageFactsOf } from "@wrs/rules/catalogue/vintage";
import { centsPerStandardBottle, STANDARD_ML, type Packaging } from "@wrs/rules/price/size";
import { pricesOfYear } from "@wrs/rules/price/years";
import type { Price } from "@wrs/schemas/price";
import type { Province } from "@wrs/schemas/province";
import type { WineSummary } from "@wrs/schemas/wine";
import type { ScoreStanding, Suggestion, Worth } from "@wrs/schemas/worth";
import { listingsEverywhere, listingsOfFamily, type Listing } from "@/catalogue/listings";
import { familyOfWine, scannedSizeOf, type FamilyYear } from "@/catalogue/wine-rows";
import { currentTable } from "@/search/current-table";
import { findWines, type Criteria } from "@/search/find-wines";
import { scoreSpread } from "@/search/score-spread";
import type { WineTable } from "@/search/wine-table";
import type { Services } from "@/services";
import { hasOwnScore, yearReviewed } from "./wine-words";
import { wineSummaries } from "./wines.controller";

const FEWEST_PEERS = 20;
/** Peers cost within this share of its price, either way. */
const PRICE_REACH = 0.25;
const MOST_SUGGESTIONS = 3;
/** Enough to leave three once small bottles and repeats are dropped. */
const CANDIDATES = 9;
/** A half bottle costs up to this share of a whole one. */
const HALF_BOTTLE_SHARE = 0.65;
/** Nothing lower is offered in place of an unreviewed wine. */
const WORTH_TRYING = 85;
/** The limit for a wine that has no price in any province. */
const EVERYDAY_CENTS = 3000;

function perBottle(listing: Listing): number {
  return centsPerStandardBottle(listing.shownCents, listing) ?? listing.shownCents;
}

function standingOf(table: WineTable, wine: FamilyYear, listing: Listing): ScoreStanding | null {
  const { id, score, style, vintageKey } = wine;
  if (score === null || vintageKey === 0) return null;
  const dollars = perBottle(listing) / 100;
  const minCents = Math.floor(dollars * (1 - PRICE_REACH)) * 100;
  const maxCents = Math.ceil(dollars * (1 + PRICE_REACH)) * 100;
  const peers = { province: listing.province, style, minCents, maxCents, ownScore: true };
  const spread = scoreSpread(table, peers, id);
  const count = (from: number, to?: number): number =>
    spread.subarray(from, to).reduce((a, b) => a + b, 0);
  const compared = count(0);
  if (compared < FEWEST_PEERS) return null;
  return { score, minCents, maxCents, compared, lower: count(0, score), higher: count(score + 1) };
}

/** From the most alike to the least: its grape in its place, its grape, its place and the wider ones, then any. */
function likenesses(wine: FamilyYear): Pick<Criteria, "q" | "region">[] {
  const [grape] = narrowest(termsIn(`${wine.grape ?? ""}; ${wine.name}`, "grape"));
  const [place] = narrowest(placesOf(wine));
  const places = (place ? lineageOf(place) : []).map(({ name }) => ({ region: name }));
  const grapes = grape ? [...places, {}].map((where) => ({ ...where, q: grape.name })) : [];
  return [...grapes, ...places, {}];
}

function suggest(
  table: WineTable,
  years: FamilyYear[],
  wine: FamilyYear,
  limits: Criteria,
): number[] {
  const found = new Set<number>();
  const searches = likenesses(wine).flatMap((likeness) => [
    { ...limits, ...likeness, ownScore: true },
    // Some boards list no years, and then no wine has a score of its own.
    { ...limits, ...likeness, byOtherYear: true },
  ]);
  for (const search of searches) {
    if (found.size >= CANDIDATES) break;
    for (const { wineId } of findWines(table, search, CANDIDATES + years.length))
      if (found.size < CANDIDATES && !years.some(({ id }) => id === wineId)) found.add(wineId);
  }
  return [...found];
}

/** A half bottle is no bargain beside a whole one, nor a second year of a wine a second choice. */
function worthOffering(
  candidates: WineSummary[],
  wine: FamilyYear,
  bottle: Packaging | undefined,
): WineSummary[] {
  const leastMl = Math.min(bottle?.sizeMl ?? STANDARD_ML, STANDARD_ML);
  const anySize = wine.style === "dessert" && !bottle?.sizeMl;
  return candidates
    .filter(({ sample }) => sample === (wine.sample === 1))
    .filter(({ price }) => price && (anySize || (price.sizeMl ?? STANDARD_ML) >= leastMl))
    .filter(
      ({ name, producer }, place, all) =>
        place === all.findIndex((other) => other.name === name && other.producer === producer),
    );
}

/** Where a list gives no sizes, a price far below the same wine's other years is no bargain. */
function looksSmall({ sizeMl, regularCents }: Price, family: Listing[]): boolean {
  const prices = family.map(perBottle).sort((a, b) => a - b);
  return sizeMl === null && regularCents <= prices[prices.length >> 1]! * HALF_BOTTLE_SHARE;
}

async function offer(
  services: Services,
  candidates: WineSummary[],
  province: Province,
): Promise<Suggestion[]> {
  const offered: Suggestion[] = [];
  for (const wine of candidates) {
    if (offered.length === MOST_SUGGESTIONS) break;
    const { opened, years } = await familyOfWine(services.db, wine.id);
    const { listings } = await listingsOfFamily(services, opened.familyId, province);
    const reviewed = yearReviewed(opened, years);
    if (!reviewed || looksSmall(wine.price!, listings)) continue;
    const otherYear = hasOwnScore(opened)
      ? null
      : { ...vintageFactsOf(reviewed.vintageKey), score: reviewed.score! };
    offered.push({ ...wine, score: otherYear ? null : wine.score, otherYear });
  }
  return offered;
}

export async function judgeWorth(
  services: Services,
  uuid: string,
  province: Province,
  gtin?: string,
): Promise<Worth> {
  const { opened, years } = await familyOfWine(services.db, uuid);
  const { listings, sizedPrices } = await listingsEverywhere(services, opened.familyId, province);
  const here = listings.filter((listing) => listing.province === province);
  const size = scannedSizeOf(years, here, gtin);
  const { own, otherYear } = pricesOfYear(here, opened.id, { gtin, size, sizedPrices });
  const bottle = own ?? otherYear ?? listings.sort((a, b) => perBottle(a) - perBottle(b))[0];
  const maxCents = bottle ? Math.min(bottle.shownCents, perBottle(bottle)) : EVERYDAY_CENTS;

  // Another year's score is what the shopper has just seen, so nothing offered falls below it.
  const shown = yearReviewed(opened, years)?.score;
  const minScore = shown ? shown + (hasOwnScore(opened) ? 1 : 0) : WORTH_TRYING;
  const table = await currentTable(services);
  const limits = { province, style: opened.style, minCents: 0, maxCents, minScore };
  const standing = own ? standingOf(table, opened, own) : null;
  const candidates = await wineSummaries(services, suggest(table, years, opened, limits), province);
  const alsoTry = await offer(services, worthOffering(candidates, opened, bottle), province);
  return { standing, alsoTry, maxCents };
}
