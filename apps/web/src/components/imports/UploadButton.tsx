import { mappingSchema, type Mapping } from "@wrs/schemas/import-mapping";
import { MAX_UPLOAD_BYTES, uploadImportFileEndpoint, type FileOutline } from "@wrs/schemas/imports";
import type { ReactElement } from "react";
import { z } from "zod";
import { optionsOf } from "@/components/form/fields";
import { fileField, formWith } from "@/components/form/file-field";
import { FormButton } from "@/components/form/FormButton";
import { useRetailers } from "@/hooks/use-retailers";
import { callApi } from "@/lib/api";

const { kind: kindSchema } = uploadImportFileEndpoint.query.shape;
const LIMIT = `${MAX_UPLOAD_BYTES / 2 ** 20} MB`;
const UPLOAD_TIMEOUT_MS = 30 * 60_000;

const uploadSchema = z
  .object({
    kind: kindSchema,
    retailer: z.string().nullable(),
    file: z.file().max(MAX_UPLOAD_BYTES, `Import a file over ${LIMIT} from the command line.`),
    mappingFile: z.file().nullable(),
  })
  .refine(({ kind, retailer }) => kind === "reviews" || retailer, {
    path: ["retailer"],
    error: "Choose the retailer.",
  });

export interface Upload extends Omit<FileOutline, "mappingSource"> {
  mappingSource: FileOutline["mappingSource"] | "file";
  fileName: string;
  target: z.input<typeof uploadImportFileEndpoint.query>;
}

const NOT_A_MAPPING = "That isn't a mapping file. Choose another, or none.";

function readMapping(file: File): Promise<Mapping | null> {
  return file
    .text()
    .then((text) => mappingSchema.parse(JSON.parse(text)))
    .catch(() => null);
}

export function UploadButton({
  onUploaded,
}: {
  onUploaded: (upload: Upload) => void;
}): ReactElement {
  const retailers = useRetailers();
  return (
    <FormButton
      title="Import a file"
      description="Nothing changes until you have seen a preview."
      fields={[
        { name: "kind", label: "It holds", options: optionsOf(kindSchema.options), half: true },
        { ...retailers.field, hint: "For reviews, only if the file has its SKUs." },
        fileField("file", "File", ".csv,.tsv,.txt,.xlsx", `CSV, TSV or xlsx, up to ${LIMIT}.`),
        fileField(
          "mappingFile",
          "Mapping, if you have one",
          ".json",
          "Without one, you match the columns next.",
        ),
      ]}
      schema={uploadSchema}
      send={async ({ kind, retailer, file, mappingFile }) => {
        const given = mappingFile && (await readMapping(mappingFile));
        if (mappingFile && !given)
          return { ok: false, error: { code: "invalid", message: NOT_A_MAPPING } };
        const target = { kind, retailer: retailer ?? undefined };
        const outcome = await callApi(
          uploadImportFileEndpoint,
          { query: target, form: formWith("file", file) },
          { timeoutMs: UPLOAD_TIMEOUT_MS },
        );
        if (outcome.ok)
          onUploaded({
            ...outcome.data,
            target,
            fileName: file.name,
            ...(given && {
              mapping: {
                header: outcome.data.mapping.header,
                ...given,
                columns: { ...outcome.data.mapping.columns, ...given.columns },
              },
              mappingSource: "file",
            }),
          });
        return outcome;
      }}
      submitLabel="Upload"
      done={null}
    />
  );
}
