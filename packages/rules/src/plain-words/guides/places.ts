/**
 * Places whose name says more about the wine than its grape does.
 * A row is: the place, which stands for those within it too, and any others that go by its name | the styles that the guide fits | the guide.
 * Places that only share a guide are separated by ";".
 */
export const APPELLATIONS = `
Bordeaux | red | Usually a dry blend of Merlot and Cabernet, with plum, black currant and cedar. It dries the mouth a little and suits a meal.
Bordeaux | white | Usually dry and fresh, made mostly from Sauvignon Blanc. Expect grapefruit and cut grass.
Médoc | red | A dry, mouth-drying Bordeaux led by Cabernet Sauvignon, with black currant and cedar. The best keep for years.
Pauillac | red | A big, mouth-drying Bordeaux led by Cabernet Sauvignon, with black currant and pencil lead. It is made to keep.
Margaux | red | A fragrant, dry Bordeaux led by Cabernet Sauvignon, with black currant and violet.
Saint-Julien | red | A dry Bordeaux led by Cabernet Sauvignon, with black currant and cedar. It is made to keep.
Saint-Estèphe | red | A sturdy, mouth-drying Bordeaux with dark berries and earth. It softens with age.
Saint-Émilion | red | A rich, dry Bordeaux led by Merlot, with plum and black cherry.
Pomerol | red | A rich, smooth Bordeaux led by Merlot, with plum and chocolate.
Pessac-Léognan | red, white | A dry Bordeaux with a smoky side. Reds taste of black currant, and whites of grapefruit.
Sauternes | dessert, white | Very sweet and golden, with apricot, honey and marmalade. Serve it cold, in small glasses.
Chablis | white | Chardonnay from a cool part of France: dry, light and tangy. Expect lemon and green apple, with little or no oak.
Beaujolais | red | Light, juicy and dry, made from the Gamay grape. Expect raspberry and cherry, and try it slightly cool.
Sancerre | white | French Sauvignon Blanc: very dry and tangy, with lemon, grass and wet stone.
Pouilly-Fumé | white | French Sauvignon Blanc: dry and tangy, with lemon and a little smoke.
Muscadet | white | Light, very dry and slightly salty, with lemon and green apple. It is a classic with oysters.
Vouvray | white, sparkling | Tangy Chenin Blanc with apple and honey. It can be dry or sweet, so check the label.
Chinon; Bourgueil; Saumur-Champigny | red | Fresh, dry Cabernet Franc, with raspberry and green pepper.
Châteauneuf-du-Pape | red | A big, warming blend led by Grenache, with ripe berries, herbs and leather.
Cahors | red | French Malbec: dark, dry and mouth-drying, with plum and earth.
Champagne | sparkling, white, rosé | Tangy and usually dry, with fine bubbles. Expect apple, lemon and fresh bread.
Prosecco | sparkling, white, rosé | Light, frothy and fruity, with pear and apple. Bottles marked Extra Dry are, oddly, a little sweet.
Cava | sparkling, white, rosé | Spanish bubbly made the way Champagne is. It is usually dry, with apple, lemon and toast.
Franciacorta | sparkling | Italian bubbly made the way Champagne is: dry, with lemon and fresh bread.
Asti | sparkling, white, dessert | Sweet, fizzy and low in alcohol, with peach and fresh grapes.
Chianti | red | A dry, tangy Tuscan red made mostly from Sangiovese. Expect sour cherry and herbs, and have it with food.
Brunello di Montalcino | red | Big, dry and mouth-drying Sangiovese, with cherry and leather. It is made to keep.
Vino Nobile di Montepulciano; Rosso di Montepulciano | red | A dry Tuscan red made mostly from Sangiovese, with cherry, plum and herbs.
Barolo | red | Pale but powerful and very mouth-drying, with cherry, rose and tar. It is best with rich food.
Barbaresco | red | Pale, fragrant and mouth-drying, with cherry and rose. It is best with food.
Amarone | red | Made from dried grapes, so it is big, rich and strong. Expect black cherry, raisin and chocolate.
Valpolicella | red | Usually light to medium in weight and tangy, with sour cherry.
Bardolino | red, rosé | Light, dry and fresh, with cherry. Try it slightly cool.
Soave | white | Dry and gentle, with pear, lemon and almond.
Gavi | white | Light, dry and fresh, with lemon and green apple.
Orvieto; Frascati | white | Light, mild and usually dry, with apple and almond.
Rioja | red | A dry Spanish red, mostly Tempranillo and often aged in barrels. Expect cherry, vanilla and leather.
Ribera del Duero | red | Big, dark and dry Tempranillo, with blackberry and vanilla.
Priorat | red | Big, strong and dry, with black cherry and licorice.
Vinho Verde | white, rosé | Very light, tangy and low in alcohol, often with a faint fizz. Serve it cold.
Tokaji | dessert | Very sweet but tangy, with apricot, honey and orange peel.
Madeira | fortified, dessert | Strong and tangy, with caramel and nuts. It runs from dry to sweet, and keeps for months once open.
Marsala | fortified, dessert | Strong, with brown sugar and dried fruit. It may be dry or sweet, and is often used in cooking.
`;

