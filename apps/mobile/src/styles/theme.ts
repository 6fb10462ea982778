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
    primary: "#6A1B31",
    onPrimary: "#FFFFFF",
    primaryContainer: "#F6E4E8",
    onPrimaryContainer: "#43101F",
    secondary: "#86485A",
    onSecondary: "#FFFFFF",
    secondaryContainer: "#F6E4E8",
    onSecondaryContainer: "#5A172A",
    background: "#FBF7F4",
    onBackground: "#211A1B",
    surface: "#FFFFFF",
    onSurface: "#211A1B",
    surfaceVariant: "#F3ECE9",
    onSurfaceVariant: "#5E5052",
    outline: "#8C7B7D",
    outlineVariant: "#E6DBD9",
    elevation: flatElevation("#FFFFFF"),
    sale: "#A3251B",
    saleContainer: "#FDE7E3",
    good: "#1F6142",
    goodContainer: "#E1F2E7",
    caution: "#73500A",
    cautionContainer: "#FBEFD2",
  },
};

export type WineTheme = typeof LIGHT;
export type Palette = WineTheme["colors"];

export const DARK: WineTheme = {
  ...LIGHT,
  dark: true,
  colors: {
    ...MD3DarkTheme.colors,
    primary: "#E2A1B1",
    onPrimary: "#43101F",
    primaryContainer: "#552131",
    onPrimaryContainer: "#F9E3E8",
    secondary: "#CFA0AC",
    onSecondary: "#43101F",
    secondaryContainer: "#4E2C36",
    onSecondaryContainer: "#F9E3E8",
    background: "#1B1919",
    onBackground: "#EDE5E5",
    surface: "#282425",
    onSurface: "#EDE5E5",
    surfaceVariant: "#373132",
    onSurfaceVariant: "#C9BABC",
    outline: "#9A8A8C",
    outlineVariant: "#463D3F",
    backdrop: "rgba(0, 0, 0, 0.65)",
    elevation: flatElevation("#302B2C"),
    sale: "#FFB0A5",
    saleContainer: "#54211C",
    good: "#9AD8B3",
    goodContainer: "#1D3D2D",
    caution: "#EBC878",
    cautionContainer: "#453512",
  },
};

export function usePalette(): Palette {
  return useTheme<WineTheme>().colors;
}
