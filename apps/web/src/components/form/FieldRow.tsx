import { useId, type ChangeEvent, type ReactElement, type ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Input, Select, Textarea } from "@/components/ui/input";
import { cn } from "@/lib/cn";
import { entriesOf, kindOf, type ControlProps, type Entries, type FormField } from "./fields";

interface Props {
  field: FormField;
  value: unknown;
  onChange: (value: unknown) => void;
  fault?: string;
  disabled?: boolean;
  children?: ReactNode;
}

function Lines({
  field: { label, parts = [] },
  value: lines,
  onChange,
  ...labelling
}: ControlProps<Entries[]> & { field: FormField }): ReactElement {
  return (
    <div className="space-y-2">
      {lines.map((line, index) => (
        <div key={index} className="flex items-end gap-2">
          {parts.map((part) => (
            <label key={part.name} className="flex-1 text-xs text-muted-foreground">
              {part.label}
              <Input
                {...kindOf(part).input}
                className="text-sm text-foreground"
                value={String(line[part.name])}
                onChange={({ target }) =>
                  onChange(lines.with(index, { ...line, [part.name]: target.value }))
                }
              />
            </label>
          ))}
          <Button variant="danger" onClick={() => onChange(lines.toSpliced(index, 1))}>
            Remove
          </Button>
        </div>
      ))}
      <Button
        {...labelling}
        variant="outline"
        size="small"
        aria-label={`${label}: add a line`}
        onClick={() => onChange([...lines, entriesOf(parts, {})])}
      >
        Add a line
      </Button>
    </div>
  );
}

function controlFor(field: FormField, props: ControlProps<unknown>): ReactNode {
  if (field.control) return field.control(props);
  const { value, onChange, ...labelling } = props;
  if (field.parts) return <Lines {...props} field={field} value={value as Entries[]} />;
  if (field.kind === "check") {
    return (
      <input
        {...labelling}
        type="checkbox"
        className="size-4 accent-primary"
        checked={value === true}
        onChange={({ target }) => onChange(target.checked)}
      />
    );
  }
  const typed = {
    ...labelling,
    value: String(value),
    onChange: ({ target }: ChangeEvent<{ value: string }>) => onChange(target.value),
  };
  if (field.options) return <Select options={field.options} {...typed} />;
  if (field.lines) return <Textarea rows={field.lines} {...typed} />;
  return <Input autoComplete="off" {...kindOf(field).input} {...typed} />;
}

export function FieldRow({
  field,
  value,
  onChange,
  fault,
  disabled,
  children,
}: Props): ReactElement {
  const id = useId();
  const labelling = { id, "aria-invalid": Boolean(fault), "aria-describedby": `${id}-note` };
  const check = field.kind === "check";
  const control = controlFor(field, { ...labelling, value, onChange });
  return (
    <fieldset
      disabled={disabled}
      className={cn("col-span-2 min-w-0 space-y-1", field.half && "sm:col-span-1")}
    >
      <div className={cn("flex", check ? "flex-row-reverse items-center gap-2" : "flex-col gap-1")}>
        <label htmlFor={id} className={cn("flex-1 font-medium", check && "pointer-coarse:py-3")}>
          {field.label}
        </label>
        {field.beside ? (
          <div className="flex items-center gap-1">
            {control}
            {field.beside}
          </div>
        ) : (
          control
        )}
      </div>
      <p
        id={`${id}-note`}
        className={cn("text-xs empty:hidden", fault ? "text-danger" : "text-muted-foreground")}
      >
        {fault ?? field.hint}
      </p>
      {children}
    </fieldset>
  );
}