/** Wider places, used when no grape is known. */
export const REGIONS = `
Burgundy | red | Nearly always Pinot Noir: light, dry and fragrant, with cherry and earth.
Burgundy | white | Nearly always Chardonnay: dry and fresh, with apple, lemon and sometimes hazelnut.
Rhône | red | Usually a warming, dry blend of Grenache and Syrah, with berries, pepper and herbs.
Rhône | white | Usually a soft, dry blend, with peach, pear and flowers.
Rhône | rosé | Dry and fuller than most pink wine, with strawberry and spice.
Northern Rhône | red | Dry, savoury Syrah, with blackberry, olive and black pepper.
Provence; Méditerranée | rosé | Pale, light and dry, with strawberry, melon and herbs. Serve it cold.
Languedoc, Pays d'Oc | red | Usually a hearty, dry blend from the south of France, with dark berries and wild herbs.
Languedoc | rosé, white | From the sunny south of France: usually dry, soft and fruity.
Roussillon | white, rosé | From the sunny south of France: usually dry and soft, with ripe fruit and herbs.
Roussillon | red | Usually a ripe, warming blend led by Grenache or Syrah, with dark berries and herbs.
Loire | white, rosé, red | From a cool French valley, so usually light, fresh and tangy.
Alsace | white | Fragrant and fruity, with little or no oak. Most is dry or slightly sweet.
Gascogne | white | Light and tangy, with grapefruit and green apple.
Tuscany | red | Usually dry and savoury, from Sangiovese, Cabernet or Merlot. Expect cherry and herbs.
Piedmont | red | Usually dry and tangy, with cherry and a mouth-drying feel.
Veneto | red | Usually smooth and fruity, with cherry. Some are made richer with dried grapes.
Tuscany | white, rosé | Usually light, dry and fresh, with citrus and herbs.
Veneto; Lugana | white, rosé | Usually light, mild and dry.
Puglia | red | From Italy's hot south: usually ripe, soft and rich, with plum and fig.
Sicily | red | Usually dry and warming, with cherry and herbs.
Sicily | white | Usually dry and fresh, with lemon and herbs.
Abruzzo | red, rosé | Usually made from the Montepulciano grape: dry and juicy, with cherry and plum.
Rioja | white, rosé | Usually dry, fresh and mild. Some whites are aged in barrels and taste nutty.
Catalonia | white, rosé, red | From near Barcelona: usually dry, fresh and fruity.
Rueda | white | Usually made from Verdejo: dry and fresh, with lime and fennel.
Rías Baixas | white | Made from Albariño: dry, fresh and slightly salty, with peach and lemon.
Jumilla; Yecla; Alicante | red | Usually made from Monastrell: big and ripe, with blackberry and pepper.
Cariñena; Calatayud; Campo de Borja; Navarra; Montsant | red | Usually made from Grenache: ripe and warming, with berries and spice.
Castilla | red | Usually made from Tempranillo: soft and dry, with cherry and plum.
Douro | red | A dark, dry blend of the grapes used for Port, with blackberry and spice.
Douro; Dão | white | Usually a dry, fresh blend, with lemon and herbs.
Dão | red | A dry, fresh Portuguese blend, with cherry and herbs.
Alentejo | red | Usually a ripe, soft Portuguese blend, with plum and berries.
Lisboa; Tejo; Setúbal | red | Usually a ripe, easygoing Portuguese blend with dark berries, sometimes slightly sweet.
Lisboa | white, rosé | Usually a light, fresh and fruity Portuguese blend.
Mosel; Rheingau; Rheinhessen; Pfalz; Nahe; Liebfraumilch | white | Usually light, tangy and low in alcohol, with apple and peach. Many are slightly sweet.
Mendoza | red | Usually led by Malbec: big and juicy, with plum and blackberry.
Colchagua; Maipo | red | Usually led by Cabernet or Carménère: dry and fairly big, with black currant and herbs.
Napa | red | Usually led by Cabernet Sauvignon: big and rich, with black currant and vanilla.
California | red | Blends from here are usually ripe and smooth, with dark berries and vanilla. Some are slightly sweet.
California | white, rosé | Usually ripe, soft and fruity, and sometimes slightly sweet.
Columbia Valley | red | Usually a ripe, smooth blend, with black cherry and cocoa.
Barossa; McLaren Vale | red | Usually led by Shiraz: big and ripe, with blackberry and spice.
Marlborough | white | Usually Sauvignon Blanc: very tangy, with passion fruit and cut grass.
Stellenbosch; Swartland | red | Usually dry and fairly big, with dark berries and a little smoke.
British Columbia | red | Most come from the warm, dry Okanagan. Blends are often led by Merlot, with dark berries and herbs.
British Columbia | white | Sunny days and cool nights make these fruity but tangy, often with apple and peach. Blends may be slightly sweet.
British Columbia | rosé | Usually tangy and full of strawberry, and often made from Pinot Noir or Merlot. Some are slightly sweet.
Okanagan; Similkameen | red | Usually a dry blend led by Merlot, with dark berries and sage.
Okanagan | white, rosé | Hot days and cool nights make these fruity but tangy. They are dry or slightly sweet.
Ontario | red, white, rosé | From a cool growing area, so usually fresh, tangy and light to medium in weight.
`;
