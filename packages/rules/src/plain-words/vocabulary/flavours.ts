/**
 * Flavours by family. A row is: the plain name | other nouns for it | adjectives for it.
 * Plurals are added. A family's first row is its general name, which gives way to any other.
 */
export const FRUIT_FAMILIES = [
  `berries | berry, berry fruit, wild berry, forest fruit, bramble, bramble fruit, brambleberry, briar, brier, briar fruit, forest berry, wildberry, hedgerow fruit, summer berry | brambly, briary, briery, berried
  red fruit | red berry, red berry fruit, redberry, red stone fruit | red fruited
  dark fruit | black fruit, blackfruit, blue fruit, purple fruit, darker fruit, dark berry, darker berry, black stone fruit, dark stone fruit, black berry fruit, dark berry fruit | (dark/black/blue) fruited
  cherry | red cherry, kirsch, maraschino, morello, griotte
  black cherry | dark cherry
  sour cherry | tart cherry
  raspberry | framboise
  strawberry
  blackberry | black berry, marionberry, olallieberry, loganberry
  blueberry | bilberry
  boysenberry
  mulberry
  huckleberry
  elderberry
  cranberry | lingonberry
  black currant | blackcurrant, cassis
  red currant | redcurrant
  currant
  plum | damson, pluot, mirabelle, greengage, sloe | plummy, plumy
  pomegranate
  rhubarb`,
  `citrus | citrus fruit | citrusy, citric, citrussy
  lemon | citron, lemonade, limoncello | lemony
  lime | | limey
  grapefruit | pomelo | grapefruity
  orange | bergamot, kumquat | orangey, orangy
  tangerine | mandarin, clementine, mandarin orange, satsuma
  yuzu`,
  `apple-like fruit | orchard fruit, tree fruit, green fruit
  apple | red apple, yellow apple, apple butter, cider, applesauce | appley
  green apple | granny smith, granny smith apple
  pear
  quince
  persimmon`,
  `peach-like fruit | stone fruit, stonefruit, pit fruit
  peach | | peachy
  apricot | | apricotty
  nectarine`,
  `tropical fruit | exotic fruit | tropical
  pineapple
  mango | mangoes
  banana
  papaya
  guava
  lychee | litchi
  passion fruit | passionfruit
  kiwi | kiwifruit
  star fruit | starfruit
  melon | honeydew, cantaloupe, canteloupe, muskmelon | melony
  watermelon`,
  `dried fruit | fruitcake, fruit cake, christmas cake, mincemeat
  raisin | sultana | raisiny, raisined
  prune | | pruny, pruney
  fig | | figgy
  date`,
  `white fruit`,
  `yellow fruit`,
  `cooked fruit | (baked/stewed/roasted) fruit`,
  `candied fruit`,
  `grape | grape (juice/jelly/skin/soda), concord grape | grapey, grapy`,
  `gooseberry`,
  `jam | preserve, jelly, compote, confiture | jammy, jellied
  marmalade`,
];

