// The first item of a menu is the one that its shop gives away.

function item(name, priceKrw, emoji, ground) {
  return { name, priceKrw, emoji, ground };
}

export const COFFEE = [
  item('Americano', 4500, 'hot-beverage', 'latte'),
  item('Strawberry cake', 7000, 'shortcake', 'rose'),
  item('Cookie', 3000, 'cookie', 'lilac'),
  item('Croissant', 4200, 'croissant', 'butter'),
  item('Milk tea', 5500, 'bubble-tea', 'mint'),
  item('Lemonade', 5800, 'lemon', 'sky'),
];

export const TEA = [
  item('Green tea', 5500, 'teacup-without-handle', 'mint'),
  item('Honey yakgwa', 3000, 'moon-cake', 'butter'),
  item('Pot of omija tea', 8000, 'teapot', 'rose'),
  item('Rice cake skewer', 3500, 'dango', 'lilac'),
];

export const MILK_TEA = [
  item('Bubble tea', 5200, 'bubble-tea', 'lilac'),
  item('Egg tart', 3200, 'pie', 'butter'),
  item('Peach iced tea', 4800, 'peach', 'coral'),
  item('Tangerine juice', 6000, 'tangerine', 'sky'),
];

export const ROASTERY = [
  item('Filter coffee', 6000, 'hot-beverage', 'sky'),
  item('Caramel pudding', 5000, 'custard', 'latte'),
  item('Cold brew', 5500, 'cup-with-straw', 'mint'),
  item('Brownie', 4200, 'chocolate-bar', 'rose'),
];

export const PASTRY = [
  item('Salt bread', 3500, 'croissant', 'butter'),
  item('Milk loaf', 6000, 'bread', 'sky'),
  item('Baguette', 4500, 'baguette-bread', 'mint'),
  item('Butter pretzel', 4200, 'pretzel', 'rose'),
];

export const BAGELS = [
  item('Plain bagel', 3800, 'bagel', 'sky'),
  item('Salmon sandwich', 9500, 'sandwich', 'coral'),
  item('Potato soup', 6500, 'bowl-with-spoon', 'butter'),
  item('Flat white', 5000, 'hot-beverage', 'latte'),
];

export const DOUGHNUTS = [
  item('Doughnut', 3600, 'doughnut', 'mint'),
  item('Apple pie', 5500, 'pie', 'coral'),
  item('Chestnut loaf', 7000, 'bread', 'butter'),
  item('Cold milk', 3000, 'glass-of-milk', 'sky'),
];

export const CAKES = [
  item('Mini cake', 5500, 'cupcake', 'rose'),
  item('Strawberry shortcake', 8000, 'shortcake', 'mint'),
  item('Custard pudding', 4800, 'custard', 'lilac'),
  item('Black tea', 5500, 'teapot', 'butter'),
];

export const COOKIES = [
  item('Chocolate cookie', 3500, 'cookie', 'lilac'),
  item('Butter waffle', 5500, 'waffle', 'sky'),
  item('Pancake stack', 11000, 'pancakes', 'rose'),
  item('Hot chocolate', 5500, 'hot-beverage', 'latte'),
];

export const ICES = [
  item('Soft serve', 4000, 'soft-ice-cream', 'sky'),
  item('Strawberry bingsu', 13000, 'shaved-ice', 'rose'),
  item('Sundae', 7500, 'ice-cream', 'mint'),
  item('Affogato', 6000, 'hot-beverage', 'latte'),
];

export const MANDU = [
  item('Fried mandu', 5000, 'dumpling', 'coral'),
  item('Mandu soup', 9000, 'pot-of-food', 'butter'),
  item('Spicy cold noodles', 8500, 'steaming-bowl', 'sky'),
  item('Kimchi mandu', 5500, 'dumpling', 'mint'),
];

export const NOODLES = [
  item('Janchi guksu', 6000, 'steaming-bowl', 'mint'),
  item('Seafood pancake', 14000, 'flatbread', 'coral'),
  item('Clam kalguksu', 9500, 'pot-of-food', 'sky'),
  item('Rice ball', 3000, 'rice-ball', 'butter'),
];

