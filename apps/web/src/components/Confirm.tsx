import { useState, type ReactElement, type ReactNode } from "react";
import { Button, type ButtonProps } from "./ui/button";
import { Dialog, DialogButtons } from "./ui/dialog";

interface Question {
  question: string;
  consequence: ReactNode;
  /** The label of the button that goes ahead. */
  answer: string;
  onConfirm: () => void;
}

export function ConfirmDialog({
  question,
  consequence,
  answer,
  onConfirm,
  onClose,
}: Question & { onClose: () => void }): ReactElement {
  function goAhead(): void {
    onClose();
    onConfirm();
  }
  return (
    <Dialog shape="small" title={question} description={consequence} onClose={onClose}>
      <DialogButtons>
        <Button variant="outline" onClick={onClose}>
          Go back
        </Button>
        <Button onClick={goAhead}>{answer}</Button>
      </DialogButtons>
    </Dialog>
  );
}

/** A button for what can't be taken back. */
export function ConfirmButton({
  question,
  consequence,
  answer,
  onConfirm,
  ...button
}: Question & ButtonProps): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button variant="danger" size="small" onClick={() => setAsking(true)} {...button}>
        {button.children ?? answer}
      </Button>
      {asking && (
        <ConfirmDialog
          {...{ question, consequence, answer, onConfirm }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
