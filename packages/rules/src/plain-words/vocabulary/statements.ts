/**
 * What critics say in whole phrases, not in one adjective. Each is a pattern, where a space stands for
 * a space or a hyphen, and "~" for up to three other words.
 */
const WOOD = "(?:oak|wood|barrels?|barriques?|casks?|hogsheads?|puncheons?|tonneaux)";
const ACID = "acid(?:ity|s)?";
const AGE = "(?:age?ing|age|cellaring|cellar)";
/** "Drink now or hold for a year" allows a wait, and does not ask for one. */
const URGED = "(?<!\\b(?:or|and|will|can|could|should|to|\\w+ly) )";

/** Read where the critic describes the wine in the glass. */
export const SAID_OF_THE_WINE = {
  tannic: `(?<!(?:light|lightly|gently|softly|mildly|soft|gentle|fine|silky|smooth|supple|mild|slight|slightly|just|barely|faintly|easy|an overly) )(?:tannic|grippy|astringen(?:t|cy))|(?:firm|firmly|tight|tightly|strong|solid|muscular|powerful) (?:structured?|grip|backbone|framed?)|(?:packed|loaded|dense|full|thick|rich|heavy|all|high|hard|big|firm|bursting|intense|generous|suffused) (?:with |of |in |on )?(?:its |both )?tannins?|tannin driven|dominated by ~tannins?|tannins ~(?:will|should|to) melt|tannins (?:that )?(?:coat|grab|clamp)|firm red(?! \\w*(?:fruit|berr|cherr|plum))`,
  barelyTannic: `silkiness|(?:of|like) (?:pure )?(?:velvet|silk)|(?:just|faintly|easy|light|lightly|gently|softly|mildly|soft|gentle|silky|smooth|supple|mild) (?:tannic|tannined|grip)|fine tannined|(?:hints?|touch|trace|whisper|dusting|modicum) of tannins?`,
  gripping: `(?<!(?:light|gentle|soft|mild|slight|of) )grip|chewy|grabby|(?<=(?:but|yet) )firm(?! ~acid)|(?:firm|drying) (?:finish|palate|texture|mouthfeel)|(?<=(?:is|'s|and|,) )firm(?=[,.]| and| yet| but| on)|firm(?=,| and| yet| but| with| structure)`,
  crisp: `crisp(?:ly|ness|er|est)?(?! (?:bacon|tannin))|freshness|tang|tanginess|acid driven|(?:packed|loaded|bright|shot through|bursting) with ~acidity|snappy|(?:fresh|bright|lively|vibrant)(?=,| and| yet| but| on the palate| in the mouth)(?!(?:,| and) \\w+ (?:aromas|nose|ruby|red|colou?r))|racy|raciness|zest(?:y|iness)|zippy|zingy|zing|zip|tangy|brisk|tartness|acidic|nervy|bracing|mouth ?watering|refreshing(?:ly)?|(?<!(?:lemon|apple|plum|berry|cherry|fruit|pear|peach|custard|apricot) )tart(?:ly)?`,
  flabby: `flabby|flabbiness`,
  woody: `oak(?:y|iness|ed|ier)?(?! (?:trees?|knoll|leaf|leaves))|wood(?:y|iness|ed|spice)|(?<!(?:under|forest|sandal|rose|cedar|balsa|apple|cherry) )wood(?! (?:grilled|fired|smoke|fire|land|strawberr))|barrel (?:based|heavy|driven|spices?|notes?|flavou?rs?|aromas?|char|toast|influence|tones?|accents?)|(?:toasted|toasty|charred|from the|fruit and) barrels?`,
};

