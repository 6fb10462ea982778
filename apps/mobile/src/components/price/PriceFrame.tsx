import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Section } from "@/components/common/Section";
import { layout } from "@/styles/layout";
import { SPACE } from "@/styles/tokens";
import { ProvinceSwitch } from "./ProvinceSwitch";

interface Props {
  headline: ReactElement | string;
  children?: ReactNode;
}

export function PriceFrame({ headline, children }: Props): ReactElement {
  return (
    <Section flush>
      <View role="region" aria-label="Price" style={styles.card}>
        <View style={layout.wrap}>
          <View style={styles.headline}>
            {typeof headline === "string" ? (
              <Text variant="titleMedium">{headline}</Text>
            ) : (
              headline
            )}
          </View>
          <ProvinceSwitch />
        </View>
        {children}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, gap: SPACE.sm },
  headline: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
