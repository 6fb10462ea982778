import { scoreHeadline } from "@wrs/rules/plain-words/shown";
import { capitalise } from "@wrs/rules/text";
import type { Wine } from "@wrs/schemas/wine";
import type { ReactElement } from "react";
import { Muted } from "@/components/common/Muted";
import { Tag } from "@/components/common/Tag";
import { PriceTag } from "@/components/price/PriceTag";
import { WineRow } from "@/components/wine/WineRow";
import { NOT_LISTED } from "@/lib/wine-words";

interface Props {
  wine: Wine;
  priceKnown?: boolean;
  onPress: () => void;
}

/** Score and price together. Another year's score is shown only under that year. */
export function ScannedWineRow({ wine, priceKnown = true, onPress }: Props): ReactElement {
  const other = wine.otherVintageReview;
  return (
    <WineRow wine={{ ...wine, score: wine.review?.score ?? null }} onPress={onPress}>
      <Tag>{capitalise(wine.style)}</Tag>
      {wine.price ? (
        <PriceTag price={wine.price} />
      ) : (
        !wine.otherVintagePrice && (
          <Muted variant="bodySmall">{priceKnown ? NOT_LISTED : "Connect to see the price"}</Muted>
        )
      )}
      {other && <Muted variant="labelMedium">{scoreHeadline(other)}</Muted>}
    </WineRow>
  );
}