export const STEWS = [
  item('Steamed egg', 4000, 'egg', 'coral'),
  item('Kimchi stew', 9000, 'pot-of-food', 'mint'),
  item('Spicy pork', 11000, 'shallow-pan-of-food', 'butter'),
  item('Grilled mackerel', 12000, 'fish', 'sky'),
];

export const GRILL = [
  item('Corn cheese', 5000, 'ear-of-corn', 'butter'),
  item('Pork belly', 16000, 'bacon', 'mint'),
  item('Beef short rib', 29000, 'cut-of-meat', 'latte'),
  item('Soybean stew', 7000, 'pot-of-food', 'coral'),
];

export const RAMEN = [
  item('Gyoza', 4500, 'dumpling', 'lilac'),
  item('Shoyu ramen', 10000, 'steaming-bowl', 'coral'),
  item('Curry rice', 9500, 'curry-rice', 'sky'),
  item('Fried chicken bites', 7000, 'poultry-leg', 'butter'),
];

export const SUSHI = [
  item('Prawn tempura', 5000, 'fried-shrimp', 'sky'),
  item('Sushi set', 16000, 'sushi', 'mint'),
  item('Lunch box', 12000, 'bento-box', 'butter'),
  item('Onigiri', 3000, 'rice-ball', 'rose'),
];

export const WOK = [
  item('Iced milk tea', 4500, 'bubble-tea', 'coral'),
  item('Pad thai', 11000, 'takeout-box', 'mint'),
  item('Green curry', 12000, 'curry-rice', 'butter'),
  item('Beef pho', 10500, 'steaming-bowl', 'lilac'),
];

export const PIZZA = [
  item('Pizza slice', 4900, 'pizza', 'mint'),
  item('Tomato spaghetti', 14000, 'spaghetti', 'sky'),
  item('Garden salad', 9000, 'green-salad', 'butter'),
  item('Garlic bread', 5000, 'baguette-bread', 'coral'),
];

export const BURGERS = [
  item('Fries', 4000, 'french-fries', 'sky'),
  item('Cheeseburger', 9800, 'hamburger', 'butter'),
  item('Chilli dog', 7500, 'hot-dog', 'mint'),
  item('Milkshake', 6000, 'cup-with-straw', 'rose'),
];

export const BRUNCH = [
  item('Soup of the day', 6000, 'bowl-with-spoon', 'butter'),
  item('Avocado toast', 12000, 'avocado', 'rose'),
  item('Big breakfast', 15000, 'cooking', 'sky'),
  item('Ricotta pancakes', 13000, 'pancakes', 'lilac'),
];

export const TTEOKBOKKI = [
  item('Fish cake', 2000, 'oden', 'butter'),
  item('Tteokbokki', 5000, 'shallow-pan-of-food', 'coral'),
  item('Fried prawns', 4500, 'fried-shrimp', 'mint'),
  item('Tuna rice ball', 3500, 'rice-ball', 'lilac'),
];

export const STREET_FOOD = [
  item('Egg toast', 3500, 'sandwich', 'lilac'),
  item('Corn dog', 3000, 'hot-dog', 'sky'),
  item('Roast sweet potato', 3000, 'roasted-sweet-potato', 'butter'),
  item('Honey hotteok', 2000, 'honey-pot', 'mint'),
];

export const BEER = [
  item('Dried squid', 7000, 'squid', 'sky'),
  item('Fried chicken', 19000, 'poultry-leg', 'coral'),
  item('Draught lager', 5000, 'beer-mug', 'mint'),
  item('Honey peanuts', 4000, 'peanuts', 'lilac'),
];

export const WINE = [
  item('Cheese plate', 9000, 'cheese-wedge', 'lilac'),
  item('House red', 9000, 'wine-glass', 'rose'),
  item('Highball', 8000, 'tumbler-glass', 'sky'),
  item('Olives', 5000, 'olive', 'butter'),
];
