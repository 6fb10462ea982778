import type { Wine } from "@wrs/schemas/wine";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Divider, Text } from "react-native-paper";
import { Glyph } from "@/components/common/Glyph";
import { Muted } from "@/components/common/Muted";
import { Section } from "@/components/common/Section";
import { layout } from "@/styles/layout";
import { PlainPassage } from "./PlainPassage";
import { StoreSweetness } from "./StoreSweetness";

/** For a wine that no critic has written of: its retailer's description, or else a guide to its kind. */
export function WhatToExpect({ wine }: { wine: Wine }): ReactElement {
  const { guide, retailerNote } = wine;
  const summary = retailerNote?.plain.summary;
  return (
    <Section>
      <View style={layout.row}>
        <Glyph name={summary ? "storefront-outline" : "comment-question-outline"} size={28} />
        <View style={layout.fill}>
          <Text role="heading" aria-level={2} variant="titleLarge">
            No expert review yet
          </Text>
          {summary ? (
            <Muted>{`Here is how ${retailerNote.retailer} describes it`}</Muted>
          ) : (
            guide && <Muted>{`Here is a guide to ${guide.subject}`}</Muted>
          )}
        </View>
      </View>
      {(summary || guide) && <Divider />}
      {summary ? (
        <PlainPassage title="In plain words" label="From the retailer">
          {summary}
        </PlainPassage>
      ) : (
        guide && (
          <PlainPassage title="What to expect" label="General guide">
            {guide.text}
          </PlainPassage>
        )
      )}
      {!retailerNote && guide?.retailerSweetness && (
        <StoreSweetness sweetness={guide.retailerSweetness} />
      )}
    </Section>
  );
}
