import { describeVintage } from "@wrs/rules/catalogue/vintage";
import type { WineSummary } from "@wrs/schemas/wine";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { Muted } from "@/components/common/Muted";
import { Tag } from "@/components/common/Tag";
import { PriceTag } from "@/components/price/PriceTag";
import { BottleShape } from "@/components/wine/BottleShape";
import { ScoreCircle } from "@/components/wine/ScoreCircle";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import { BOTTLE_TINT, CARD_SHADOW, RADIUS, SPACE } from "@/styles/tokens";

const CARD_WIDTH = 156;
/** Alpha, as the last two digits of a colour. */
const WASH = "26";

function ShelfCard({ wine }: { wine: WineSummary }): ReactElement {
  const router = useRouter();
  const width = CARD_WIDTH * Math.max(1, useWindowDimensions().fontScale);
  return (
    <TouchableRipple
      role="button"
      borderless
      onPress={() => router.push(`/wines/${wine.id}`)}
      style={[styles.card, { width, backgroundColor: usePalette().surface }]}
    >
      <View style={layout.fill}>
        <View style={[styles.picture, { backgroundColor: BOTTLE_TINT[wine.style] + WASH }]}>
          <BottleShape style={wine.style} height={88} />
          <View style={[styles.corner, styles.left]}>{wine.sample && <Tag>Sample</Tag>}</View>
          <View style={[styles.corner, styles.right]}>
            {wine.score !== null && <ScoreCircle score={wine.score} />}
          </View>
        </View>
        <View style={styles.words}>
          <Text variant="titleSmall" numberOfLines={3}>
            {wine.name}
          </Text>
          <Muted variant="bodySmall" style={styles.details}>
            {[wine.producer, describeVintage(wine)].filter(Boolean).join(" · ")}
          </Muted>
          <View style={layout.wrap}>{wine.price && <PriceTag price={wine.price} />}</View>
        </View>
      </View>
    </TouchableRipple>
  );
}

/** Cards that scroll sideways, from one edge of the screen to the other. */
export function WineShelf({ wines }: { wines: WineSummary[] }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.shelf}
      contentContainerStyle={styles.cards}
    >
      {wines.map((wine) => (
        <ShelfCard key={wine.id} wine={wine} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  shelf: { marginHorizontal: -SPACE.lg, flexGrow: 0 },
  cards: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
  card: { borderRadius: RADIUS.card, boxShadow: CARD_SHADOW, overflow: "hidden" },
  picture: { alignItems: "center", paddingTop: SPACE.md, paddingBottom: SPACE.sm },
  corner: { position: "absolute", top: SPACE.sm },
  left: { left: SPACE.sm },
  right: { right: SPACE.sm },
  words: { flex: 1, gap: SPACE.xs, padding: SPACE.md },
  details: { flexGrow: 1 },
});
