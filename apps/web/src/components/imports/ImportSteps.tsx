import type { DateOrder } from "@wrs/schemas/import-mapping";
import { startImportEndpoint, type ImportRun } from "@wrs/schemas/imports";
import { useRouter } from "next/navigation";
import { useState, type ReactElement } from "react";
import { Answered } from "@/components/Answered";
import { ConsolePage } from "@/components/ConsolePage";
import { FieldRow } from "@/components/form/FieldRow";
import type { FormField } from "@/components/form/fields";
import { Button } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { Card, Section } from "@/components/ui/card";
import { useChange } from "@/hooks/use-api";
import { useLeavingWarning } from "@/hooks/use-leaving-warning";
import { ColumnMapper } from "./ColumnMapper";
import { RowFilters, type Filters } from "./RowFilters";
import { RunReport } from "./RunReport";
import { runPath } from "./RunState";
import type { Upload } from "./UploadButton";
import { useRun } from "./use-run";

const MAPPED_BY: Record<Upload["mappingSource"], string> = {
  headers: "The columns were matched by their headers. Check them.",
  file: "These are the columns in your mapping.",
  saved: "These are the columns saved for this retailer.",
  bc_price_list: "This is BC's price list, so its columns are already set.",
};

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

/** From an uploaded file, through its columns and a preview, to the import. */
export function ImportSteps({
  upload,
  onCancel,
}: {
  upload: Upload;
  onCancel: () => void;
}): ReactElement {
  const { fileId, target, mapping } = upload;
  const router = useRouter();
  const start = useChange(startImportEndpoint);
  const [columns, setColumns] = useState(mapping.columns);
  const [filters, setFilters] = useState<Filters>({ keep: mapping.keep, skip: mapping.skip });
  const [options, setOptions] = useState({
    asOf: "",
    dateOrder: (mapping.dateOrder ?? "") as DateOrder | "",
    complete: false,
  });
  const [preview, setPreview] = useState<{ id: string; confirmDelisting: boolean }>();
  useLeavingWarning(columns !== mapping.columns || filters.keep !== mapping.keep);

  function run(dryRun: boolean, confirmDelisting: boolean): void {
    const { asOf, dateOrder, complete } = options;
    const body = {
      ...target,
      ...{ fileId, dryRun, complete, confirmDelisting },
      asOf: asOf || undefined,
      mapping: { ...mapping, ...filters, columns, dateOrder: dateOrder || undefined },
    };
    const onSuccess = (started: ImportRun): void =>
      dryRun ? setPreview({ id: started.id, confirmDelisting }) : router.push(runPath(started));
    start.mutate({ body }, { onSuccess });
  }

  return (
    <ConsolePage
      title={upload.fileName}
      description={
        preview ? "Step 2 of 2: the preview." : `Step 1 of 2. ${MAPPED_BY[upload.mappingSource]}`
      }
      actions={
        <Button variant="outline" onClick={preview ? () => setPreview(undefined) : onCancel}>
          {preview ? "Back to the columns" : "Cancel"}
        </Button>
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
          <Section title="Columns">
            <Card className="p-4">
              <ColumnMapper upload={upload} columns={columns} onChange={setColumns} />
            </Card>
          </Section>
          <RowFilters headers={upload.headers} filters={filters} onChange={setFilters} />
          <Section title="Options">
            <Card className="grid grid-cols-2 gap-4 p-4">
              {OPTIONS.filter((field: FormField) => field.shownIf?.(target) ?? true).map(
                (field) => (
                  <FieldRow
                    key={field.name}
                    field={field}
                    value={options[field.name]}
                    onChange={(value) => setOptions({ ...options, [field.name]: value })}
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
