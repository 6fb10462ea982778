import type { Outcome } from "@wrs/api-client/outcome";
import { describeVintage, type VintageFacts } from "@wrs/rules/catalogue/vintage";
import type { Named } from "@wrs/schemas/admin/collection";
import { uuidSchema } from "@wrs/schemas/fields";
import {
  approvedWineSchema,
  approveSubmissionEndpoint,
  type QueuedSubmission,
} from "@wrs/schemas/submission";
import type { WineSummary } from "@wrs/schemas/wine";
import type { ReactElement } from "react";
import { toast } from "sonner";
import type { z } from "zod";
import type { ControlProps, FormField } from "@/components/form/fields";
import { FormButton } from "@/components/form/FormButton";
import { Picker, WINE_FIELD } from "@/components/form/Picker";
import { NAME_FIELDS, SHARE_LABEL, SIZE_FIELD } from "@/components/wines/wine-fields";
import { callApi } from "@/lib/api";
import { dotted, inFull } from "@/lib/format";

const bottleSchema = approveSubmissionEndpoint.body.omit({ wine: true });

export function nameOf(wine: Pick<WineSummary, "id" | "producer" | "name"> & VintageFacts): Named {
  return { id: wine.id, title: wine.name, detail: dotted(wine.producer, describeVintage(wine)) };
}

async function approve(
  id: string,
  body: z.input<typeof approveSubmissionEndpoint.body>,
): Promise<Outcome<unknown>> {
  const outcome = await callApi(approveSubmissionEndpoint, { params: { id }, body });
  // What another editor decided leaves the queue, and takes the form and its refusal with it.
  if (!outcome.ok && outcome.error.code === "conflict" && !outcome.error.fields)
    toast.error(outcome.error.message, { duration: 15_000 });
  return outcome;
}

/** A submission is approved as a wine that we have, or as a new one. */
export function ApproveButtons({ submission }: { submission: QueuedSubmission }): ReactElement {
  const { id, wine, barcode, vintage, nonVintage, name, producer, photoUrl } = submission;
  const [carrier] = submission.barcodeUsedBy;
  const known = wine ?? carrier;
  const codeFields: FormField[] = [
    { ...SIZE_FIELD, shownIf: () => barcode !== null },
    { name: "shareBarcode", label: SHARE_LABEL, kind: "check", shownIf: () => Boolean(carrier) },
  ];
  const control = (props: ControlProps<Named | null>): ReactElement => (
    <Picker
      of="wine"
      firstSearch={name.includes(producer) ? name : `${producer} ${name}`}
      {...props}
    />
  );
  const shared = {
    variant: "ghost",
    description: carrier && `Its barcode is already on ${inFull(nameOf(carrier))}.`,
    aside: photoUrl
      ? () => (
          <img
            src={photoUrl}
            alt="The submitted label"
            className="max-h-96 w-full rounded-md bg-muted object-contain"
          />
        )
      : undefined,
    submitLabel: "Approve",
    done: "Approved",
  } as const;
  return (
    <>
      <FormButton
        {...shared}
        title="Link to a wine"
        fields={[{ ...WINE_FIELD, control }, ...codeFields]}
        record={{ wine: known && nameOf(known) }}
        schema={bottleSchema.extend({ wineId: uuidSchema })}
        send={({ wineId, ...bottle }) => approve(id, { ...bottle, wine: { id: wineId } })}
      />
      <FormButton
        {...shared}
        title="Create wine"
        fields={[
          ...NAME_FIELDS,
          { name: "vintage", label: "Year", hint: "Four digits, NV, or blank.", half: true },
          ...codeFields,
        ]}
        record={{ ...submission, vintage: nonVintage ? "NV" : vintage }}
        schema={bottleSchema.extend(approvedWineSchema.shape)}
        send={({ sizeMl, shareBarcode, ...created }) =>
          approve(id, { sizeMl, shareBarcode, wine: created })
        }
      />
    </>
  );
}
