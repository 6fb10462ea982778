import type { WineSummary } from "@wrs/schemas/wine";
import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Sheet } from "@/components/common/Sheet";
import { backendLink } from "@/lib/backend-link";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import { RADIUS } from "@/styles/tokens";
import { BottleShape } from "./BottleShape";

/** The label, which a tap enlarges; a bottle in the wine's colour when there is none to show. */
export function LabelPicture({
  wine,
}: {
  wine: Pick<WineSummary, "name" | "style" | "labelImageUrl">;
}): ReactElement {
  const frame = [styles.frame, { backgroundColor: usePalette().surfaceVariant }];
  const [enlarged, setEnlarged] = useState(false);
  const [brokenUrl, setBrokenUrl] = useState<string | null>(null);
  const url = wine.labelImageUrl;
  if (!url || url === brokenUrl) {
    return (
      <View style={[frame, styles.centred]}>
        <BottleShape style={wine.style} height={80} />
      </View>
    );
  }
  // A link's signature changes from month to month; the picture behind it does not.
  const source = { uri: backendLink(url), cacheKey: url.split("?")[0] };
  const picture = {
    source,
    contentFit: "contain",
    accessibilityLabel: `Label of ${wine.name}`,
  } as const;
  return (
    <>
      <Pressable
        role="button"
        aria-label="Enlarge the label"
        onPress={() => setEnlarged(true)}
        style={({ pressed }) => [frame, pressed && styles.pressed]}
      >
        <Image {...picture} style={layout.fill} onError={() => setBrokenUrl(url)} />
      </Pressable>
      <Sheet title="Label" open={enlarged} onClose={() => setEnlarged(false)}>
        <Image {...picture} style={styles.enlarged} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { width: 80, height: 104, borderRadius: RADIUS.small, overflow: "hidden" },
  centred: { alignItems: "center", justifyContent: "center" },
  pressed: { opacity: 0.7 },
  enlarged: { width: "100%", aspectRatio: 3 / 4 },
});
