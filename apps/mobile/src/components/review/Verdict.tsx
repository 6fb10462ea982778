import { describeScore } from "@wrs/rules/plain-words/score";
import { scoreHeadline, scoreWritten } from "@wrs/rules/plain-words/shown";
import type { Review } from "@wrs/schemas/review";
import type { Wine } from "@wrs/schemas/wine";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Divider, Text } from "react-native-paper";
import { Muted } from "@/components/common/Muted";
import { Section } from "@/components/common/Section";
import { ScoreCircle } from "@/components/wine/ScoreCircle";
import { layout } from "@/styles/layout";
import { SPACE } from "@/styles/tokens";
import { PlainPassage } from "./PlainPassage";
import { WhatToExpect } from "./WhatToExpect";

function Summary({ review: { plain, text } }: { review: Review }): ReactElement {
  if (plain.summary)
    return (
      <PlainPassage
        title="In plain words"
        label={plain.automatic ? "Automatic summary" : "From our editors"}
      >
        {plain.summary}
      </PlainPassage>
    );
  return <PlainPassage title="The critic says">{text}</PlainPassage>;
}

/** The answer that a shopper came for: the score, what it means and how the wine tastes. */
export function Verdict({ wine }: { wine: Wine }): ReactElement {
  const review = wine.review ?? wine.otherVintageReview;
  if (!review) return <WhatToExpect wine={wine} />;
  const { verdict, detail } = describeScore(review.score);
  const namesNoYear = review.vintage === null && !review.nonVintage;
  const own = wine.review && !namesNoYear;
  const caveat =
    wine.vintage === null || namesNoYear
      ? "Your bottle may be another year"
      : `No review of the ${wine.vintage} yet`;
  return (
    <Section>
      <View style={layout.row}>
        <ScoreCircle score={review.score} written={scoreWritten(review)} borrowed={!own} large />
        <View style={layout.fill}>
          <Text role="heading" aria-level={2} variant="titleLarge" style={!own && styles.headline}>
            {own ? verdict : scoreHeadline(review)}
          </Text>
          <Muted>{own ? detail : `${verdict}. ${caveat}.`}</Muted>
        </View>
      </View>
      <Divider />
      <Summary review={review} />
      <Muted variant="bodySmall" style={styles.byline}>
        From a review by {review.reviewer}
      </Muted>
    </Section>
  );
}

const styles = StyleSheet.create({
  headline: { fontSize: 20, lineHeight: 26 },
  byline: { marginVertical: -SPACE.xs },
});
