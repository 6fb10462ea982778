import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Tag } from "@/components/common/Tag";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";

interface Props {
  title: string;
  /** Where the words come from. */
  label?: string;
  lines?: number;
  children: string;
}

export function PlainPassage({ title, label, lines, children }: Props): ReactElement {
  return (
    <View style={layout.stack}>
      <View style={[layout.wrap, styles.heading]}>
        <Text
          role="heading"
          aria-level={3}
          variant="labelLarge"
          style={{ color: usePalette().primary }}
        >
          {title}
        </Text>
        {label && <Tag>{label}</Tag>}
      </View>
      <Text variant="bodyLarge" numberOfLines={lines}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { justifyContent: "space-between" } });
