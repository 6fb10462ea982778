import { cellarTotals } from "@wrs/rules/cellar/entries";
import { formatCents } from "@wrs/rules/price/money";
import { countOf } from "@wrs/rules/text";
import type { CellarEntry } from "@wrs/schemas/cellar";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Muted } from "@/components/common/Muted";
import { Section } from "@/components/common/Section";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";

export function CellarSummary({ entries }: { entries: CellarEntry[] }): ReactElement {
  const color = usePalette().primary;
  const totals = cellarTotals(entries);
  const unpriced = `${totals.unpriced.toLocaleString("en-CA")} unpriced`;
  const figures = [
    [countOf(totals.bottles, "bottle"), `in ${countOf(totals.entries, "entry", "entries")}`],
    [formatCents(totals.valueCents), totals.unpriced > 0 ? `paid, ${unpriced}` : "paid"],
  ];
  return (
    <Section>
      <View style={layout.wrap}>
        {figures.map(([figure, caption]) => (
          <View key={caption} accessible style={styles.figure}>
            <Text variant="headlineSmall" style={{ color }}>
              {figure}
            </Text>
            <Muted>{caption}</Muted>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });
