/** Rows are as in places.ts. */
export const FRANCE = `
France, ~Vin de France, ~French
 Bordeaux
  Médoc = red
   Haut-Médoc = red
    Pauillac = red; Margaux = red; Saint-Julien = red; Saint-Estèphe = red; Moulis, ~Moulis-en-Médoc = red; Listrac, ~Listrac-Médoc = red
  Graves
   Pessac-Léognan, ~Pessac
  Sauternes, Barsac = dessert; Loupiac = dessert; Sainte-Croix-du-Mont = dessert
  Saint-Émilion, ~Saint-Émilion Grand Cru = red
  Lussac-Saint-Émilion, ~Lussac = red; Montagne-Saint-Émilion = red; Puisseguin-Saint-Émilion, ~Puisseguin = red; Saint-Georges-Saint-Émilion = red
  Pomerol = red; Lalande-de-Pomerol = red; Fronsac, ~Canon-Fronsac = red; Entre-Deux-Mers = white; Bordeaux Supérieur = red
  Côtes de Bordeaux, ~Premières Côtes de Bordeaux
   Castillon, ~Côtes de Castillon = red; Blaye, ~Côtes de Blaye, ~Premières Côtes de Blaye; Côtes de Bourg = red; Côtes de Francs, ~Francs Côtes de Bordeaux; Cadillac
 Burgundy, Bourgogne = Pinot Noir, Chardonnay
  Chablis = white, Chardonnay; Petit Chablis = white, Chardonnay; Irancy = red; Saint-Bris = white, Sauvignon Blanc; Coteaux Bourguignons; Passetoutgrain = red
  Côte de Nuits
   Marsannay; Fixin = red; Gevrey-Chambertin, ~Gevrey = red; Morey-Saint-Denis; Chambolle-Musigny, ~Chambolle = red; Vougeot; Vosne-Romanée, ~Vosne = red; Nuits-Saint-Georges, ~Nuits = red; Hautes-Côtes de Nuits
   Chambertin = red, Grand Cru; Charmes-Chambertin = red, Grand Cru; Latricières-Chambertin = red, Grand Cru; Mazis-Chambertin = red, Grand Cru; Chapelle-Chambertin = red, Grand Cru; Clos de Vougeot = red, Grand Cru; Clos de la Roche = red, Grand Cru; Bonnes-Mares = red, Grand Cru; Musigny = Grand Cru; Échezeaux = red, Grand Cru; Grands-Échezeaux = red, Grand Cru; Richebourg = red, Grand Cru
  Côte de Beaune
   Beaune; Savigny-lès-Beaune, ~Savigny; Chorey-lès-Beaune; Aloxe-Corton = red; Corton = Grand Cru; Corton-Charlemagne = white, Grand Cru; Pernand-Vergelesses; Ladoix; Pommard = red; Volnay = red; Monthelie; Auxey-Duresses; Saint-Romain; Meursault = white; Puligny-Montrachet, ~Puligny = white; Chassagne-Montrachet, ~Chassagne; Saint-Aubin; Santenay; Maranges; Hautes-Côtes de Beaune
   Montrachet = white, Grand Cru; Chevalier-Montrachet = white, Grand Cru; Bâtard-Montrachet = white, Grand Cru
  Côte Chalonnaise
   Mercurey; Givry; Rully; Montagny = white; Bouzeron = white, Aligoté
  Mâcon, Mâconnais = white
   Pouilly-Fuissé = white; Saint-Véran = white; Viré-Clessé = white; Pouilly-Vinzelles = white
  Beaujolais = red, Gamay
   Morgon; Fleurie; Brouilly; Côte de Brouilly; Moulin-à-Vent; Juliénas; Chénas; Chiroubles; Régnié; Saint-Amour
 Champagne = sparkling; Coteaux Champenois; Alsace = white; Savoie; Corsica, Corse, ~Île de Beauté
 Jura
  Arbois; Côtes du Jura; Château-Chalon = white
 Loire, ~Val de Loire
  Sancerre = white, Sauvignon Blanc, Pinot Noir; Pouilly-Fumé = white, Sauvignon Blanc; Menetou-Salon = Sauvignon Blanc, Pinot Noir; Quincy = white, Sauvignon Blanc; Reuilly; Muscadet, ~Muscadet Sèvre-et-Maine = white, Melon de Bourgogne
  Touraine
   Vouvray = white, Chenin Blanc; Montlouis, ~Montlouis-sur-Loire = white, Chenin Blanc; Chinon = red, Cabernet Franc; Bourgueil = red, Cabernet Franc; Saint-Nicolas-de-Bourgueil = red, Cabernet Franc; Cheverny
  Anjou
   Saumur; Saumur-Champigny = red, Cabernet Franc; Savennières = white, Chenin Blanc; Coteaux du Layon = dessert, Chenin Blanc; Quarts de Chaume = dessert, Chenin Blanc; Bonnezeaux = dessert, Chenin Blanc
 Rhône, ~Rhône-Alpes = Grenache, Syrah, Mourvèdre
  Northern Rhône = Syrah
   Hermitage, Ermitage; Crozes-Hermitage, ~Crozes-Ermitage, ~Crozes; Côte-Rôtie = red; Cornas = red; Saint-Joseph; Condrieu = white, Viognier; Saint-Péray = white
  Côtes du Rhône = red
   Cairanne; Rasteau; Séguret; Vinsobres; Plan de Dieu; Visan; Laudun
  Châteauneuf-du-Pape, ~Châteauneuf = red; Gigondas = red; Vacqueyras = red; Lirac = red; Tavel = rosé; Ventoux, ~Côtes du Ventoux; Luberon, ~Côtes du Luberon; Costières de Nîmes; Ardèche; Vaucluse; Beaumes-de-Venise
 South of France, Sud de France
  Provence, ~Côtes de Provence = rosé
   Bandol; Coteaux d'Aix-en-Provence, ~Aix-en-Provence; Coteaux Varois, ~Varois; Les Baux-de-Provence
  Méditerranée
  Languedoc-Roussillon, Midi, ~Pays d'Oc, ~Vin de Pays d'Oc
   Languedoc, ~Coteaux du Languedoc
    Minervois = red; Corbières = red; Faugères = red; Fitou = red; Saint-Chinian = red; Pic Saint-Loup; Terrasses du Larzac = red; La Clape; Limoux; Cévennes; Hérault, ~Pays d'Hérault
   Roussillon, ~Côtes du Roussillon
    Côtes Catalanes; Collioure; Banyuls = fortified; Maury; Rivesaltes = fortified
  South West France, Sud-Ouest, ~Southwest, ~Southwest France, ~Dordogne
   Cahors = red, Malbec; Madiran = red, Tannat; Bergerac; Monbazillac = dessert; Jurançon = white; Gaillac; Fronton; Gascogne, ~Côtes de Gascogne, ~Gascony = white
`;
