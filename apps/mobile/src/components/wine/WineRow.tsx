import { useRouter } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { Muted } from "@/components/common/Muted";
import { Tag } from "@/components/common/Tag";
import { PriceLine } from "@/components/price/PriceLine";
import type { RowWine } from "@/lib/kept-wine-row";
import { describeBottle } from "@/lib/wine-words";
import { layout } from "@/styles/layout";
import { SPACE } from "@/styles/tokens";
import { BottleShape } from "./BottleShape";
import { LabelPicture } from "./LabelPicture";
import { ScoreCircle } from "./ScoreCircle";

interface Props {
  wine: RowWine;
  /** Opens Wine Detail unless given. */
  onPress?: () => void;
  heading?: ReactNode;
  /** Shows the label in place of a bottle. Labels are large files, so long lists don't. */
  withLabel?: boolean;
  /** Another year's score, for a wine with none. `children` must say which year. */
  borrowedScore?: number;
  /** Replaces the price line. */
  children?: ReactNode;
}

export function WineRow({
  wine,
  onPress,
  heading,
  withLabel,
  borrowedScore,
  children,
}: Props): ReactElement {
  const router = useRouter();
  const score = wine.score ?? borrowedScore;
  const borrowed = wine.score === null || (wine.vintage === null && !wine.nonVintage);
  return (
    <TouchableRipple role="button" onPress={onPress ?? (() => router.push(`/wines/${wine.id}`))}>
      <>
        {heading}
        <View style={[layout.row, styles.row]}>
          {withLabel ? (
            <View style={styles.label}>
              <LabelPicture wine={wine} height={72} />
            </View>
          ) : (
            <BottleShape style={wine.style} />
          )}
          <View style={styles.words}>
            <Text variant="titleSmall">{wine.name}</Text>
            <Muted variant="bodySmall">{describeBottle(wine)}</Muted>
            <View style={[layout.wrap, styles.tags]}>
              {children ?? <PriceLine wine={wine} />}
              {wine.sample && <Tag>Sample</Tag>}
            </View>
          </View>
          {score !== undefined && <ScoreCircle score={score} borrowed={borrowed} />}
        </View>
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  label: { width: 54, alignItems: "center" },
  words: { flex: 1, gap: SPACE.xs },
  tags: { rowGap: SPACE.xs },
});
