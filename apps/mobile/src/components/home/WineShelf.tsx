import type { WineSummary } from "@wrs/schemas/wine";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { Muted } from "@/components/common/Muted";
import { Tag } from "@/components/common/Tag";
import { PriceLine } from "@/components/price/PriceLine";
import { LabelPicture } from "@/components/wine/LabelPicture";
import { ScoreCircle } from "@/components/wine/ScoreCircle";
import { describeBottle } from "@/lib/wine-words";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import { bottleWash, SPACE } from "@/styles/tokens";
import { Sideways } from "@/components/common/Sideways";

const CARD_WIDTH = 164;
const LABEL_HEIGHT = 108;

function ShelfCard({ wine }: { wine: WineSummary }): ReactElement {
  const router = useRouter();
  const width = CARD_WIDTH * Math.max(1, useWindowDimensions().fontScale);
  return (
    <TouchableRipple
      role="button"
      borderless
      onPress={() => router.push(`/wines/${wine.id}`)}
      style={[layout.card, { width, backgroundColor: usePalette().surface }]}
    >
      <View style={layout.fill}>
        <View style={[styles.picture, { backgroundColor: bottleWash(wine.style) }]}>
          <LabelPicture wine={wine} height={LABEL_HEIGHT} />
          <View style={styles.score}>
            {wine.score !== null && (
              <ScoreCircle
                score={wine.score}
                borrowed={wine.vintage === null && !wine.nonVintage}
              />
            )}
          </View>
        </View>
        <View style={styles.words}>
          <Text variant="titleSmall" numberOfLines={2}>
            {wine.name}
          </Text>
          <Muted variant="bodySmall" numberOfLines={1}>
            {describeBottle(wine)}
          </Muted>
          <View style={[layout.wrap, styles.tags]}>
            <PriceLine wine={wine} />
            {wine.sample && <Tag>Sample</Tag>}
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
  picture: { height: LABEL_HEIGHT + SPACE.xl, alignItems: "center", justifyContent: "center" },
  score: { position: "absolute", bottom: -SPACE.sm, right: SPACE.sm },
  words: { flex: 1, gap: SPACE.xs, padding: SPACE.md },
  tags: { rowGap: SPACE.xs },
});
