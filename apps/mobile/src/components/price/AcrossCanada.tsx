import { rankProvinces, standingOf } from "@wrs/rules/price/comparable";
import type { YearPrice } from "@wrs/schemas/price";
import type { Wine } from "@wrs/schemas/wine";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { ActionButton } from "@/components/common/ActionButton";
import { Muted } from "@/components/common/Muted";
import { Section } from "@/components/common/Section";
import { useCurrentPrices } from "@/hooks/use-current-price";
import { useProvince } from "@/hooks/use-province";
import { SPACE } from "@/styles/tokens";
import { PriceFinding } from "./PriceFinding";
import { ProvincePrice } from "./ProvincePrice";

/** Any more, but for the shopper's own, wait behind a tap. */
const FEW = 4;
const LEANINGS = { less: "low", same: "usual", more: "high" } as const;

interface Props {
  wine: Wine;
  prices: YearPrice[];
}

export function AcrossCanada({ wine, ...props }: Props): ReactElement | null {
  const province = useProvince();
  const [expanded, setExpanded] = useState(false);
  const prices = useCurrentPrices(props.prices);
  if (prices.every((price) => price.province === province)) return null;

  const here = prices.find((price) => price.province === province);
  const ranking = rankProvinces(prices, wine.scannedSize ?? here ?? null);
  const standing = standingOf(ranking, province, Date.now());
  const { ranked, otherSizes, doubtful, shelfOnly } = ranking;
  const inOrder = [...ranked, ...otherSizes, ...doubtful, ...shelfOnly];
  const foldable = prices.length > FEW + 1;
  const isShown = (price: YearPrice): boolean =>
    !foldable || expanded || price === here || inOrder.indexOf(price) < FEW;
  const groups = [
    { title: "At the till, with tax and deposit", members: ranked },
    { title: "Other sizes", members: otherSizes },
    { title: "Perhaps another size, judging by the price", members: doubtful },
    { title: "On the shelf. We don't know what the till adds", members: shelfOnly },
  ].filter(({ members }) => members.some(isShown));

  return (
    <Section title="Across Canada">
      <View role="region" aria-label="Across Canada" style={styles.group}>
        {standing && <PriceFinding kind={LEANINGS[standing.kind]}>{standing.text}</PriceFinding>}
        {groups.map(({ title, members }, place) => (
          <View key={title} style={styles.group}>
            {(place > 0 || standing) && <Divider />}
            <Muted role="heading" aria-level={3} variant="labelMedium">
              {title}
            </Muted>
            {members.filter(isShown).map((price: YearPrice) => (
              <ProvincePrice
                key={price.province}
                price={price}
                wineId={wine.id}
                here={price === here}
                dearestCents={
                  members === ranked && ranked.length > 1 ? ranked.at(-1)?.tillCents : undefined
                }
              />
            ))}
          </View>
        ))}
      </View>
      {foldable && (
        <ActionButton mode="text" onPress={() => setExpanded(!expanded)}>
          {expanded ? "Show less" : `Show all ${prices.length}`}
        </ActionButton>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACE.md } });
