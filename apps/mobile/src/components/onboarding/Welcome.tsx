import { PROVINCE_FACTS } from "@wrs/rules/provinces";
import type { Province } from "@wrs/schemas/province";
import { useState, type ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { Text } from "react-native-paper";
import { SafeAreaView } from "react-native-safe-area-context";
import { ActionButton } from "@/components/common/ActionButton";
import { Muted } from "@/components/common/Muted";
import { onboardingFinished } from "@/store/preferences";
import { usePhoneDispatch } from "@/store/store";
import { layout } from "@/styles/layout";
import { ProvinceChoices } from "./ProvinceChoices";

export function Welcome(): ReactElement {
  const dispatch = usePhoneDispatch();
  const [province, setProvince] = useState<Province | null>(null);
  return (
    <SafeAreaView style={layout.fill}>
      <ScrollView contentContainerStyle={layout.page}>
        <Text role="heading" variant="headlineLarge">
          Know the wine before you buy it
        </Text>
        <Muted variant="bodyLarge">
          Scan a bottle for an expert’s review in plain words, and its price where you live.
        </Muted>
        <ProvinceChoices value={province} onChange={setProvince} />
        {province && (
          <View style={layout.stack}>
            <Muted>I am {PROVINCE_FACTS[province].legalAge} or older</Muted>
            <ActionButton onPress={() => dispatch(onboardingFinished(province))}>
              Continue as a guest
            </ActionButton>
          </View>
        )}
      </ScrollView>
    </SafeAreaView>
  );
}
