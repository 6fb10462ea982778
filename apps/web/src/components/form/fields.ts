import { formatCents, parseCents } from "@wrs/rules/price/money";
import { capitalise } from "@wrs/rules/text";
import type { Named } from "@wrs/schemas/admin/collection";
import type { ReactNode } from "react";
import type { z } from "zod";
import type { Options } from "@/components/ui/input";

/** What the controls hold, by field name. */
export type Entries = Record<string, unknown>;

export interface ControlProps<Value> {
  id: string;
  value: Value;
  onChange(value: Value): void;
  "aria-invalid": boolean;
  "aria-describedby": string;
}

export interface FormField {
  /** The name in the request's body. */
  name: string;
  /** The name in the stored record, where that differs. */
  from?: string;
  label: string;
  kind?: keyof typeof KINDS;
  hint?: string;
  /** Makes it a menu. */
  options?: Options;
  /** Makes it a text area. */
  lines?: number;
  /** Takes the place of the kind's own control. */
  control?(props: ControlProps<unknown>): ReactNode;
  /** A button after the control. */
  beside?: ReactNode;
  /** Shares its line with another. */
  half?: boolean;
  /** Makes it a list, with these fields on each line. */
  parts?: FormField[];
  lockedIf?: (record: Entries) => boolean;
  shownIf?: (entries: Entries) => boolean;
  /** Live advice under the control. */
  advice?: (entries: Entries, enter: (value: unknown) => void) => ReactNode;
}

interface Kind {
  /** From the stored value to the control's. */
  show: (stored: never) => unknown;
  /** And back; undefined when what was typed makes no sense. */
  read: (entered: never) => unknown;
  /** What to say then. */
  unreadable?: string;
  input?: Record<string, string>;
}

const text: Kind = { show: (stored) => String(stored ?? ""), read: (entered) => entered };
const textOrNull: Kind = { ...text, read: (entered: string) => entered.trim() || null };

function numeric(parse: (typed: string) => number | null, unreadable: string): Kind {
  const read = (entered: string): unknown =>
    entered.trim() ? (parse(entered.trim()) ?? undefined) : null;
  return { ...text, read, unreadable, input: { inputMode: "decimal" } };
}

const number = numeric(
  (typed) => (/^-?\d*\.?\d+$/.test(typed) ? Number(typed) : null),
  "Enter a number, with a point for any decimals.",
);

const KINDS = {
  text,
  textOrNull,
  email: { ...text, input: { type: "email", autoComplete: "username" } },
  password: { ...text, input: { type: "password", autoComplete: "current-password" } },
  day: { ...textOrNull, input: { type: "date" } },
  number,
  /** The decimal keypad has no minus sign. */
  signedNumber: { ...number, input: {} },
  money: {
    ...numeric(parseCents, "Enter an amount such as 19.99."),
    show: (cents: number | null = null) => (cents === null ? "" : formatCents(cents).slice(1)),
  },
  check: { show: Boolean, read: Boolean },
  /** For a menu of "yes", "no" and an empty value for not known. */
  maybe: {
    show: (stored: unknown) => (typeof stored === "boolean" ? (stored ? "yes" : "no") : ""),
    read: (entered: string) => (entered ? entered === "yes" : null),
  },
  named: {
    show: (stored: Named | null = null) => stored,
    read: (entered: Named | null) => entered?.id ?? null,
  },
  namedList: {
    show: (stored: Named[] = []) => stored,
    read: (entered: Named[]) => entered.map(({ id }) => id),
  },
  /** The control works on the stored value itself. */
  asStored: { show: (stored) => stored ?? null, read: (entered) => entered },
} satisfies Record<string, Kind>;

export function kindOf({ kind = "text", parts }: FormField): Kind {
  if (!parts) return KINDS[kind];
  return {
    show: (stored: object[] = []) => stored.map((line) => entriesOf(parts, line)),
    read: (entered: Entries[]) => entered.map((line) => bodyOf(parts, line)),
  };
}

export function isSaved(record: Entries): boolean {
  return "version" in record;
}

/** A menu of values that are their own labels. */
export function optionsOf(values: readonly string[]): Options {
  return values.map((value) => [value, capitalise(value)]);
}

export function entriesOf(fields: FormField[], record: object): Entries {
  return Object.fromEntries(
    fields.map((field) => {
      const stored = (record as Entries)[field.from ?? field.name] ?? field.options?.[0]?.[0];
      return [field.name, kindOf(field).show(stored as never)];
    }),
  );
}

export function bodyOf(fields: FormField[], entries: Entries): Entries {
  return Object.fromEntries(
    fields.map((field) => [field.name, kindOf(field).read(entries[field.name] as never)]),
  );
}

/** A message for each field at fault. */
export function faultsIn(
  fields: FormField[],
  body: Entries,
  schema: z.ZodType,
): Record<string, string> {
  const faults: Record<string, string> = {};
  for (const field of fields) {
    const { unreadable } = kindOf(field);
    if (unreadable && body[field.name] === undefined) faults[field.name] = unreadable;
  }
  for (const { path, code, message } of schema.safeParse(body).error?.issues ?? []) {
    const name = String(path[0] ?? "");
    const blank = code !== "custom" && body[name] === null;
    const unfinishedLine = code === "invalid_type" && path.length > 1;
    faults[name] ??= blank ? "This is needed." : unfinishedLine ? "Complete every line." : message;
  }
  return faults;
}