/** Read anywhere but in what is denied, or said of a dish or another wine. */
export const SAID_IN_PASSING = {
  barrelAged: `(?:aged|age?ing|matured|maturation|fermented|fermentation|vinified|raised|months?|years?|time|spent|spends|sees|saw|rested|made|put|goes|reared) ~(?:in|on|into) ~${WOOD}|oak (?:barrels?|casks?|barriques?)|${WOOD} (?:aged?|age?ing|ferment|fermented|fermenting|fermentation|matured|maturation|treatment|influence|regimen?)|(?:new|french|american|hungarian|slavonian) (?:oak|wood|barriques?|barrels?)`,
  steel: `stainless|(?:steel|concrete|cement) (?:tanks?|vats?)|tank (?:fermented|aged)`,
  ages: `age ?(?:worthy|able|ability)|cellar (?:worthy|selection|candidate|it|this|for|until|through|time|potential|\\d+)|(?:age?ing|cellaring|ag(?:e|ing)) potential|(?:will|should|can(?<!how ~can)|could|would|'ll|to|promises to|going to) (?:\\w+ly |only |also |even |still |continue to |no doubt )?(?:age|cellar|improve|evolve|mature|keep(?=[,.;]| for| well| through| until| and| a| \\d)|last(?=[,.;]| for| well| through| until| a| \\d| many| decades)|hold(?=[,.;]| for| well| through| until| a| \\d| up for| to | \\w+ly)|develop (?:well|further|over|for|in|with|more|beautifully|nicely)|get (?:even )?better|be (?:even )?better (?:with|in|after)|(?:reward|repay|benefit from|gain from) ~(?:${AGE}|time|years?|keeping))|(?:and|well) into the (?:next|mid|late|20\\d\\ds)|(?:or|and) (?:hold|cellar|cellared|keep|age|wait)(?=[,.;]| for| it| through| until| to| \\d| a| mid| short| over| up)|(?:for|in|into) (?:the|your|a) cellar|(?:built|made|structured?|destined) (?:for|to) ~(?:${AGE}|last|long (?:haul|term|run|life))|(?:long|great|bright) (?:life|future)|long lived|longevity|(?:years?|decades?|life) (?:ahead|to come)|lay (?:it |this |some )?down|(?:further|more|some|mid term|medium term|long ?term|(?<!only )short term|extended|additional) (?:bottle )?(?:age?ing|cellaring)|cellaring|(?:better|improves?|soften|integrate) with (?:\\w+ )?(?:age|time)|(?:good|great|considerable|excellent|huge|its|of|with|the|has) potential(?! alcohol| for this| of the)|a keeper|now or (?:the cellar|age?ing|later)|(?:will|should) soften|years of (?:drinking|pleasure|life|improvement|enjoyment)|be (?:cellared|aged|kept|held)|with (?:\\w+ ){1,3}bottle age?(?:ing)?|(?:for|promises?|worth|allow|allows|capable of|with) (?:long |longer |good )?(?:age?ing|keeping)(?! in| on)|(?:will|should|can) (?:\\w+ )?(?:develop|drink|grow|gain|open up|blossom|unfold|reward) [^.]{0,40}?(?:years|decades?|with time|with age|over time)|(?:to|or) (?:lay|put|tuck) ~(?:down|away)|or let (?:it|this) ~(?:age|mature|develop)|promis(?:es|ing) ~age?ing|(?:with|few) ~years in (?:the )?bottle|(?:for|over) (?:many |several )?(?:years|decades)(?=[.;])`,
  drinkNow: `no (?:need|reason) to (?:wait|age|cellar|keep)|(?:drink|enjoy|consume|drunk|enjoyed|consumed|open(?! up| this up| it up)|pour)(?: it| this| this ~\\w+| them)?(?: right| very| fairly)? (?:now|up|soon|away|at once|young|early|today|tonight|immediately|sooner|in (?:its|their) youth|while (?:it's |it is )?(?:young|fresh)|(?:over|in|for) the (?:near|short) term|this (?:summer|year)|(?:over|within|in) the next (?:\\w+ )?months)|and ready(?=\\.)|ready (?:to (?:drink|enjoy|be drunk|be enjoyed|go)|now|for drinking)(?! in | from | by | after )|(?:early|immediate|current|near term|short term) (?:drinking|consumption|enjoyment|pleasure)|(?:drinking|drinks|drinkable|delicious|enjoyable|approachable|accessible|perfect|best|nice|lovely|a pleasure) (?:\\w+ly |well |right |well right |very well )?now`,
  value: `(?:great|good|excellent|terrific|tremendous|outstanding|fantastic|exceptional|superb|amazing|incredible|real|super|solid|fine|top|best|nice|fair|remarkable|wonderful|unbeatable|smart|sensational|killer|stunning|impressive|serious|fabulous) (?:values?|buy|deal(?! of)|price)|bargain|a (?:steal|giveaway)|over ?deliver(?:s|ing)?|value for (?:the )?money|bang for (?:the|your) buck|(?:well|attractively|reasonably|fairly|modestly|nicely) priced|worth (?:every penny|the (?:money|price))|punch(?:es|ing) (?:well |way )?above`,
  overpriced: `over ?priced|(?:too|rather|a bit|a little|seems|quite) (?:expensive|pricey)|(?:poor|bad|questionable) value|price (?:is|seems) (?:\\w+ )?(?:high|steep)`,
};

