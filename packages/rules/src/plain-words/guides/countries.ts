/** The last resort before a wine's style alone. A row is: the country | its adjective | the style | the guide. */
export const COUNTRIES = `
France | French | red | French reds tend to be dry and savoury, with less ripe fruit than those from hotter places. They suit a meal.
France | French | white | French whites tend to be dry and fresh, with gentle apple and lemon flavours.
France | French | rosé | French rosé is usually pale, light and dry, with strawberry and melon. Serve it cold.
Italy | Italian | red | Italian reds tend to be dry and tangy, with cherry and herbs. They are at their best with food.
Italy | Italian | white | Italian whites tend to be light and dry, with lemon, pear and a little almond.
Italy | Italian | rosé | Italian rosé is usually dry and fresh, with cherry. Serve it cold.
Spain | Spanish | red | Spanish reds are often made from Tempranillo or Grenache: dry and ripe, with cherry and spice.
Spain | Spanish | white | Spanish whites are usually dry and fresh, with lemon and apple.
Spain | Spanish | rosé | Spanish rosé is usually dry and full of strawberry. Serve it cold.
Portugal | Portuguese | red | Portuguese reds are usually blends of local grapes: dark and ripe, with plum and blackberry.
Portugal | Portuguese | white | Portuguese whites are usually light, fresh blends of local grapes, with lemon and apple.
Portugal | Portuguese | rosé | Portuguese rosé is often light and slightly sweet, sometimes with a faint fizz.
Germany | German | white | German whites tend to be light, tangy and low in alcohol. Many are slightly sweet.
Greece | Greek | white | Greek whites tend to be dry and tangy, with lemon and herbs.
Chile | Chilean | red | Chilean reds are often led by Cabernet or Carménère: dry and ripe, with black currant and herbs.
Chile | Chilean | white | Chilean whites are often Sauvignon Blanc or Chardonnay: dry and fresh, with citrus.
Argentina | Argentine | red | Argentine reds are often led by Malbec: big and juicy, with plum and blackberry.
Australia | Australian | red | Australian reds are often led by Shiraz or Cabernet: ripe and bold, with dark berries.
New Zealand | New Zealand | rosé | New Zealand rosé is often made from Pinot Noir: fresh and tangy, with strawberry.
South Africa | South African | red | South African reds tend to be dry and fairly big, with dark berries and a little smoke.
South Africa | South African | white | South African whites are often led by Chenin Blanc: fresh, with apple and peach.
United States | American | red | American red blends tend to be ripe and smooth, with dark berries and vanilla. Some are slightly sweet.
`;
