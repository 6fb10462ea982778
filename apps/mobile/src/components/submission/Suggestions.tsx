import { printedDigits } from "@wrs/rules/barcode/gtin";
import { scanEndpoint } from "@wrs/schemas/scan";
import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton } from "@/components/common/ActionButton";
import { Muted } from "@/components/common/Muted";
import { SearchField } from "@/components/common/SearchField";
import { Section } from "@/components/common/Section";
import { ScannedWineRow } from "@/components/scanner/ScannedWineRow";
import { WineRow } from "@/components/wine/WineRow";
import { useEndpoint } from "@/hooks/use-endpoint";
import { useOwnChoice } from "@/hooks/use-own-choice";
import { useProvince } from "@/hooks/use-province";
import { primeWine } from "@/hooks/use-wine";
import { useWineMatches } from "@/hooks/use-wine-matches";
import { newId } from "@/lib/ids";
import { bottleChosen, choiceUndone } from "@/store/own-choices";
import { usePhoneDispatch } from "@/store/store";
import { layout } from "@/styles/layout";
import { ChosenWine } from "./ChosenWine";

/** Guesses at an unknown code, and a search. Nothing opens until the shopper chooses. */
export function Suggestions({ gtin }: { gtin: string }): ReactElement {
  const router = useRouter();
  const dispatch = usePhoneDispatch();
  const province = useProvince();
  const chosen = useOwnChoice(gtin);
  const [typed, setTyped] = useState("");
  const { searching, wines: found, failure } = useWineMatches(typed);
  const { data } = useEndpoint(
    scanEndpoint,
    { query: { code: gtin, province } },
    { staleTime: Infinity },
  );
  const guesses = data?.result === "unknown" ? data.suggestions : [];

  function choose(wineId: string): void {
    dispatch(bottleChosen({ id: newId(), gtin, wineId }));
    router.push(`/wines/${wineId}?gtin=${gtin}`);
  }

  if (chosen)
    return (
      <ChosenWine title="Your choice for this barcode" id={chosen} gtin={gtin}>
        <ActionButton mode="text" onPress={() => dispatch(choiceUndone(gtin))}>
          Undo
        </ActionButton>
      </ChosenWine>
    );

  const rows = searching
    ? found?.map((wine) => <WineRow key={wine.id} wine={wine} onPress={() => choose(wine.id)} />)
    : guesses.map((wine) => (
        <ScannedWineRow
          key={wine.id}
          wine={wine}
          onPress={() => {
            primeWine(wine, province, gtin);
            choose(wine.id);
          }}
        />
      ));
  return (
    <>
      <View style={layout.stack}>
        <Text role="heading" aria-level={2} variant="titleLarge">
          {guesses.length > 0 ? "Is it one of these?" : "Which wine is it?"}
        </Text>
        <Muted>
          We don't know barcode {printedDigits(gtin)} yet, but we may have its wine.
          {guesses.length > 0 && " Check the name against your bottle."}
        </Muted>
      </View>
      <SearchField label="Search by name" value={typed} onChange={setTyped} />
      {searching && !rows?.length && (
        <Muted role="status">
          {failure ?? (rows ? "No wine has that name. Try fewer words." : "Searching…")}
        </Muted>
      )}
      {rows && rows.length > 0 && <Section flush>{rows}</Section>}
    </>
  );
}
