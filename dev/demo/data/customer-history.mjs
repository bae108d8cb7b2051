// What the test customer has done so far.

export const BOOKMARKED_SHOPS = ['Crumb & Co', 'Noodle Alley', 'Butter Lane', 'Morning Moon'];

// Oldest first. None is from today, so no shop starts in its cooldown.
export const PAST_VISITS = [
  { shopName: 'Noodle Alley', daysAgo: 24 },
  {
    shopName: 'Sugar Attic',
    daysAgo: 19,
    review: { stars: 4, text: 'Three flights of stairs, and worth every one of them.' },
  },
  { shopName: 'Butter Lane', daysAgo: 15 },
  { shopName: 'Crumb & Co', daysAgo: 12 },
  { shopName: 'Red Ladle', daysAgo: 8 },
  { shopName: 'Mandu House', daysAgo: 5, status: 'expired' },
  {
    shopName: 'Butter Lane',
    daysAgo: 2,
    review: { stars: 5, text: 'Still warm from the oven. I bought four more.', photos: 2 },
  },
  { shopName: 'Paper Boat', daysAgo: 1 },
];
