import { describeVintage } from "@wrs/rules/catalogue/vintage";
import type { Wine } from "@wrs/schemas/wine";
import { useRef, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Choices } from "@/components/common/Choices";
import { SPACE } from "@/styles/tokens";

interface Props {
  vintages: Wine["vintages"];
  chosenId: string;
  onChoose: (id: string) => void;
}

/** The family's years on one line, however many there are, each with its own score. */
export function VintageSwitch({ vintages, chosenId, onChoose }: Props): ReactElement | null {
  const strip = useRef<ScrollView>(null);
  if (vintages.length < 2) return null;
  const options = vintages.map((year) => ({
    value: year.id,
    label: describeVintage(year) + (year.score === null ? "" : ` · ${year.score}/100`),
  }));
  const before = vintages.findIndex(({ id }) => id === chosenId) - 1;
  const revealChosen = (width: number): void =>
    strip.current?.scrollTo({
      x: Math.max(0, (width * before) / vintages.length),
      animated: false,
    });
  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={revealChosen}
      style={styles.strip}
      contentContainerStyle={styles.years}
    >
      <Choices label="Year" options={options} value={chosenId} onChange={onChoose} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACE.lg },
  years: { paddingHorizontal: SPACE.lg },
});
