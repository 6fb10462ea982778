import { shareMessage } from "@wrs/rules/plain-words/shown";
import type { Wine } from "@wrs/schemas/wine";
import type { ReactElement } from "react";
import { IconAction } from "@/components/common/IconAction";
import { showProblem } from "@/lib/toasts";
import { shareText } from "@/platform/share";

export function ShareAction({ wine }: { wine: Wine }): ReactElement {
  const share = (): void => {
    shareText(shareMessage(wine)).catch(() => showProblem("Sharing didn't work.", share));
  };
  return <IconAction icon="share-variant-outline" label="Share" onPress={share} />;
}
