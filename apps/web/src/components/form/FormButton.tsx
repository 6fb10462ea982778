import { useState, type ReactElement } from "react";
import type { z } from "zod";
import { Button, type ButtonProps } from "@/components/ui/button";
import { FormDialog, type FormDialogProps } from "./FormDialog";

/** A button that opens a form. Its label is the form's title unless `label` is given. */
export function FormButton<Schema extends z.ZodType, Answer>({
  label,
  variant,
  ...form
}: FormDialogProps<Schema, Answer> &
  Pick<ButtonProps, "variant"> & { label?: string }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        variant={variant}
        size={variant === "ghost" ? "small" : "regular"}
        onClick={() => setOpen(true)}
      >
        {label ?? form.title}
      </Button>
      {open && <FormDialog {...form} onClose={() => setOpen(false)} />}
    </>
  );
}
