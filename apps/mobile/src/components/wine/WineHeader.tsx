import { describeVintage } from "@wrs/rules/catalogue/vintage";
import type { Wine } from "@wrs/schemas/wine";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Muted } from "@/components/common/Muted";
import { Tag } from "@/components/common/Tag";
import { besideName, joinFacts } from "@/lib/wine-words";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import { SPACE } from "@/styles/tokens";
import { EnlargeableLabel } from "./EnlargeableLabel";

/** Past this many characters a name would push the price off the first screen. */
const LONG_NAME = 40;

export function WineHeader({ wine }: { wine: Wine }): ReactElement {
  const { primary } = usePalette();
  const place = [wine.region, wine.country].filter(Boolean).join(", ");
  const origin = joinFacts(besideName(wine, wine.grape), place);
  const producer = besideName(wine, wine.producer);
  return (
    <View style={styles.header}>
      <EnlargeableLabel wine={wine} />
      <View style={styles.words}>
        {producer && (
          <Text variant="labelLarge" style={{ color: primary }}>
            {producer}
          </Text>
        )}
        <Text
          role="heading"
          variant="headlineSmall"
          style={wine.name.length > LONG_NAME && styles.longName}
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
  longName: { fontSize: 19, lineHeight: 24 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 180, gap: 2 },
});
