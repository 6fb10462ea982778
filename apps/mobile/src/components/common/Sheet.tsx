import { useLayoutEffect, type ReactElement, type ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import { MAX_CONTENT_WIDTH, RADIUS, SPACE } from "@/styles/tokens";
import { IconAction } from "./IconAction";
import { shieldTaps } from "./TapShield";
import { Toasts } from "./Toasts";

interface Props {
  title: string;
  open: boolean;
  onClose: () => void;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ title, open, onClose, footer, children }: Props): ReactElement | null {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  useLayoutEffect(() => (open ? shieldTaps : undefined), [open]);
  if (!open) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[layout.fill, { backgroundColor: palette.backdrop }]}
      >
        <Pressable style={layout.fill} onPress={onClose} accessible={false} tabIndex={-1} />
        <View style={[styles.sheet, { backgroundColor: palette.surface, paddingBottom: bottom }]}>
          <View style={[layout.row, styles.bar]}>
            <Text role="heading" variant="titleLarge" style={layout.fill}>
              {title}
            </Text>
            <IconAction icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
          >
            {children}
          </ScrollView>
          {footer && <View style={[layout.row, styles.content]}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
      <Toasts inSheet />
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxHeight: "88%",
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  bar: { paddingLeft: SPACE.lg, paddingRight: SPACE.sm, paddingTop: SPACE.md },
  content: { padding: SPACE.lg, paddingTop: SPACE.sm, gap: SPACE.md },
});
