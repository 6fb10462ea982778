import type { ScanHint } from "@wrs/rules/barcode/scan-session";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator, Text } from "react-native-paper";
import { ActionButton } from "@/components/common/ActionButton";
import { layout } from "@/styles/layout";
import { OVERLAY, RADIUS, SPACE } from "@/styles/tokens";

const GUIDANCE = {
  starting: "Starting the camera…",
  busy: "Looking it up…",
  label: "Take a photo of the front label",
  aim: "Point at the barcode on the back label",
  distance: "Blurry? Move back a little and zoom in. Tap to focus.",
  light: "Turn the bottle away from glare, or add some light",
  photo: "Still no luck? Take a photo and we'll try harder, or type the digits.",
  unrelated_qr: "That QR code doesn't name a product. Look for the striped barcode.",
  repeat: "You just scanned this one",
} satisfies Record<ScanHint | "starting" | "busy" | "label", string>;

interface Props {
  about: keyof typeof GUIDANCE;
  onRescan: () => void;
}

export function ScanGuidance({ about, onRescan }: Props): ReactElement {
  return (
    <View style={styles.guidance}>
      <View style={[layout.row, styles.pill]}>
        {about === "busy" && <ActivityIndicator size={18} aria-hidden />}
        <Text aria-live="polite" variant="titleSmall" style={styles.words}>
          {GUIDANCE[about]}
        </Text>
      </View>
      {about === "repeat" && <ActionButton onPress={onRescan}>Scan it again</ActionButton>}
    </View>
  );
}

const styles = StyleSheet.create({
  guidance: {
    minHeight: 120,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    pointerEvents: "box-none",
  },
  pill: {
    maxWidth: "100%",
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.sheet,
    backgroundColor: OVERLAY.ground,
  },
  words: { flexShrink: 1, textAlign: "center" },
});
