import * as menus from './data/menus.mjs';
import { approveShops, registerShop } from './shops.mjs';

// A few steps from Paper Boat, under another owner, so the console warns of a duplicate.
const NEW_SHOP = {
  name: 'Paper Boat Cafe',
  category: 'cafe',
  menu: menus.COFFEE,
  addressText: '162 Donggyo-ro, Mapo-gu',
  lat: 37.5593,
  lng: 126.92135,
};
const MOVED_SHOP = {
  name: 'Tiny Oven',
  category: 'bakery',
  menu: menus.PASTRY,
  addressText: '31 Seongmisan-ro, Mapo-gu',
  lat: 37.5604,
  lng: 126.9172,
};
const RENAMED_SHOP = {
  name: 'Green Gate',
  category: 'cafe',
  menu: menus.TEA,
  addressText: '48 Dongmak-ro, Mapo-gu',
  lat: 37.5483,
  lng: 126.9204,
};

// Fills the operator's queue.
export async function seedWaitingShops(demo) {
  const [added, moved, renamed] = await Promise.all(
    [NEW_SHOP, MOVED_SHOP, RENAMED_SHOP].map((plan) => registerShop(demo, plan)),
  );
  await approveShops(demo, [moved, renamed]);

  const edit = ({ id, owner }, changes) => owner.api.patch(`/owner/shops/${id}`, changes);
  await edit(added, { businessNumber: '999-81-99992' });
  await edit(moved, { addressText: '75 Seongmisan-ro, Mapo-gu', lat: 37.5616, lng: 126.9177 });
  await edit(renamed, { name: 'Green Door' });
}
