/** What a stretch of a review is talking about. "elsewhere" is anything but the wine in the glass. */
export type Topic =
  | "wine"
  | "feel"
  | "finish"
  | "tannin"
  | "acid"
  | "body"
  | "taste"
  | "one flavour"
  | "smell"
  | "colour"
  | "elsewhere";

export const TOPIC_NOUNS: Partial<Record<Topic, string>> = {
  wine: "wine, blend, bottling, style, effort, cuvee, offering, sipper, sparkler, bubbly, quaffer, example, version, expression, selection, release, red wine, white wine, orange wine",
  feel: "palate, mouth, mouthfeel, mouth feel, texture, textures, textured, midpalate, mid palate",
  finish: "finish, finishes, finishing, aftertaste, ending, finale",
  tannin: "tannin, tannins, tannic structure, grip",
  acid: "acidity, acid, acids",
  body: "body, bodied, weight",
  taste:
    "flavor, flavors, flavour, flavours, flavored, flavoured, fruit, fruits, fruited, fruitiness, note, notes, tones, accents, hint, hints, touches, nuances, character, core",
  smell:
    "aroma, aromas, nose, bouquet, scent, scents, scented, perfume, aromatics, fragrance, fragrances, smell, smells, smelling, whiff, whiffs",
  colour:
    "color, colour, colored, coloured, hue, hues, hued, robe, rim, appearance, tint, ruby, garnet, crimson, straw, amber, magenta, glints, reflections, (orange/violet) (highlights/tinge/tinges/edges/tints)",
  elsewhere:
    "vintage, year, site, price, bottle, alcohol, bubbles, mousse, bead, history, structure, backbone, frame, side of, spot, touch, edge",
};

const WHOLE: Topic[] = ["wine", "feel"];
const MOUTH: Topic[] = [...WHOLE, "finish"];
const TASTE: Topic[] = [...MOUTH, "taste"];
const ANY: Topic[] = [...TASTE, "tannin", "acid", "body", "smell", "one flavour"];

type Senses = [topics: Topic[], words: string][];

