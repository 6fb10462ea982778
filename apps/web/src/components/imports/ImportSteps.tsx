import type { DateOrder, Mapping } from "@wrs/schemas/import-mapping";
import { startImportEndpoint, type ImportRun } from "@wrs/schemas/imports";
import { useRouter } from "next/navigation";
import { useState, type ReactElement } from "react";
import { Answered } from "@/components/Answered";
import { ConfirmButton } from "@/components/Confirm";
import { ConsolePage } from "@/components/ConsolePage";
import { FieldRow } from "@/components/form/FieldRow";
import type { FormField } from "@/components/form/fields";
import { Button } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { Card, Section } from "@/components/ui/card";
import { useChange } from "@/hooks/use-api";
import { ColumnMapper } from "./ColumnMapper";
import { HeaderChooser } from "./HeaderChooser";
import { RowFilters } from "./RowFilters";
import { RunReport } from "./RunReport";
import { runPath } from "./RunState";
import type { Upload } from "./UploadButton";
import type { ImportDraft } from "./use-import-draft";
import { useRun } from "./use-run";

const MAPPED_BY: Record<Upload["mappingSource"], string> = {
  headers: "The columns were matched by their headers. Check them.",
  file: "These are the columns in your mapping.",
  saved: "These are the columns saved for this retailer.",
  bc_price_list: "This is BC's price list, so its columns are already set.",
};

const NO_DATE = "This file has no dates. Choose the day that its prices were seen.";

const OPTIONS = [
  {
    name: "asOf",
    label: "Prices seen on",
    kind: "day",
    hint: "Needed unless the file carries its dates.",
    half: true,
    shownIf: ({ kind }) => kind === "prices",
  },
  {
    name: "dateOrder",
    label: "03/04/2027 means",
    half: true,
    options: [
      ["", "Tell from the file"],
      ["dmy", "April 3"],
      ["mdy", "March 4"],
    ],
  },
  {
    name: "complete",
    label: "The file is complete: what it leaves out is no longer sold",
    kind: "check",
    shownIf: ({ kind }) => kind === "prices" || kind === "stock",
  },
] as const satisfies FormField[];

function Preview({
  id,
  busy,
  onConfirmDelisting,
  onImport,
}: {
  id: string;
  busy: boolean;
  onConfirmDelisting: () => void;
  onImport: () => void;
}): ReactElement {
  const report = (run: ImportRun): ReactElement => (
    <>
      {run.state === "done" && (
        <Callout>
          <p>This is a preview. Nothing has changed yet.</p>
          <Button disabled={busy} onClick={onImport}>
            Import these rows
          </Button>
        </Callout>
      )}
      <RunReport run={run} />
      {run.needsConfirmation && (
        <Button variant="outline" disabled={busy} onClick={onConfirmDelisting}>
          Preview with them delisted
        </Button>
      )}
    </>
  );
  return <Answered query={useRun(id)}>{report}</Answered>;
}

export function DiscardDraftButton({ onDiscard }: { onDiscard: () => void }): ReactElement {
  return (
    <ConfirmButton
      variant="outline"
      size="regular"
      question="Discard this import?"
      consequence="The columns and filters that you chose are not kept."
      answer="Discard"
      onConfirm={onDiscard}
    />
  );
}

/** From an uploaded file, through its columns and a preview, to the import. */
export function ImportSteps({
  draft,
  onChange,
}: {
  draft: ImportDraft;
  /** Null once the draft is imported or discarded. */
  onChange: (draft: ImportDraft | null) => void;
}): ReactElement {
  const { upload, mapping, asOf, complete } = draft;
  const { fileId, target } = upload;
  const router = useRouter();
  const start = useChange(startImportEndpoint);
  const [preview, setPreview] = useState<{ id: string; confirmDelisting: boolean }>();
  const [dateAsked, setDateAsked] = useState(false);
  const options = { asOf, complete, dateOrder: mapping.dateOrder ?? "" };
  const lacksDate =
    target.kind === "prices" &&
    !asOf &&
    Object.keys(mapping.columns.price_starts ?? {}).length === 0;

  const remap = (changes: Partial<Mapping>): void =>
    onChange({ ...draft, mapping: { ...mapping, ...changes } });

  function setOption(name: keyof typeof options, value: unknown): void {
    if (name === "dateOrder") remap({ dateOrder: (value || undefined) as DateOrder | undefined });
    else onChange({ ...draft, [name]: value });
  }

  function run(dryRun: boolean, confirmDelisting: boolean): void {
    if (lacksDate) return setDateAsked(true);
    const body = { ...target, fileId, mapping, dryRun, complete, confirmDelisting };
    function onSuccess(started: ImportRun): void {
      if (dryRun) return setPreview({ id: started.id, confirmDelisting });
      onChange(null);
      router.push(runPath(started));
    }
    start.mutate({ body: { ...body, asOf: asOf || undefined } }, { onSuccess });
  }

  return (
    <ConsolePage
      title={upload.fileName}
      description={
        preview ? "Step 2 of 2: the preview." : `Step 1 of 2. ${MAPPED_BY[upload.mappingSource]}`
      }
      actions={
        preview ? (
          <Button variant="outline" onClick={() => setPreview(undefined)}>
            Back to the columns
          </Button>
        ) : (
          <DiscardDraftButton onDiscard={() => onChange(null)} />
        )
      }
    >
      {preview ? (
        <Preview
          id={preview.id}
          busy={start.isPending}
          onConfirmDelisting={() => run(true, true)}
          onImport={() => run(false, preview.confirmDelisting)}
        />
      ) : (
        <>
          <HeaderChooser
            upload={upload}
            onChange={(again) => onChange({ ...draft, upload: again, mapping: again.mapping })}
          />
          <Section title="Columns">
            <Card className="p-4">
              <ColumnMapper
                upload={upload}
                columns={mapping.columns}
                onChange={(columns) => remap({ columns })}
              />
            </Card>
          </Section>
          <RowFilters
            headers={upload.headers}
            filters={{ keep: mapping.keep, skip: mapping.skip }}
            onChange={remap}
          />
          <Section title="Options">
            <Card className="grid grid-cols-2 gap-4 p-4">
              {OPTIONS.filter((field: FormField) => field.shownIf?.(target) ?? true).map(
                (field) => (
                  <FieldRow
                    key={field.name}
                    field={field}
                    value={options[field.name]}
                    onChange={(value) => setOption(field.name, value)}
                    fault={field.name === "asOf" && dateAsked && lacksDate ? NO_DATE : undefined}
                  />
                ),
              )}
            </Card>
          </Section>
          <Button disabled={start.isPending} onClick={() => run(true, false)}>
            Preview
          </Button>
        </>
      )}
    </ConsolePage>
  );
}
