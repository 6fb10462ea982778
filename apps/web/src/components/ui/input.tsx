import type { ComponentProps } from "react";
import { cn } from "@/lib/cn";

const CONTROL =
  "min-h-9 w-full min-w-0 rounded-md border border-input bg-card px-2.5 outline-offset-0 placeholder:text-muted-foreground disabled:bg-muted aria-invalid:border-danger pointer-coarse:min-h-11 pointer-coarse:text-base";

export function Input({ className, ...props }: ComponentProps<"input">) {
  return (
    <input
      className={cn(
        CONTROL,
        "file:mr-3 file:h-9 file:cursor-pointer file:font-medium file:text-primary",
        className,
      )}
      {...props}
    />
  );
}

export function Textarea({ className, ...props }: ComponentProps<"textarea">) {
  return <textarea className={cn(CONTROL, "py-2 leading-relaxed", className)} {...props} />;
}

/** Each value with its label. */
export type Options = readonly (readonly [value: string, label: string])[];

export function Select({
  options,
  className,
  ...props
}: ComponentProps<"select"> & { options: Options }) {
  return (
    <select className={cn(CONTROL, className)} {...props}>
      {options.map(([value, label]) => (
        <option key={value} value={value}>
          {label}
        </option>
      ))}
    </select>
  );
}
