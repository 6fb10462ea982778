import { useState, type ReactElement, type ReactNode } from "react";
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useGoBack } from "@/hooks/use-go-back";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import { MAX_CONTENT_WIDTH, SPACE } from "@/styles/tokens";
import { IconAction } from "./IconAction";

const TOP_OF_CONTENT = 72;

interface Props {
  title: string;
  /** Replaces the title once the top of the content has scrolled away. */
  scrolledTitle?: string;
  /** A tab's first screen has no way back. */
  root?: boolean;
  /** For a step within the screen. Otherwise Back leaves it. */
  onBack?: () => void;
  actions?: ReactNode;
  /** False when the content is a list or a map, which scrolls itself. */
  scrolls?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function Page({
  title,
  scrolledTitle,
  root,
  onBack,
  actions,
  scrolls = true,
  onRefresh,
  children,
}: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  const goBack = useGoBack("/");
  const pull = usePullToRefresh(onRefresh);
  const [scrolled, setScrolled] = useState(false);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[layout.fill, { paddingTop: top, backgroundColor: usePalette().background }]}
    >
      <View style={[styles.bar, root && styles.rootBar]}>
        {!root && <IconAction icon="arrow-left" label="Back" onPress={onBack ?? goBack} />}
        <Text
          role="heading"
          variant={root ? "headlineSmall" : "titleMedium"}
          numberOfLines={1}
          style={layout.fill}
        >
          {(scrolled && scrolledTitle) || title}
        </Text>
        {actions}
      </View>
      {scrolls ? (
        <ScrollView
          contentContainerStyle={layout.page}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > TOP_OF_CONTENT)}
          scrollEventThrottle={100}
          refreshControl={onRefresh && <RefreshControl {...pull} />}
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
  rootBar: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
});