/** For each trait: the words that claim it, and what those words must be describing. */
export const TRAITS = {
  dry: [
    [MOUTH, "dry"],
    [ANY, "bone dry, (fermented/vinified) (to dryness/dry)"],
  ],
  offDry: [
    [
      MOUTH,
      "(slightly/lightly/gently/faintly/mildly/softly/subtly/somewhat/moderately/medium/semi/a little/a bit/a touch/a tad/a little bit/just barely) sweet, sweetish, (touch/hint/bit/kiss/trace/dash) of (sweetness/residual sugar/sugar), (slight/light/gentle/some) sweetness",
    ],
    [ANY, "off dry, offdry, semisweet, semidry, demi sec, (semi/medium) dry, not quite dry"],
  ],
  sweet: [[WHOLE, "sweet"]],
  verySweet: [
    [
      WHOLE,
      "(very/intensely/lusciously/richly/decadently/extremely/unctuously) sweet, sugary, sugary sweet",
    ],
    [ANY, "(dessert/sweet/ice) wine, icewine"],
  ],
  light: [
    [[...WHOLE, "body"], "light, lightweight"],
    [ANY, "light (bodied/in body/weight/in weight/in texture/on the palate/on its feet/footed)"],
  ],
  fairlyLight: [
    [ANY, "light (to/) medium (bodied/body/weight/in body), medium (to/) light (bodied/body)"],
  ],
  medium: [
    [["body"], "medium, moderate"],
    [ANY, "(medium/mid) (bodied/weight/in body/in weight), midweight"],
  ],
  fairlyFull: [
    [ANY, "(medium/moderate) (to/) full (bodied/body/in body/), medium bodied to full bodied"],
  ],
  full: [
    [[...WHOLE, "body"], "full, big, weighty, hefty, massive"],
    [ANY, "full (bodied/in body/on the palate/in the mouth), fullbodied"],
  ],

  rich: [
    [TASTE, "rich, lush, opulent, luscious, sumptuous, voluptuous, decadent"],
    [WHOLE, "richness"],
  ],
  bold: [
    [MOUTH, "bold, powerful, potent, robust"],
    [WHOLE, "muscular, brawny, burly, powerhouse"],
  ],
  intense: [[TASTE, "intense, concentrated"]],
  smooth: [
    [[...MOUTH, "tannin"], "smooth, silky, velvety, supple, satiny, silken"],
    [["tannin"], "polished"],
  ],
  soft: [[[...WHOLE, "tannin"], "soft, plush, gentle, mellow"]],
  creamy: [[MOUTH, "creamy"]],
  fresh: [
    [[...TASTE, "acid"], "fresh"],
    [WHOLE, "freshness"],
  ],
  refreshing: [[[...MOUTH, "acid"], "refreshing, crisp, brisk, mouthwatering, mouth watering"]],
  tangy: [[[...MOUTH, "acid"], "tangy, zesty, racy, zippy, zingy"]],
  lively: [
    [[...MOUTH, "acid"], "lively, vibrant, energetic"],
    [["acid"], "bright"],
  ],
  tart: [[[...MOUTH, "acid"], "tart, acidic"]],
  juicy: [[TASTE, "juicy, succulent"]],
  fruity: [[TASTE, "fruity, fruit (forward/driven)"]],
  ripe: [[WHOLE, "ripe"]],
  delicate: [[MOUTH, "delicate"]],
  graceful: [[MOUTH, "elegant, graceful"]],
  savoury: [[TASTE, "savory, savoury"]],
  fragrant: [
    [["wine", "smell"], "fragrant, perfumed"],
    [["wine"], "aromatic"],
  ],
  easy: [[ANY, "easy (drinking/to drink/to sip/to enjoy/going), easygoing, quaffable"]],

  drying: [
    [
      ["tannin"],
      "firm, chewy, grippy, gripping, drying, dry, astringent, tough, hard, big, strong, bracing, assertive, aggressive, rugged, gritty, heavy, powerful, massive, mouth drying",
    ],
    [MOUTH, "tannic, astringent, grippy, astringency"],
    [["feel", "finish"], "drying"],
  ],
  long: [
    [["finish"], "long, lingering, lengthy, persistent, lasting, endless"],
    [ANY, "(good/great/excellent/impressive/terrific/superb) length"],
  ],
  short: [[["finish"], "short, brief, abrupt, clipped"]],
  complex: [[TASTE, "complex"]],
  young: [
    [
      ANY,
      "(needs/need/needing/requires) (time/more time/some time/cellaring/aging/to age), too young, undrinkable now",
    ],
  ],
  value: [
    [
      ANY,
      "(great/good/excellent/terrific/tremendous/outstanding/fantastic/exceptional/superb) (value/buy), a bargain",
    ],
  ],

  simple: [
    [TASTE, "simple, one dimensional"],
    [WHOLE, "straightforward, uncomplicated"],
  ],
  ordinary: [
    [TASTE, "generic, ordinary, unremarkable, forgettable, mediocre, nondescript, unexciting"],
    [ANY, "nothing (special/remarkable/exciting/to write home about)"],
  ],
  passable: [
    [
      ["wine"],
      "decent, (decent/pleasant/nice/good) enough, acceptable, passable, serviceable, adequate, okay, ok, inoffensive, (barely/merely) drinkable",
    ],
  ],
  thin: [[TASTE, "thin, watery, dilute, diluted, weak, hollow"]],
  dull: [[TASTE, "dull, bland, flat, flabby, lifeless, boring, insipid"]],
  stale: [[TASTE, "stale, oxidized, oxidised"]],
  tired: [
    [TASTE, "tired"],
    [ANY, "past (its/) (prime/best/peak), over the hill"],
  ],
  harsh: [[[...TASTE, "tannin", "acid"], "harsh, rough, abrasive, scratchy, scouring, shrill"]],
  bitter: [[[...MOUTH, "tannin"], "bitter, bitterness"]],
  sour: [[MOUTH, "sour"]],
  heavy: [[MOUTH, "heavy, ponderous"]],
  boozy: [[MOUTH, "hot, alcoholic, boozy"]],
  unripe: [[[...TASTE, "tannin"], "unripe, underripe, unripeness"]],
  overripe: [[TASTE, "overripe, over ripe, (too/overly) ripe"]],
  tooSweet: [[TASTE, "cloying, (too/overly/cloyingly/sickly) sweet"]],
  tooOaky: [[ANY, "overoaked, over oaked, (too/overly) (oaky/woody), too much (oak/wood)"]],
  clumsy: [[TASTE, "clumsy, awkward, disjointed, unbalanced, muddled, out of balance"]],
  unpleasant: [[ANY, "unpleasant, unappealing, off putting, undrinkable"]],
  disappointing: [[TASTE, "disappointing, disappoints, disappointment"]],
  faulty: [
    [["wine"], "flawed, faulty"],
    [ANY, "corked"],
  ],
} satisfies Record<string, Senses>;

export type Trait = keyof typeof TRAITS;

/** The plain name of what a wine may be said to lack | the critics' words for it. */
export const LACKS = `fruit | fruit, fruitiness
  flavour | flavor, flavour, flavors, flavours, concentration, intensity, depth, substance, stuffing
  freshness | freshness, acidity, acid, zip, vibrancy, energy, zest
  character | character, complexity, personality, interest, charm`;
