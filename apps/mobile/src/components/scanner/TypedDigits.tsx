import { normaliseCode } from "@wrs/rules/barcode/normalise";
import { useState, type ReactElement } from "react";
import { ActionButton } from "@/components/common/ActionButton";
import { Muted } from "@/components/common/Muted";
import { TextEntry } from "@/components/common/TextEntry";

interface Props {
  toConfirm?: string;
  /** What was typed before a lookup that failed. */
  typed?: string;
  onCode: (code: string) => void;
}

export function TypedDigits({ toConfirm, typed, onCode }: Props): ReactElement {
  const [digits, setDigits] = useState(typed ?? toConfirm ?? "");
  const [error, setError] = useState<string>();
  function submit(): void {
    const reading = normaliseCode(digits);
    return reading.ok ? onCode(digits) : setError(reading.message);
  }
  return (
    <>
      <Muted>
        {toConfirm
          ? "We read these from your photo, but no wine of ours has them. Do they match the bottle?"
          : "They are under the stripes. Include the small ones at each end."}
      </Muted>
      <TextEntry
        label="Barcode digits"
        inputMode="numeric"
        autoFocus={!toConfirm}
        maxLength={200}
        value={digits}
        error={error}
        onChangeText={(text) => {
          setDigits(text);
          setError(undefined);
        }}
        onSubmitEditing={submit}
      />
      <ActionButton onPress={submit}>Look up</ActionButton>
    </>
  );
}
