/** Ranks and ways of making wine. A wine that is one of these is another wine than its plain namesake. Rows are as in places.ts. */
export const KINDS = `
Reserve, Reserva, Riserva, ~Res, ~Ris, ~Rsv; Gran Reserva, Grand Reserve, Grande Réserve, Grande Reserva; Family Reserve, Reserva de Familia; Crianza; Gran Selezione; Premier Cru, 1er Cru, ~1er, ~1ier Cru; Grand Cru; Villages; Unoaked; Nouveau, Novello
Kabinett; Spätlese; Auslese; Grosses Gewächs, ~GG; Halbtrocken, Feinherb; Demi-Sec; Extra Dry; Extra Brut = sparkling; Brut Nature = sparkling; Blanc de Noirs = sparkling; Blanc de Blancs = sparkling
Icewine, Ice Wine, Eiswein, Vin de Glace = dessert; Late Harvest, Vendanges Tardives, ~Vendange Tardive = dessert; Beerenauslese = dessert; Trockenbeerenauslese, ~TBA = dessert
Sélection de Grains Nobles, ~Grains Nobles = dessert; Vin Santo, ~Vinsanto = dessert; Aszú = dessert; Recioto = dessert; Passito; Vin Jaune = white; Vin de Paille = dessert
Ripasso = red; Orange Wine, Skin Contact = white; Pét-Nat, Pétillant Naturel = sparkling; Plum Wine, Umeshu = dessert; Sangria; Spritz; Retsina = white; Alcohol-Free, Non-Alcoholic, Dealcoholized, Sans Alcool
Tawny = fortified; Late Bottled Vintage, LBV = fortified; Colheita; Fino = fortified; Manzanilla = fortified; Amontillado = fortified; Oloroso = fortified; Palo Cortado = fortified; Pedro Ximénez, ~PX = fortified
Cream Sherry, Bristol Cream = fortified; White Zinfandel, ~White Zin = rosé; Pink Moscato = rosé
`;

/** Lists add or drop these for one and the same wine. */
export const LOOSE_KINDS = `
Classico, ~Class; Single Vineyard; Superiore, Supérieur, ~Sup; Old Vines, Vieilles Vignes, Viñas Viejas, Vinhas Velhas, Alte Reben, ~VV; Dry, Trocken, Sec, Secco, Seco; Sur Lie; Appassimento = red
Brut = sparkling; Crémant = sparkling; Sekt = sparkling; Spumante, Sparkling, Mousseux, Metodo Classico = sparkling; Frizzante = sparkling; Lambrusco = sparkling
Port, Porto = fortified; Ruby Port, ~Fine Ruby = fortified; Sherry, Jerez, Xérès, Apera = fortified; Vermouth, Vermut = fortified; Vin Doux Naturel, Vin de Liqueur = fortified
Meritage = red; Claret = red; GSM, ~G-S-M = red; Liebfraumilch = white
`;

export const COLOURS = `
Red, Rouge, Rosso, Tinto = red; White, Blanc, Bianco, Blanco, Branco = white; Rosé, Rosato, Rosado, Blush = rosé
`;

/** These say nothing about which wine it is. */
export const NOISE = `
Grand Cru Classé, Premier Grand Cru Classé, 1er Grand Cru Classé, 1er Cru Classé, Premier Cru Classé, Cru Classé, Cru Bourgeois, Deuxième Cru Classé, Premier Grand Cru, Grand Vin, Barrel Sample, Gift Box, Père et Fils, Vi de Vila, Vin de Pays, Vino de la Tierra
`;
