import type { WineStyle } from "@wrs/schemas/style";

/** Ways of making wine that decide its taste, whatever its grape or place. Rows are as in places.ts. */
export const KINDS = `
Icewine | dessert, white, red, rosé, sparkling | Made from grapes that froze on the vine, so it is very sweet but tangy. Serve it cold, in small glasses.
late-harvest wine, Late Harvest, Beerenauslese | dessert, white | Made from grapes picked late, so it is usually sweet, with ripe fruit and honey.
Ripasso, Appassimento, Passito | red | Made with partly dried grapes, so it is rich and soft, with black cherry and raisin.
White Zinfandel, Pink Moscato | rosé, white | Pink, light and sweet, with strawberry and melon.
Lambrusco | red, sparkling, rosé | A fizzy Italian wine with cherry and berries. It runs from dry to sweet, and is served cold.
Crémant | sparkling | French bubbly made the way Champagne is: usually dry, with apple and fresh bread.
orange wine | white | White grapes soaked with their skins, so it is amber and a little mouth-drying, with dried apricot.
Tawny Port, Tawny | fortified, dessert | Sweet, strong and aged in barrels, with caramel, nuts and dried fruit.
Port, LBV | fortified, dessert | Sweet, rich and strong. The dark kinds taste of blackberry and chocolate. Serve a small glass after dinner.
Fino Sherry, Fino, Manzanilla | fortified | Pale, strong and very dry, with almond and a salty tang. Serve it cold.
sweet Sherry, Cream Sherry, Pedro Ximénez | fortified, dessert | Dark, sweet and strong, with raisin and caramel.
Sherry, Amontillado, Oloroso | fortified | Strong and nutty. It runs from very dry to very sweet, so check the label.
vermouth | fortified, red, white | Wine flavoured with herbs and made stronger. It is slightly bitter, and good over ice or in cocktails.
Pét-Nat | sparkling, white, rosé | Bottled before it finished turning into wine, so it is cloudy, lightly fizzy and tangy.
Retsina | white | A dry Greek white flavoured with pine. Serve it very cold, with salty food.
plum wine | dessert, fortified, white | Made from sour Asian plums and sugar, so it is sweet and tangy. Try it over ice.
sangria | red, white, rosé, sparkling | Wine mixed with fruit flavours, and usually sweet. Serve it over ice.
`;

/** Looser words, used when nothing else in the name helps. */
export const HINTS = `
Meritage | red | A dry blend of Cabernet, Merlot and their relatives, with black currant, plum and cedar.
GSM blends, GSM | red | Grenache, Syrah and Mourvèdre together: warming and dry, with berries and pepper.
Brut bubbly, Brut | sparkling, white, rosé | Brut on the label means that it is not sweet. Expect lively bubbles and fresh, tangy fruit.
Sekt | sparkling | German-style bubbly: light and fruity, and slightly sweet even when marked Trocken.
Frizzante | sparkling, white, rosé | Lightly fizzy, fruity and easygoing, and often slightly sweet.
`;

export const STYLE_GUIDES: Record<WineStyle, string> = {
  red: "Most reds are dry, with berry, cherry or plum flavours, and dry the mouth a little. Serve it a bit cooler than the room.",
  white:
    "Most whites are fresh and lighter than reds, with apple, lemon or peach flavours. Serve it chilled.",
  rosé: "Usually light and fresh, with strawberry and melon. Pale ones tend to be dry. Serve it cold.",
  sparkling:
    "Bubbly and fresh, often with apple and lemon. It runs from dry to sweet. Serve it well chilled.",
  dessert:
    "Sweet and rich, often with honey and ripe or dried fruit. Serve it cold, in small glasses.",
  fortified:
    "Stronger than table wine, and often sweet, with dried fruit or nuts. A small glass is enough.",
};
