import { capitalise } from "@wrs/rules/text";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import { RADIUS, SPACE } from "@/styles/tokens";

interface Props {
  flavours: string[];
  chosen: string | null;
  onChoose: (flavour: string) => void;
}

export function FlavourChips({ flavours, chosen, onChoose }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View role="group" aria-label="Flavours" style={[layout.wrap, styles.chips]}>
      {flavours.map((flavour) => {
        const [color, backgroundColor] =
          flavour === chosen
            ? [palette.onPrimary, palette.primary]
            : [palette.onPrimaryContainer, palette.primaryContainer];
        return (
          <Pressable
            key={flavour}
            role="button"
            aria-expanded={flavour === chosen}
            onPress={() => onChoose(flavour)}
            style={({ pressed }) => [layout.touchable, styles.target, pressed && styles.pressed]}
          >
            <View style={[styles.chip, { backgroundColor }]}>
              <Text style={{ color }}>{capitalise(flavour)}</Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0, marginVertical: -SPACE.xs },
  target: { flexShrink: 1, justifyContent: "center", paddingVertical: SPACE.xs },
  pressed: { opacity: 0.6 },
  chip: { borderRadius: RADIUS.round, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