/** These hold their own denial, so they are read in the whole text. */
export const SAID_BY_DENIAL = {
  unoaked: `un ?(?:oaked|wooded)|non oaked|(?:no|without|zero|free of|absence of)(?: any| the use of| use of| seeing| a trace of| trace of)? (?:oak|wood)(?! (?:is )?(?:overwhelm|domina|intru|getting|tak))|oak (?:free|less)|(?:never|not|\\w+n't) (?:see|sees|saw|seen|touch|touches|touched|aged in) (?:any |an )?${WOOD}`,
  littleTannin: `tannins are(?: not|n't) ~(?:powerful|drying|hard|heavy)|(?:not|\\w+n't) (?:very|at all|especially|particularly) tannic|(?:without (?:a lot of|much|any|the)|no|few|(?<!a )little|(?:barely|hardly) any|(?:low|light) (?:in|on))(?<!a few) (?:(?:drying|hard|harsh|heavy|noticeable|obvious|rough) )?tannins?`,
  littleAcid: `(?<!(?:never|not|n't|no|nor|without) (?:\\w+ )?)(?:(?:lacks?|lacking|low|short|light(?= in| on)|needs?|missing|deficient|lack of)(?: in| on| more| some| a little| a bit of| the| enough)? ${ACID}|(?:not|\\w+n't) (?:\\w+ )?(?:much|enough) ${ACID}|(?:could use|wish it had) ~${ACID}|(?<!a )little ${ACID}|without (?:much|enough|any) ${ACID}|${ACID} is (?:missing|lacking))`,
  wait: `(?<!(?:no|not|n't|never|without) (?:\\w+ )?)(?:(?:needs?|needing|requires?|demands?|deserves?|wants?(?! to)) ~(?<!(?:breathing|air|decanting) )(?:time|years?|months|patience|${AGE})(?! (?:in (?:the |a )?(?:glass|decanter)|to breathe))|(?:give|giving|allow) (?:it|this|the wine|them) ~(?:time|years?|months|decade)(?! (?:in (?:the |a )?(?:glass|decanter)|to breathe))|(?:too|still very|still too) young|(?<!or )let (?:it|this|the wine) ~(?:age|mature|develop|sleep)|${URGED}age (?:it|this|this wine) (?:until|for)|ready (?:to drink )?in (?:a|\\d+|two|three|six) ~(?:months|years?)|${URGED}(?:hold|wait)(?: off)? (?:until|till|for(?! the)|another|a few|a year|at least)|patience|(?:another|more|additional) ~years? ~(?:in|of) (?:the )?bottle|${URGED}(?:keep|hold|cellar|age)(?: it| this)? for (?:\\d|a |an|two|three|several|at least)\\w*|in need of ~(?:time|years|${AGE})|needs? to (?:soften|mellow|integrate|settle|mature|develop|resolve)|(?:sit|sitting) on (?:it |this )?for|(?<!or )(?:put|set|tuck|stash) (?:it |this |some |a few )?(?:away|aside)|forget (?:it|this|bottles)|(?:drink|ready|better) next year)`,
  notForKeeping: `(?:not|\\w+n't|never) (?:necessarily |really )?(?:one |a wine |meant |made |built |going |likely |intended )?(?:for |to |an? )?(?:the |long |long ?term )?(?:ager|age|age?ing|cellar|cellaring|keep|keeping|keeper|age ?worthy|improve|wait|get (?:any )?better)(?! (?:it |this )?(?:until|till|before|up|you|from|the|than))`,
  drinkSoon: `(?<!(?:not|n't|never) )(?:drink|enjoy|drunk|enjoyed|consumed?)(?: it| this| this [^.;]{0,30}?wine)? (?:soon|as soon as possible|young|up)`,
  notWorthIt: `(?:not|\\w+n't|hardly) (?:really |quite )?(?:worth (?:the|its) (?:money|price)|(?:a )?(?:good|great) value|justify (?:the|its) ~price)|hard to justify`,
};

export type Phrased = keyof (typeof SAID_OF_THE_WINE &
  typeof SAID_IN_PASSING &
  typeof SAID_BY_DENIAL);

/** A pattern is tried only on a text with a word that holds one of its stems, which saves most of the time. */
export const STEMS: Record<Phrased, string> = {
  tannic: "tanni grip astring structur backbone frame firm",
  barelyTannic: "tanni grip silk velvet",
  gripping: "grabby grip chewy firm drying",
  crisp:
    "crisp fresh tang acid bright lively vibrant racy racin zest zip zing brisk tart nervy snappy bracing watering",
  flabby: "flabb",
  woody: "oak wood barrel",
  barrelAged: "oak wood barr cask hogshead puncheon tonneau",
  steel: "stainless tank vat",
  ages: "soften age aging cellar improve evolve mature keep kept last hold held develop better wait life future long year decade down time potential mid late next away",
  drinkNow: "need reason drink drunk enjoy consum now ready open pour pleasure",
  value: "valu buy deal pric bargain steal giveaway deliver buck worth punch",
  overpriced: "pric expensive value",
  unoaked: "oak wood barr cask hogshead puncheon tonneau",
  littleTannin: "tanni",
  littleAcid: "acid",
  wait: "ready bottle keep cellar age need requir demand deserv want giv allow young let hold wait patience sit away aside forget next",
  notForKeeping: "age aging cellar keep improve wait better",
  drinkSoon: "drink drunk enjoy consum",
  notWorthIt: "worth value justify",
};

