import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useGoBack } from "@/hooks/use-go-back";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import { MAX_CONTENT_WIDTH, SPACE } from "@/styles/tokens";
import { IconAction } from "./IconAction";

interface Props {
  title: string;
  /** A tab's first screen has no way back. */
  root?: boolean;
  actions?: ReactNode;
  /** False when the content is a list or a map, which scrolls itself. */
  scrolls?: boolean;
  onRefresh?: () => void;
  refreshing?: boolean;
  children: ReactNode;
}

export function Page({
  title,
  root,
  actions,
  scrolls = true,
  onRefresh,
  refreshing = false,
  children,
}: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  const goBack = useGoBack("/");
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[layout.fill, { paddingTop: top, backgroundColor: usePalette().background }]}
    >
      <View style={[styles.bar, root && styles.rootBar]}>
        {!root && <IconAction icon="arrow-left" label="Back" onPress={goBack} />}
        <Text
          role="heading"
          variant={root ? "headlineSmall" : "titleMedium"}
          numberOfLines={2}
          style={layout.fill}
        >
          {title}
        </Text>
        {actions}
      </View>
      {scrolls ? (
        <ScrollView
          contentContainerStyle={layout.page}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          refreshControl={
            onRefresh && <RefreshControl refreshing={refreshing} onRefresh={onRefresh} />
          }
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    minHeight: 52,
    paddingHorizontal: SPACE.xs,
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
  },
  rootBar: { paddingLeft: SPACE.lg, paddingRight: SPACE.sm, paddingTop: SPACE.sm },
});
