import { splitText } from "@wrs/rules/plain-words/shown";
import { capitalise } from "@wrs/rules/text";
import type { ReviewTerm, Span } from "@wrs/schemas/review";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton } from "@/components/common/ActionButton";
import { Sheet } from "@/components/common/Sheet";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import { SPACE } from "@/styles/tokens";
import { Highlight } from "./Proof";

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

interface Props {
  text: string;
  terms: ReviewTerm[];
  highlights?: Span[];
}

/** A text exactly as written, with each wine term one tap from its meaning. */
export function OwnWords({ text, terms, highlights = [] }: Props): ReactElement {
  const { primary } = usePalette();
  const [explained, explain] = useState<ReviewTerm[]>([]);
  return (
    <View style={layout.stack}>
      <Text variant="bodyLarge" style={styles.words}>
        {splitText(text, terms, highlights).map(({ words, term, highlighted }, index) => {
          const shown = highlighted ? <Highlight key={index}>{words}</Highlight> : words;
          return term ? (
            <Text
              key={index}
              role="button"
              onPress={() => explain([term])}
              variant="bodyLarge"
              style={[styles.words, styles.term, { color: primary }]}
            >
              {shown}
            </Text>
          ) : (
            shown
          );
        })}
      </Text>
      {/* Words in a line are smaller than a thumb, so one full-size button explains them all. */}
      {terms.length > 0 && (
        <ActionButton
          mode="text"
          icon="book-open-variant"
          compact
          style={styles.explain}
          onPress={() => explain(terms)}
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