/** Words beside "tannins" or "acidity", by what they claim. */
export const BESIDE_TANNIN = {
  firmTannin: `jangly, rigid, firmness, dominating, dominate, dominant, firm, firmly, firming, firmer, chewy, grippy, gripping, grip, drying, astringent, tough, hard, bracing, assertive, aggressive, rugged, gritty, sturdy, stiff, burly, brawny, harsh, rough, coarse, raw, scratchy, abrasive, fierce, formidable, austere, stern, severe, sticky, clenching, grabby, puckering, imposing, forceful, angular, edgy, biting, sinewy, stout, tannic, hardness, clampy, chewing, grabbing, untamed, unresolved, wound, bristling`,
  bigTannin: `thickness, abundant, dry, big, strong, heavy, powerful, massive, dense, tight, tightly, bold, substantial, considerable, serious, huge, hefty, thick, solid, high, intense, close, brooding, concentrated, full, robust, muscular, wall, coating, mouthfilling, mouthcoating, upfront, rustic, bitter, taut, chunky, pronounced, prominent`,
  softTannin: `softness, silkiness, smoothness, lighter, soft, softly, softened, softer, silky, silken, silk, smooth, smoothly, supple, velvety, velvet, gentle, gently, mellow, mild, light, lightly, low, plush, satiny, creamy, melted, melting, resolved, easy, easygoing, delicate, subtle, tame, tamed, minimal, caressing, lush, pillowy, feathery, gauzy, cashmere, suave, approachable, friendly, modest, unobtrusive`,
  fineTannin: `pliable, harmonious, knit, knitted, concealed, filigree, finest, lacy, fine, finely, ultrafine, polished, ripe, round, rounded, sweet, refined, elegant, sleek, integrated, seamless, lithe, pliant, graceful, juicy, powdery, plump, fleshy`,
  gripping: `dark, crunchy, layers, core, frame, dusty, chalky, grainy, structured, structuring, youthful, young, ample, plenty, lots, loads, rich, deep, generous, upright, backbone, structure, sandy, compact, framework`,
};

export const BESIDE_ACID = {
  highAcid: `pulsing, chiseled, vital, lasting, tonic, forward, sings, veins, concentrated, noticeable, layers, freshened, lifted, crisp, bright, fresh, racy, zesty, lively, vibrant, brisk, tangy, tart, high, firm, juicy, mouthwatering, watering, sharp, bracing, refreshing, zippy, zingy, piercing, searing, electric, nervy, taut, plenty, lots, loads, lemony, lemon, lime, citrus, citrusy, citric, strong, intense, vivid, snappy, crunchy, energetic, tingling, tingly, cutting, steely, keen, pronounced, prominent, ample, abundant, sparkling, sizzling, biting, edgy, lifted, lifting, uplifting, cleansing, tense, tight, brilliant, invigorating, driving, linear, laser, razor, striking, spine, streak, burst, shot, jolt, bolt, zip, zing, bite, perky, sprightly, spirited, punchy, pert, crackling, scouring, shrill, aggressive, assertive, powerful, elevated, much, full, packed, popping, tang, tangerine, grapefruit, orange, apple, spry, nervous, vigorous, shimmering, bristling, bursting, dancing, salivating, quenching, thrilling, exuberant, generous, marked, stinging, blazing, zest, crispness, freshness, brightness, tension, cool, mineral`,
  lowAcid: `light, understated, tame, low, lower, soft, gentle, mild, mellow, modest, minimal, muted, subdued, lazy, flat, shy, weak`,
  crisp: `considerable, solid, driven, attractive, plentiful, healthy, boosts, good, great, fine, excellent, lovely, nice, beautiful, wonderful, terrific, clean, pure, delicious, natural, backbone, core, line, vein, edge, final, lift, lifts, cut, cuts, brightens, freshens`,
};

export const STATEMENTS = [
  SAID_OF_THE_WINE,
  SAID_IN_PASSING,
  SAID_BY_DENIAL,
  BESIDE_TANNIN,
  BESIDE_ACID,
];

export type Statement = Phrased | keyof (typeof BESIDE_TANNIN & typeof BESIDE_ACID);
