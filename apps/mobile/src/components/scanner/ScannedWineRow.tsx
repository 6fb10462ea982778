import { scoreHeadline } from "@wrs/rules/plain-words/shown";
import { capitalise } from "@wrs/rules/text";
import type { Wine } from "@wrs/schemas/wine";
import type { ReactElement, ReactNode } from "react";
import { Muted } from "@/components/common/Muted";
import { Tag } from "@/components/common/Tag";
import { PriceLine } from "@/components/price/PriceLine";
import { WineRow } from "@/components/wine/WineRow";

interface Props {
  wine: Wine;
  priceKnown?: boolean;
  onPress: () => void;
  /** Further tags. */
  children?: ReactNode;
}

/** Score and price together. Another year's score is shown only under that year. */
export function ScannedWineRow({
  wine,
  priceKnown = true,
  onPress,
  children,
}: Props): ReactElement {
  const other = wine.otherVintageReview;
  return (
    <WineRow wine={{ ...wine, score: wine.review?.score ?? null }} onPress={onPress}>
      <Tag>{capitalise(wine.style)}</Tag>
      {priceKnown ? <PriceLine wine={wine} /> : <Muted variant="bodySmall">No saved price</Muted>}
      {other && <Muted variant="labelMedium">{scoreHeadline(other)}</Muted>}
      {children}
    </WineRow>
  );
}
