import { capitalise } from "@wrs/rules/text";
import { columnsOf, IMPORT_COLUMNS, type Mapping } from "@wrs/schemas/import-mapping";
import type { ReactElement } from "react";
import { FieldRow } from "@/components/form/FieldRow";
import { ColumnRuleButton } from "./ColumnRuleButton";
import type { Upload } from "./UploadButton";

type Columns = Mapping["columns"];
type Source = Columns[string];

interface Props {
  upload: Upload;
  columns: Columns;
  onChange: (columns: Columns) => void;
}

/** A source that names no header. Leaving a column out would let a header of its own name feed it. */
const NOTHING: Source = {};
const LABELS: Record<string, string> = { sku: "SKU", size_ml: "Size" };

/** A rule (a pattern, a value map, a default) is offered beside the plain headers. */
function labelOf(source: Source): string {
  if (typeof source === "string") return source;
  if (Object.keys(source).length === 0) return "Not in the file";
  return `Rule: ${[source.from ?? "a default"].flat().join(" or ")}`;
}

export function ColumnMapper({ upload, columns, onChange }: Props): ReactElement {
  const { headers, sampleRows, mapping, target } = upload;
  const required: readonly string[] = IMPORT_COLUMNS[target.kind].required;

  function examplesOf(source: Source): string {
    const [header] = typeof source === "string" ? [source] : [source.from].flat();
    const place = headers.findIndex((name) => name.toLowerCase() === header?.toLowerCase());
    const cells = sampleRows.map((row) => row[place]).filter(Boolean);
    return cells.slice(0, 2).join(", ").slice(0, 70);
  }

  return (
    <div className="grid grid-cols-2 gap-4 lg:grid-cols-3">
      {columnsOf(target.kind).map((column) => {
        const source = columns[column] ?? NOTHING;
        const suggested = mapping.columns[column] ?? NOTHING;
        const offered = [NOTHING, suggested, source, ...headers.filter(Boolean)];
        const sources = new Map(offered.map((each) => [labelOf(each), each]));
        const choose = (chosen = NOTHING): void => onChange({ ...columns, [column]: chosen });
        const needed = required.includes(column);
        const label = LABELS[column] ?? capitalise(column.replace("_", " "));
        return (
          <FieldRow
            key={column}
            value={labelOf(source)}
            onChange={(chosen) => choose(sources.get(String(chosen)))}
            fault={
              needed && labelOf(source) === labelOf(NOTHING)
                ? "Choose the column that holds this."
                : undefined
            }
            field={{
              name: column,
              label: needed ? `${label} (required)` : label,
              hint: examplesOf(source),
              half: true,
              options: [...sources.keys()].map((name) => [name, name]),
              beside: <ColumnRuleButton {...{ label, headers, source }} onChange={choose} />,
            }}
          />
        );
      })}
    </div>
  );
}
