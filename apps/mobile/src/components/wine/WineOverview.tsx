import type { Wine } from "@wrs/schemas/wine";
import { useDeferredValue, type ComponentProps, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AddToCellar } from "@/components/cellar/AddToCellar";
import { InYourCellar } from "@/components/cellar/InYourCellar";
import { Tag } from "@/components/common/Tag";
import { PriceLikeness } from "@/components/likeness/PriceLikeness";
import { ReviewLikeness } from "@/components/likeness/ReviewLikeness";
import { AddToList } from "@/components/lists/AddToList";
import { PriceCard } from "@/components/price/PriceCard";
import { PriceComparison } from "@/components/price/PriceComparison";
import { ReviewDetails } from "@/components/review/ReviewDetails";
import { Verdict } from "@/components/review/Verdict";
import { AlsoTry, IsItWorthIt } from "@/components/review/Worth";
import { FriendsWithWine } from "@/components/social/FriendsWithWine";
import { FriendsYear } from "@/components/social/FriendsYear";
import { StockSummary } from "@/components/stock/StockSummary";
import { layout } from "@/styles/layout";
import { SPACE } from "@/styles/tokens";
import { VintageSwitch } from "./VintageSwitch";
import { WineHeader } from "./WineHeader";

/** Below this height, the other years give up their place on the first screen to the price. */
const SHORT_SCREEN = 760;

interface Props {
  wine: Wine;
  gtin?: string;
  /** The server can't be reached, so this is what the phone kept. */
  savedCopy: boolean;
  priceState: ComponentProps<typeof PriceCard>["state"];
  onChooseYear: (id: string) => void;
}

/** Everything down to the price fits a 390 by 844 phone without scrolling. */
export function WineOverview({
  wine,
  gtin,
  savedCopy,
  priceState,
  onChooseYear,
}: Props): ReactElement {
  // What lies below the first screen is drawn a moment later, so that the verdict isn't kept waiting.
  const whole = useDeferredValue(true, false);
  const short = useWindowDimensions().height < SHORT_SCREEN;
  const years = (
    <VintageSwitch vintages={wine.vintages} chosenId={wine.id} onChoose={onChooseYear} />
  );
  // With no price here, what it costs elsewhere is the next best thing.
  const unlisted = !wine.price && !wine.otherVintagePrice;
  const comparison = <PriceComparison wine={wine} gtin={gtin} />;
  return (
    <View
      aria-busy={priceState === "loading"}
      style={[styles.cards, priceState === "loading" && styles.passing]}
    >
      <FriendsYear wine={wine} />
      <WineHeader wine={wine} />
      {!short && years}
      <Verdict wine={wine} />
      <PriceCard wine={wine} state={priceState}>
        <PriceLikeness wine={wine} />
      </PriceCard>
      {short && years}
      {savedCopy && <Tag tone="caution">Saved copy. We couldn't check for changes.</Tag>}
      <View style={layout.wrap}>
        <View style={styles.action}>
          <AddToCellar wine={wine} />
        </View>
        <View style={styles.action}>
          <AddToList wine={wine} />
        </View>
      </View>
      {whole && (
        <>
          <InYourCellar wine={wine} />
          <ReviewLikeness wine={wine} />
          <IsItWorthIt wine={wine} gtin={gtin} />
          {unlisted && comparison}
          <ReviewDetails wine={wine}>
            <AlsoTry wine={wine} gtin={gtin} />
          </ReviewDetails>
          <StockSummary wine={wine} />
          {!unlisted && comparison}
          <FriendsWithWine wine={wine} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACE.md },
  passing: { opacity: 0.6, pointerEvents: "none" },
  action: { flexGrow: 1 },
});
