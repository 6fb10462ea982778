/** How a wine smells, tastes and feels. The columns are explained in terms.ts. */
export const TASTING_TERMS = `
tannin | Something from grape skins and barrels that dries your mouth, as strong tea does. | a mouth-drying feel
tannic, tannined | It leaves your mouth feeling dry, as strong tea does. | mouth-drying
acidity | The tartness that makes your mouth water and keeps a wine fresh. | freshness
acid, acidic | The sharp, mouth-watering side of a wine, like a squeeze of lemon.
palate | How the wine tastes and feels once it is in your mouth. | taste
mid-palate, midpalate | The moment between the first taste and swallowing. | middle of the sip
back palate, back end | The last part of a sip, just as you swallow. | end of the sip
mouthfeel, mouth feel | How the wine feels in your mouth, apart from its flavour. | feel
nose [noun] | How the wine smells. | smell
bouquet [noun] | The mix of smells in a wine, especially an older one. | smell
aromatics | The smells that rise from the glass. | smells
aromatic | It has a strong, pleasant smell.
finish [noun] | The taste that stays in your mouth after you swallow. | aftertaste
length [noun] | How long the taste lasts after you swallow. | lasting taste
persistence | How long the taste lasts after you swallow. | lasting taste
attack [noun] | The first impression as the wine enters your mouth. | first taste
entry [noun] | The first impression as the wine enters your mouth. | first taste
body [noun] | How heavy the wine feels in your mouth, as cream feels heavier than milk.
full-bodied, full body, fullbodied | It feels big and heavy in your mouth, more like cream than water.
medium-bodied, medium body | It feels neither heavy nor light in your mouth.
light-bodied, light body | It feels light in your mouth, more like water than cream.
structure [noun] | The tartness and mouth-drying feel that hold a wine's flavours together. | firmness
structured | It feels firm rather than soft, and will probably keep well. | firm
backbone | The firmness or tartness that stops a wine from feeling limp. | firmness
spine [noun] | A line of tartness or firmness running through the taste. | firmness
grip [noun], grippy, grabby | A drying feel that clings to your gums. | a mouth-drying feel
astringent, astringency | It makes your mouth feel dry and puckered. | mouth-drying
chewy [quality] | So thick and mouth-drying that you feel you could chew it. | thick and mouth-drying
fine-grained | The mouth-drying feel is smooth and even, not rough. | smooth
dusty [quality] | It feels dry and powdery, or smells like a dry road.
chalky | It feels dry and powdery, or reminds you of wet chalk.
firm [quality] | It has a clear mouth-drying or tart edge.
supple | It feels smooth and gentle in your mouth. | smooth
plush | It feels soft and rich in your mouth.
velvety | It feels thick, soft and smooth.
silky, silken | It feels light and very smooth.
polished [quality] | It is smooth, with no rough edges.
round [quality], rounded, roundness | It feels smooth and full, with nothing sharp.
fleshy | It feels full and soft, with plenty of fruit. | full and fruity
plump [quality] | It is soft, with plenty of ripe fruit.
fat [quality] | It feels rich and heavy, with little tartness. | rich and heavy
flabby | It has too little tartness, so it tastes heavy and dull. | dull
flat [quality] | It lacks freshness, or has lost its bubbles.
lean [quality] | It is light and sharp, without much fruit. | light and sharp
austere, austerity | It is firm and sharp, with little fruit showing. | stern, with little fruit
angular | It feels sharp-edged instead of smooth. | sharp-edged
taut | It feels firm and fresh, with its flavours held in. | firm and fresh
tight [quality], tightly wound, tightness | Its flavours are still held in, and need time or air. | not showing much yet
closed [quality] | It isn't showing much smell or taste yet. | not showing much yet
backward [quality] | It is developing slowly and isn't ready yet. | not ready yet
reticent | It gives off little smell or flavour for now. | quiet
restrained | Its flavours are quiet instead of loud.
brooding | Its flavours are dark, deep and slow to show. | dark and deep
forward [quality] | Its flavours show at once, with no need to wait.
fruit-forward, fruit-driven | Fruit is the first and main thing you taste. | fruity
fruit bomb | A wine with a huge amount of very ripe fruit flavour. | very fruity wine
jammy | It tastes of cooked, very ripe fruit, like jam.
confected | It tastes like candy instead of fresh fruit. | candy-like
stewed [quality], stewy | The fruit tastes cooked instead of fresh.
extracted, extraction, overextracted, over-extracted | Much colour and mouth-drying feel was drawn from the grape skins. | heavy
concentration, concentrated | The flavours are strong and packed together.
dense [quality], density | It feels thick and packed with flavour.
opulent, opulence | It is very rich and smooth. | very rich
unctuous | It feels thick and oily, like syrup. | thick and rich
viscous, viscosity | It feels thick, like a light syrup. | thick
oily [quality] | It coats your mouth with a slick, smooth feel.
waxy | It smells or feels a little like beeswax.
hedonistic | It is rich and made for sheer pleasure. | rich
blockbuster | A very big, powerful wine.
muscular, brawny | It is powerful and firm.
sinewy, wiry | It is firm and slim, not soft or rich. | firm
lithe, svelte | It feels slim, smooth and lively. | light and smooth
chunky [quality] | It is thick and solid, without much grace.
monolithic | It is big but tastes of only one thing. | big but simple
rustic | It is hearty and a little rough.
elegant, elegance | It is graceful and fresh instead of big and heavy.
finesse | A delicate, graceful quality. | grace
poise, poised | Everything in the taste is calm and in proportion. | grace
ethereal | It is very light and delicate, yet full of smell. | delicate
balance, balanced, well-balanced | No one thing, such as sweetness or tartness, sticks out.
harmonious | All the parts of the taste fit together.
integrated, integration | The parts of the taste have blended, so none sticks out. | well blended
seamless | It is smooth from first taste to last.
disjointed | The parts of the taste don't fit together. | clumsy
complex, complexity | It has many different smells and flavours.
layered | New flavours keep appearing as you taste.
depth [noun] | The flavour is strong and has more than one side.
nuanced, nuance | It has small, quiet flavours that reward attention.
one-dimensional | It tastes of only one thing.
focused | Its flavours are clear and easy to pick out.
precise, precision | Its flavours are clean and sharply drawn.
delineated, delineation | Each flavour stands out clearly. | clear
chiselled, chiseled | It feels firm and sharply drawn. | firm and clear
linear, linearity | It tastes fresh and narrow, and changes little as you sip. | direct
purity | The fruit tastes clean and true.
tension [noun] | A lively pull between ripe fruit and tartness. | liveliness
nervy, nervosity | It is tart in a lively, exciting way. | lively
verve | Liveliness in the taste. | liveliness
racy, raciness | It is very tart, in a refreshing way. | zingy
crisp [quality], crispness | It is fresh and pleasantly tart, like a cold apple.
brisk | It is fresh and tart.
bracing | It is sharply fresh, like a cold wind.
zesty | It is lively and tart, like lemon peel.
tart [dish], tartness | It tastes sharp and a little sour.
bright [quality] | It tastes fresh and lively.
crunchy [quality] | The fruit tastes fresh and just ripe, like a cranberry.
steely | It is very fresh and firm, with little fruit or oak. | sharp and clean
lift [noun], lifted | A freshness that makes the smell seem to rise from the glass. | freshness
high-toned | It has a sharp, rising smell. | sharp-smelling
sappy | It tastes juicy and fresh, a little like a green twig. | juicy
succulent | It is juicy and mouth-watering.
pithy | It is slightly bitter, like the white part of a citrus peel. | slightly bitter
phenolic | It has a slightly bitter, drying feel from grape skins. | slightly bitter
hot [quality] | The alcohol gives a burning feeling.
heady | It is strong in alcohol or in smell.
cloying | It is so sweet that it soon becomes tiring. | too sweet
hollow [quality] | The taste goes missing in the middle of the sip.
dilute, diluted | It tastes watered down.
bone-dry | It has no sweetness at all.
off-dry, semi-dry | It is slightly sweet. | slightly sweet
residual sugar | Grape sugar left in the finished wine, which makes it sweet. | sweetness
approachable, accessible | It is easy to enjoy now.
quaffable, quaffer, quaffing | It is simple and easy to drink. | easy to drink
gluggable, glou-glou | It is light, juicy and easy to drink. | easy to drink
expressive | Its smells and flavours are easy to notice.
typicity | How much a wine tastes as its grape or region usually does. | typical taste
minerality | A smell or taste that brings wet stones or chalk to mind. | a stony taste
mineral [quality], minerally | It brings wet stones or chalk to mind.
flinty, gunflint | It smells like two stones struck together. | smoky and stony
saline, salinity | It tastes slightly salty. | salty
briny | It tastes slightly of the sea.
iodine | A smell like seaweed or the seashore.
graphite | A smell like pencil lead. | pencil lead
sanguine, ferrous | It tastes slightly of iron, like rare meat. | iron-like
earthy, earthiness | It smells of soil, mushrooms or fallen leaves.
forest floor, sous-bois | A smell of damp leaves and mushrooms. | damp leaves
underbrush, undergrowth | A smell of damp leaves and woodland plants. | damp leaves
loam, loamy | A smell of rich garden soil. | soil
garrigue, maquis | The smell of wild thyme, rosemary and lavender on a hot hillside. | wild herbs
herbaceous | It smells of leaves, grass or fresh herbs. | leafy
vegetal | It smells of cooked or raw vegetables, usually not in a good way. | like vegetables
green [quality] | It tastes of unripe fruit or leaves.
stemmy, stalky | It tastes green and bitter, like grape stems. | green and bitter
pyrazine | The natural cause of a green pepper smell in some grapes. | green pepper smell
brambly, briary, bramble, briar | It tastes of wild blackberries, leaves and all. | like wild berries
cassis | Black currant, a dark and tangy berry. | black currant
kirsch | A cherry brandy, so a strong, ripe cherry smell. | cherry
framboise | A raspberry liqueur, so a strong, ripe raspberry smell. | raspberry
stone fruit | Fruit with a pit, such as peach, apricot or nectarine.
orchard fruit, tree fruit | Apples, pears and the like.
black fruit | Blackberries, black cherries, plums and the like.
mirabelle | A small, sweet yellow plum. | yellow plum
damson | A small, tart purple plum. | plum
acacia | A tree blossom with a sweet, honeyed smell.
brioche | A rich, buttery bread.
biscuity, bready | It smells of baking, as many sparkling wines do.
yeasty | It smells like bread dough.
toasty | It smells like toast, usually from barrels or long aging.
buttery | It tastes rich and creamy, like butter.
oaky, oaked | It tastes of vanilla, toast or wood from the barrel.
cigar box | A smell of cedar and tobacco.
camphor | A sharp, cooling smell, like a chest rub.
balsamic [quality], balsam | A smell of pine, mint and sweet resin.
resinous, resiny | It smells like pine sap. | piney
lanolin | A soft, waxy smell like clean wool. | wax
petrol | A smell like gasoline, which is normal in older Riesling. | gasoline
gamy, gamey | It smells a little like wild meat.
feral, sauvage | It has a wild, animal smell. | wild
barnyard | A smell of stables or farm animals.
funky, funk | It has an odd, earthy smell that some enjoy and some don't.
foxy | It has the musky smell of purple grape juice. | like grape juice
umami | A savoury taste, like broth or soy sauce. | savoury taste
rancio | The nutty, dried-fruit taste of wine aged with air. | nutty taste
primary [quality] | It still tastes mostly of fresh fruit, as young wines do. | young and fruity
secondary [quality] | Flavours that come from winemaking, such as bread or butter. | from winemaking
tertiary | Flavours that come with age, such as leather or dried fruit. | aged
evolved | It tastes older, with less fresh fruit. | older-tasting
youthful | It still tastes young and fresh.
inky | It is so dark that you can't see through it.
garnet | A deep red with a touch of brown.
bricking | The brownish edge that red wine gets with age. | browning
legs [dish] | The drops that run down the glass, which say nothing about quality. | drops on the glass
mousse [dish] | The feel of the bubbles in your mouth. | bubbles
bead [noun], perlage | The stream of bubbles in the glass. | bubbles
effervescence, effervescent | Bubbles or fizz.
spritz [noun], spritzy | A very light fizz. | light fizz
corked, cork taint, TCA | Spoiled by a bad cork, so it smells of wet cardboard. | spoiled by its cork
oxidized, oxidised, oxidation | Air has got to it, so it tastes flat, nutty or stale. | stale
oxidative | It was given air on purpose, for a nutty taste. | nutty
reduction [dish], reductive | A smell of struck matches, from being made with very little air. | a struck-match smell
brett, brettanomyces, bretty | A wild yeast that gives smells of stables or bandages. | a stable smell
volatile acidity, volatile, volatility | A sharp smell like vinegar or nail polish. | a vinegar smell
maderized, maderised | Spoiled by heat and air, so it is brown and tastes cooked. | cooked
mousy | It has a stale, cereal-like aftertaste, which is a fault. | stale
`;
