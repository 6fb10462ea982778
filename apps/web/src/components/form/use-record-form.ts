import { useForm, useStore } from "@tanstack/react-form";
import type { Outcome } from "@wrs/api-client/outcome";
import { useState } from "react";
import type { z } from "zod";
import { useLeavingWarning } from "@/hooks/use-leaving-warning";
import { reloadShownData } from "@/lib/api";
import { bodyOf, entriesOf, faultsIn, type Entries, type FormField } from "./fields";

export interface FormSource<Schema extends z.ZodType, Answer> {
  fields: FormField[];
  schema: Schema;
  /** The record as last read, or what a new one starts with. */
  record?: object;
  /** `version` is that of the record which the editor has seen. */
  send: (body: z.input<Schema>, version: number) => Promise<Outcome<Answer>>;
  onSaved?: (answer: Answer) => void;
}

interface RecordForm {
  entries: Entries;
  enter: (name: string, value: unknown) => void;
  faults: Record<string, string>;
  /** A refusal that belongs to no field. */
  refusal?: string;
  changed: boolean;
  sending: boolean;
  submit: () => Promise<void>;
  /** Set when someone else has saved the record since the form opened. */
  newer?: { fields: FormField[]; entries: Entries; accept: () => void };
}

function versionOf(record: object): number {
  return "version" in record ? Number(record.version) : 0;
}

function differing(fields: FormField[], one: Entries, other: Entries): FormField[] {
  return fields.filter(({ name }) => JSON.stringify(one[name]) !== JSON.stringify(other[name]));
}

export function useRecordForm<Schema extends z.ZodType, Answer>({
  fields,
  schema,
  record = {},
  send,
  onSaved,
}: FormSource<Schema, Answer>): RecordForm {
  const [base, setBase] = useState(record);
  const [faults, setFaults] = useState<Record<string, string>>({});
  const [refusal, setRefusal] = useState<string>();
  const original = entriesOf(fields, base);

  const form = useForm({
    defaultValues: original,
    async onSubmit({ value }) {
      const body = bodyOf(fields, value);
      let found = faultsIn(fields, body, schema);
      let message = Object.values(found)[0];
      if (!message) {
        const outcome = await send(body as z.input<Schema>, versionOf(base));
        if (outcome.ok) onSaved?.(outcome.data);
        else ({ message, fields: found = {} } = outcome.error);
        void reloadShownData();
      }
      const placed = fields.some(({ name, shownIf }) => found[name] && (shownIf?.(value) ?? true));
      setFaults(found);
      setRefusal(placed ? undefined : message);
    },
  });
  const entries = useStore(form.store, ({ values }) => values);
  const sending = useStore(form.store, ({ isSubmitting }) => isSubmitting);
  const edited = differing(fields, entries, original);
  useLeavingWarning(edited.length > 0);

  function enter(name: string, value: unknown): void {
    form.setFieldValue(name, value);
    setFaults(({ [name]: _mended, ...others }) => others);
  }

  const theirs = entriesOf(fields, record);
  function accept(): void {
    for (const field of fields) if (!edited.includes(field)) enter(field.name, theirs[field.name]);
    setBase(record);
    setRefusal(undefined);
  }

  return {
    entries,
    enter,
    faults,
    refusal,
    changed: edited.length > 0,
    sending,
    submit: () => form.handleSubmit(),
    newer:
      versionOf(record) === versionOf(base)
        ? undefined
        : { fields: differing(fields, theirs, original), entries: theirs, accept },
  };
}
