import { useState, type ComponentProps, type ReactElement, type ReactNode } from "react";
import { ActionButton } from "@/components/common/ActionButton";
import { Sheet } from "@/components/common/Sheet";
import { useWithSignIn } from "@/hooks/use-account";

interface Props extends Pick<ComponentProps<typeof ActionButton>, "icon" | "mode"> {
  title: string;
  children: (close: () => void) => ReactNode;
}

/** A button that opens a sheet, after sign-in for a guest. */
export function SignedInSheet({ title, children, ...button }: Props): ReactElement {
  const withSignIn = useWithSignIn();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <ActionButton {...button} onPress={() => withSignIn(() => setOpen(true))}>
        {title}
      </ActionButton>
      <Sheet title={title} open={open} onClose={close}>
        {children(close)}
      </Sheet>
    </>
  );
}
