/**
 * Flavours by family. A row is: the plain name | other nouns for it | adjectives for it.
 * Plurals are added. A family's first row is its general name, which gives way to any other.
 */
export const FRUIT_FAMILIES = [
  `berries | berry, berry fruit, wild berry, forest fruit, bramble, bramble fruit
  red fruit | red berry, red berry fruit | red fruited
  dark fruit | black fruit, blue fruit, purple fruit, dark berry, black berry fruit, dark berry fruit | (dark/black/blue) fruited
  cherry | red cherry, kirsch, maraschino, morello
  black cherry | dark cherry
  sour cherry | tart cherry
  raspberry | framboise
  strawberry
  blackberry | black berry, marionberry
  blueberry
  boysenberry
  mulberry
  huckleberry
  elderberry
  cranberry
  black currant | blackcurrant, cassis
  red currant | redcurrant
  currant
  plum | damson, mirabelle | plummy
  pomegranate
  rhubarb`,
  `citrus | citrus fruit | citrusy, citric, citrussy
  lemon | citron | lemony
  lime | | limey
  grapefruit
  orange | | orangey
  tangerine | mandarin, clementine, mandarin orange`,
  `apple-like fruit | orchard fruit, tree fruit
  apple | red apple, yellow apple, apple butter | appley
  green apple | granny smith, granny smith apple
  pear
  quince`,
  `peach-like fruit | stone fruit, stonefruit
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
  kiwi
  melon | honeydew, cantaloupe | melony
  watermelon`,
  `dried fruit
  raisin | sultana | raisiny, raisined
  prune | | pruny, pruney
  fig | | figgy
  date`,
  `white fruit`,
  `yellow fruit`,
  `gooseberry`,
  `jam | preserve, jelly | jammy, jellied
  marmalade`,
];

export const OTHER_FAMILIES = [
  `spice | spiciness, baking spice, allspice, spice box | spicy, spiced
  pepper | black pepper, white pepper, peppercorn | peppery
  cinnamon
  clove
  nutmeg
  ginger | gingerbread | gingery
  cardamom`,
  `licorice | liquorice, anise, aniseed, star anise`,
  `flowers | flower, blossom, potpourri, acacia, wildflower, florals, peony, iris, lilac, hibiscus, chamomile, elderflower | floral, flowery
  violet
  rose | rose petal, rosewater, rose water, (dried/red/wild/pressed) rose
  honeysuckle
  jasmine
  lavender`,
  `herbs | herb, garrigue, oregano, basil, bay leaf, tarragon, marjoram, herbaceousness | herbal, herbaceous, herby
  mint | menthol, spearmint, peppermint | minty
  eucalyptus
  sage
  thyme
  rosemary
  dill
  fennel
  lemongrass | lemon grass`,
  `grass | | grassy
  hay`,
  `green pepper | bell pepper, green bell pepper, capsicum`,
  `asparagus`,
  `tomato | tomatoes`,
  `olive | tapenade`,
  `tea`,
  `vanilla | vanillin`,
  `wood | woodspice | woody
  oak | oakiness | oaky, oaked
  cedar | | cedary
  sandalwood
  pine`,
  `toast | toastiness | toasty`,
  `smoke | smokiness, woodsmoke, campfire, char, charcoal | smoky, smokey`,
  `chocolate | cocoa, cacao, ganache, fudge | chocolaty, chocolatey`,
  `coffee | espresso
  mocha`,
  `cola`,
  `caramel | toffee
  butterscotch`,
  `brown sugar | molasses`,
  `maple`,
  `honey | honeycomb | honeyed`,
  `butter | | buttery, buttered`,
  `cream`,
  `coconut`,
  `bread | brioche, dough, baguette, yeast | bready, yeasty
  pastry | pie crust, croissant
  biscuit | shortbread, cookie | biscuity`,
  `nuts | nut, pine nut, nuttiness | nutty
  almond | marzipan
  hazelnut
  walnut`,
  `earth | earthiness, forest floor, underbrush, undergrowth, loam, (tilled/turned/wet/damp/loamy/potting) soil | earthy, loamy
  mushroom | porcini
  truffle`,
  `leather | | leathery`,
  `tobacco | cigar, cigar box, tobacco leaf`,
  `meat | game, beef, jerky | meaty, gamy, gamey
  bacon`,
  `tar | asphalt | tarry`,
  `pencil lead | graphite, lead pencil, pencil shaving`,
  `wet stone | stone, mineral, minerality, (wet/crushed) rock, crushed stone, slate, flint, granite | stony, minerally, flinty
  chalk`,
  `salt | salinity, brine, sea spray | salty, saline, briny`,
  `wax | beeswax, lanolin`,
  `candy | bubblegum, bubble gum`,
];

/** Few people want these in a glass, so a summary always mentions them. */
export const ODD_FLAVOURS = `rubber | latex | rubbery
  vinegar | | vinegary
  nail polish | acetone, nail polish remover
  wet cardboard | cardboard
  wet dog
  plastic
  sulphur | sulfur, rotten egg | sulfurous, sulfuric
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
  "rose, date, dates, game, stone, cream, preserve, preserves, salt, wood, pine, iris, beef, wax, slate, granite, tropical, plastic, cardboard, bread, tea, candy, grass, vegetables, weeds, chemicals, stables";

/** After a flavour these make it another thing: "orange blossom" is not orange. */
export const CHANGE_A_FLAVOUR =
  "blossom, blossoms, flower, flowers, leaf, leaves, wood, tomato, tomatoes, verbena, thyme, balm, tea, tobacco, bark, butter, vinegar, oil, bush, plant";
