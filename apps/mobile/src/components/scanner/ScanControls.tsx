import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { Choices } from "@/components/common/Choices";
import { Glyph, type GlyphName } from "@/components/common/Glyph";
import { IconAction } from "@/components/common/IconAction";
import { layout } from "@/styles/layout";
import { OVERLAY, RADIUS, SPACE } from "@/styles/tokens";

export type ScanMode = "barcode" | "label";

const MODES = [
  { value: "barcode", label: "Barcode" },
  { value: "label", label: "Label" },
] as const;
const SHUTTER = 68;

function Tool(props: { icon: GlyphName; label: string; onPress: () => void }): ReactElement {
  return (
    <TouchableRipple role="button" borderless onPress={props.onPress} style={styles.tool}>
      <>
        <Glyph name={props.icon} size={26} color={OVERLAY.ink} />
        <Text variant="labelMedium" style={layout.centredText}>
          {props.label}
        </Text>
      </>
    </TouchableRipple>
  );
}

interface Props {
  mode: ScanMode;
  onMode: (mode: ScanMode) => void;
  canShoot: boolean;
  onShoot: () => void;
  onPick: () => void;
  onType: () => void;
}

export function ScanControls({
  mode,
  onMode,
  canShoot,
  onShoot,
  onPick,
  onType,
}: Props): ReactElement {
  return (
    <View style={styles.panel}>
      <Choices label="What to scan" options={MODES} value={mode} onChange={onMode} />
      <View style={[layout.row, styles.tools]}>
        <Tool icon="image-outline" label="Choose a photo" onPress={onPick} />
        <IconAction
          label="Take a photo"
          icon="camera"
          size={30}
          mode={mode === "label" ? "contained" : "outlined"}
          selected={false}
          iconColor={mode === "label" ? OVERLAY.ground : OVERLAY.ink}
          containerColor={mode === "label" ? OVERLAY.ink : undefined}
          disabled={!canShoot}
          onPress={onShoot}
          style={styles.shutter}
        />
        <Tool icon="dialpad" label="Type the digits" onPress={onType} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: "center", gap: SPACE.md, padding: SPACE.md },
  tools: { gap: SPACE.sm, width: "100%", maxWidth: 420 },
  tool: {
    flex: 1,
    alignItems: "center",
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  shutter: { width: SHUTTER, height: SHUTTER, borderRadius: SHUTTER / 2 },
});
