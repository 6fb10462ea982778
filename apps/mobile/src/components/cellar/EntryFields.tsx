import type { EntryFormValues } from "@wrs/rules/cellar/entries";
import type { FieldErrors } from "@wrs/rules/cellar/entry-draft";
import { countOf } from "@wrs/rules/text";
import { MAX_BOTTLES, MAX_NOTE_LENGTH } from "@wrs/schemas/cellar";
import type { ComponentProps, ReactElement } from "react";
import { HelperText } from "react-native-paper";
import { Choices } from "@/components/common/Choices";
import { Muted } from "@/components/common/Muted";
import { Section } from "@/components/common/Section";
import { Stepper } from "@/components/common/Stepper";
import { TextEntry } from "@/components/common/TextEntry";
import { ToggleRow } from "@/components/common/ToggleRow";
import { Labelled } from "@/components/common/Labelled";
import { PurchaseDate } from "./PurchaseDate";
import { SOURCE_CHOICES } from "./entry-words";
import { StarRating } from "./StarRating";

type FieldName = keyof EntryFormValues;

interface Props {
  values: EntryFormValues;
  errors?: FieldErrors;
  onChange: (change: Partial<EntryFormValues>) => void;
  onStep: (quantity: number) => void;
  /** The catalogue has no wine of the bottle's own year. */
  asksYear: boolean;
}

export function EntryFields({ values, errors, onChange, onStep, asksYear }: Props): ReactElement {
  const control = <Name extends FieldName>(
    name: Name,
  ): { value: EntryFormValues[Name]; onChange: (value: EntryFormValues[Name]) => void } => ({
    value: values[name],
    onChange: (value) => onChange({ [name]: value }),
  });
  const text = (
    name: "bottleYear" | "pricePaidCents" | "notes",
  ): Omit<ComponentProps<typeof TextEntry>, "label"> => ({
    value: values[name],
    error: errors?.[name],
    onChangeText: (value: string) => onChange({ [name]: value }),
  });
  return (
    <>
      <Section>
        <Labelled inline label="Quantity">
          <Stepper
            label="Quantity"
            min={0}
            max={MAX_BOTTLES}
            text={values.quantity}
            onType={(quantity) => onChange({ quantity })}
            onStep={onStep}
          />
        </Labelled>
        {values.quantity === "0" && <Muted>It stays in your cellar as a past purchase.</Muted>}
        <Labelled inline label="My rating">
          <StarRating {...control("myRating")} />
        </Labelled>
        <TextEntry label="Notes" multiline numberOfLines={4} {...text("notes")} />
        <Muted variant="bodySmall">
          Only you see your notes. {values.notes.length} of {countOf(MAX_NOTE_LENGTH, "character")}.
        </Muted>
      </Section>
      <Section title="Purchase">
        <Choices label="Source" options={SOURCE_CHOICES} {...control("source")} />
        <TextEntry label="Price paid per bottle" inputMode="decimal" {...text("pricePaidCents")} />
        {asksYear && (
          <TextEntry label="Year on the bottle" inputMode="numeric" {...text("bottleYear")} />
        )}
        <Labelled inline label="Bought on">
          <PurchaseDate {...control("purchasedOn")} />
        </Labelled>
        {errors?.purchasedOn && (
          <HelperText type="error" role="alert">
            {errors.purchasedOn}
          </HelperText>
        )}
      </Section>
      <Section>
        <ToggleRow
          title="Share with friends"
          detail="They see the wine, never your notes, photos or price."
          {...control("shareable")}
        />
      </Section>
    </>
  );
}
