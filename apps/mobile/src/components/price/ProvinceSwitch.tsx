import { PROVINCE_FACTS } from "@wrs/rules/provinces";
import type { Province } from "@wrs/schemas/province";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { Glyph } from "@/components/common/Glyph";
import { Sheet } from "@/components/common/Sheet";
import { ProvinceChoices } from "@/components/onboarding/ProvinceChoices";
import { useProvince } from "@/hooks/use-province";
import { provinceChosen } from "@/store/preferences";
import { usePhoneDispatch } from "@/store/store";
import { usePalette } from "@/styles/theme";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/styles/tokens";

export function ProvinceSwitch(): ReactElement {
  const palette = usePalette();
  const province = useProvince();
  const dispatch = usePhoneDispatch();
  const [open, setOpen] = useState(false);
  const choose = (chosen: Province): void => {
    setOpen(false);
    dispatch(provinceChosen(chosen));
  };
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
      <Sheet title="Show prices for" open={open} onClose={() => setOpen(false)}>
        <ProvinceChoices value={province} onChange={choose} />
      </Sheet>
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
