import { useFonts } from "expo-font";
import { Slot } from "expo-router";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { AccountEffects } from "@/components/account/AccountEffects";
import { AppProviders } from "@/components/AppProviders";
import { ScanEffects } from "@/components/scanner/ScanEffects";
import { AlertEffects } from "@/components/social/AlertEffects";
import { FONT_FILES } from "@/styles/fonts";

export default function AppRoot(): ReactElement {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  // A browser redraws text when its font arrives, so the camera need not wait.
  const canDraw = Platform.OS === "web" || fontsLoaded || fontError;
  return (
    <AppProviders>
      <ScanEffects />
      {canDraw && (
        <>
          <Slot />
          <AccountEffects />
          <AlertEffects />
        </>
      )}
    </AppProviders>
  );
}
