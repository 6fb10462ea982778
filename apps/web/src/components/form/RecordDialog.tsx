import { capitalise } from "@wrs/rules/text";
import type { Collection } from "@wrs/schemas/admin/collection";
import type { ReactElement } from "react";
import type { z } from "zod";
import { callApi } from "@/lib/api";
import { FormDialog, type FormDialogProps } from "./FormDialog";

export type RecordLayout = Pick<
  FormDialogProps<z.ZodType, unknown>,
  "fields" | "aside" | "submitLabel" | "description"
>;

/** Changes a record of a collection, or adds one when `record` has no id. */
export function RecordDialog({
  collection: { noun, add, save },
  record,
  ...dialog
}: RecordLayout & { collection: Collection; record: object; onClose: () => void }): ReactElement {
  const id = "id" in record && String(record.id);
  return (
    <FormDialog<z.ZodType, unknown>
      {...dialog}
      title={`${id ? "Edit" : "Add"} ${noun}`}
      done={`${capitalise(noun)} saved`}
      schema={(id ? save : add).body}
      record={record}
      send={(body, version) =>
        id ? callApi(save, { params: { id }, query: { version }, body }) : callApi(add, { body })
      }
    />
  );
}
