import { useRouter } from "expo-router";
import type { ComponentProps, ReactElement } from "react";
import { ActionButton } from "@/components/common/ActionButton";

/** Closes this screen, which may be in any tab, and opens the Scanner. */
export function BackToScanner(props: ComponentProps<typeof ActionButton>): ReactElement {
  const router = useRouter();
  function leave(): void {
    if (router.canDismiss()) router.dismissAll();
    router.navigate("/scan");
  }
  return <ActionButton icon="barcode-scan" onPress={leave} {...props} />;
}
