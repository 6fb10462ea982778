import type { PlainWords, TasteScale } from "@wrs/schemas/review";

interface Wording<Scale extends TasteScale> {
  title: string;
  steps: Record<NonNullable<PlainWords[Scale]>, string>;
  meaning: string;
}

export const SCALE_WORDS: { [Scale in TasteScale]: Wording<Scale> } = {
  sweetness: {
    title: "Sweetness",
    steps: { dry: "Dry", "a little sweet": "A little sweet", sweet: "Sweet" },
    meaning: "Dry means not sweet, even when it tastes of ripe fruit.",
  },
  body: {
    title: "Weight in the mouth",
    steps: { light: "Light", medium: "Medium", full: "Full" },
    meaning: "Think of skim milk, whole milk and cream. Critics call it body.",
  },
  tannin: {
    title: "Feel",
    steps: { soft: "Smooth", firm: "Mouth-drying" },
    meaning: "Grape skins can dry your mouth, as strong tea does. Critics call it tannin.",
  },
  acidity: {
    title: "Tang",
    steps: { low: "Mellow", high: "Fresh" },
    meaning: "A fresh wine makes your mouth water, as lemonade does. Critics call it acidity.",
  },
  oak: {
    title: "Oak",
    steps: { unoaked: "No oak", oaky: "Oaked" },
    meaning: "Time in oak barrels can add vanilla, toast and spice.",
  },
};
