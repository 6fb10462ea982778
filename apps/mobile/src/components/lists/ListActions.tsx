import type { ListEdit, ShoppingList } from "@wrs/schemas/shopping-list";
import { useState, type ReactElement } from "react";
import { ConfirmPrompt } from "@/components/common/ConfirmPrompt";
import { IconAction } from "@/components/common/IconAction";
import { Sheet } from "@/components/common/Sheet";
import { useGoBack } from "@/hooks/use-go-back";
import { saveChange } from "@/lib/edits";
import { ListNameForm } from "./ListNameForm";

export function ListActions({ list }: { list: ShoppingList }): ReactElement {
  const goBack = useGoBack("/lists");
  const [asking, setAsking] = useState<"name" | "deletion">();
  const close = (): void => setAsking(undefined);
  const save = (body: ListEdit): void => {
    void saveChange({ kind: "list", listId: list.id, body }, list);
    close();
  };
  return (
    <>
      <IconAction icon="pencil-outline" label="Rename list" onPress={() => setAsking("name")} />
      <IconAction icon="delete-outline" label="Delete list" onPress={() => setAsking("deletion")} />
      <Sheet title="Rename list" open={asking === "name"} onClose={close}>
        <ListNameForm name={list.name} action="Save name" onSubmit={(name) => save({ name })} />
      </Sheet>
      <ConfirmPrompt
        open={asking === "deletion"}
        title="Delete this list?"
        message={`“${list.name}” will be removed from all your devices.`}
        action="Delete"
        onConfirm={() => {
          save({ deleted: true });
          goBack();
        }}
        onClose={close}
      />
    </>
  );
}
