/** How wine is grown, made, labelled and served. The columns are explained in terms.ts. */
export const MAKING_TERMS = `
terroir | The soil, weather and place that shape how a wine tastes. | the place where it grew
appellation | A legally defined area whose name a wine may carry. | region
AVA | An officially defined wine area in the United States.
AOC, AOP | A French label showing that a wine follows its area's rules.
DOC, DOCG, DOCa | A southern European label showing that a wine follows its area's rules.
IGT, IGP | A European label for regional wine made under looser rules.
VQA | A Canadian label for tested wine made wholly from one province's grapes.
vintage | The year when the grapes were picked.
non-vintage, nonvintage, NV | A blend of wines from several years.
varietal, varietally | A wine made from one kind of grape, or typical of that grape. | grape
cuvée | A particular blend or batch of wine. | blend
assemblage | The blending of different grapes or batches. | blend
field blend | A wine from several kinds of grape grown and picked together.
Bordeaux blend, Bordeaux-style, Meritage | A blend built on Cabernet Sauvignon, Merlot and their relatives.
GSM | A blend of the Grenache, Syrah and Mourvèdre grapes.
Super Tuscan | A Tuscan red made outside the old rules, often with French grapes.
claret | A British name for red Bordeaux.
cru, crus | A vineyard or village officially known for its quality.
grand cru | The top rank of vineyard or estate in parts of France.
premier cru, 1er cru | A high rank of vineyard in France.
cru bourgeois | A rank for good Bordeaux estates below the famous ones.
first growth, classified growth, classed growth | One of the Bordeaux estates officially ranked among the best.
grand vin | An estate's main and best wine.
second wine, second label | A cheaper wine from a famous estate.
Left Bank | The side of Bordeaux where Cabernet Sauvignon leads.
Right Bank | The side of Bordeaux where Merlot leads.
château, châteaux | A French wine estate.
domaine | A French estate that grows its own grapes.
clos | A vineyard that is, or once was, enclosed by walls.
lieu-dit | A small vineyard with its own name. | named vineyard
monopole | A vineyard with a single owner.
négociant | A merchant who buys grapes or wine and sells it under their own name. | wine merchant
vigneron | Someone who grows grapes and makes wine. | winegrower
bodega | A Spanish winery.
quinta | A Portuguese wine estate.
estate-grown, estate-bottled | Made from the winery's own grapes.
single-vineyard | Made with grapes from just one vineyard.
old vine, vieilles vignes | Older plants, which give fewer grapes with stronger flavour.
bush vine | A vine grown as a low bush, without wires.
clone | A particular strain of a grape variety. | strain
rootstock | The roots onto which a vine is grafted. | roots
phylloxera | An insect that kills vines by attacking their roots. | a vine pest
canopy [noun] | A vine's leaves and shoots. | leaves
veraison | The time when grapes change colour and start to ripen. | ripening
hang time | How long the grapes stay on the vine. | ripening time
low-yielding, low yield | The vines gave few grapes, which can mean more flavour.
dry-farmed | Grown without watering.
biodynamic, biodynamically | Farmed organically, to a calendar based on the moon.
viticulture, viticultural | The growing of grapes. | grape growing
oenologist, enologist, oenology, enology | An expert in making wine, or the science of it. | winemaker
vinification, vinified | The turning of grapes into wine. | winemaking
microclimate | The weather of one small spot.
cool-climate | From a cooler place, so usually fresher and lighter.
diurnal | About the swing between warm days and cool nights. | day-to-night
calcareous | Soil that is rich in chalk or limestone. | chalky
schist | A flaky rock found under some vineyards.
marl | Soil made of clay and limestone.
alluvial | Soil left behind by rivers. | river-laid
Old World | From Europe's long-standing wine countries.
New World | From wine countries outside Europe.
Brix | A measure of the sugar in grapes. | sugar level
botrytis, botrytised, botrytized, noble rot | A welcome mould that shrivels grapes and makes honeyed, sweet wine. | honeyed, shrivelled grapes
late harvest | Made from grapes picked late, so usually sweet.
icewine, ice wine, eiswein | A very sweet wine from grapes that froze on the vine.
appassimento, passito | Made from partly dried grapes, for a richer taste.
ripasso | A red made richer by a second soak with dried grape skins.
fermentation, fermented | The step in which yeast turns grape sugar into alcohol.
wild yeast, native yeast, indigenous yeast, wild ferment | Made with the yeast that lives on the grapes, with none added.
malolactic, malo, malolactic fermentation | A step that softens a wine's tartness and can make it buttery. | softening
maceration, macerated | Soaking the skins in the juice for colour and flavour. | soaking
carbonic maceration, carbonic | Fermenting grapes whole, for a light and very fruity red. | whole-grape fermenting
cold soak | Resting crushed grapes in the cold to draw out colour.
skin contact | Leaving the juice with the skins for more colour and flavour.
whole-cluster, whole-bunch | Made with the stems left on, which adds spice and firmness. | with the stems
destemmed | The stems were removed first.
co-fermented, cofermented | Different grapes were made into wine in the same tank.
free-run | The juice that flows out before the grapes are pressed.
saignée | Rosé made by draining some juice from a tank of red.
lees, leesy, sur lie | Spent yeast left in the wine to make it creamier. | creamy yeast flavour
bâtonnage | Stirring the spent yeast to make a wine creamier. | stirring
autolysis, autolytic | The bready taste that comes from long aging with yeast. | bready
élevage | The time a wine spends maturing before it is bottled. | aging
racking, racked | Moving wine to a clean container, off its sediment. | moving
unfined, fining | Fining clears a wine of haze, and an unfined wine skips that step.
unfiltered | Bottled without filtering, so it may be a little cloudy.
chaptalization, chaptalized | Adding sugar to the juice to raise the alcohol. | added sugar
sulphite, sulfite | A preservative found in almost all wine.
barrique | A small oak barrel. | small barrel
foudre, botte, botti | A very large wooden cask, which adds little oak flavour. | large cask
puncheon, hogshead, tonneau, tonneaux | A larger size of oak barrel. | large barrel
amphora, amphorae, qvevri | A clay jar for making or aging wine. | clay jar
new oak, new wood | Unused barrels, which give the most vanilla and toast flavour.
neutral oak, neutral barrel | Old barrels that no longer add flavour. | old barrels
French oak | Barrels that add gentle spice and toast flavours.
American oak | Barrels that add vanilla and coconut flavours.
unoaked, unwooded | Made without barrels, so it tastes fresher and fruitier.
barrel-fermented | Turned into wine inside barrels, for a creamier taste.
stainless steel | Tanks that keep a wine fresh and add no flavour.
barrel sample | Tasted before bottling, so the finished wine may differ.
en primeur | Sold while still in the barrel, before it is bottled. | before bottling
solera | A way of blending old and young wine across many barrels.
flor | A layer of yeast that gives some Sherry its tang.
fortified | Strengthened with spirit, as Port and Sherry are.
tawny | Port aged in barrels until it is brown and nutty.
LBV, late bottled vintage | Port from one year, aged in barrels for four to six years.
colheita | Barrel-aged Port from a single year.
fino, manzanilla | A pale, light and very dry Sherry.
amontillado | An amber, nutty Sherry.
oloroso | A dark, rich and nutty Sherry.
brut | A sparkling wine that is dry, not sweet.
extra brut, brut nature | A sparkling wine with little or no sugar.
demi-sec | Noticeably sweet.
dosage | The bit of sugar added to sparkling wine before it is corked. | added sugar
disgorged, disgorgement | The spent yeast was removed from a bottle of sparkling wine. | cleared of yeast
tirage | The bottling step that gives sparkling wine its bubbles. | bottling
traditional method, méthode traditionnelle, méthode champenoise, metodo classico | The bubbles formed inside this bottle, as in Champagne.
Charmat, tank method | The bubbles formed in a tank, as in Prosecco.
blanc de blancs | Sparkling wine made only from white grapes.
blanc de noirs | White sparkling wine made from dark grapes.
crémant | French sparkling wine from outside Champagne.
frizzante, pétillant | Lightly fizzy.
spumante | Italian for fully sparkling.
pét-nat, pétillant naturel | A cloudy, lightly fizzy wine, bottled while still fermenting.
trocken | German for dry, not sweet.
halbtrocken, feinherb | German for slightly sweet.
Kabinett | A light German wine, often slightly sweet.
Spätlese | A German wine from riper grapes, often fairly sweet.
Auslese | A German wine from very ripe grapes, usually sweet.
Beerenauslese, Trockenbeerenauslese | A rare, very sweet German wine from shrivelled grapes.
crianza | A Spanish wine aged for a while, partly in barrels.
reserva, riserva | Aged for longer than the maker's ordinary wine.
gran reserva | In Spain, a wine aged for years before it is sold.
classico | From the original heart of an Italian wine area.
superiore | An Italian wine made to slightly stricter rules.
rosato, rosado | Italian or Spanish for rosé.
orange wine | White wine made with its skins, so it is amber and a little drying.
natural wine | Wine made with few additives and little handling.
decant, decanted, decanting, decanter | To pour wine into a jug, so that air can soften it.
aerate, aeration, aerated | To let air into a wine so that it smells and tastes of more. | give it air
breathe | To sit open for a while, so that air can soften it.
sediment | Harmless solids that settle in the bottle.
cellaring, cellared | Keeping a wine somewhere cool so that it improves. | keeping
ageworthy, age-worthy, ageability, ager | It should improve if kept for years. | worth keeping
bottle age | Time spent maturing in the bottle.
drinking window | The years when a wine should taste its best.
vertical [noun] | A tasting of one wine from several years.
apéritif, aperitivo | A drink before a meal.
digestif | A drink after a meal.
sommelier | A restaurant's wine expert.
magnum | A bottle twice the usual size.
ABV | How much of the drink is alcohol.
ullage | The air gap under the cork. | air gap
`;
