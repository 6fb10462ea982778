import { MAX_ITEM_QUANTITY, type ItemEdit } from "@wrs/schemas/shopping-list";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconAction } from "@/components/common/IconAction";
import { Muted } from "@/components/common/Muted";
import { Stepper } from "@/components/common/Stepper";
import { WineRow } from "@/components/wine/WineRow";
import type { PricedItem } from "@/hooks/use-priced-items";
import { saveChange } from "@/lib/edits";
import { layout } from "@/styles/layout";
import { SPACE } from "@/styles/tokens";

export function ListItemCard({ item, wine, known }: PricedItem): ReactElement {
  const [typed, setTyped] = useState<string>();
  const unknown = item.wine.removed ? "No longer in the catalogue" : "Price not known yet";
  const save = (edit: ItemEdit): void =>
    void saveChange(
      { kind: "item", listId: item.listId, body: { ...edit, wine: item.wine } },
      item,
    );
  return (
    <>
      <WineRow wine={wine}>
        {known ? undefined : <Muted variant="bodySmall">{unknown}</Muted>}
      </WineRow>
      <View style={[layout.row, styles.controls]}>
        <View style={layout.fill}>
          <Stepper
            label={`Bottles of ${wine.name}`}
            text={typed ?? item.quantity.toString()}
            min={1}
            max={MAX_ITEM_QUANTITY}
            onType={(text, quantity) => {
              setTyped(text);
              if (quantity !== null) save({ quantity });
            }}
            onStep={(quantity) => {
              setTyped(undefined);
              save({ quantity, steppedFrom: item.quantity });
            }}
            onBlur={() => setTyped(undefined)}
          />
        </View>
        <IconAction
          icon="close"
          label={`Remove ${wine.name}`}
          onPress={() => save({ deleted: true })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: "space-between", padding: SPACE.md, paddingTop: 0 },
});
