import { describeVintage } from "@wrs/rules/catalogue/vintage";
import type { Wine } from "@wrs/schemas/wine";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Muted } from "@/components/common/Muted";
import { Tag } from "@/components/common/Tag";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import { SPACE } from "@/styles/tokens";
import { LabelPicture } from "./LabelPicture";

/** Past this many characters a name would push the price off the first screen. */
const LONG_NAME = 40;

export function WineHeader({ wine }: { wine: Wine }): ReactElement {
  const { primary } = usePalette();
  const place = [wine.region, wine.country].filter(Boolean).join(", ");
  const grape = wine.grape && !wine.name.includes(wine.grape) ? wine.grape : null;
  const origin = [grape, place].filter(Boolean).join(" · ");
  return (
    <View style={styles.header}>
      <LabelPicture wine={wine} />
      <View style={styles.words}>
        {wine.producer !== "" && (
          <Text variant="labelLarge" style={{ color: primary }}>
            {wine.producer}
          </Text>
        )}
        <Text
          role="heading"
          variant={wine.name.length > LONG_NAME ? "titleLarge" : "headlineSmall"}
        >
          {wine.name}
        </Text>
        {origin !== "" && <Muted>{origin}</Muted>}
        <View style={layout.wrap}>
          <Text variant="titleMedium">{describeVintage(wine)}</Text>
          {wine.sample && <Tag>Sample</Tag>}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-start",
    gap: SPACE.lg,
    marginTop: -SPACE.md,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 180, gap: 2 },
});
