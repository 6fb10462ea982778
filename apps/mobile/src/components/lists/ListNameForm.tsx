import { useForm } from "@tanstack/react-form";
import { listNameSchema } from "@wrs/schemas/shopping-list";
import type { ReactElement } from "react";
import { ActionButton } from "@/components/common/ActionButton";
import { FieldEntry } from "@/components/common/FieldEntry";

interface Props {
  name?: string;
  action: string;
  onSubmit: (name: string) => void;
}

export function ListNameForm({ name = "", action, onSubmit }: Props): ReactElement {
  const form = useForm({
    defaultValues: { name },
    onSubmit: ({ value }) => onSubmit(listNameSchema.parse(value.name)),
  });
  const submit = (): void => void form.handleSubmit();
  return (
    <>
      <form.Field name="name" validators={{ onChange: listNameSchema }}>
        {(field) => <FieldEntry field={field} label="List name" onSubmitEditing={submit} />}
      </form.Field>
      <ActionButton onPress={submit}>{action}</ActionButton>
    </>
  );
}
