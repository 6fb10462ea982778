import { excerptAround } from "@wrs/rules/plain-words/shown";
import type { Span } from "@wrs/schemas/review";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Muted } from "@/components/common/Muted";
import { usePalette } from "@/styles/theme";
import { RADIUS, SPACE } from "@/styles/tokens";

export function Highlight({ children }: { children: string }): ReactElement {
  const { caution, cautionContainer } = usePalette();
  return (
    <Text
      testID="highlight"
      variant="titleMedium"
      style={{ color: caution, backgroundColor: cautionContainer }}
    >
      {children}
    </Text>
  );
}

interface Props {
  writer: string;
  text: string;
  spans: Span[];
  meaning?: string;
}

/** The words behind a scale or a flavour, shown where it was tapped: the whole text may be a screen away. */
export function Proof({ writer, text, spans, meaning }: Props): ReactElement {
  const palette = usePalette();
  const [before, words, after] = excerptAround(text, spans[0]!);
  return (
    <View
      role="note"
      aria-live="polite"
      style={[styles.proof, { backgroundColor: palette.background, borderColor: palette.primary }]}
    >
      <Muted variant="labelMedium">{`${writer} wrote`}</Muted>
      <Text variant="bodyLarge">
        {before}
        <Highlight>{words}</Highlight>
        {after}
      </Text>
      {meaning && <Muted>{meaning}</Muted>}
    </View>
  );
}

const styles = StyleSheet.create({
  proof: { borderLeftWidth: 3, borderRadius: RADIUS.small, padding: SPACE.md, gap: SPACE.xs },
});
