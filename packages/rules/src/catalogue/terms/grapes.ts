/** Rows are as in places.ts. A grape under another is what that shorter name may stand for. */
export const RED_GRAPES = `
Cabernet, ~Cab
 Cabernet Sauvignon, ~Cab Sauv, ~Cab Sauvignon, ~Cabernet Sauv, ~Cab Sav; Cabernet Franc, ~Cab Franc
Merlot; Pinot Noir, Pinot Nero, Spätburgunder; Syrah, Shiraz; Malbec; Zinfandel, ~Zin; Primitivo; Grenache, Garnacha, Cannonau, Garnatxa, ~Grenache Noir
Tempranillo, Tinta Roriz, Tinto Fino, Aragonez, Aragonês, Tinta Fina, Tinta de Toro; Sangiovese, ~Sangiovese Grosso, Prugnolo Gentile; Nebbiolo; Barbera; Dolcetto
Gamay, ~Gamay Noir; Carménère; Montepulciano; Nero d'Avola; Negroamaro, ~Negro Amaro; Aglianico; Nerello Mascalese, ~Nerello; Corvina; Rondinella; Molinara
Mourvèdre, Monastrell, Mataro; Carignan, Carignane, Carignano, Mazuelo; Cinsault, Cinsaut; Petite Sirah, ~Petit Sirah, ~Petite Syrah, Durif; Petit Verdot; Pinotage; Tannat
Touriga Nacional, ~Touriga; Mencía; Bobal; Bonarda; Zweigelt; Blaufränkisch, Lemberger, Kékfrankos; Baco Noir; Maréchal Foch, ~Foch; Saperavi; Xinomavro; Agiorgitiko
Alicante Bouschet, Garnacha Tintorera; Baga; Castelão; Cesanese; Chambourcin; Charbono; Counoise; Dornfelder; Fetească Neagră; Frappato; Freisa; Frühburgunder, ~Früburgunder
Gaglioppo; Graciano; Grignolino; Lagrein; Magliocco; Marquette; Marzemino; Mavrud; Mondeuse; Nero di Troia, Uva di Troia; Perricone; Piedirosso; Pinot Meunier; Plavac Mali
Poulsard; Refosco; Sagrantino; Schiava; Sousão; Teroldego; Tinta Miúda; Trincadeira; Trousseau; Vranec, Vranac
`;

export const WHITE_GRAPES = `
Chardonnay, ~Chard; Sauvignon Blanc, ~Sauv Blanc, ~Sauvignon, Fumé Blanc, ~Sauv; Pinot Gris, Pinot Grigio, Grauburgunder; Pinot Blanc, Pinot Bianco, Weissburgunder
Riesling; Gewürztraminer, ~Gewurz, Traminer; Viognier; Chenin Blanc, ~Chenin; Sémillon; Muscat, Moscato, Moscatel, Zibibbo, Muskateller, Gelber Muskateller, Muskat, Muskat Ottonel
Albariño, Alvarinho; Grüner Veltliner, ~Grüner; Verdejo; Verdicchio, Turbiana; Vermentino; Torrontés; Garganega; Trebbiano, Ugni Blanc; Pecorino; Grillo; Fiano; Falanghina; Arneis
Aligoté; Marsanne; Roussanne; Grenache Blanc, Garnacha Blanca; Picpoul, Piquepoul, ~Picpoul de Pinet; Assyrtiko, Assyrtico; Moschofilero; Godello; Viura, Macabeo; Furmint; Colombard
Silvaner, Sylvaner; Müller-Thurgau; Ehrenfelser; Bacchus; Ortega; Siegerrebe; Auxerrois; Kerner; Vidal, Vidal Blanc; Glera = sparkling
Airén; Albana; Altesse; Antão Vaz; Arinto; Avesso; Bical; Carricante; Catarratto; Chasselas; Coda di Volpe; Cortese; Encruzado; Fernão Pires; Friulano, Tocai; Grechetto; Greco
Gros Manseng; Petit Manseng; Hondarrabi Zuri; Inzolia, Insolia; Jacquère; L'Acadie Blanc; Loureiro; Malagousia; Melon de Bourgogne; Nosiola; Passerina; Ribolla Gialla; Rkatsiteli; Roditis
Roter Veltliner; Rotgipfler; Savagnin; Scheurebe; Seyval; Traminette; Verdelho; Vernaccia; Vignoles; Welschriesling; Xarel-lo; Zierfandler
`;

/** Grapes whose names are everyday words too, so they count only as a whole cell. */
export const GRAPES_IN_A_CELL = `
Monica = red; Norton = red; País = red; Ruché = red; St. Laurent = red; Melon = white; L'Acadie = white
`;
