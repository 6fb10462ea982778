import { countOf } from "@wrs/rules/text";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { Glyph } from "@/components/common/Glyph";
import { usePalette } from "@/styles/theme";
import { RADIUS, TOUCH_TARGET } from "@/styles/tokens";

interface Props {
  value: number | null;
  onChange: (value: number | null) => void;
}

/** Tapping the chosen star clears the rating. */
export function StarRating({ value, onChange }: Props): ReactElement {
  const { primary } = usePalette();
  return (
    <View role="radiogroup" aria-label="My rating" style={styles.stars}>
      {[1, 2, 3, 4, 5].map((stars) => (
        <TouchableRipple
          key={stars}
          role="radio"
          aria-label={countOf(stars, "star")}
          aria-checked={stars === value}
          borderless
          onPress={() => onChange(stars === value ? null : stars)}
          style={styles.star}
        >
          <Glyph name={stars <= (value ?? 0) ? "star" : "star-outline"} size={28} color={primary} />
        </TouchableRipple>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: "row" },
  star: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
  },
});
