import type { WineStyle } from "@wrs/schemas/style";
import { foldText } from "../text";
import { remembered } from "./remembered";
import { isStill, placesIn, styleOf } from "./style";
import { countryOf, narrowest, piecesOf, termsIn, type Piece, type Term } from "./terms";
import { OF_WORDS, stemOf, stemsOf, wordsOf } from "./words";

/** What one source says of a wine. The name has lost its year and size. */
export interface WineDescription {
  name: string;
  producer?: string;
  style?: WineStyle | null;
  country?: string;
  region?: string;
  grape?: string | null;
  centsPerLitre?: number | null;
  /** The last word of a name that its list cut short. */
  cutWord?: string | null;
}

export interface WineReading {
  /** The name's own words as stems, in order: the maker's and the bottling's. */
  words: string[];
  /** Those of them that follow "de" or the like. */
  afterOf: string[];
  /** The producer's words, from its column. */
  maker: string[];
  /** Words that may explain another list's, but that it need not have: the region's, and any in an aside. */
  spare: string[];
  /** A château's name is its wine's whole name. */
  isChateau: boolean;
  /** "Le Pauillac de Château Test" is the name of the estate's lesser wine. */
  isLesser: boolean;
  namedGrapes: Term[];
  /** Those named, or else those of its column. */
  grapes: Term[];
  namedPlaces: Term[];
  /** The narrowest that the name and the columns give. */
  places: Term[];
  /** The country's term, or its folded name if the table lacks it. */
  country: Term | string | undefined;
  kinds: Term[];
  style: WineStyle | null;
  colours: Term[];
  /** The style was read from the name, where a colour may mislead, as in "Cheval Blanc". */
  styleIsGuessed: boolean;
  centsPerLitre: number | null;
  cutWord: string | null;
}

/** Words for a company or for wine, and the marks of wine law, which lists add or drop at will. */
export const FILLER =
  stemsOf(`wine winery wineworks vin vino vinho vini vineyard vignoble vigneron vigneto estate cellar family famille famiglia familia
  chateau domaine bodega cantina cantine weingut maison tenuta tenute azienda agricola az agr agricole fattoria societa societe civile cave vina vinedo
  fils freres figli hijos inc co cie company sa sas sc sce sci scea scarl sarl earl gaec gfa srl spa ss sl lda gmbh kg llc pty
  vqa doc doca docg dop aoc aop ac igt igp vr dac qba ava wo vdp blend blended bottle kosher kp kpm k v organic vegan bio biologique biologico cuvee no nr n`);
const LIMITED = stemOf("ltd");
const CHATEAU = stemOf("chateau");
/** What stands in brackets or after "by" is an aside. */
const ASIDES = /[([][^]*?([)\]]+|$)| by [^,(]*$/gi;
const NONE: never[] = [];

const orNone = <T>(items: T[]): T[] => (items.length > 0 ? items : NONE);

function tellingStems(text: string): string[] {
  return piecesOf(text)
    .flatMap(({ stems }) => stems)
    .filter((stem) => !FILLER.has(stem));
}

const grapesInCell = remembered((cell) => termsIn(cell, "grape"));
const stemsInCell = remembered((cell) => tellingStems(cell).filter((stem) => stem !== LIMITED));
const countryInCell = remembered((cell) => {
  const [place] = termsIn(cell, "place");
  return place
    ? countryOf(place)
    : foldText(cell).replace(/^(n a|other|unknown)$/, "") || undefined;
});

function countryIn(wine: WineDescription): WineReading["country"] {
  const [region] = placesIn(wine.region);
  return countryInCell(wine.country) ?? (region && countryOf(region));
}

/** Reads a description into its maker, bottling, grapes, places and kinds. */
export function readWine(wine: WineDescription): WineReading {
  const regions = placesIn(wine.region);
  const country = countryIn(wine);
  const isHere = (place: Term): boolean => !country || countryOf(place) === country;
  const maker = stemsInCell(wine.producer);

  const pieces = piecesOf(wine.name.replace(ASIDES, " "));
  const asides = (wine.name.match(ASIDES) ?? NONE).flatMap(piecesOf);
  const style = wine.style ?? styleOf(wine, [...pieces, ...asides]);
  const isChateau = pieces[0]?.stems[0] === CHATEAU;

  const words: string[] = [];
  const afterOf: string[] = [];
  const terms: Term[] = [];
  const spare = [...stemsInCell(wine.region)];
  function take({ term, stems, afterWord }: Piece, into: string[], isEstate: boolean): void {
    // A Chilean "Santa Maria" is no place, and a red "Cheval Blanc" no colour.
    const misplaced =
      term?.type === "place"
        ? !isHere(term)
        : term?.type === "colour" && isStill(style) && term.style !== style;
    if (term && (!misplaced || term.type === "colour")) terms.push(term);
    // "Château Margaux" and "Napa Cellars" name a maker as well.
    const isMakers =
      term?.type === "place" && (isEstate || stems.every((stem) => maker.includes(stem)));
    if (term?.type === "colour") spare.push(...stems);
    if (term && !misplaced && !isMakers) return;
    for (const stem of stems) {
      if (FILLER.has(stem) || into.includes(stem)) continue;
      into.push(stem);
      if (OF_WORDS.has(afterWord)) afterOf.push(stem);
    }
  }
  const isLesser =
    pieces[1]?.stems[0] === CHATEAU &&
    OF_WORDS.has(pieces[1].afterWord) &&
    pieces[0]!.term?.type === "place";
  pieces.forEach((piece, at) => take(piece, words, isChateau && at === 1));
  for (const piece of asides) take(piece, spare, false);
  // "Reserve Merlot" says who made it only in its producer's column.
  if (words.length === 0) words.push(...maker);
  // A name made of terms alone, such as "La Rioja", is still a name.
  if (words.length === 0) words.push(...wordsOf(wine.name).map(stemOf));

  function ofType(type: Term["type"], alike = type): Term[] {
    const found = terms.filter((term) => term.type === type || term.type === alike);
    return found.length > 1 ? narrowest(found) : orNone(found);
  }
  const namedGrapes = ofType("grape");
  const namedPlaces = orNone(ofType("place").filter(({ parent }) => parent));
  return {
    words,
    afterOf: orNone(afterOf),
    maker,
    spare: orNone(spare),
    isChateau,
    isLesser,
    namedGrapes,
    grapes: namedGrapes[0] ? namedGrapes : grapesInCell(wine.grape),
    namedPlaces,
    places: orNone(
      narrowest([...namedPlaces, ...regions.filter((place) => place.parent && isHere(place))]),
    ),
    country,
    kinds: ofType("kind", "loose kind"),
    style,
    colours: ofType("colour"),
    styleIsGuessed: !wine.style,
    centsPerLitre: wine.centsPerLitre ?? null,
    cutWord: wine.cutWord ? stemOf(wine.cutWord) : null,
  };
}

/** Every place that a wine is from, narrowest first, with its country. */
export function placesOf(wine: WineDescription, pieces = piecesOf(wine.name)): Term[] {
  const country = countryIn(wine);
  const given = [...pieces.map(({ term }) => term), ...placesIn(wine.region)].filter(
    (term): term is Term =>
      term?.type === "place" && Boolean(term.parent) && (!country || countryOf(term) === country),
  );
  const places: Term[] = [];
  for (const narrow of narrowest(given))
    for (
      let place: Term | undefined = narrow;
      place && !places.includes(place);
      place = place.parent
    )
      places.push(place);
  return places[0] || typeof country !== "object" ? places : [country];
}
