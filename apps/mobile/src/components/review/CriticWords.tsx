import { splitAtTerms } from "@wrs/rules/plain-words/shown";
import { capitalise } from "@wrs/rules/text";
import { formatDay } from "@wrs/rules/days";
import type { Review, ReviewTerm } from "@wrs/schemas/review";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton } from "@/components/common/ActionButton";
import { Muted } from "@/components/common/Muted";
import { Sheet } from "@/components/common/Sheet";
import { ScoreCircle } from "@/components/wine/ScoreCircle";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import { SPACE } from "@/styles/tokens";

function Meanings({ terms, onClose }: { terms: ReviewTerm[]; onClose: () => void }): ReactElement {
  const only = terms.length === 1 ? terms[0] : undefined;
  return (
    <Sheet
      title={only ? capitalise(only.term) : "Wine words"}
      open={terms.length > 0}
      onClose={onClose}
    >
      {terms.map(({ term, meaning }) => (
        <View key={term}>
          {!only && <Text variant="titleMedium">{capitalise(term)}</Text>}
          <Text variant="bodyLarge">{meaning}</Text>
        </View>
      ))}
    </Sheet>
  );
}

/** A review exactly as written, with each wine term one tap from its meaning. */
export function CriticWords({ review }: { review: Review }): ReactElement {
  const { primary } = usePalette();
  const [explained, explain] = useState<ReviewTerm[]>([]);
  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        <ScoreCircle score={review.score} />
        <View style={layout.fill}>
          <Text variant="titleSmall">{review.reviewer}</Text>
          <Muted>{review.publishedAt ? formatDay(review.publishedAt) : "Date not given"}</Muted>
        </View>
      </View>
      <Text variant="bodyLarge" style={styles.words}>
        {splitAtTerms(review).map(({ words, term }, index) =>
          term ? (
            <Text
              key={index}
              role="button"
              onPress={() => explain([term])}
              variant="bodyLarge"
              style={[styles.words, styles.term, { color: primary }]}
            >
              {words}
            </Text>
          ) : (
            words
          ),
        )}
      </Text>
      {/* Words in a line are smaller than a thumb, so one full-size button explains them all. */}
      {review.terms.length > 0 && (
        <ActionButton
          mode="text"
          icon="book-open-variant"
          compact
          style={styles.explain}
          onPress={() => explain(review.terms)}
        >
          Explain the wine words
        </ActionButton>
      )}
      <Meanings terms={explained} onClose={() => explain([])} />
    </View>
  );
}

const styles = StyleSheet.create({
  words: { lineHeight: 28 },
  term: { textDecorationLine: "underline", textDecorationStyle: "dotted", textAlign: "left" },
  explain: { alignSelf: "flex-start", maxWidth: "100%", marginBottom: -SPACE.sm },
});
