import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import { printedDigits } from "@wrs/rules/barcode/gtin";
import { normaliseCode } from "@wrs/rules/barcode/normalise";
import { labelWordsSchema, submitWineEndpoint, typedVintageOf } from "@wrs/schemas/submission";
import type { WineSummary } from "@wrs/schemas/wine";
import { useState, type ReactElement } from "react";
import { z } from "zod";
import { ActionButton } from "@/components/common/ActionButton";
import { Muted } from "@/components/common/Muted";
import { Section } from "@/components/common/Section";
import { BackToScanner } from "@/components/scanner/BackToScanner";
import { useCurrentUser, useWithSignIn } from "@/hooks/use-account";
import { useEndpointAction } from "@/hooks/use-endpoint";
import { newId } from "@/lib/ids";
import { keptPhotoUri } from "@/platform/photo-files";
import { photoForm } from "@/platform/photo-form";
import { usePhoneDispatch, usePhoneState } from "@/store/store";
import { draftEdited, draftSent } from "@/store/submission-drafts";
import { ChosenWine } from "./ChosenWine";
import { DraftPhoto } from "./DraftPhoto";
import { FieldEntry } from "@/components/common/FieldEntry";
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
  onSent: () => void;
}

export function SubmissionForm({ gtin = "", title = "", brand = "", onSent }: Props): ReactElement {
  const dispatch = usePhoneDispatch();
  const user = useCurrentUser();
  const withSignIn = useWithSignIn();
  const { photoId, ...draft } = usePhoneState((state) => state.submissionDrafts[gtin]) ?? {};
  const [defaultValues] = useState(() => ({
    id: newId(),
    wineId: "",
    name: title,
    producer: brand,
    vintage: "",
    barcode: printedDigits(gtin),
    ...draft,
  }));
  const send = useEndpointAction(submitWineEndpoint, {
    onDone() {
      onSent();
      dispatch(draftSent(gtin));
    },
  });
  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: typedSchema },
    listeners: {
      onChange: ({ formApi }) => void dispatch(draftEdited({ key: gtin, ...formApi.state.values })),
    },
    async onSubmit({ value }) {
      const body = await photoForm(photoId ? await keptPhotoUri(photoId) : null, value);
      withSignIn(() => send.mutate({ form: body }));
    },
  });
  const { name, producer, wineId } = useStore(form.store, (state) => state.values);

  function choose(wine: WineSummary): void {
    form.setFieldValue("wineId", wine.id);
    form.setFieldValue("name", wine.name);
    form.setFieldValue("producer", wine.producer);
    form.setFieldValue("vintage", typedVintageOf(wine));
  }

  return (
    <>
      <Muted variant="bodyLarge">
        {gtin ? "We don't know this barcode yet. " : ""}Type the wine's name: we may have it
        already. If not, an editor will add it.
      </Muted>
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
            <ChosenWine id={wineId} onClear={() => field.handleChange("")} />
          ) : (
            <WineMatches title="Is it one of these?" words={[producer, name]} onChoose={choose} />
          )
        }
      </form.Field>
      <Section>
        <form.Field name="vintage">
          {(field) => <FieldEntry field={field} label="Vintage (optional)" inputMode="numeric" />}
        </form.Field>
        <form.Field name="barcode">
          {(field) => <FieldEntry field={field} label="Barcode (optional)" inputMode="numeric" />}
        </form.Field>
      </Section>
      <DraftPhoto draftKey={gtin} photoId={photoId} />
      <ActionButton
        loading={send.isPending}
        disabled={send.isPending}
        onPress={() => form.handleSubmit()}
      >
        {user ? "Submit" : "Sign in and submit"}
      </ActionButton>
      <BackToScanner mode="text">Scan again</BackToScanner>
    </>
  );
}
