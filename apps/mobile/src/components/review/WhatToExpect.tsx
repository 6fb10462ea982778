import type { WineGuide } from "@wrs/schemas/review";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Divider, Text } from "react-native-paper";
import { Glyph } from "@/components/common/Glyph";
import { Muted } from "@/components/common/Muted";
import { Section } from "@/components/common/Section";
import { layout } from "@/styles/layout";
import { PlainPassage } from "./PlainPassage";

export function WhatToExpect({ guide }: { guide: WineGuide | null }): ReactElement {
  const sweetness = guide?.retailerSweetness;
  return (
    <Section>
      <View style={layout.row}>
        <Glyph name="comment-question-outline" size={28} />
        <View style={layout.fill}>
          <Text role="heading" aria-level={2} variant="titleLarge">
            No expert review yet
          </Text>
          {guide && <Muted>{`Here is a guide to ${guide.subject}`}</Muted>}
        </View>
      </View>
      {guide && (
        <>
          <Divider />
          <PlainPassage title="What to expect" label="General guide">
            {guide.text}
          </PlainPassage>
        </>
      )}
      {sweetness && (
        <Muted>
          <Text variant="labelLarge">{sweetness.meaning}</Text>
          {` · store sweetness code ${sweetness.code}`}
        </Muted>
      )}
    </Section>
  );
}
