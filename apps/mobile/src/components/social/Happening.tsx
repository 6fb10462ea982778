import { dayOfLocalDate } from "@wrs/rules/cellar/picked-day";
import { formatDay } from "@wrs/rules/days";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Muted } from "@/components/common/Muted";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import { SPACE } from "@/styles/tokens";

interface Props {
  what: string;
  detail?: string | null;
  /** An ISO instant. */
  at: string;
  children?: ReactNode;
}

/** The line over a wine in a feed: what happened, and on which day. */
export function Happening({ what, detail, at, children }: Props): ReactElement {
  return (
    <View style={[layout.wrap, styles.line]}>
      <Text variant="labelLarge" style={[styles.what, { color: usePalette().primary }]}>
        {what}
      </Text>
      {children}
      <Muted variant="bodySmall">{formatDay(dayOfLocalDate(new Date(at)))}</Muted>
      {detail && <Text style={styles.detail}>{detail}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, rowGap: 0 },
  what: { flexGrow: 1, flexShrink: 1 },
  detail: { width: "100%", paddingTop: SPACE.xs },
});
