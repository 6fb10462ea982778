import { groupBy } from "@wrs/rules/group-by";
import { judgePrice } from "@wrs/rules/price/good-price";
import { pickAcrossYears, pricesOfYear } from "@wrs/rules/price/years";
import type { PriceComparison } from "@wrs/schemas/price";
import { PROVINCES, type Province } from "@wrs/schemas/province";
import { listingsEverywhere, presentYearPrice } from "@/catalogue/listings";
import { historyOf } from "@/catalogue/price-history";
import { familyOfWine, scannedSizeOf } from "@/catalogue/wine-rows";
import type { Services } from "@/services";

const MAX_OTHER_PRICES = 20;

export async function comparePrices(
  services: Services,
  uuid: string,
  province: Province,
  gtin?: string,
): Promise<PriceComparison> {
  const { opened, years } = await familyOfWine(services.db, uuid);
  const { listings, sizedPrices } = await listingsEverywhere(services, opened.familyId, province);
  const byProvince = groupBy(listings, (listing) => listing.province);
  const local = byProvince.get(province) ?? [];
  const size = scannedSizeOf(years, local, gtin);
  const { own, otherYear } = pricesOfYear(local, opened.id, { gtin, size, sizedPrices });
  const shown = own ?? otherYear;

  // With no bottle in hand, the one whose price is shown is looked for elsewhere.
  const shownSize = shown?.sizeMl ? { sizeMl: shown.sizeMl, pack: shown.pack } : null;
  const wanted = { gtin, size: size ?? shownSize, sizedPrices };
  const acrossCanada = PROVINCES.flatMap(
    (each) =>
      (each === province
        ? shown
        : pickAcrossYears(
            byProvince.get(each) ?? [],
            wanted,
            ({ wineId }) => wineId === opened.id,
          )) ?? [],
  );
  const history = shown ? await historyOf(services.db, shown) : [];
  return {
    others: local
      .filter((listing) => listing !== shown)
      .sort(
        (a, b) =>
          Number(b.wineId === opened.id) - Number(a.wineId === opened.id) ||
          b.vintageKey - a.vintageKey ||
          a.shownCents - b.shownCents,
      )
      .slice(0, MAX_OTHER_PRICES)
      .map(presentYearPrice),
    acrossCanada: acrossCanada.map(presentYearPrice),
    history,
    verdict: shown ? judgePrice(history, shown.today) : null,
  };
}
