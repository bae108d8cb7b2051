import * as menus from './menus.mjs';

// The streets are Hongdae's, and the shops are invented. They stand about 300 m apart, so that
// their labels clear each other at the map's first zoom.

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
  shop('Mandu House', 'korean', menus.MANDU, '15 Jandari-ro', 37.5541, 126.9206, offer(5)),
  shop('Sugar Attic', 'dessert', menus.CAKES, '94 Wausan-ro', 37.5538, 126.9262, offer(4, 6)),
  shop('Paper Boat', 'cafe', menus.MILK_TEA, '162 Donggyo-ro', 37.5592, 126.9213, offer(7)),
  shop('Crumb & Co', 'dessert', menus.COOKIES, '130 Wausan-ro', 37.5561, 126.9279),
  shop('Red Ladle', 'snack', menus.TTEOKBOKKI, '66 Wausan-ro', 37.5509, 126.9233, offer(9)),
  shop('Ring Road Bagels', 'bakery', menus.BAGELS, '5 Yeonnam-ro', 37.5619, 126.9241, offer(3, 20)),
  shop('Lantern Ramen', 'asian', menus.RAMEN, '33 Yeonnam-ro', 37.5621, 126.9194, offer(6)),
  shop('Half Moon Pizza', 'western', menus.PIZZA, '19 Yeonhui-ro', 37.5615, 126.9287, offer(5, 12)),
  shop('Slow Kettle', 'cafe', menus.TEA, '72 Yanghwa-ro', 37.5513, 126.9186, offer(8)),
  shop('Snow Spoon', 'dessert', menus.ICES, '12 Seogang-ro', 37.5511, 126.9281, offer(4)),
  shop('Ember Yard', 'korean', menus.GRILL, '24 Sinchon-ro', 37.5589, 126.9314, offer(7)),
  shop('Patty Club', 'western', menus.BURGERS, '158 Wausan-ro', 37.5537, 126.9311, offer(6)),
  shop('Little Tide', 'asian', menus.SUSHI, '88 Seongmisan-ro', 37.5594, 126.9161, offer(3, 8)),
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

// It exists only once --shop-at has given it a position.
export const NEARBY_SHOP = {
  name: 'Next Door',
  category: 'cafe',
  menu: menus.ROASTERY,
  addressText: 'Right where you are',
  offer: offer(11),
  belongsToTestOwner: true,
};
