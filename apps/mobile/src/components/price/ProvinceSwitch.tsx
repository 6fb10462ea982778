import { PROVINCE_FACTS } from "@wrs/rules/provinces";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { Glyph } from "@/components/common/Glyph";
import { useProvince } from "@/hooks/use-province";
import { usePalette } from "@/styles/theme";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/styles/tokens";
import { ProvinceSheet } from "./ProvinceSheet";

export function ProvinceSwitch(): ReactElement {
  const palette = usePalette();
  const province = useProvince();
  const [open, setOpen] = useState(false);
  return (
    <>
      <TouchableRipple
        role="button"
        aria-label={`${province}: prices for ${PROVINCE_FACTS[province].name}. Change province`}
        borderless
        onPress={() => setOpen(true)}
        style={[styles.pill, { backgroundColor: palette.surfaceVariant }]}
      >
        <>
          <Glyph name="map-marker-outline" size={18} color={palette.primary} />
          <Text variant="labelLarge">{province}</Text>
          <Glyph name="chevron-down" size={18} />
        </>
      </TouchableRipple>
      <ProvinceSheet open={open} onClose={() => setOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.round,
  },
});
