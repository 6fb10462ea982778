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
  tannin: "tannin, tannins, tannic (structure/backbone/frame/spine/core), grip",
  acid: "acidity, acid, acids",
  body: "body, bodied, weight",
  taste:
    "flavor, flavors, flavour, flavours, flavored, flavoured, fruit, fruits, fruited, fruitiness, note, notes, tones, accents, hint, hints, touches, nuances, undertones, overtones, notions, suggestions, accent, nuance, tone, traces, layers, elements, undertone, streaks, character, core",
  smell:
    "aroma, aromas, nose, bouquet, scent, scents, scented, perfume, aromatics, fragrance, fragrances, smell, smells, smelling, whiff, whiffs, wafts, waft",
  colour:
    "color, colour, colored, coloured, hue, hues, hued, robe, rim, appearance, tint, ruby, garnet, crimson, straw (yellow/gold/colour/color/coloured/colored/hue), (pale/light) straw, amber, magenta, glints, reflections, (orange/violet) (highlights/tinge/tinges/edges/tints)",
  elsewhere:
    "vintage, year, site, price, bottle, alcohol, bubbles, mousse, bead, history, structure, backbone, frame, side of, spot, touch, edge",
};

const WHOLE: Topic[] = ["wine", "feel"];
const MOUTH: Topic[] = [...WHOLE, "finish"];
const TASTE: Topic[] = [...MOUTH, "taste"];
const ANY: Topic[] = [...TASTE, "tannin", "acid", "body", "smell", "one flavour"];

type Senses = [topics: Topic[], words: string][];

/** For each trait: the words that claim it, and what those words must be describing. */
const PLAIN_TRAITS = {
  dry: [
    [[...MOUTH, "body", "acid", "colour"], "dry, dryish, dryness"],
    [
      ANY,
      "bone dry, extra dry, on the (dry/drier) side, dry (character/style/styled/wine/white wine/red wine), (fermented/vinified) (to dryness/dry)",
    ],
  ],
  offDry: [
    [[...MOUTH, "body", "colour"], "semisweet, semi sweet"],
    [
      ANY,
      "off dry, offdry, semidry, demi sec, semi dry, medium (dry/sweet), not quite dry, (a touch/touch/hint/bit/kiss/trace/dash) of residual (sugar/sweetness), (slight/light/some) residual (sugar/sweetness)",
    ],
  ],
  sweetish: [
    [
      MOUTH,
      "(slightly/lightly/gently/faintly/mildly/softly/subtly/somewhat/moderately/delicately/a little/a bit/a touch/a tad/a little bit/just barely) sweet, sweetish, (a touch/a bit/touch/hint/bit/kiss/trace/dash/lots) of (sweetness/sugar), on the (sweet/sugary) side, with residual sugar, (moderate/final/slight/light/gentle/some/subtle/delicate) sweetness",
    ],
  ],
  sweet: [[WHOLE, "sweet"]],
  verySweet: [
    [
      WHOLE,
      "(very/intensely/lusciously/richly/decadently/extremely/unctuously) sweet, sugary, sugary sweet",
    ],
    [["taste", "one flavour"], "(lusciously/decadently/unctuously) sweet"],
  ],
  dessert: [[ANY, "(dessert/sweet/ice) wine, icewine"]],
  light: [
    [
      [...WHOLE, "body"],
      "light, lighter, on the (light/lighter/lean) side, lightweight, lean, slender, airy, frail, weightless, featherweight",
    ],
  ],
  lightBodied: [
    [
      ANY,
      "(light/lighter/lightly) (bodied/body/in body/weight/in weight/in texture/textured/on the palate/in the mouth/on its feet/footed), (lithe/lean/delicate/slim/slender/thin) (in body/in frame/body/bodied)",
    ],
  ],
  fairlyLight: [
    [
      ANY,
      "light (to/) medium (bodied/body/weight/in body), medium (to/) light (bodied/body), light to mid weight",
    ],
  ],
  medium: [
    [["body"], "medium, moderate"],
    [
      ANY,
      "(medium/mid/middle) (bodied/body/weight/weighted/in body/in weight), midweight, middleweight, medium - bodied, medium (sized/palate/in size), (medium/moderate) (/in) (acidity/tannin/tannins) and (body/weight)",
    ],
  ],
  fairlyFull: [
    [
      ANY,
      "(medium/moderate) (to/) full (bodied/body/in body/), medium (bodied/body) to full (bodied/body/), medium plus (bodied/body/weight)",
    ],
  ],
  fullBodied: [
    [
      ANY,
      "(full/fuller/big) (bodied/body/in body/on the palate/in the mouth), fullbodied, (ample/plenty of/lots of/considerable/powerful/substantial/generous/impressive) (weight/body/heft), (rich/plush/heavy/luscious/lush/broad/expansive/dense/thick/robust/voluptuous/opulent) (in body/body/bodied), depth of body, (great/excellent/immense/serious) weight, (has/with) weight, fullish (bodied/body)",
    ],
  ],
  full: [
    [
      [...WHOLE, "body"],
      "full, big, weighty, hefty, massive, huge, mouthfilling, mouth filling, full figured, heavyweight, blockbuster, thick, bulky, blocky, full in feel",
    ],
    [["taste"], "weighty, mouthfilling, mouth filling"],
  ],

  rich: [
    [TASTE, "rich, lush, opulent, luscious, sumptuous, voluptuous, decadent"],
    [WHOLE, "richness"],
  ],
  bold: [
    [MOUTH, "bold, powerful, potent, robust"],
    [WHOLE, "muscular, brawny, burly, powerhouse"],
  ],
  intense: [[TASTE, "intense, concentrated, (deeply/richly/full) (flavored/flavoured)"]],
  smooth: [
    [[...TASTE, "tannin"], "smooth, silky, velvety, supple, satiny, silken"],
    [ANY, "(smooth/silky/velvety/supple/plush/pillowy) (feel/feeling/in feel/package)"],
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
  easy: [
    [ANY, "easy (drinking/to drink/to sip/to enjoy/going), easygoing, quaffable"],
    [WHOLE, "straightforward, uncomplicated"],
  ],

  long: [
    [["finish"], "long, lingering, lengthy, persistent, lasting, endless"],
    [ANY, "(good/great/excellent/impressive/terrific/superb) length"],
  ],
  short: [[["finish"], "short, brief, abrupt, clipped"]],
  complex: [[TASTE, "complex"]],
} satisfies Record<string, Senses>;

const COMPLAINT_TRAITS = {
  simple: [[TASTE, "simple, one dimensional"]],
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
  thin: [[TASTE, "thin (on the palate/in the mouth), thin, watery, dilute, diluted, weak, hollow"]],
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

export const TRAITS = { ...PLAIN_TRAITS, ...COMPLAINT_TRAITS };
export type Trait = keyof typeof TRAITS;
export const COMPLAINTS = new Set(Object.keys(COMPLAINT_TRAITS));

/** The plain name of what a wine may be said to lack | the critics' words for it. */
export const LACKS = `fruit | fruit, fruitiness
  flavour | flavor, flavour, flavors, flavours, concentration, intensity, depth, substance, stuffing
  freshness | freshness, acidity, acid, zip, vibrancy, energy, zest
  character | character, complexity, personality, interest, charm`;
