import { MAX_ITEM_QUANTITY, type ItemEdit } from "@wrs/schemas/shopping-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconAction } from "@/components/common/IconAction";
import { Muted } from "@/components/common/Muted";
import { Stepper } from "@/components/common/Stepper";
import { WineRow } from "@/components/wine/WineRow";
import type { PricedItem } from "@/hooks/use-priced-items";
import { saveChange } from "@/lib/edits";
import { NOT_LISTED } from "@/lib/wine-words";
import { layout } from "@/styles/layout";
import { SPACE } from "@/styles/tokens";

export function ListItemCard({ item, wine }: PricedItem): ReactElement {
  const save = (edit: ItemEdit): void =>
    void saveChange(
      { kind: "item", listId: item.listId, body: { ...edit, wine: item.wine } },
      item,
    );
  return (
    <>
      <WineRow wine={wine}>
        {wine.price ? undefined : <Muted variant="bodySmall">{NOT_LISTED}</Muted>}
      </WineRow>
      <View style={[layout.row, styles.controls]}>
        <Stepper
          label={`Bottles of ${wine.name}`}
          value={item.quantity}
          min={1}
          max={MAX_ITEM_QUANTITY}
          onChange={(quantity) => save({ quantity })}
        />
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
