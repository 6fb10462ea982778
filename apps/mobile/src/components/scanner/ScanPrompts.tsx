import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/common/ActionButton";
import { Muted } from "@/components/common/Muted";
import { Sheet } from "@/components/common/Sheet";
import { Tag } from "@/components/common/Tag";
import { WineRow } from "@/components/wine/WineRow";
import type { ScanFlow, ScanPrompt } from "@/hooks/use-scan-flow";
import { SPACE } from "@/styles/tokens";
import { ScannedWineRow } from "./ScannedWineRow";
import { TypedDigits } from "./TypedDigits";

interface Content {
  title: string;
  message?: string;
  rows?: ReactNode;
  action?: ReactNode;
}

const NOT_A_BOTTLE = {
  case: "That's the code for a whole case",
  book: "That's a book or a magazine",
  coupon: "That's a coupon or a receipt",
};

function contentOf(prompt: ScanPrompt, flow: ScanFlow): Content {
  const keepScanning = <ActionButton onPress={() => flow.ask(null)}>Keep scanning</ActionButton>;
  switch (prompt.about) {
    case "digits":
      return {
        title: prompt.toConfirm ? "Check the digits" : "Type the digits",
        action: (
          <TypedDigits
            toConfirm={prompt.toConfirm}
            typed={prompt.typed}
            onCode={flow.lookUpTyped}
          />
        ),
      };
    case "families":
      return {
        title: "Which one is it?",
        message: `${prompt.offline ? "You're offline. " : ""}These wines share a barcode.`,
        rows: prompt.copies.map((copy) => (
          <ScannedWineRow
            key={copy.wine.id}
            wine={copy.wine}
            priceKnown={copy.pricedAt !== null}
            onPress={() => flow.openCopy(copy, prompt.gtin)}
          />
        )),
      };
    case "not_a_bottle": {
      const rows =
        prompt.wines.length > 0 &&
        prompt.wines.map((wine) => (
          <ScannedWineRow key={wine.id} wine={wine} onPress={() => flow.openWine(wine.id)} />
        ));
      return {
        title: NOT_A_BOTTLE[prompt.kind],
        message: rows ? "It probably holds this wine." : "Scan the barcode on the bottle itself.",
        rows,
        action: keepScanning,
      };
    }
    case "saved":
      return {
        title: "You're offline",
        message: "We saved this scan. When you reconnect, you'll find the wine in Recent scans.",
        action: keepScanning,
      };
    case "unreadable":
      return {
        title: "We couldn't read a barcode",
        message: "Try again with all the stripes in view and no glare, or type the digits.",
        action: (
          <ActionButton onPress={() => flow.ask({ about: "digits" })}>Type the digits</ActionButton>
        ),
      };
    case "labels": {
      const some = prompt.candidates.length > 0;
      return {
        title: some ? "Is it one of these?" : "We don't know this label yet",
        message: some
          ? "Check the name and the year against your bottle."
          : "The barcode on the back may still find it. Or send us this label, and an editor will add it.",
        rows:
          some &&
          prompt.candidates.map(({ wine, confidence }) => (
            <WineRow
              key={wine.id}
              wine={wine}
              withLabel
              onPress={() => flow.openLabelMatch(wine.id)}
            >
              <Tag tone="primary">{`${Math.round(confidence * 100)}% match`}</Tag>
            </WineRow>
          )),
        action: (
          <ActionButton mode="outlined" onPress={() => flow.submitLabel(prompt.photoUri)}>
            {some ? "Not found" : "Submit this wine"}
          </ActionButton>
        ),
      };
    }
  }
}

/** Whatever a scan has to ask or explain before it can open a wine. */
export function ScanPrompts({ flow }: { flow: ScanFlow }): ReactElement | null {
  if (!flow.prompt) return null;
  const { title, message, rows, action } = contentOf(flow.prompt, flow);
  return (
    <Sheet open title={title} onClose={() => flow.ask(null)}>
      {message && <Muted variant="bodyLarge">{message}</Muted>}
      {rows && <View style={styles.rows}>{rows}</View>}
      {action}
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACE.lg } });
