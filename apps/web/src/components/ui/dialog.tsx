import { X } from "lucide-react";
import { Dialog as Primitive } from "radix-ui";
import type { ReactNode } from "react";
import { cn } from "@/lib/cn";
import { Button } from "./button";

const SHAPES = {
  small: "inset-0 m-auto h-fit w-[calc(100%-1rem)] max-w-sm rounded-xl",
  // Held by the top, so that fields stay put as advice comes and goes.
  regular: "inset-x-2 top-2 mx-auto max-w-xl rounded-xl sm:top-16 sm:max-h-[calc(100dvh-5rem)]",
  wide: "inset-x-2 top-2 mx-auto max-w-6xl rounded-xl",
  drawer: "inset-y-0 left-0 max-h-none w-72",
};

export interface DialogProps {
  title: string;
  description?: ReactNode;
  shape?: keyof typeof SHAPES;
  /** Without it, the dialog can't be dismissed. */
  onClose?: () => void;
  children: ReactNode;
}

export function Dialog({ title, description, shape = "regular", onClose, children }: DialogProps) {
  return (
    <Primitive.Root open onOpenChange={onClose}>
      <Primitive.Portal>
        <Primitive.Overlay className="fixed inset-0 z-10 bg-shade" />
        <Primitive.Content
          className={cn(
            "fixed z-10 flex max-h-[calc(100dvh-1rem)] flex-col border bg-card shadow-xl outline-none",
            SHAPES[shape],
          )}
        >
          <div className="space-y-1 p-5 pr-14 pb-3 wrap-anywhere">
            <Primitive.Title className="font-display text-xl font-semibold">
              {title}
            </Primitive.Title>
            <Primitive.Description className="text-muted-foreground">
              {description}
            </Primitive.Description>
          </div>
          {children}
          {onClose && (
            <Primitive.Close asChild>
              <Button
                variant="ghost"
                size="icon"
                aria-label="Close"
                className="absolute top-3 right-3"
              >
                <X />
              </Button>
            </Primitive.Close>
          )}
        </Primitive.Content>
      </Primitive.Portal>
    </Primitive.Root>
  );
}

export function DialogButtons({ children }: { children: ReactNode }) {
  return <div className="flex flex-wrap justify-end gap-2 border-t px-5 py-3">{children}</div>;
}
