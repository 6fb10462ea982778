import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import { MAX_CONTENT_WIDTH, RADIUS, SPACE } from "@/styles/tokens";
import { ActionButton } from "./ActionButton";

const ABOVE_TAB_BAR = 72;

function ToastMessage({
  text1,
  props,
  hide,
  isVisible,
}: ToastConfigParams<{ retry?: () => void }>): ReactElement | null {
  const palette = usePalette();
  const retry = (): void => {
    hide();
    props.retry?.();
  };
  if (!isVisible) return null;
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[layout.row, styles.toast, { backgroundColor: palette.inverseSurface }]}
    >
      <Text variant="bodyMedium" style={[layout.fill, { color: palette.inverseOnSurface }]}>
        {text1}
      </Text>
      {props.retry && (
        <ActionButton mode="text" textColor={palette.inverseOnSurface} onPress={retry}>
          Retry
        </ActionButton>
      )}
    </View>
  );
}

const CONFIG = {
  message: (params: ToastConfigParams<object>) => <ToastMessage {...params} />,
  // The library draws this type, unseen, before the first toast.
  success: () => null,
};

export function Toasts(): ReactElement {
  return (
    <Toast
      config={CONFIG}
      position="bottom"
      bottomOffset={useSafeAreaInsets().bottom + ABOVE_TAB_BAR}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: "92%",
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: 52,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
  },
});
