import { Fraunces_600SemiBold } from "@expo-google-fonts/fraunces/600SemiBold";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";

export const FONT = {
  body: "Inter",
  strong: "InterSemiBold",
  display: "FrauncesSemiBold",
} as const;

export const FONT_FILES = {
  [FONT.body]: Inter_400Regular,
  [FONT.strong]: Inter_600SemiBold,
  [FONT.display]: Fraunces_600SemiBold,
};
