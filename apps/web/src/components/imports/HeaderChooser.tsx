import { SEPARATORS, type HeaderPlace } from "@wrs/schemas/import-mapping";
import { outlineImportFileEndpoint } from "@wrs/schemas/imports";
import type { ReactElement } from "react";
import { FieldRow } from "@/components/form/FieldRow";
import type { Options } from "@/components/ui/input";
import { Card, Section } from "@/components/ui/card";
import { useChange } from "@/hooks/use-api";
import type { Upload } from "./UploadButton";

const SEPARATOR_NAMES = { ",": "Commas", ";": "Semicolons", "\t": "Tabs", "|": "Bars" };

interface Props {
  upload: Upload;
  onChange: (upload: Upload) => void;
}

/** Corrects where the header was found. The server then reads the file's opening again. */
export function HeaderChooser({ upload, onChange }: Props): ReactElement {
  const { fileId: id, target, sheetNames, openingRows, mapping } = upload;
  const outline = useChange(outlineImportFileEndpoint);
  const place = mapping.header ?? {};

  function menu(name: keyof HeaderPlace, label: string, options: Options): ReactElement {
    function choose(value: unknown): void {
      const header = name === "line" ? { ...place, line: Number(value) } : { [name]: value };
      outline.mutate(
        { params: { id }, body: { ...target, header } },
        { onSuccess: (answer) => onChange({ ...upload, ...answer }) },
      );
    }
    const field = { name, label, options, half: true };
    return (
      <FieldRow field={field} value={place[name]} disabled={outline.isPending} onChange={choose} />
    );
  }

  return (
    <Section title="Header">
      <Card className="grid grid-cols-2 gap-4 p-4">
        {sheetNames.length > 0
          ? menu(
              "sheet",
              "Sheet",
              sheetNames.map((name) => [name, name]),
            )
          : menu(
              "separator",
              "Cells are separated by",
              SEPARATORS.map((mark) => [mark, SEPARATOR_NAMES[mark]]),
            )}
        {menu(
          "line",
          "The header is on",
          openingRows.map(({ line, text }) => [String(line), `Line ${line}: ${text.slice(0, 80)}`]),
        )}
      </Card>
    </Section>
  );
}
