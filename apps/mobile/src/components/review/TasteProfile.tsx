import { describeDrinkWindow } from "@wrs/rules/plain-words/shown";
import { capitalise } from "@wrs/rules/text";
import { BODY_STEPS, SWEETNESS_STEPS, type PlainWords } from "@wrs/schemas/review";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Glyph } from "@/components/common/Glyph";
import { Muted } from "@/components/common/Muted";
import { Section } from "@/components/common/Section";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import { RADIUS, SPACE } from "@/styles/tokens";
import { Scale } from "./Scale";

/** Shows only what the review speaks of, and nothing when it speaks of none of it. */
export function TasteProfile({
  title,
  plain,
}: {
  title: string;
  plain: PlainWords;
}): ReactElement | null {
  const palette = usePalette();
  const { flavours, sweetness, body, drinkWindow } = plain;
  if (flavours.length === 0 && !sweetness && !body && !drinkWindow) return null;
  const timing = drinkWindow && describeDrinkWindow(drinkWindow, new Date().getFullYear());
  return (
    <Section title={title}>
      {flavours.length > 0 && (
        <View role="list" aria-label="Flavours" style={layout.wrap}>
          {flavours.map((flavour) => (
            <View
              key={flavour}
              role="listitem"
              style={[styles.flavour, { backgroundColor: palette.primaryContainer }]}
            >
              <Text style={{ color: palette.onPrimaryContainer }}>{capitalise(flavour)}</Text>
            </View>
          ))}
        </View>
      )}
      {sweetness && <Scale title="Sweetness" steps={SWEETNESS_STEPS} value={sweetness} />}
      {body && <Scale title="Weight in the mouth" steps={BODY_STEPS} value={body} />}
      {timing && (
        <View style={layout.stack}>
          <Muted variant="labelMedium">When to drink it</Muted>
          <View style={layout.row}>
            <Glyph name="calendar-clock-outline" color={palette.primary} />
            <View style={layout.fill}>
              <Text variant="titleSmall">{timing.advice}</Text>
              <Muted>{timing.source}</Muted>
            </View>
          </View>
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  flavour: {
    flexShrink: 1,
    borderRadius: RADIUS.round,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
});
