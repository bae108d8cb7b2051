export const CATEGORIES = [
  'cafe',
  'bakery',
  'dessert',
  'korean',
  'asian',
  'western',
  'snack',
  'bar',
];
