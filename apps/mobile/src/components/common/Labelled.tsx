import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { layout } from "@/styles/layout";

interface Props {
  label: string;
  /** Puts the control beside its label where both fit. */
  inline?: boolean;
  children: ReactNode;
}

export function Labelled({ label, inline, children }: Props): ReactElement {
  return (
    <View style={inline ? [layout.wrap, styles.apart] : layout.stack}>
      <Text variant="titleSmall">{label}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ apart: { justifyContent: "space-between" } });
