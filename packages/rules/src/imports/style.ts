import type { WineStyle } from "@wrs/schemas/style";
import { itemsOf } from "../plain-words/table";
import { subjectsIn } from "../plain-words/wine-names";
import { foldText } from "../text";

type StyleWords = [WineStyle, RegExp][];

// In order of precedence: a white port is fortified, and a rosé champagne is sparkling.
const IN_A_CATEGORY: StyleWords = [
  [
    "fortified",
    /\b(fortifi(ed|e)|porto?|tawny|sherry|xeres|mad(eira|ere)|marsala|vermouth|aperitif)\b/,
  ],
  ["dessert", /\b(dessert|ice ?wine|vin de glace|late harvest|sauternes|fruit wine)\b/],
  ["sparkling", /\b(sparkling|champagne|prosecco|cava|cremant|mousseux|lambrusco)\b/],
  ["rosé", /\b(rose|rosato|rosado|blush)\b/],
  ["red", /\b(red|rouge|rosso|tinto)\b/],
  ["white", /\b(white|blanc|bianco|blanco)\b/],
];

/** Fewer words are safe in a name, where "Port" or "Rose" may belong to the producer. */
const IN_A_NAME: StyleWords = [
  [
    "fortified",
    /\b(oloroso|amontillado|palo cortado|vin de liqueur|vin doux naturel)\b|\((port|jerez|madeira)\)/i,
  ],
  [
    "dessert",
    /\b(ice ?wine|eiswein|late harvest|(trocken)?beerenauslese|passito|vin santo)\b|\((sauternes|barsac)\)/i,
  ],
  [
    "sparkling",
    /\b(sparkling|brut|spumante|sekt|crémant|metodo classico)\b|\((champagne|cava|franciacorta|prosecco)\)/i,
  ],
  ["rosé", /\b(rosé(?![a-z])|rose of\b|rosato\b|rosado\b)/i],
];

/** Grapes that have no guide, but nearly always make one style. */
const OTHER_GRAPES: Partial<Record<WineStyle, string>> = {
  red: `Alicante Bouschet, Aragonês, Baga, Carignano, Castelão, Cesanese, Chambourcin, Charbono, Claret, Counoise,
    Dornfelder, Fetească Neagră, Frappato, Freisa, Früburgunder, Gaglioppo, Graciano, Grignolino, G-S-M, Kékfrankos,
    Lagrein, Magliocco, Marquette, Marzemino, Mavrud, Meritage, Mondeuse, Monica, Nero di Troia, Norton, País,
    Perricone, Piedirosso, Pinot Meunier, Plavac Mali, Poulsard, Prugnolo Gentile, Refosco, Ruché, Sagrantino,
    Schiava, Sousão, St. Laurent, Teroldego, Tinta (Fina/de Toro/Miúda), Trincadeira, Trousseau, Uva di Troia, Vranec`,
  white: `Airén, Albana, Altesse, Antão Vaz, Arinto, Assyrtico, Avesso, Bical, Carricante, Catarratto, Chasselas,
    Coda di Volpe, Cortese, Encruzado, Fernão Pires, Friulano, Grechetto, Greco, (Gros/Petit) Manseng,
    Hondarrabi Zuri, Insolia, Inzolia, Jacquère, L'Acadie, Loureiro, Malagousia, Melon, (Gelber/) Muskateller, Muskat,
    Muskat Ottonel, Nosiola, Passerina, Ribolla Gialla, Rkatsiteli, Roditis, Roter Veltliner, Rotgipfler, Savagnin,
    Scheurebe, Seyval, Tocai, Traminette, Turbiana, Verdelho, Vernaccia, Vignoles, Welschriesling, Xarel-lo, Zierfandler`,
  sparkling: "Glera",
};

const STYLE_OF_GRAPE = new Map(
  Object.entries(OTHER_GRAPES).flatMap(([style, grapes]) =>
    itemsOf(grapes).map((grape) => [foldText(grape), style as WineStyle]),
  ),
);

/** The style that a word, a retailer's category or a grape names: "ROSE", "vin-rouge", "Port Wine", "Malbec". */
export function readStyle(text: string): WineStyle | null {
  const words = foldText(text);
  return (
    STYLE_OF_GRAPE.get(words) ??
    IN_A_CATEGORY.find(([, pattern]) => pattern.test(words))?.[0] ??
    subjectsIn(text).find((subject) => subject.tier === "grape")?.colour ??
    null
  );
}

/** Where only the grape gives a style, the name may know better: "Brut Rosé of Pinot Noir" is no red. */
export function refineStyle(ofGrape: WineStyle | null, name: string): WineStyle | null {
  return IN_A_NAME.find(([style, words]) => style === ofGrape || words.test(name))?.[0] ?? ofGrape;
}
