import {
  BOUGHT_IN_FUTURE,
  MAX_BOTTLES,
  type EntryEdit,
  type EntryFields,
} from "@wrs/schemas/cellar";
import { changedFields, entryFormSchema, entryFormValues, type EntryFormValues } from "./entries";

/** What the user has done in an open form. Every other field follows the entry as it changes. */
export interface EntryDraft {
  typed: Partial<EntryFormValues>;
  /** Bottles added or taken with the plus and minus buttons. */
  step: number;
  /** The entry's note when the user began to change it. */
  noteSeen?: string;
}

export const EMPTY_DRAFT: EntryDraft = { typed: {}, step: 0 };

/** A field that is put back to the entry's value follows the entry again. */
export function withTyped(
  draft: EntryDraft,
  entry: EntryFields,
  change: Partial<EntryFormValues>,
): EntryDraft {
  const typed = changedFields(entryFormValues(entry), { ...draft.typed, ...change });
  return {
    typed,
    step: "quantity" in change ? 0 : draft.step,
    noteSeen: "notes" in typed ? (draft.noteSeen ?? entry.notes) : undefined,
  };
}

export function withStep(draft: EntryDraft, entry: EntryFields, quantity: number): EntryDraft {
  return "quantity" in draft.typed
    ? withTyped(draft, entry, { quantity: quantity.toString() })
    : { ...draft, step: quantity - entry.quantity };
}

function touchedValues({ typed, step }: EntryDraft, entry: EntryFields): Partial<EntryFormValues> {
  const stepped = Math.min(Math.max(entry.quantity + step, 0), MAX_BOTTLES);
  return step === 0 ? typed : { ...typed, quantity: stepped.toString() };
}

export function shownValues(draft: EntryDraft, entry: EntryFields): EntryFormValues {
  return { ...entryFormValues(entry), ...touchedValues(draft, entry) };
}

/** Keeps a note that arrived behind the one being typed. */
export function unseenNote({ noteSeen }: EntryDraft, { notes }: EntryFields): EntryEdit {
  return noteSeen === undefined || noteSeen === notes ? {} : { keepNote: notes };
}

export type FieldErrors = Partial<Record<keyof EntryFormValues, string>>;

/** The edit that saves a draft, or what is wrong with the fields that were touched. */
export function draftEdit(
  draft: EntryDraft,
  entry: EntryFields,
  today: string,
): { edit?: EntryEdit; errors?: FieldErrors } {
  const touched = touchedValues(draft, entry);
  const { data, error } = entryFormSchema.partial().safeParse(touched);
  const errors: FieldErrors = Object.fromEntries(
    error?.issues.map(({ path, message }) => [String(path[0]), message]) ?? [],
  );
  if (touched.purchasedOn && touched.purchasedOn > today) errors.purchasedOn = BOUGHT_IN_FUTURE;
  if (!data || errors.purchasedOn) return { errors };

  const changed = changedFields(entry, data);
  return {
    edit: {
      ...changed,
      ...("quantity" in changed && draft.step !== 0 && { steppedFrom: entry.quantity }),
      ...("notes" in changed && unseenNote(draft, entry)),
    },
  };
}
