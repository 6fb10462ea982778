import type { AnyFieldApi } from "@tanstack/react-form";
import type { ComponentProps, ReactElement } from "react";
import { TextEntry } from "./TextEntry";

type Props = ComponentProps<typeof TextEntry> & { field: AnyFieldApi };

/** A form's text field. Its own error comes before one that is passed in. */
export function FieldEntry({ field, error, ...props }: Props): ReactElement {
  const [issue] = field.state.meta.errors as ({ message: string } | undefined)[];
  return (
    <TextEntry
      value={field.state.value as string}
      onChangeText={field.handleChange}
      error={issue?.message ?? error}
      autoCorrect={false}
      autoCapitalize="words"
      {...props}
    />
  );
}
