import { useState, type FormEvent, type ReactElement, type ReactNode } from "react";
import { toast } from "sonner";
import type { z } from "zod";
import { ConfirmDialog } from "@/components/Confirm";
import { Button } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { Dialog, DialogButtons, type DialogProps } from "@/components/ui/dialog";
import { FieldRow } from "./FieldRow";
import type { Entries } from "./fields";
import { NewerVersion } from "./NewerVersion";
import { useRecordForm, type FormSource } from "./use-record-form";

export interface FormDialogProps<Schema extends z.ZodType, Answer>
  extends FormSource<Schema, Answer>, Omit<DialogProps, "children"> {
  submitLabel?: string | ((entries: Entries) => string);
  /** The toast after a save. */
  done?: string | null;
  /** A live preview beside the fields. */
  aside?: (entries: Entries, record: Entries) => ReactNode;
}

export function FormDialog<Schema extends z.ZodType, Answer>(
  props: FormDialogProps<Schema, Answer>,
): ReactElement {
  const { title, description, shape, fields, record = {}, aside, onClose } = props;
  const { submitLabel = "Save", done = "Saved" } = props;
  const [discarding, setDiscarding] = useState(false);
  const form = useRecordForm({
    ...props,
    onSaved(answer) {
      if (done) toast.success(done);
      onClose?.();
      props.onSaved?.(answer);
    },
  });
  const { entries, enter } = form;
  const leave = onClose && (() => (form.changed ? setDiscarding(true) : onClose()));

  async function submit(event: FormEvent<HTMLFormElement>): Promise<void> {
    event.preventDefault();
    const element = event.currentTarget;
    await form.submit();
    requestAnimationFrame(() => element.querySelector<HTMLElement>("[aria-invalid=true]")?.focus());
  }

  return (
    <Dialog {...{ title, description }} shape={shape ?? (aside && "wide")} onClose={leave}>
      <form noValidate className="flex min-h-0 flex-col" onSubmit={submit}>
        <div className="flex gap-6 overflow-y-auto px-5 pt-1 pb-5 max-lg:flex-col lg:items-start">
          <div className="grid min-w-0 flex-1 grid-cols-2 gap-4">
            {fields
              .filter(({ shownIf }) => shownIf?.(entries) ?? true)
              .map((field) => (
                <FieldRow
                  key={field.name}
                  field={field}
                  value={entries[field.name]}
                  onChange={(value) => enter(field.name, value)}
                  fault={form.faults[field.name]}
                  disabled={field.lockedIf?.({ ...record })}
                >
                  {field.advice?.(entries, (value) => enter(field.name, value))}
                </FieldRow>
              ))}
          </div>
          {aside && (
            <div className="top-0 shrink-0 lg:sticky lg:w-[390px]">
              {aside(entries, { ...record })}
            </div>
          )}
        </div>
        <div className="px-5 pb-3 empty:hidden">
          {form.newer ? (
            <NewerVersion {...form.newer} />
          ) : (
            form.refusal && <Callout tone="danger">{form.refusal}</Callout>
          )}
        </div>
        <DialogButtons>
          {leave && (
            <Button variant="outline" onClick={leave}>
              Cancel
            </Button>
          )}
          <Button type="submit" disabled={form.sending || Boolean(form.newer)}>
            {typeof submitLabel === "string" ? submitLabel : submitLabel(entries)}
          </Button>
        </DialogButtons>
      </form>
      {discarding && onClose && (
        <ConfirmDialog
          question="Discard your changes?"
          consequence="What you typed has not been saved."
          answer="Discard"
          onConfirm={onClose}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Dialog>
  );
}
