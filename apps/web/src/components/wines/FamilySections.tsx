import { printedDigits } from "@wrs/rules/barcode/gtin";
import { describeSize } from "@wrs/rules/price/size";
import {
  addVintageEndpoint,
  removeLabelEndpoint,
  removeVintageEndpoint,
  unlinkBarcodeEndpoint,
  uploadLabelEndpoint,
  type FamilySheet,
} from "@wrs/schemas/admin/wines";
import { uuidSchema } from "@wrs/schemas/fields";
import Link from "next/link";
import { useQueryState } from "nuqs";
import type { ReactElement } from "react";
import { CentredMessage } from "@/components/Answered";
import { ConfirmButton } from "@/components/Confirm";
import type { FormField } from "@/components/form/fields";
import { fileField, formWith } from "@/components/form/file-field";
import { FormButton } from "@/components/form/FormButton";
import { Rows } from "@/components/table/Rows";
import { Card, Detailed, Section } from "@/components/ui/card";
import { useChange } from "@/hooks/use-api";
import { callApi } from "@/lib/api";
import { inFull } from "@/lib/format";
import { DeletingNote } from "./DeletingNote";
import { YEAR_FIELDS } from "./wine-fields";
import { LinkBarcodeButton } from "./WineButtons";
import { winePath } from "./WineLink";

interface Props {
  family: FamilySheet;
}

/** Chooses among one family's years, in place of the search over all wines. */
function vintageField({ vintages }: FamilySheet): FormField {
  return { name: "wineId", label: "Vintage", options: vintages.map(({ id, year }) => [id, year]) };
}

export function Vintages({ family }: Props): ReactElement {
  const remove = useChange(removeVintageEndpoint, "Vintage deleted");
  const [, setOpenedBy] = useQueryState("id");
  function deleteVintage(id: string): void {
    // The page's address is one vintage's id, so it moves to one that stays.
    const staying = family.vintages.find((vintage) => vintage.id !== id)?.id ?? id;
    remove.mutate({ params: { id } }, { onSuccess: () => void setOpenedBy(staying) });
  }
  const add = (
    <FormButton
      variant="ghost"
      title="Add vintage"
      fields={YEAR_FIELDS}
      schema={addVintageEndpoint.body}
      send={(body) => callApi(addVintageEndpoint, { params: { id: family.id }, body })}
    />
  );
  return (
    <Section title="Vintages" action={add}>
      <Card>
        <Rows
          compact
          rows={family.vintages}
          empty="No vintages."
          columns={[
            { header: "Year", cell: ({ year }) => year },
            { header: "Score", cell: ({ score }) => score ?? "No review" },
          ]}
          actions={({ id, year }) => (
            <ConfirmButton
              question={`Delete this vintage (${year})?`}
              consequence={<DeletingNote id={id} years="this" />}
              answer="Delete"
              onConfirm={() => deleteVintage(id)}
            />
          )}
        />
      </Card>
    </Section>
  );
}

export function Barcodes({ family }: Props): ReactElement {
  const unlink = useChange(unlinkBarcodeEndpoint, "Barcode removed");
  const add = (
    <LinkBarcodeButton variant="ghost" title="Add barcode" wineField={vintageField(family)} />
  );
  return (
    <Section title="Barcodes" action={add}>
      <Card>
        <Rows
          compact
          rows={family.barcodes}
          empty="No barcode yet, so a barcode scan can't find this wine."
          columns={[
            {
              header: "Code",
              cell: ({ gtin, alsoOn: [other] }) => (
                <Detailed
                  detail={
                    other && (
                      <>
                        Also on{" "}
                        <Link href={winePath(other.id)} className="link">
                          {other.title} ({other.detail})
                        </Link>
                      </>
                    )
                  }
                >
                  {printedDigits(gtin)}
                </Detailed>
              ),
            },
            { header: "Year", cell: ({ year }) => year },
            { header: "Size", cell: (barcode) => describeSize(barcode) ?? "Not known" },
          ]}
          actions={({ gtin, wine }) => (
            <ConfirmButton
              question={`Remove ${printedDigits(gtin)}?`}
              consequence={`Scanning it will no longer open ${inFull(wine)}.`}
              answer="Remove"
              onConfirm={() => unlink.mutate({ params: { id: wine.id, gtin } })}
            />
          )}
        />
      </Card>
    </Section>
  );
}

export function LabelPictures({ family }: Props): ReactElement {
  const remove = useChange(removeLabelEndpoint, "Picture deleted");
  const add = (
    <FormButton
      variant="ghost"
      title="Add picture"
      fields={[
        vintageField(family),
        fileField(
          "photo",
          "Picture",
          "image/*",
          "The front label, straight on and filling the frame.",
        ),
      ]}
      schema={uploadLabelEndpoint.form.extend({ wineId: uuidSchema })}
      send={({ wineId, photo }) =>
        callApi(uploadLabelEndpoint, { params: { id: wineId }, form: formWith("photo", photo) })
      }
    />
  );
  return (
    <Section title="Label pictures" action={add}>
      <Card className="flex flex-wrap gap-4 p-3 *:[[role=status]]:flex-1">
        {family.labels.length === 0 && (
          <CentredMessage>
            No picture yet, so a label scan can&apos;t find this wine.
          </CentredMessage>
        )}
        {family.labels.map(({ id, url, year }) => (
          <div key={id} className="w-36">
            <img
              src={url}
              alt={`Label: ${year}`}
              className="h-40 w-full rounded-md bg-muted object-contain"
            />
            <div className="flex items-center justify-between">
              {year}
              <ConfirmButton
                question="Delete this picture?"
                consequence="Label scans will no longer match it."
                answer="Delete"
                onConfirm={() => remove.mutate({ params: { id } })}
              />
            </div>
          </div>
        ))}
      </Card>
    </Section>
  );
}
