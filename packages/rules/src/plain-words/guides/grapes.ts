/** A row is: the grape | how its wine usually feels | its usual flavours. */
export const GRAPE_GUIDES = `
Cabernet Sauvignon | big and dry, with a mouth-drying feel | black currant and cedar
Cabernet | big and dry, with a mouth-drying feel | black currant and herbs
Cabernet Franc | dry, fresh and medium in weight | raspberry and green pepper
Merlot | soft, smooth and dry | plum and chocolate
Pinot Noir | light, smooth and dry | cherry and raspberry
Syrah | dry, dark and savoury | blackberry and black pepper
Shiraz | big, ripe and bold | blackberry jam and spice
Malbec | big, juicy and dry | plum and blackberry
Zinfandel | bold, ripe and high in alcohol | berry jam and spice
Primitivo | soft, rich and ripe | black cherry and fig
Grenache | soft, warming and juicy | strawberry and spice
Tempranillo | dry and savoury | cherry and leather
Sangiovese | dry and tangy, with a mouth-drying feel | sour cherry and herbs
Nebbiolo | pale but very mouth-drying | cherry and rose
Barbera | juicy, tangy and dry | cherry and plum
Dolcetto | dry and fruity, with a slightly bitter edge | black cherry and licorice
Gamay | light, juicy and dry | raspberry and cherry
Carménère | smooth, dry and fairly big | plum and green pepper
Montepulciano | dark, soft and dry | plum and herbs
Nero d'Avola | ripe, warming and dry | black cherry and licorice
Negroamaro | dark, ripe and warming | plum and dried herbs
Aglianico | big, tangy and very mouth-drying | black cherry and smoke
Nerello Mascalese | pale, fresh and dry | cherry and herbs
Corvina | light and tangy | sour cherry and almond
Mourvèdre | big, dark and savoury | blackberry and pepper
Carignan | tangy and hearty | cranberry and spice
Cinsault | light and soft | strawberry and flowers
Petite Sirah | very dark, big and mouth-drying | blueberry and pepper
Petit Verdot | very dark and mouth-drying | black cherry and violet
Pinotage | bold and dry | blackberry and smoke
Tannat | very dark and mouth-drying | plum and licorice
Touriga Nacional | big, dark and fragrant | blueberry and violet
Mencía | fresh and dry | cherry and flowers
Bobal | dark and juicy | blackberry and cocoa
Bonarda | soft and juicy | plum and cherry
Zweigelt | light, fresh and dry | cherry and pepper
Blaufränkisch | fresh and dry | blackberry and pepper
Baco Noir | dark and tangy | blueberry and smoke
Maréchal Foch | dark and hearty | plum and coffee
Saperavi | very dark and tangy | blackberry and spice
Xinomavro | tangy and mouth-drying | cherry and tomato
Agiorgitiko | smooth and fruity | cherry and spice
Chardonnay | dry and fairly rich, and sometimes creamy from barrels | apple and lemon
Sauvignon Blanc | dry, light and tangy | grapefruit and cut grass
Pinot Grigio | light, dry and easygoing | lemon and pear
Pinot Gris | fresh and fruity, and dry or close to it | pear and peach
Pinot Blanc | gentle, fresh and dry | apple and pear
Riesling | light and tangy, and anywhere from dry to sweet | lime and green apple
Gewürztraminer | very fragrant, soft and often slightly sweet | lychee and rose
Viognier | rich, soft and fragrant | apricot and flowers
Chenin Blanc | tangy, and dry or slightly sweet | apple and honey
Sémillon | dry and smooth | lemon and honey
Moscato | light, sweet and low in alcohol | peach and orange blossom
Muscat | very fragrant, and anywhere from dry to sweet | fresh grapes and orange blossom
Albariño | dry, fresh and slightly salty | peach and lemon
Grüner Veltliner | dry and fresh | green apple and white pepper
Verdejo | dry and fresh | lime and fennel
Verdicchio | dry and fresh | lemon and almond
Vermentino | dry, light and slightly salty | lime and herbs
Torrontés | very fragrant but dry | rose and peach
Garganega | dry and gentle | pear and almond
Trebbiano | light, dry and mild | lemon and apple
Pecorino | dry, fresh and fairly rich | lemon and herbs
Grillo | dry and fresh | grapefruit and herbs
Fiano | dry and fairly rich | pear and hazelnut
Falanghina | dry and fresh | apple and flowers
Arneis | dry and soft | pear and almond
Aligoté | light, dry and tangy | green apple and lemon
Marsanne | rich, soft and dry | pear and almond
Roussanne | rich and dry | apricot and herbs
Grenache Blanc | soft and dry | pear and herbs
Picpoul | light, dry and very tangy | lemon and green apple
Assyrtiko | dry, tangy and slightly salty | lemon and wet stone
Moschofilero | light and fragrant | rose and lemon
Godello | dry and fairly rich | apple and grapefruit
Viura | mild and dry | apple and flowers
Furmint | tangy and firm | apple and smoke
Colombard | light and tangy | grapefruit and peach
Silvaner | gentle and dry | apple and herbs
Müller-Thurgau | light and soft | peach and flowers
Ehrenfelser | fragrant and often slightly sweet | apricot and peach
Bacchus | light and fragrant | elderflower and grapefruit
Ortega | soft and fragrant | peach and flowers
Siegerrebe | soft and very fragrant | lychee and peach
Auxerrois | soft and gentle | pear and melon
Kerner | fresh and fragrant | apple and peach
Vidal | fruity, and often a little sweet | pear and pineapple
`;
