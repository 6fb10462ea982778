import type { AnyFieldApi } from "@tanstack/react-form";
import type { ComponentProps, ReactElement } from "react";
import { TextEntry } from "@/components/common/TextEntry";

type Props = ComponentProps<typeof TextEntry> & { field: AnyFieldApi };

export function FieldEntry({ field, ...props }: Props): ReactElement {
  const [error] = field.state.meta.errors as ({ message: string } | undefined)[];
  return (
    <TextEntry
      value={field.state.value as string}
      onChangeText={field.handleChange}
      error={error?.message}
      autoCorrect={false}
      autoCapitalize="words"
      {...props}
    />
  );
}
