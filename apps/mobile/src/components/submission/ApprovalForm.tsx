import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import { capitalise } from "@wrs/rules/text";
import { WINE_STYLES, type WineStyle } from "@wrs/schemas/style";
import {
  approvedWineSchema,
  approveSubmissionEndpoint,
  submissionQueueEndpoint,
  typedVintageOf,
  type QueuedSubmission,
} from "@wrs/schemas/submission";
import { useState, type ReactElement } from "react";
import { HelperText } from "react-native-paper";
import { z } from "zod";
import { ActionButton } from "@/components/common/ActionButton";
import { Choices } from "@/components/common/Choices";
import { FieldEntry } from "@/components/common/FieldEntry";
import { Section } from "@/components/common/Section";
import { ToggleRow } from "@/components/common/ToggleRow";
import { WineRow } from "@/components/wine/WineRow";
import { useEndpointAction } from "@/hooks/use-endpoint";
import { showDone } from "@/lib/toasts";
import { VintageEntry } from "./VintageEntry";
import { WineMatches } from "./WineMatches";

const STYLES = WINE_STYLES.map((value) => ({ value, label: capitalise(value) }));
const SIZES = [
  { value: null, label: "Size unknown" },
  ...[375, 750, 1500].map((value) => ({ value, label: `${value} mL` })),
];
const TEXT_FIELDS = ["name", "producer", "region", "country"] as const;
const createdSchema = approvedWineSchema.required();
/** A listed wine has its name and style already. */
const linkedSchema: z.ZodType<unknown, z.input<typeof createdSchema>> = createdSchema.extend({
  name: z.string(),
  style: z.custom<WineStyle>(),
});

interface Props {
  submission: QueuedSubmission;
  onDone: () => void;
}

/** Links a submission to a listed wine, or asks for what a new one needs. */
export function ApprovalForm({ submission, onDone }: Props): ReactElement {
  const [linked, setLinked] = useState(submission.wine);
  const [sizeMl, setSizeMl] = useState<number | null>(null);
  const [shareBarcode, setShareBarcode] = useState(false);
  const approval = useEndpointAction(approveSubmissionEndpoint, {
    refreshes: [submissionQueueEndpoint],
    onDone() {
      onDone();
      showDone("Approved");
    },
  });
  const request = { params: { id: submission.id } };
  const form = useForm({
    defaultValues: {
      name: submission.name,
      producer: submission.producer,
      vintage: typedVintageOf(submission),
      region: "",
      country: "",
      style: "" as WineStyle,
    },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: linked ? linkedSchema : createdSchema },
    onSubmit({ value }) {
      const wine = linked ? { id: linked.id, vintage: value.vintage } : value;
      approval.mutate({ ...request, body: { wine, sizeMl, shareBarcode } });
    },
  });
  const { name, producer } = useStore(form.store, (state) => state.values);

  return (
    <>
      {submission.barcodeUsedBy.length > 0 && (
        <>
          <Section title="This barcode is already in use" flush>
            {submission.barcodeUsedBy.map((wine) => (
              <WineRow key={wine.id} wine={wine} onPress={() => setLinked(wine)} />
            ))}
          </Section>
          <ToggleRow
            title="A different wine shares it"
            value={shareBarcode}
            onChange={setShareBarcode}
          />
        </>
      )}
      {linked ? (
        <Section title="Link to this wine" flush>
          <WineRow wine={linked} />
          <ActionButton mode="text" onPress={() => setLinked(null)}>
            Choose or create another
          </ActionButton>
        </Section>
      ) : (
        <>
          <WineMatches
            title="Link to a listed wine"
            words={[producer, name]}
            onChoose={setLinked}
          />
          <Section title="Create a wine">
            {TEXT_FIELDS.map((text) => (
              <form.Field key={text} name={text}>
                {(field) => <FieldEntry field={field} label={capitalise(text)} />}
              </form.Field>
            ))}
            <form.Field name="style">
              {({ state, handleChange }) => (
                <>
                  <Choices
                    label="Style"
                    options={STYLES}
                    value={state.value}
                    onChange={handleChange}
                  />
                  {!state.meta.isValid && <HelperText type="error">Choose a style.</HelperText>}
                </>
              )}
            </form.Field>
          </Section>
        </>
      )}
      <Section title="The year on the label">
        <form.Field name="vintage">{(field) => <VintageEntry field={field} />}</form.Field>
      </Section>
      {submission.barcode && (
        <Choices label="Bottle size" options={SIZES} value={sizeMl} onChange={setSizeMl} />
      )}
      <ActionButton
        loading={approval.isPending}
        disabled={approval.isPending}
        onPress={() => form.handleSubmit()}
      >
        {linked ? "Link and approve" : "Create and approve"}
      </ActionButton>
    </>
  );
}
