import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton } from "@/components/common/ActionButton";
import { Tag } from "@/components/common/Tag";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import { SPACE } from "@/styles/tokens";

/** A longer passage is folded, so that the price stays on the first screen. */
const MOST_CHARACTERS = 200;
const FOLDED_LINES = 4;

interface Props {
  title: string;
  /** Where the words come from. */
  label?: string;

  children: string;
}

export function PlainPassage({ title, label, children }: Props): ReactElement {
  const [opened, setOpened] = useState(false);
  const folded = !opened && children.length > MOST_CHARACTERS;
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
      <Text variant="bodyLarge" numberOfLines={folded ? FOLDED_LINES : undefined}>
        {children}
      </Text>
      {folded && (
        <ActionButton mode="text" compact style={styles.more} onPress={() => setOpened(true)}>
          Read more
        </ActionButton>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: "space-between" },
  more: { alignSelf: "flex-start", marginVertical: -SPACE.sm },
});
