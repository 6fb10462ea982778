import { router } from "expo-router";
import type { ReactElement } from "react";
import { ActionButton } from "@/components/common/ActionButton";
import { Notice } from "@/components/common/Notice";

export default function UnknownLink(): ReactElement {
  return (
    <Notice
      icon="help-circle-outline"
      title="That link leads nowhere"
      message="It may be mistyped or out of date."
    >
      <ActionButton onPress={() => router.replace("/")}>Go to Home</ActionButton>
    </Notice>
  );
}
