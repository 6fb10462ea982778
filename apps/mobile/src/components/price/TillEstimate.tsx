import { formatCents } from "@wrs/rules/price/money";
import { taxCents } from "@wrs/rules/price/till";
import type { Price } from "@wrs/schemas/price";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Divider, Text, TouchableRipple } from "react-native-paper";
import { Glyph } from "@/components/common/Glyph";
import { Muted } from "@/components/common/Muted";
import { Sheet } from "@/components/common/Sheet";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import { SPACE } from "@/styles/tokens";

interface LineProps {
  label: string;
  cents: number;
  variant?: "bodyLarge" | "titleMedium";
}

function ReceiptLine({ label, cents, variant = "bodyLarge" }: LineProps): ReactElement {
  return (
    <View style={layout.row}>
      <Text variant={variant} style={layout.fill}>
        {label}
      </Text>
      <Text variant={variant}>{formatCents(cents)}</Text>
    </View>
  );
}

export function TillEstimate({ price }: { price: Price }): ReactElement | null {
  const { primary } = usePalette();
  const [open, setOpen] = useState(false);
  const { shownCents, tillCents, tillCharges } = price;
  if (tillCents === null || !tillCharges) return null;
  if (tillCents === shownCents) return <Text variant="bodyMedium">Tax and deposit included</Text>;
  return (
    <>
      <TouchableRipple role="button" onPress={() => setOpen(true)} style={styles.opener}>
        <>
          <Text variant="labelLarge" style={[styles.words, { color: primary }]}>
            About {formatCents(tillCents)} at the till
          </Text>
          <Glyph name="information-outline" size={18} color={primary} />
        </>
      </TouchableRipple>
      <Sheet title="At the till" open={open} onClose={() => setOpen(false)}>
        <ReceiptLine label="Shelf price" cents={shownCents} />
        {tillCharges.taxes.map(({ name, percent }) => (
          <ReceiptLine
            key={name}
            label={`${name} ${percent}%`}
            cents={taxCents(shownCents, percent)}
          />
        ))}
        {tillCharges.depositCents > 0 && (
          <ReceiptLine label="Bottle deposit" cents={tillCharges.depositCents} />
        )}
        <Divider />
        <ReceiptLine label="Total" cents={tillCents} variant="titleMedium" />
        <Muted>An estimate for {price.retailer}. Your receipt may differ by a few cents.</Muted>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // The margin takes back the height that only the thumb needs.
  opener: {
    ...layout.touchable,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    marginVertical: -SPACE.md,
  },
  words: { flexShrink: 1 },
});