export const OTHER_FAMILIES = [
  `spice | spiciness, baking spice, allspice, spice box, mace, spicebox | spicy, spicier, spiced
  pepper | black pepper, white pepper, peppercorn | peppery
  cinnamon
  clove
  nutmeg
  ginger | gingerbread | gingery
  cardamom
  coriander
  cumin
  saffron
  paprika
  chili | chile, chilli, jalapeno, (chili/chile) pepper, red pepper flake
  incense`,
  `licorice | liquorice, liquorish, anise, aniseed, star anise, anisette`,
  `flowers | flower, blossom, potpourri, acacia, wildflower, florals, peony, heather, clover, iris, lilac, hibiscus, chamomile, elderflower, broom, gardenia, lily, magnolia, geranium, freesia, hawthorn, linden, petal, camomile, carnation, dandelion, pollen, florality | floral, flowery
  violet
  rose | rose petal, rosewater, rose water, (dried/red/wild/pressed) rose
  honeysuckle
  jasmine
  lavender`,
  `herbs | herb, garrigue, oregano, basil, bay leaf, tarragon, marjoram, herbaceousness, parsley, cilantro, verbena, nettle, scrub, sagebrush, chaparral, bay, laurel, boxwood | herbal, herbaceous, herby
  mint | spearmint, peppermint, wintergreen | minty
  menthol | camphor | mentholated
  eucalyptus
  sage
  thyme
  rosemary
  dill
  juniper
  fennel
  lemongrass | lemon grass`,
  `grass | | grassy
  hay | straw`,
  `leaves | (green/dried/dry/autumn/fallen/dead) (leaf/leaves), leafiness, stem, stalk | leafy, stemmy, stalky`,
  `peas | (green/snap/sweet/snow) pea`,
  `green bean`,
  `cucumber`,
  `celery`,
  `beet | beetroot`,
  `corn | popcorn`,
  `green pepper | bell pepper, green bell pepper, capsicum`,
  `red pepper | red bell pepper`,
  `asparagus`,
  `tomato | tomatoes, tomato (leaf/leaves)`,
  `olive | tapenade`,
  `tea | (black/green/herbal/grey/iced) tea, tea (leaf/leaves), rooibos`,
  `vanilla | vanillin`,
  `wood | woodspice, sawdust, bark, alder | woody, woodsy
  oak | oakiness | oaky, oaked
  cedar | cedarwood, cedar wood | cedary
  sandalwood
  pine | resin, pine needle, balsam, fir | piney, resiny, resinous`,
  `balsamic`,
  `soy sauce | soy, hoisin, teriyaki`,
  `toast | toastiness, pain grille, (grilled/toasted) bread | toasty`,
  `smoke | smokiness, woodsmoke, wood smoke, campfire, char, charcoal, ash, ember, gunsmoke, gunpowder, hickory, mesquite, (struck/burnt) match, matchstick | smoky, smokey, smoked, charred, ashy`,
  `chocolate | (semisweet/semi sweet) (chocolate/cocoa), cocoa, cacao, ganache, fudge, carob, brownie | chocolaty, chocolatey`,
  `coffee | espresso, cappuccino, latte
  mocha`,
  `cola | root beer, sarsaparilla, sassafras`,
  `caramel | toffee, creme brulee, burnt sugar | caramelized, caramelised
  butterscotch`,
  `brown sugar | molasses, treacle`,
  `maple`,
  `honey | honeycomb | honeyed`,
  `butter | | buttery, buttered`,
  `cream | buttercream, yogurt, yoghurt, creme fraiche
  custard | | custardy`,
  `coconut`,
  `bread | brioche, dough, baguette, yeast, sourdough, breadcrumb | bready, yeasty, doughy
  pastry | pie crust, piecrust, croissant, cake
  biscuit | shortbread, cookie, graham cracker, cracker, wafer | biscuity`,
  `nuts | nut, pine nut, nuttiness, cashew, peanut, chestnut, pecan, macadamia, pistachio, praline, sesame, nougat | nutty
  almond | marzipan, frangipane, amaretto
  hazelnut
  walnut`,
  `earth | earthiness, forest floor, underbrush, undergrowth, underwood, sous bois, loam, dirt, compost, peat, moss, mulch, humus, clay, (tilled/turned/wet/damp/loamy/potting/black/dark/sweet/fresh/moist/rich/scorched/sunbaked/baked) soil | earthy, earthier, loamy, earthen, mossy, mulchy
  mushroom | porcini, fungus, shiitake | mushroomy
  truffle
  dust`,
  `leather | | leathery`,
  `tobacco | cigar, cigar box, tobacco leaf, humidor`,
  `meat | game, beef, beefsteak, jerky, charcuterie, salami, prosciutto, animal, blood | meaty, gamy, gamey, beefy
  bacon`,
  `tar | asphalt, creosote | tarry`,
  `pencil lead | graphite, lead pencil, pencil shaving, pencil`,
  `wet stone | stone, mineral, minerality, (wet/crushed/river) (rock/stone/slate/gravel/granite), wet concrete, slate, flint, gunflint, granite, gravel, pebble, rock, limestone, schist, pumice, wet cement, stoniness | stony, stoney, minerally, flinty, slaty, slatey, gravelly, rocky
  chalk | chalkiness | chalky`,
  `iron | rust, metal, steel | ferrous, metallic`,
  `ink | india ink`,
  `salt | salinity, brine, sea (spray/salt/breeze/air), saltiness, iodine, seaweed, oyster shell, seashell, sea shell | salty, saline, briny`,
  `wax | beeswax, lanolin | waxy`,
  `musk | | musky`,
  `candy | bubblegum, bubble gum, marshmallow, sherbet, cotton candy | candied`,
];

/** Few people want these in a glass, so a summary always mentions them. */
export const ODD_FLAVOURS = `rubber | latex | rubbery
  vinegar | | vinegary
  nail polish | acetone, nail polish remover
  wet cardboard | cardboard
  wet dog
  plastic
  sulphur | sulfur, brimstone, rotten egg | sulfurous, sulfuric
  stables | barnyard, farmyard, manure, horse blanket | horsey
  medicine | cough syrup, cough medicine, band aid | medicinal
  cabbage
  vegetables | | vegetal
  weeds | | weedy
  chemicals | chemical
  mould | mold, mildew | mouldy, moldy, musty
  soap | | soapy
  gasoline | petrol, diesel, kerosene`;

/** These have other meanings, so they count only in a list of flavours or beside a word such as "aromas". */
export const NEED_COMPANY =
  "grape, grapes, straw, bay, leaves, stem, stems, stalk, stalks, bark, corn, dust, clay, rock, rocks, gravel, pebbles, limestone, schist, steel, metal, iron, animal, blood, cake, chile, petal, petals, scrub, ash, rose, date, dates, game, stone, cream, preserve, preserves, salt, pine, iris, beef, wax, slate, granite, plastic, cardboard, vegetables, weeds, chemicals, stables";

/** After a flavour these make it another thing: "orange blossom" is not orange. */
export const CHANGE_A_FLAVOUR =
  "blossom, blossoms, flower, flowers, leaf, leaves, wood, tomato, tomatoes, verbena, thyme, balm, tea, tobacco, bark, butter, vinegar, oil, bush, plant";
