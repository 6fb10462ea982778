import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton } from "@/components/common/ActionButton";
import { layout } from "@/styles/layout";

interface Props {
  title: string;
  onSeeAll?: () => void;
  children: ReactNode;
}

export function HomeSection({ title, onSeeAll, children }: Props): ReactElement {
  return (
    <View style={layout.stack}>
      <View style={[layout.row, layout.touchable]}>
        <Text role="heading" aria-level={2} variant="titleLarge" style={layout.fill}>
          {title}
        </Text>
        {onSeeAll && (
          <ActionButton
            mode="text"
            compact
            accessibilityLabel={`See all: ${title}`}
            onPress={onSeeAll}
          >
            See all
          </ActionButton>
        )}
      </View>
      {children}
    </View>
  );
}
