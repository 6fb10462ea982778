import colours from "@wrs/rules/look/colours.json";
import type { WineStyle } from "@wrs/schemas/style";

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { small: 6, card: 12, sheet: 20, round: 999 } as const;
export const TOUCH_TARGET = 44;
/** Keeps lines readable on a tablet or a desktop browser. */
export const MAX_CONTENT_WIDTH = 640;
export const CARD_SHADOW = `0 1px 4px ${colours.shadow}`;

export const BOTTLE_TINT: Record<WineStyle, string> = colours.bottle;

/** The tint, faint enough to lie behind a picture in either theme. */
export const bottleWash = (style: WineStyle): string => `${BOTTLE_TINT[style]}26`;

/** Drawn over the camera, so the same in both themes. */
export const OVERLAY = colours.overlay;
