import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";
import { HelperText, TextInput } from "react-native-paper";
import { usePalette } from "@/styles/theme";
import { RADIUS } from "@/styles/tokens";

type Props = Omit<ComponentProps<typeof TextInput>, "error" | "label"> & {
  label: string;
  error?: string;
};

/** A labelled field with its error beside it. */
export function TextEntry({ label, error, ...props }: Props): ReactElement {
  return (
    <View>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        error={Boolean(error)}
        outlineStyle={{ borderRadius: RADIUS.card }}
        style={{ backgroundColor: usePalette().surface }}
        {...props}
      />
      {error ? (
        <HelperText type="error" role="alert">
          {error}
        </HelperText>
      ) : null}
    </View>
  );
}
