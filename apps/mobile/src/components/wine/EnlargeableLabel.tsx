import { useState, type ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Sheet } from "@/components/common/Sheet";
import { bottleWash, RADIUS } from "@/styles/tokens";
import { LabelPicture, type LabelPictureProps } from "./LabelPicture";

const HEIGHT = 104;

export function EnlargeableLabel({ wine }: Pick<LabelPictureProps, "wine">): ReactElement {
  const [enlarged, setEnlarged] = useState(false);
  const frame = [styles.frame, { backgroundColor: bottleWash(wine.style) }];
  const picture = <LabelPicture wine={wine} height={HEIGHT} />;
  if (!wine.labelImageUrl) return <View style={frame}>{picture}</View>;
  return (
    <>
      <Pressable
        role="button"
        aria-label="Enlarge the label"
        onPress={() => setEnlarged(true)}
        style={({ pressed }) => [frame, pressed && styles.pressed]}
      >
        {picture}
      </Pressable>
      <Sheet title="Label" open={enlarged} onClose={() => setEnlarged(false)}>
        <LabelPicture wine={wine} height={HEIGHT * 4} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 78,
    height: HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.small,
    overflow: "hidden",
  },
  pressed: { opacity: 0.7 },
});
