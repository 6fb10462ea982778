import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { ActionButton } from "@/components/common/ActionButton";
import { LIGHT } from "@/styles/theme";
import { OVERLAY, RADIUS, SPACE } from "@/styles/tokens";

// Burgundy in both themes, like a label.
const { primary, onPrimary, primaryContainer, onPrimaryContainer, background } = LIGHT.colors;

function ScannedBottle(): ReactElement {
  return (
    <Svg width={124} height={176} viewBox="0 0 124 176" style={styles.picture} aria-hidden>
      <Circle cx={78} cy={122} r={76} fill={onPrimary} opacity={0.07} />
      <G transform="rotate(8 62 120)">
        <Path
          d="M53 20h18v38c0 16 21 20 21 44v90H32v-90c0-24 21-28 21-44z"
          fill={onPrimaryContainer}
        />
        <Rect x={52} y={14} width={20} height={30} rx={3} fill={OVERLAY.accent} />
        <Rect x={38} y={108} width={48} height={46} rx={3} fill={background} />
        <Path
          d="M45 118v26m8-26v26m9-26v26m4-26v26m13-26v26"
          stroke={onPrimaryContainer}
          strokeWidth={1.5}
        />
        <Path
          d="M49 118v26m9-26v26m13-26v26m4.5-26v26"
          stroke={onPrimaryContainer}
          strokeWidth={2.8}
        />
        <Path
          d="M20 112v-12h12m60 0h12v12m0 38v12H92m-60 0H20v-12M26 131h72"
          stroke={OVERLAY.accent}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
      </G>
    </Svg>
  );
}

export function ScanHero(): ReactElement {
  const router = useRouter();
  return (
    <View style={styles.hero}>
      <ScannedBottle />
      <View style={styles.words}>
        <Text variant="headlineSmall" style={{ color: onPrimary }}>
          Is it any good?
        </Text>
        <Text variant="bodyMedium" style={{ color: primaryContainer }}>
          The review in plain words, and the price where you are.
        </Text>
        <ActionButton
          icon="barcode-scan"
          buttonColor={background}
          textColor={primary}
          style={styles.button}
          onPress={() => router.navigate("/scan")}
        >
          Scan a bottle
        </ActionButton>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    minHeight: 176,
    paddingRight: 112,
    borderRadius: RADIUS.sheet,
    backgroundColor: primary,
    overflow: "hidden",
  },
  words: { flexGrow: 1, gap: SPACE.xs, padding: 20, paddingRight: 0, justifyContent: "center" },
  button: { alignSelf: "flex-start", marginTop: SPACE.md },
  picture: { position: "absolute", right: 0, bottom: 0 },
});
