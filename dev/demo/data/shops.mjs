import * as menus from './menus.mjs';

// The streets are Hongdae's, and the shops are invented. Outside the crowded block they stand
// about 300 m apart, so that each has room for its label at the map's first zoom.

const WEEKDAY_AFTERNOONS = [1, 2, 3, 4, 5].map((weekday) => ({
  weekday,
  start: '15:00',
  end: '17:00',
}));

function shop(name, category, menu, street, lat, lng, offer) {
  return { name, category, menu, addressText: `${street}, Mapo-gu`, lat, lng, offer };
}

function offer(hours, quantity = null) {
  return { hours, quantity };
}

const TEST_OWNERS_SHOPS = [
  {
    ...shop('Morning Moon', 'cafe', menus.COFFEE, '27 Wausan-ro', 37.5563, 126.9236, offer(8, 10)),
    quietHours: WEEKDAY_AFTERNOONS,
  },
  shop('Butter Lane', 'bakery', menus.PASTRY, '8 Donggyo-ro', 37.5586, 126.9265, offer(6)),
  shop('Noodle Alley', 'korean', menus.NOODLES, '41 Hongik-ro', 37.5566, 126.9195),
];

const OTHER_SHOPS = [
  shop('Mandu House', 'korean', menus.MANDU, '15 Jandari-ro', 37.5541, 126.92, offer(5)),
  shop('Sugar Attic', 'dessert', menus.CAKES, '94 Wausan-ro', 37.555, 126.9262, offer(4, 6)),
  shop('Paper Boat', 'cafe', menus.MILK_TEA, '162 Donggyo-ro', 37.5592, 126.9213, offer(7)),
  shop('Crumb & Co', 'dessert', menus.COOKIES, '130 Wausan-ro', 37.5561, 126.9279),
  shop('Red Ladle', 'snack', menus.TTEOKBOKKI, '66 Wausan-ro', 37.5509, 126.9233, offer(9)),
  shop('Ring Road Bagels', 'bakery', menus.BAGELS, '5 Yeonnam-ro', 37.5619, 126.9241, offer(3, 20)),
  shop('Lantern Ramen', 'asian', menus.RAMEN, '33 Yeonnam-ro', 37.5621, 126.9194, offer(6)),
  shop('Half Moon Pizza', 'western', menus.PIZZA, '19 Yeonhui-ro', 37.5624, 126.9294, offer(5, 12)),
  shop('Slow Kettle', 'cafe', menus.TEA, '72 Yanghwa-ro', 37.5513, 126.9186, offer(8)),
  shop('Snow Spoon', 'dessert', menus.ICES, '12 Seogang-ro', 37.5511, 126.9281, offer(4)),
  shop('Ember Yard', 'korean', menus.GRILL, '24 Sinchon-ro', 37.5589, 126.9314, offer(7)),
  shop('Patty Club', 'western', menus.BURGERS, '158 Wausan-ro', 37.5537, 126.932, offer(6)),
  shop('Little Tide', 'asian', menus.SUSHI, '88 Seongmisan-ro', 37.5594, 126.9151, offer(3, 8)),
  shop('Last Train', 'bar', menus.BEER, '57 Jandari-ro', 37.5539, 126.9156, offer(10)),
  shop('Third Crack', 'cafe', menus.ROASTERY, '103 Jandari-ro', 37.5567, 126.9138, offer(5)),
  shop('Toast Stop', 'snack', menus.STREET_FOOD, '60 Sinchon-ro', 37.5562, 126.9337, offer(9)),
  shop('Basil Scooter', 'asian', menus.WOK, '190 Seongmisan-ro', 37.5646, 126.9218, offer(7)),
  shop('Late Riser', 'western', menus.BRUNCH, '266 Donggyo-ro', 37.5644, 126.9266, offer(4)),
  shop('B-Side', 'bar', menus.WINE, '45 Dongmak-ro', 37.5484, 126.9207, offer(11, 5)),
  shop('Stone Pot', 'korean', menus.STEWS, '112 Dongmak-ro', 37.5482, 126.9256, offer(6)),
  shop('Flour Hour', 'bakery', menus.PASTRY, '9 Dongmak-ro', 37.5486, 126.9158),
  shop('Cloud Scoop', 'dessert', menus.ICES, '36 World Cup-ro', 37.5514, 126.9134, offer(8)),
  shop('After School', 'snack', menus.TTEOKBOKKI, '51 Seongsan-ro', 37.5622, 126.9143, offer(5)),
  shop('Rooftop Radio', 'bar', menus.BEER, '77 Seogang-ro', 37.551, 126.9331),
  shop('Green Window', 'cafe', menus.COFFEE, '81 Yeonnam-ro', 37.5648, 126.917, offer(9)),
  shop('Guksu Corner', 'korean', menus.NOODLES, '148 Dongmak-ro', 37.5483, 126.9305, offer(7)),
  {
    ...shop('Sprinkle', 'bakery', menus.DOUGHNUTS, '70 World Cup-ro', 37.5541, 126.9108, offer(6)),
    isNew: true,
  },
];

