import type { Wine } from "@wrs/schemas/wine";
import type { ReactElement } from "react";
import { Divider } from "react-native-paper";
import { Muted } from "@/components/common/Muted";
import { Amount } from "@/components/price/Amount";
import { PriceSource } from "@/components/price/PriceSource";
import { useCurrentPrices } from "@/hooks/use-current-price";
import { NotThisWine } from "./NotThisWine";
import { SimilarWine } from "./SimilarWine";

function SimilarListings({ wine: { id, similarListings } }: { wine: Wine }): ReactElement {
  const prices = useCurrentPrices(similarListings.map(({ price }) => price));
  const retailers = [...new Set(prices.map(({ retailer }) => retailer))];
  const wines = prices.length > 1 ? "similar wines" : "a similar wine";
  return (
    <>
      <Divider />
      <Muted role="heading" aria-level={3} variant="labelLarge">
        {`${retailers.join(" and ")} ${retailers.length > 1 ? "list" : "lists"} ${wines}`}
      </Muted>
      {similarListings.map((similar, place) => (
        <SimilarWine key={similar.wineId} wineId={id} similar={similar}>
          <Amount price={prices[place]!} />
          <PriceSource price={prices[place]!} />
        </SimilarWine>
      ))}
    </>
  );
}

/** Beneath a joined price, a way to doubt it. Where there is no price, the wines that may be the same. */
export function PriceLikeness({ wine }: { wine: Wine }): ReactElement | null {
  const price = wine.price ?? wine.otherVintagePrice?.price;
  // A copy that an earlier release kept has neither field.
  if (!price) return wine.similarListings?.length ? <SimilarListings wine={wine} /> : null;
  if (!wine.priceJoined) return null;
  const { retailer, sku, listedAs } = price;
  return (
    <NotThisWine
      wineId={wine.id}
      name={listedAs ?? sku}
      mismatch={{ about: "price", retailer, sku }}
    />
  );
}
