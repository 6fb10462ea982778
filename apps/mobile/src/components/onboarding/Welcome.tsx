import { PROVINCE_FACTS } from "@wrs/rules/provinces";
import type { Province } from "@wrs/schemas/province";
import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { HelperText, Text } from "react-native-paper";
import { SafeAreaView } from "react-native-safe-area-context";
import { ActionButton } from "@/components/common/ActionButton";
import { Muted } from "@/components/common/Muted";
import { ToggleRow } from "@/components/common/ToggleRow";
import { signIn } from "@/lib/session";
import { onboardingFinished, provinceChosen } from "@/store/preferences";
import { usePhoneDispatch } from "@/store/store";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import { SPACE } from "@/styles/tokens";
import { ProvinceChoices } from "./ProvinceChoices";
import { WelcomeArt } from "./WelcomeArt";

export function Welcome(): ReactElement {
  const dispatch = usePhoneDispatch();
  const { surface, outlineVariant } = usePalette();
  const [province, setProvince] = useState<Province | null>(null);
  // The age that was confirmed, so that moving to a province with a higher one asks again.
  const [confirmedAge, setConfirmedAge] = useState(0);
  const [reminded, setReminded] = useState(false);
  const legalAge = province ? PROVINCE_FACTS[province].legalAge : Infinity;
  const ofAge = confirmedAge >= legalAge;

  async function finish(as: "guest" | "user"): Promise<void> {
    if (!province || !ofAge) return setReminded(true);
    dispatch(provinceChosen(province));
    if (as === "guest" || (await signIn())) dispatch(onboardingFinished(province));
  }

  return (
    <SafeAreaView style={layout.fill}>
      <ScrollView contentContainerStyle={layout.page}>
        <WelcomeArt />
        <Text role="heading" variant="headlineLarge" style={layout.centredText}>
          Know the wine before you buy it
        </Text>
        <Muted variant="bodyLarge" style={layout.centredText}>
          Scan a bottle for an expert’s review in plain words, and its price where you live.
        </Muted>
        <Text variant="titleMedium" style={styles.question}>
          Where do you shop?
        </Text>
        <ProvinceChoices value={province} onChange={setProvince} />
      </ScrollView>
      {province && (
        <View style={[styles.footer, { backgroundColor: surface, borderColor: outlineVariant }]}>
          <View style={[layout.page, layout.stack]}>
            <ToggleRow
              title={`I am ${legalAge} or older`}
              detail={`The legal drinking age in ${PROVINCE_FACTS[province].name}`}
              value={ofAge}
              onChange={(yes) => setConfirmedAge(yes ? legalAge : 0)}
            />
            {reminded && !ofAge && (
              <HelperText type="error" role="alert">
                Confirm your age to continue.
              </HelperText>
            )}
            <ActionButton onPress={() => void finish("guest")}>Continue as a guest</ActionButton>
            <ActionButton mode="text" onPress={() => void finish("user")}>
              Sign in or create an account
            </ActionButton>
          </View>
        </View>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  question: { marginTop: SPACE.sm },
  footer: { borderTopWidth: 1 },
});
