export default function offerableItems(shop) {
  return shop.menu.filter((item) => !item.hasAlcohol);
}
