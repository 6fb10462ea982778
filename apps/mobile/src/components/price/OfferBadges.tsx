import { formatDay } from "@wrs/rules/days";
import { formatCents } from "@wrs/rules/price/money";
import { describePoints } from "@wrs/rules/price/wording";
import type { Price } from "@wrs/schemas/price";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Muted } from "@/components/common/Muted";
import { Tag } from "@/components/common/Tag";
import { layout } from "@/styles/layout";

export function OfferBadges({ price }: { price: Price }): ReactElement | null {
  const { onSale, bonusPoints, programme, regularCents, shownCents, offerEndsOn } = price;
  const { nextOffer } = price;
  if (nextOffer && nextOffer.shownCents < regularCents) {
    return (
      <Muted variant="labelMedium">
        On sale at {formatCents(nextOffer.shownCents)} from {formatDay(nextOffer.startsOn)}
      </Muted>
    );
  }
  if (!onSale && !bonusPoints) return null;
  return (
    <View style={layout.wrap}>
      {onSale && <Tag tone="sale">{`Sale: save ${formatCents(regularCents - shownCents)}`}</Tag>}
      {bonusPoints !== null && <Tag tone="good">{describePoints(bonusPoints, programme)}</Tag>}
      {offerEndsOn && <Muted variant="bodySmall">Last day {formatDay(offerEndsOn)}</Muted>}
    </View>
  );
}
