import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import { printedDigits } from "@wrs/rules/barcode/gtin";
import { normaliseCode } from "@wrs/rules/barcode/normalise";
import { labelWordsSchema, type Submission } from "@wrs/schemas/submission";
import type { WineSummary } from "@wrs/schemas/wine";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { z } from "zod";
import { ActionButton } from "@/components/common/ActionButton";
import { FieldEntry } from "@/components/common/FieldEntry";
import { Muted } from "@/components/common/Muted";
import { Section } from "@/components/common/Section";
import { BackToScanner } from "@/components/scanner/BackToScanner";
import { useCurrentUser } from "@/hooks/use-account";
import { useSendSubmission } from "@/hooks/use-send-submission";
import { newId } from "@/lib/ids";
import { showProblem } from "@/lib/toasts";
import { store, usePhoneDispatch, usePhoneState } from "@/store/store";
import { draftEdited } from "@/store/submission-drafts";
import { layout } from "@/styles/layout";
import { SPACE } from "@/styles/tokens";
import { ChosenWine } from "./ChosenWine";
import { DiscardDraft } from "./DiscardDraft";
import { DraftPhoto } from "./DraftPhoto";
import { VintageEntry } from "./VintageEntry";
import { WineMatches } from "./WineMatches";

const typedSchema = z.object({
  id: z.string(),
  wineId: z.string(),
  ...labelWordsSchema.required().shape,
  barcode: z.string().superRefine((typed, context) => {
    const reading = normaliseCode(typed);
    if (typed.trim() && !reading.ok) context.addIssue(reading.message);
  }),
});

/** What a scan that missed knows about the bottle. */
export type MissedScan = { gtin?: string; title?: string; brand?: string };

interface Props extends MissedScan {
  draftKey: string;
  onSent: (submission: Submission) => void;
}

export function SubmissionForm({
  draftKey,
  gtin = "",
  title = "",
  brand = "",
  onSent,
}: Props): ReactElement {
  const dispatch = usePhoneDispatch();
  const user = useCurrentUser();
  const stored = usePhoneState((state) => state.submissionDrafts[draftKey]);
  const { photoId, ...draft } = stored ?? {};
  const [defaultValues] = useState(() => ({
    id: newId(),
    wineId: "",
    name: title,
    producer: brand,
    vintage: "",
    barcode: printedDigits(gtin),
    ...draft,
  }));
  const { sending, send } = useSendSubmission(
    draftKey,
    (): void => void form.handleSubmit(),
    onSent,
  );
  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: typedSchema },
    listeners: {
      onChange: ({ formApi }) =>
        void dispatch(draftEdited({ key: draftKey, ...formApi.state.values })),
    },
    // The field at fault may have scrolled out of sight.
    onSubmitInvalid: () => showProblem("Not sent yet. Check the details above."),
    onSubmit({ value }) {
      if (value.barcode.trim() || store.getState().submissionDrafts[draftKey]?.photoId) send(value);
    },
  });
  const lacksProof =
    useStore(form.store, (state) => state.submissionAttempts > 0 && !state.values.barcode.trim()) &&
    !photoId;
  const { name, producer, wineId } = useStore(form.store, (state) => state.values);

  function choose(wine: WineSummary): void {
    form.setFieldValue("wineId", wine.id);
    form.setFieldValue("name", wine.name);
    form.setFieldValue("producer", wine.producer);
  }

  return (
    <>
      <View style={[layout.stack, gtin !== "" && styles.belowSuggestions]}>
        <Text role="heading" aria-level={2} variant="titleLarge">
          {gtin ? "Not there? Add it" : "Add this wine"}
        </Text>
        <Muted>An editor needs its name, and the barcode or a photo of the label.</Muted>
      </View>
      <Section>
        <form.Field name="name">
          {(field) => <FieldEntry field={field} label="Name" editable={!wineId} />}
        </form.Field>
        {title !== "" && (
          <Muted variant="bodySmall">Suggested by Open Food Facts, under the ODbL</Muted>
        )}
        <form.Field name="producer">
          {(field) => <FieldEntry field={field} label="Producer" editable={!wineId} />}
        </form.Field>
      </Section>
      <form.Field name="wineId">
        {(field) =>
          wineId ? (
            <ChosenWine title="The same wine as" id={wineId}>
              <ActionButton mode="text" onPress={() => field.handleChange("")}>
                It's a different wine
              </ActionButton>
            </ChosenWine>
          ) : (
            <WineMatches
              title="Another year or size of one of these?"
              words={[producer, name]}
              onChoose={choose}
            />
          )
        }
      </form.Field>
      <Section>
        <form.Field name="vintage">{(field) => <VintageEntry field={field} />}</form.Field>
        <form.Field name="barcode">
          {(field) => (
            <FieldEntry
              field={field}
              label="Barcode"
              inputMode="numeric"
              error={lacksProof ? "Type the barcode, or add a photo of the label." : undefined}
            />
          )}
        </form.Field>
      </Section>
      <DraftPhoto draftKey={draftKey} photoId={photoId} />
      <ActionButton loading={sending} disabled={sending} onPress={() => form.handleSubmit()}>
        {user ? "Submit" : "Sign in and submit"}
      </ActionButton>
      <BackToScanner mode="text">Scan again</BackToScanner>
      {stored && <DiscardDraft draftKey={draftKey} />}
    </>
  );
}

const styles = StyleSheet.create({ belowSuggestions: { marginTop: SPACE.lg } });
