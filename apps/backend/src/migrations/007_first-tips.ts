const ASK_AT_TILL = "Ask whether the shelf price includes tax and the bottle deposit.";
const PRIVATE_IN_BC = [
  "This is a private store, so its prices and range differ from BCLIQUOR's. Compare the same year and size.",
  "Wine carries 5% GST, 10% liquor PST and a 10¢ deposit. Ask whether the shelf price includes them.",
];
const PRIVATE_IN_ALBERTA = [
  "Alberta has no government liquor stores. Each shop sets its own prices, so compare before buying a case.",
  `Wine carries 5% GST and a bottle deposit, and no provincial sales tax. ${ASK_AT_TILL}`,
  "Take empty bottles to a bottle depot to get the deposit back.",
];
const PRIVATE_IN_SASKATCHEWAN = [
  "Saskatchewan's liquor stores are all private and set their own prices, so compare before buying a case.",
  `Wine carries 5% GST, a 10% liquor tax and a bottle deposit. ${ASK_AT_TILL}`,
  "Take empty bottles to a SARCAN depot to get the deposit back.",
];
const CO_OP = "Co-ops belong to their members. If you are one, give your number at the till.";

/** The buying tips that each retailer starts with, by slug. Editors change them in the console. */
export const FIRST_TIPS: Record<string, string[]> = {
  bcliquor: [
    "**The till adds about 15%.** Shelf prices leave out 5% GST, 10% liquor PST and a 10¢ deposit, so a $19.99 bottle costs $23.09.",
    "Prices change from month to month. A sale's shelf tag gives its last day.",
    "**BC VQA** on a label means that the grapes were all grown in British Columbia.",
    "The sweetness code starts at 0 for the driest wines and rises with sweetness.",
  ],
  "liquor-mart": [
    "**Allow about 12% at the till.** Wine carries 5% GST and 7% provincial tax, so a $19.99 bottle costs about $22.39.",
    "There is no deposit on wine bottles in Manitoba. Recycle them with your other glass.",
    "A few private wine stores in Manitoba carry bottles that Liquor Mart does not.",
  ],
  lcbo: [
    "**The shelf price is what you pay.** It includes HST and the deposit. Grocers often add both at the till.",
    "Scan your Aeroplan card: some wines earn bonus points for a limited time.",
    "**Vintages** is the fine-wine section. Its wines arrive in small lots and may not return once sold.",
    "Return empty bottles to The Beer Store, not the LCBO, for 20¢ on a standard bottle.",
  ],
  saq: [
    "**The shelf price is what you pay.** It includes GST and QST. Grocers add both at the till.",
    "Scan your Inspire card: some wines earn bonus points for a limited time.",
    "The coloured **taste tags** (*pastilles de goût*) group wines by flavour. If you like one, try another with the same tag.",
    "Express stores have a small range and longer hours. Sélection stores have the widest range.",
  ],
  anbl: [
    `Wine carries 15% HST in New Brunswick. ${ASK_AT_TILL}`,
    "Agency stores in smaller towns, and some grocers, sell a narrower range than ANBL's own stores.",
    "Take empty bottles to a redemption centre for a refund.",
  ],
  nslc: [
    `Wine carries 14% HST in Nova Scotia. ${ASK_AT_TILL}`,
    "**Tidal Bay** is the province's own style: a light, fresh white that suits seafood.",
    "Take empty bottles to an Enviro-Depot for a refund.",
  ],
  "pei-liquor": [
    `Wine carries 15% HST on the Island. ${ASK_AT_TILL}`,
    "Agency stores sell a narrower range than PEI Liquor's own stores.",
    "Hours can change with the season, so check before a long drive.",
  ],
  nlc: [
    `Wine carries 15% HST in Newfoundland and Labrador. ${ASK_AT_TILL}`,
    "Liquor Express outlets serve smaller communities, with a narrower range than NLC's own stores.",
    "Take empty bottles to a Green Depot for a refund.",
  ],
  "yukon-liquor": [
    `Wine carries 5% GST, and Yukon has no sales tax of its own. ${ASK_AT_TILL}`,
    "The Whitehorse store has the widest range. Check a community store's hours before you go.",
    "Wine can freeze and push out its cork. Don't leave it in a cold vehicle.",
  ],
  "nwt-liquor": [
    `Wine carries 5% GST, and the territory has no sales tax of its own. ${ASK_AT_TILL}`,
    "**Some communities limit or ban alcohol.** Check the rules before you take wine to one.",
    "Wine can freeze and push out its cork. Don't leave it in a cold vehicle.",
  ],
  nulc: [
    "**Each community sets its own rules, and some ban alcohol.** Check before you order or travel with wine.",
    "The beer and wine stores limit how much you can buy in a day. Bring photo ID.",
    "Bringing wine in from outside Nunavut may need a permit. Ask the NULC first.",
  ],
  "everything-wine": [
    ...PRIVATE_IN_BC,
    "The range is large, so bring a style and a budget and ask the staff.",
  ],
  "marquis-wine-cellars": [
    ...PRIVATE_IN_BC,
    "This is an independent Vancouver shop. Ask about small producers.",
  ],
  "willow-park": PRIVATE_IN_ALBERTA,
  "wine-and-beyond": PRIVATE_IN_ALBERTA,
  "co-op-calgary": [...PRIVATE_IN_ALBERTA, CO_OP],
  "sobeys-liquor-sk": PRIVATE_IN_SASKATCHEWAN,
  "co-op-liquor-sk": [...PRIVATE_IN_SASKATCHEWAN, CO_OP],
  "de-luca-fine-wines": [
    "This is one of Manitoba's few private wine stores, so its range differs from Liquor Mart's.",
    "Wine carries 5% GST and 7% provincial tax. Ask whether the shelf price includes them.",
  ],
  "wine-rack": [
    "Wine Rack sells its parent company's own brands, not the whole range of the LCBO.",
    "**VQA** on a label means all-Ontario grapes. An international blend includes imported wine.",
    "Return empty bottles to The Beer Store for the deposit.",
  ],
  "bishops-cellar": [
    "This is a private shop on the Halifax waterfront, with wines that the NSLC does not list.",
    `Wine carries 14% HST in Nova Scotia. ${ASK_AT_TILL}`,
  ],
};