export const SHOPS = [
  ...TEST_OWNERS_SHOPS.map((plan) => ({ ...plan, belongsToTestOwner: true })),
  ...OTHER_SHOPS,
];

// Where version 1.0 put these shops. There, the opening view's edges and buttons hide their labels.
export const FORMER_POSITIONS = {
  'Mandu House': { lat: 37.5541, lng: 126.9206 },
  'Sugar Attic': { lat: 37.5538, lng: 126.9262 },
  'Half Moon Pizza': { lat: 37.5615, lng: 126.9287 },
  'Patty Club': { lat: 37.5537, lng: 126.9311 },
  'Little Tide': { lat: 37.5594, lng: 126.9161 },
};

// A short pan north of the opening view, packed like a real street. Four buildings hold several.
export const CROWDED_BLOCK = [
  shop('Third Floor Tea', 'cafe', menus.TEA, '51 Yeonnam-ro', 37.5632, 126.924, offer(4, 3)),
  shop('Basement Bread', 'bakery', menus.PASTRY, '51 Yeonnam-ro', 37.5632, 126.924, offer(5)),
  shop('Stairwell Sushi', 'asian', menus.SUSHI, '51 Yeonnam-ro', 37.5632, 126.924, offer(6)),
  shop('Top Shelf', 'bar', menus.WINE, '51 Yeonnam-ro', 37.5632, 126.924, offer(7, 15)),
  shop('Twin Kettle', 'cafe', menus.COFFEE, '54 Yeonnam-ro', 37.5635, 126.9247, offer(8)),
  shop('Upstairs Mandu', 'korean', menus.MANDU, '54 Yeonnam-ro', 37.5635, 126.9247, offer(9)),
  shop('Cellar Scoop', 'dessert', menus.ICES, '54 Yeonnam-ro', 37.5635, 126.9247, offer(4)),
  shop('Alley Cat Coffee', 'cafe', menus.ROASTERY, '46 Yeonnam-ro', 37.5628, 126.9234, offer(5)),
  shop('One More Slice', 'western', menus.PIZZA, '46 Yeonnam-ro', 37.5628, 126.9234, offer(6)),
  shop('Pocket Toast', 'snack', menus.STREET_FOOD, '59 Yeonnam-ro', 37.5627, 126.9246, offer(7, 4)),
  shop('Pearl Room', 'cafe', menus.MILK_TEA, '59 Yeonnam-ro', 37.5627, 126.9246, offer(8, 15)),
  shop('Railside Bagels', 'bakery', menus.BAGELS, '42 Yeonnam-ro', 37.5626, 126.9231, offer(9)),
  shop('Tiny Wok', 'asian', menus.WOK, '44 Yeonnam-ro', 37.5626, 126.9239, offer(4)),
  shop('Jam Jar', 'dessert', menus.CAKES, '47 Yeonnam-ro', 37.5632, 126.9231, offer(5)),
  shop('Night Ferry', 'bar', menus.BEER, '48 Yeonnam-ro', 37.5635, 126.9233, offer(6)),
  shop('Warm Stone', 'korean', menus.STEWS, '49 Yeonnam-ro', 37.5638, 126.9231, offer(7)),
  shop('Ginkgo Grill', 'korean', menus.GRILL, '50 Yeonnam-ro', 37.5637, 126.9239, offer(8)),
  shop('Hole in One', 'bakery', menus.DOUGHNUTS, '52 Yeonnam-ro', 37.5629, 126.9241, offer(9, 15)),
  shop('Spicy Recess', 'snack', menus.TTEOKBOKKI, '55 Yeonnam-ro', 37.5639, 126.9244, offer(4)),
  shop('Slurp Stop', 'asian', menus.RAMEN, '56 Yeonnam-ro', 37.5638, 126.9251, offer(5)),
  shop('Cookie Window', 'dessert', menus.COOKIES, '57 Yeonnam-ro', 37.5631, 126.9248, offer(6)),
  shop('Bun Voyage', 'western', menus.BURGERS, '58 Yeonnam-ro', 37.5633, 126.9253, offer(7)),
  shop('Long Noodle', 'korean', menus.NOODLES, '61 Yeonnam-ro', 37.5629, 126.9253, offer(8)),
  shop('Sunny Side', 'western', menus.BRUNCH, '62 Yeonnam-ro', 37.5625, 126.9251, offer(9)),
  shop(
    'The Little Roastery at the End of the Forest Path',
    'cafe',
    menus.ROASTERY,
    '53 Yeonnam-ro',
    37.564,
    126.9236,
    offer(4, 15),
  ),
];

// It exists only once --shop-at has given it a position.
export const NEARBY_SHOP = {
  name: 'Next Door',
  category: 'cafe',
  menu: menus.ROASTERY,
  addressText: 'Right where you are',
  offer: offer(11),
  belongsToTestOwner: true,
};
