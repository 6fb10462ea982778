import { capitalise } from "@wrs/rules/text";
import { columnsOf, IMPORT_COLUMNS, type Mapping } from "@wrs/schemas/import-mapping";
import type { ReactElement } from "react";
import { FieldRow } from "@/components/form/FieldRow";
import type { Upload } from "./UploadButton";

type Columns = Mapping["columns"];

interface Props {
  upload: Upload;
  columns: Columns;
  onChange: (columns: Columns) => void;
}

/** No header can be this, as files can't hold a NUL. */
const SAVED_RULE = "\0";

export function ColumnMapper({ upload, columns, onChange }: Props): ReactElement {
  const { headers, sampleRows, mapping, target } = upload;
  const required: readonly string[] = IMPORT_COLUMNS[target.kind].required;

  function choose(column: string, header: string): void {
    const { [column]: _replaced, ...others } = columns;
    const source = header === SAVED_RULE ? mapping.columns[column] : header;
    onChange(source ? { ...others, [column]: source } : others);
  }

  return (
    <div className="grid grid-cols-2 gap-4 md:grid-cols-4">
      {columnsOf(target.kind).map((column) => {
        const suggested = mapping.columns[column];
        const source = columns[column] ?? "";
        const ruleFrom = typeof suggested === "object" && [suggested.from ?? "a default"].flat();
        const header = typeof source === "string" ? source : (ruleFrom || [])[0];
        const place = headers.findIndex((name) => name.toLowerCase() === header?.toLowerCase());
        const examples = sampleRows.map((row) => row[place]).filter(Boolean);
        const needed = required.includes(column);
        return (
          <FieldRow
            key={column}
            value={typeof source === "string" ? (headers[place] ?? "") : SAVED_RULE}
            onChange={(chosen) => choose(column, String(chosen))}
            fault={needed && !source ? "Choose the column that holds this." : undefined}
            field={{
              name: column,
              label: `${column === "sku" ? "SKU" : capitalise(column.replace("_", " "))}${needed ? " (required)" : ""}`,
              hint: examples.slice(0, 2).join(", ").slice(0, 70),
              half: true,
              options: [
                ["", "Not in the file"],
                ...(ruleFrom ? [[SAVED_RULE, `${ruleFrom.join(" or ")}, by rule`] as const] : []),
                ...[...new Set(headers)].filter(Boolean).map((name) => [name, name] as const),
              ],
            }}
          />
        );
      })}
    </div>
  );
}
