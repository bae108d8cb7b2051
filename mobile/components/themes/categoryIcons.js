export const categoryIcons = {
  cafe: 'coffee',
  bakery: 'food-croissant',
  dessert: 'cupcake',
  korean: 'pot-steam',
  asian: 'noodles',
  western: 'pizza',
  snack: 'food-hot-dog',
  bar: 'glass-mug-variant',
};
