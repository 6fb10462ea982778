/** A row is: the style | the grapes that it is for, if not all | the dish | why it works | "veg" if vegetarian. */
export const FIRST_PAIRINGS = `
red | | Burgers off the barbecue | Charred beef makes a red taste smoother and fruitier.
red | | Mushroom pizza | Mushrooms and melted cheese bring out its savoury side. | veg
red | | Tourtière | The spiced meat is hearty enough to keep up.
red | | Aged cheddar | Salt and fat soften any drying feel. | veg
white | | Roast chicken | Mild meat lets the wine's fruit show.
white | | Fish and chips | The wine freshens each bite, as a squeeze of lemon would.
white | | Cheese perogies | A fresh white cuts through potato and sour cream. | veg
white | | Pasta with pesto | Basil suits a white's fresh flavours. | veg
rosé | | Grilled salmon | It is fresh enough for fish and fruity enough for the grill.
rosé | | Greek salad | It stands up to feta, olives and tomato. | veg
rosé | | Chicken shawarma | Cold, fruity wine calms garlic and spice.
rosé | | Falafel and hummus | It refreshes after fried, nutty flavours. | veg
sparkling | | Oysters | Both are cold, clean and a little salty.
sparkling | | Poutine | Bubbles clear the richness of gravy and curds.
sparkling | | Buttered popcorn | Salt and butter make the fruit taste brighter. | veg
sparkling | | Sushi | It is light enough to leave the fish alone.
dessert | | Apple crumble | The wine is sweeter than the dish, so neither tastes sour. | veg
dessert | | Blue cheese | Sweet wine and salty cheese each make the other better. | veg
dessert | | Peach cobbler | Baked fruit echoes the wine's own flavours. | veg
dessert | | Chicken liver pâté | Its tang cuts through the richness.
fortified | | Salted almonds | Nuts suit both the dry and the sweet kinds. | veg
fortified | | Butter tarts | The sweet kinds share their caramel and raisin flavours. | veg
fortified | | Nanaimo bars | A sweet, strong wine is one of the few that can match chocolate. | veg
fortified | | Cured ham and olives | The dry kinds love salty snacks.
red | Cabernet Sauvignon, Cabernet, Petit Verdot | Grilled steak | Fat and salt soften the wine's mouth-drying feel.
red | Cabernet Sauvignon, Cabernet, Petit Verdot | Portobello burgers | Grilled mushrooms are meaty enough for a big red. | veg
red | Merlot | Shepherd's pie | A soft red suits a soft, savoury dish.
red | Merlot | Lentil loaf | Earthy lentils set off its plummy fruit. | veg
red | Pinot Noir, Gamay | Cedar-plank salmon | This red is light enough for a rich fish.
red | Pinot Noir, Gamay | Mushroom risotto | Both have a gentle, earthy side. | veg
red | Pinot Noir, Gamay | Roast turkey | Its tangy red fruit works like cranberry sauce.
red | Syrah, Shiraz, Mourvèdre | Montreal smoked meat | The peppery crust echoes the pepper in the wine.
red | Syrah, Shiraz, Mourvèdre | Grilled eggplant | Smoke and char suit its dark fruit. | veg
red | Malbec, Carménère, Cabernet Franc | Flank steak with herbs | Beef smooths the wine, and herbs freshen it.
red | Malbec, Carménère, Cabernet Franc | Bean-stuffed peppers | Roasted peppers bring out its savoury side. | veg
red | Zinfandel, Primitivo, Grenache | Barbecued ribs | Ripe fruit keeps up with a sweet, sticky sauce.
red | Zinfandel, Primitivo, Grenache | Maple baked beans | A ripe red can take a little sweetness. | veg
red | Sangiovese, Barbera, Montepulciano | Spaghetti and meatballs | A tangy red matches the tang of tomato.
red | Sangiovese, Barbera, Montepulciano | Eggplant parmesan | It cuts through cheese and suits tomato sauce. | veg
red | Tempranillo, Nebbiolo | Slow-cooked lamb | Rich meat softens a dry, savoury red.
red | Tempranillo, Nebbiolo | Wild rice with mushrooms | Earthy flavours meet their match. | veg
white | Chardonnay, Viognier | Lobster rolls | A richer white suits butter and sweet shellfish.
white | Chardonnay, Viognier | Corn on the cob | Sweet, buttery corn echoes its ripe fruit. | veg
white | Sauvignon Blanc, Verdejo, Grüner Veltliner | Goat cheese salad | Tangy cheese and tangy wine soften each other. | veg
white | Sauvignon Blanc, Verdejo, Grüner Veltliner | Fish tacos | It works like the lime on top.
white | Riesling, Gewürztraminer, Chenin Blanc | Butter chicken | Fruity wine cools the spice.
white | Riesling, Gewürztraminer, Chenin Blanc | Tofu stir-fry with ginger | Its fragrance keeps up with ginger and soy. | veg
white | Pinot Grigio, Pinot Gris, Pinot Blanc, Albariño | Steamed mussels | A light white won't hide their sweet, salty taste.
white | Pinot Grigio, Pinot Gris, Pinot Blanc, Albariño | Vegetable quiche | It freshens eggs and cream. | veg
white | Moscato | Fruit salad | Both are light, sweet and fragrant. | veg
white | Moscato | Spicy chicken wings | Sweetness and low alcohol calm the heat.
`;
