import { describeVintage } from "@wrs/rules/catalogue/vintage";
import type { WineSummary } from "@wrs/schemas/wine";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { Muted } from "@/components/common/Muted";
import { Tag } from "@/components/common/Tag";
import { PriceTag } from "@/components/price/PriceTag";
import { BottleShape } from "@/components/wine/BottleShape";
import { ScoreCircle } from "@/components/wine/ScoreCircle";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import { BOTTLE_TINT, CARD_SHADOW, RADIUS, SPACE } from "@/styles/tokens";
import { Sideways } from "./Sideways";

const CARD_WIDTH = 164;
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
          <View style={styles.sample}>{wine.sample && <Tag>Sample</Tag>}</View>
          <View style={styles.score}>
            {wine.score !== null && <ScoreCircle score={wine.score} />}
          </View>
        </View>
        <View style={styles.words}>
          <Text variant="titleSmall" numberOfLines={2}>
            {wine.name}
          </Text>
          <Muted variant="bodySmall" numberOfLines={1}>
            {[describeVintage(wine), wine.producer].filter(Boolean).join(" · ")}
          </Muted>
          <View style={[layout.wrap, styles.tags]}>
            {wine.price && <PriceTag price={wine.price} />}
          </View>
        </View>
      </View>
    </TouchableRipple>
  );
}

export function WineShelf({ wines }: { wines: WineSummary[] }): ReactElement {
  return (
    <Sideways>
      {wines.map((wine) => (
        <ShelfCard key={wine.id} wine={wine} />
      ))}
    </Sideways>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, boxShadow: CARD_SHADOW, overflow: "hidden" },
  picture: { alignItems: "center", paddingTop: SPACE.md, paddingBottom: SPACE.sm },
  sample: { position: "absolute", top: SPACE.sm, left: SPACE.sm },
  score: { position: "absolute", top: SPACE.sm, right: SPACE.sm },
  words: { flex: 1, gap: SPACE.xs, padding: SPACE.md },
  tags: { rowGap: SPACE.xs },
});
