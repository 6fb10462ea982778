import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

const DOUBLE_TAP_MS = 350;

let raise: (() => void) | undefined;

/** Call as a button goes away, or a double tap's second half would press whatever lies beneath. */
export function shieldTaps(): void {
  raise?.();
}

export function TapShield(): ReactElement | null {
  const [raised, setRaised] = useState(false);
  useEffect(() => {
    raise = () => setRaised(true);
    const timer = raised ? setTimeout(() => setRaised(false), DOUBLE_TAP_MS) : undefined;
    return () => clearTimeout(timer);
  }, [raised]);
  return raised ? (
    <View collapsable={false} style={[StyleSheet.absoluteFill, styles.shield]} />
  ) : null;
}

// In a browser, a double click would select the nearest word.
const styles = StyleSheet.create({ shield: { userSelect: "none" } });
