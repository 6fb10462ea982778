import { useForm } from "@tanstack/react-form";
import { describeVintage } from "@wrs/rules/catalogue/vintage";
import { entryFormSchema } from "@wrs/rules/cellar/entries";
import { countOf } from "@wrs/rules/text";
import { MAX_BOTTLES } from "@wrs/schemas/cellar";
import { keptWineSchema } from "@wrs/schemas/synced";
import type { Wine } from "@wrs/schemas/wine";
import { useState, type ReactElement } from "react";
import { SignedInSheet } from "@/components/account/SignedInSheet";
import { ActionButton } from "@/components/common/ActionButton";
import { Choices } from "@/components/common/Choices";
import { Stepper } from "@/components/common/Stepper";
import { FieldEntry } from "@/components/common/FieldEntry";
import { saveChange } from "@/lib/edits";
import { newId } from "@/lib/ids";
import { showDone } from "@/lib/toasts";
import { Labelled } from "@/components/common/Labelled";

const OTHER_YEAR = { value: "", label: "Another year" };

/** One barcode often covers several years, so the user confirms the one on the bottle. */
function BottleForm({ wine, onDone }: { wine: Wine; onDone: () => void }): ReactElement {
  const [yearId, setYearId] = useState(wine.id);
  const [entryId] = useState(newId);
  const form = useForm({
    defaultValues: { quantity: "1", bottleYear: "" },
    onSubmit({ value }) {
      const { data: quantity } = entryFormSchema.shape.quantity.safeParse(value.quantity);
      if (quantity === undefined) return;
      const typed = yearId ? null : entryFormSchema.shape.bottleYear.parse(value.bottleYear);
      const known = wine.vintages.find(({ id, vintage }) =>
        typed ? vintage === typed : id === (yearId || wine.id),
      );
      const kept = keptWineSchema.parse({ ...wine, score: null, ...known });
      const body = { wineId: kept.id, wine: kept, quantity, bottleYear: known ? null : typed };
      showDone(
        `Added ${quantity > 0 ? countOf(quantity, "bottle") : "a past purchase"} to your cellar.`,
      );
      void saveChange({ kind: "entry", entryId, body });
      onDone();
    },
  });
  const years = wine.vintages.map((year) => ({ value: year.id, label: describeVintage(year) }));
  return (
    <>
      <Labelled label="Which year is on the bottle?">
        <Choices
          label="Year"
          options={[...years, OTHER_YEAR]}
          value={yearId}
          onChange={setYearId}
        />
      </Labelled>
      {yearId === OTHER_YEAR.value && (
        <form.Field name="bottleYear" validators={{ onSubmit: entryFormSchema.shape.bottleYear }}>
          {(field) => <FieldEntry field={field} label="Year on the bottle" inputMode="numeric" />}
        </form.Field>
      )}
      <form.Field name="quantity">
        {({ state, handleChange }) => (
          <Labelled inline label="Quantity">
            <Stepper
              label="Quantity"
              text={state.value}
              min={0}
              max={MAX_BOTTLES}
              onType={(text) => handleChange(text)}
              onStep={(quantity) => handleChange(quantity.toString())}
            />
          </Labelled>
        )}
      </form.Field>
      <ActionButton onPress={() => void form.handleSubmit()}>Save to cellar</ActionButton>
    </>
  );
}

export function AddToCellar({ wine }: { wine: Wine }): ReactElement {
  return (
    <SignedInSheet title="Add to cellar" icon="plus">
      {(close) => <BottleForm wine={wine} onDone={close} />}
    </SignedInSheet>
  );
}
