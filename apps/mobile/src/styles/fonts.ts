import { body, display, strong } from "@/platform/font-files";

export const FONT = {
  body: "Inter",
  strong: "InterSemiBold",
  display: "FrauncesSemiBold",
} as const;

export const FONT_FILES = { [FONT.body]: body, [FONT.strong]: strong, [FONT.display]: display };
