import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton } from "@/components/common/ActionButton";
import { useOwnChoice } from "@/hooks/use-own-choice";
import { choiceUndone } from "@/store/own-choices";
import { usePhoneDispatch } from "@/store/store";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import { RADIUS, SPACE } from "@/styles/tokens";

/** Heads a wine that opened only because the shopper chose it for this code. */
export function OwnChoiceNote({ gtin }: { gtin: string }): ReactElement | null {
  const router = useRouter();
  const dispatch = usePhoneDispatch();
  const { primaryContainer, onPrimaryContainer } = usePalette();
  if (!useOwnChoice(gtin)) return null;

  function undo(): void {
    dispatch(choiceUndone(gtin));
    router.dismissTo({ pathname: "/submit", params: { gtin } });
  }
  return (
    <View style={[layout.row, styles.note, { backgroundColor: primaryContainer }]}>
      <Text style={[layout.fill, { color: onPrimaryContainer }]}>Your choice for this barcode</Text>
      <ActionButton mode="text" compact onPress={undo}>
        Undo
      </ActionButton>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    borderRadius: RADIUS.card,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
    marginTop: -SPACE.md,
    marginBottom: SPACE.sm,
  },
});
