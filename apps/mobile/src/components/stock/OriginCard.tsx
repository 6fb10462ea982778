import { useForm } from "@tanstack/react-form";
import type { Failure } from "@wrs/api-client/outcome";
import { postalCodeSchema } from "@wrs/schemas/store";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton } from "@/components/common/ActionButton";
import { Glyph } from "@/components/common/Glyph";
import { Muted } from "@/components/common/Muted";
import { Section } from "@/components/common/Section";
import { FieldEntry } from "@/components/common/FieldEntry";
import type { Locator } from "@/hooks/use-whereabouts";
import { layout } from "@/styles/layout";

interface Props {
  locator: Locator;
  /** Why the search from there failed, if it did. */
  failure: Failure | undefined;
}

/** Says where distances are measured from, or asks for a postal code. */
export function OriginCard({ locator, failure }: Props): ReactElement {
  const { whereabouts, locating, refusal, locate, choosePostalCode } = locator;
  // A refused code is dropped, so that the stores are listed without it.
  const reason = failure?.fields?.postalCode;
  const refuse = useEffectEvent(locator.refuse);
  useEffect(() => void (reason && refuse(reason)), [reason]);
  const [changing, setChanging] = useState(false);
  const form = useForm({
    defaultValues: { postalCode: whereabouts?.postalCode ?? "" },
    onSubmit({ value }) {
      choosePostalCode(postalCodeSchema.parse(value.postalCode));
      setChanging(false);
    },
  });

  if (whereabouts && !changing && !refusal) {
    const prefix = whereabouts.postalCode?.slice(0, 3);
    return (
      <View style={layout.row}>
        <Glyph name={prefix ? "map-marker-outline" : "crosshairs-gps"} />
        <View style={layout.fill}>
          <Text variant="titleSmall">
            From {prefix ? `the centre of ${prefix}` : "your location"}
          </Text>
          {prefix?.[1] === "0" && (
            <Muted>This area is rural, so its centre may be far from you.</Muted>
          )}
        </View>
        <ActionButton mode="text" onPress={() => setChanging(true)}>
          Change
        </ActionButton>
      </View>
    );
  }
  return (
    <Section>
      <Muted>
        {locating
          ? "Finding your location. You can enter a postal code instead."
          : whereabouts
            ? "Enter a postal code to see how far each store is."
            : "We can't use your location. Enter a postal code to see how far each store is."}
      </Muted>
      <form.Field name="postalCode" validators={{ onSubmit: postalCodeSchema }}>
        {(field) => (
          <FieldEntry
            field={field}
            label="Postal code"
            error={refusal}
            autoCapitalize="characters"
            autoComplete="postal-code"
            maxLength={10}
            onSubmitEditing={() => void form.handleSubmit()}
          />
        )}
      </form.Field>
      <View style={layout.wrap}>
        <ActionButton onPress={() => void form.handleSubmit()}>Find stores</ActionButton>
        <ActionButton
          mode="text"
          icon="crosshairs-gps"
          loading={locating}
          onPress={() => {
            locate();
            setChanging(false);
          }}
        >
          Use my location
        </ActionButton>
      </View>
    </Section>
  );
}
