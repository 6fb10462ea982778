import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";
import { useKeyboardHeight } from "@/hooks/use-keyboard-height";
import { resumeToast } from "@/lib/toasts";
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

/** The places where toasts can appear, oldest first. Only the newest shows them. */
const hosts: ((onTop: boolean) => void)[] = [];

function useIsOnTop(): boolean {
  const [onTop, setOnTop] = useState(false);
  useEffect(() => {
    const tellAll = (): void => hosts.forEach((tell) => tell(tell === hosts.at(-1)));
    hosts.push(setOnTop);
    tellAll();
    return () => {
      hosts.splice(hosts.indexOf(setOnTop), 1);
      tellAll();
    };
  }, []);
  return onTop;
}

/** Nothing draws over a native modal, so a sheet has its own. */
export function Toasts({ inSheet = false }: { inSheet?: boolean }): ReactElement | null {
  const onTop = useIsOnTop();
  const { top, bottom } = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS, and reads its offsets only as a toast appears.
  const lift = Math.max(0, useKeyboardHeight() + SPACE.sm - ABOVE_TAB_BAR);
  useEffect(() => void (onTop && resumeToast()), [onTop]);
  if (!onTop) return null;
  return (
    <View testID="toasts" style={[styles.layer, { bottom: lift }]}>
      <Toast
        avoidKeyboard={false}
        config={CONFIG}
        position={inSheet ? "top" : "bottom"}
        topOffset={top + SPACE.lg}
        bottomOffset={bottom + ABOVE_TAB_BAR}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "box-none" },
  toast: {
    width: "92%",
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: 52,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
  },
});
