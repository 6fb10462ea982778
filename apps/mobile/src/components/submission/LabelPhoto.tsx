import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { RADIUS } from "@/styles/tokens";

export function LabelPhoto({ uri }: { uri: string }): ReactElement {
  return (
    <Image
      source={{ uri }}
      accessibilityLabel="Photo of the label"
      contentFit="contain"
      style={styles.photo}
    />
  );
}

const styles = StyleSheet.create({ photo: { height: 200, borderRadius: RADIUS.card } });
