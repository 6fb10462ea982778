import { z } from "zod";

export const WINE_STYLES = ["red", "white", "rosé", "sparkling", "dessert", "fortified"] as const;

export const wineStyleSchema = z.enum(WINE_STYLES, `Choose a style: ${WINE_STYLES.join(", ")}.`);
export type WineStyle = z.infer<typeof wineStyleSchema>;
