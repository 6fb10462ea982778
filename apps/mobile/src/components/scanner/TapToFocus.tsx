import { useEffect, useState, type ReactElement } from "react";
import { Animated, StyleSheet, View } from "react-native";
import type { ViewPoint } from "@/platform/camera.types";
import { OVERLAY } from "@/styles/tokens";

const RING = 72;

/** Covers the picture, and draws a ring where it was tapped. */
export function TapToFocus({ onFocus }: { onFocus: (point: ViewPoint) => void }): ReactElement {
  const [point, setPoint] = useState<ViewPoint | null>(null);
  const [scale] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (!point) return;
    scale.setValue(1.5);
    Animated.spring(scale, { toValue: 1, useNativeDriver: false }).start();
    const timer = setTimeout(() => setPoint(null), 1200);
    return () => clearTimeout(timer);
  }, [point, scale]);

  return (
    <View
      testID="viewfinder"
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent: { locationX: x, locationY: y } }) => {
        setPoint({ x, y });
        onFocus({ x, y });
      }}
    >
      {point && (
        <Animated.View
          testID="focus-ring"
          style={[styles.ring, { left: point.x, top: point.y, transform: [{ scale }] }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: "absolute",
    pointerEvents: "none",
    width: RING,
    height: RING,
    margin: -RING / 2,
    borderRadius: RING / 2,
    borderWidth: 3,
    borderColor: OVERLAY.accent,
    boxShadow: `0 0 0 2px ${OVERLAY.shade}`,
  },
});
