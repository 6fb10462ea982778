import { uuidSchema } from "@wrs/schemas/fields";
import {
  approvedWineSchema,
  approveSubmissionEndpoint,
  type QueuedSubmission,
} from "@wrs/schemas/submission";
import type { WineSummary } from "@wrs/schemas/wine";
import { describeVintage } from "@wrs/rules/catalogue/vintage";
import type { ReactElement } from "react";
import type { FormField } from "@/components/form/fields";
import { FormButton } from "@/components/form/FormButton";
import { WINE_FIELD } from "@/components/form/Picker";
import { NAME_FIELDS, SHARE_LABEL, SIZE_FIELD } from "@/components/wines/wine-fields";
import { callApi } from "@/lib/api";
import { dotted } from "@/lib/format";

const bottleSchema = approveSubmissionEndpoint.body.omit({ wine: true });

export function titleOf(
  wine: Pick<WineSummary, "producer" | "name" | "vintage" | "nonVintage">,
): string {
  return dotted(wine.producer, wine.name, describeVintage(wine));
}

/** A submission is approved as a wine that we have, or as a new one. */
export function ApproveButtons({ submission }: { submission: QueuedSubmission }): ReactElement {
  const { id, wine, barcode, vintage, nonVintage } = submission;
  const [carrier] = submission.barcodeUsedBy;
  const known = wine ?? carrier;
  const bottleFields: FormField[] = [
    { ...SIZE_FIELD, shownIf: () => barcode !== null },
    { name: "shareBarcode", label: SHARE_LABEL, kind: "check", shownIf: () => Boolean(carrier) },
  ];
  const shared = {
    variant: "ghost",
    description: carrier && `Its barcode is already on ${titleOf(carrier)}.`,
    submitLabel: "Approve",
    done: "Approved",
  } as const;
  return (
    <>
      <FormButton
        {...shared}
        title="Link to a wine"
        fields={[WINE_FIELD, ...bottleFields]}
        record={{ wine: known && { id: known.id, title: titleOf(known) } }}
        schema={bottleSchema.extend({ wineId: uuidSchema })}
        send={({ wineId, ...bottle }) =>
          callApi(approveSubmissionEndpoint, {
            params: { id },
            body: { ...bottle, wine: { id: wineId } },
          })
        }
      />
      <FormButton
        {...shared}
        title="Create wine"
        fields={[
          ...NAME_FIELDS,
          { name: "vintage", label: "Year", hint: "Four digits, NV, or blank.", half: true },
          ...bottleFields,
        ]}
        record={{ ...submission, vintage: nonVintage ? "NV" : vintage }}
        schema={bottleSchema.extend(approvedWineSchema.shape)}
        send={({ sizeMl, shareBarcode, ...created }) =>
          callApi(approveSubmissionEndpoint, {
            params: { id },
            body: { sizeMl, shareBarcode, wine: created },
          })
        }
      />
    </>
  );
}
