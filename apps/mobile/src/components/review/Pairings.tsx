import type { Pairing } from "@wrs/schemas/review";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { Glyph } from "@/components/common/Glyph";
import { Muted } from "@/components/common/Muted";
import { Section } from "@/components/common/Section";
import { Tag } from "@/components/common/Tag";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";

export function Pairings({ pairings }: { pairings: Pairing[] }): ReactElement | null {
  const palette = usePalette();
  if (pairings.length === 0) return null;
  return (
    <Section title="Goes well with">
      {pairings.map(({ dish, note, vegetarian }, index) => (
        <View key={index} style={layout.row}>
          <Glyph
            name={vegetarian ? "leaf" : "silverware-fork-knife"}
            color={vegetarian ? palette.good : palette.primary}
          />
          <View style={layout.fill}>
            <View style={layout.wrap}>
              <Text variant="titleSmall">{dish}</Text>
              {vegetarian && <Tag tone="good">Vegetarian</Tag>}
            </View>
            <Muted>{note}</Muted>
          </View>
        </View>
      ))}
    </Section>
  );
}
