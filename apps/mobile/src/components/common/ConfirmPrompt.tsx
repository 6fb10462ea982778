import type { ReactElement } from "react";
import { usePalette } from "@/styles/theme";
import { ActionButton } from "./ActionButton";
import { Muted } from "./Muted";
import { Sheet } from "./Sheet";

interface Props {
  open: boolean;
  title: string;
  message: string;
  /** Names the deed: "Delete list". */
  action: string;
  busy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before something that can't be undone. */
export function ConfirmPrompt({ message, action, busy, onConfirm, ...sheet }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Sheet {...sheet}>
      <Muted variant="bodyLarge">{message}</Muted>
      <ActionButton
        buttonColor={palette.error}
        textColor={palette.onError}
        loading={busy}
        disabled={busy}
        onPress={onConfirm}
      >
        {action}
      </ActionButton>
      <ActionButton mode="text" onPress={sheet.onClose}>
        Cancel
      </ActionButton>
    </Sheet>
  );
}
