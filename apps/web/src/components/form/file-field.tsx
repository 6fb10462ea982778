import type { ReactElement } from "react";
import { Input } from "@/components/ui/input";
import type { ControlProps, FormField } from "./fields";

export function fileField(name: string, label: string, accept: string, hint: string): FormField {
  const control = ({
    value: _,
    onChange,
    ...labelling
  }: ControlProps<File | null>): ReactElement => (
    <Input
      {...labelling}
      type="file"
      accept={accept}
      onChange={({ target }) => onChange(target.files?.[0] ?? null)}
    />
  );
  return { name, label, hint, kind: "asStored", control };
}

export function formWith(name: string, file: File): FormData {
  const form = new FormData();
  form.set(name, file);
  return form;
}
