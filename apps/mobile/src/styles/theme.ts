import colours from "@wrs/rules/look/colours.json";
import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from "react-native-paper";
import { FONT } from "./fonts";

function familyFor(variant: string): string {
  if (/^(display|headline|titleLarge)/.test(variant)) return FONT.display;
  return /^(title|label)/.test(variant) ? FONT.strong : FONT.body;
}

// Each weight is its own family, so no variant may ask for a synthetic bold.
const fonts = Object.fromEntries(
  Object.entries(MD3LightTheme.fonts).map(([variant, font]) => [
    variant,
    { ...font, fontFamily: familyFor(variant), fontWeight: "400", letterSpacing: 0 },
  ]),
) as MD3Theme["fonts"];

function flatElevation(raised: string): MD3Theme["colors"]["elevation"] {
  return {
    level0: "transparent",
    level1: raised,
    level2: raised,
    level3: raised,
    level4: raised,
    level5: raised,
  };
}

export const LIGHT = {
  ...MD3LightTheme,
  fonts,
  roundness: 3,
  colors: {
    ...MD3LightTheme.colors,
    ...colours.light,
    elevation: flatElevation(colours.light.raised),
  },
};

export type WineTheme = typeof LIGHT;
export type Palette = WineTheme["colors"];

export const DARK: WineTheme = {
  ...LIGHT,
  dark: true,
  colors: {
    ...MD3DarkTheme.colors,
    ...colours.dark,
    elevation: flatElevation(colours.dark.raised),
  },
};

export function usePalette(): Palette {
  return useTheme<WineTheme>().colors;
}
