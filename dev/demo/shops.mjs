import { runOperator } from '../runner/operator.mjs';
import { signIn } from './accounts.mjs';
import { ownerOf } from './data/people.mjs';
import { uploadPhotos } from './photos.mjs';
import { openRegionAround } from './regions.mjs';

const PHOTOS_PER_SHOP = 3;

// A plan is a shop as data/shops.mjs describes it. Gives the shop, with its plan and its owner.
// A registration that was cut short is taken up where it stopped.
export async function registerShop(demo, plan) {
  const owner = await signIn(demo, ownerOf(plan));
  const [photoKeys, menuPhotoKeys] = await Promise.all([
    uploadPhotos(owner, plan.menu.slice(0, PHOTOS_PER_SHOP)),
    uploadPhotos(owner, plan.menu),
  ]);

  const { name, category, addressText, lat, lng } = plan;
  const form = { name, category, addressText, lat, lng, photoKeys };
  const shop = (await shopNamed(owner, name)) ?? (await owner.api.post('/owner/shops', form));

  const menu = [...shop.menu];
  for (const item of plan.menu.slice(menu.length)) {
    const photoKey = menuPhotoKeys[menu.length];
    const itemForm = { name: item.name, priceKrw: item.priceKrw, photoKey };
    menu.push(await owner.api.post(`/owner/shops/${shop.id}/menu`, itemForm));
  }

  if (plan.quietHours) {
    const slots = plan.quietHours.map((slot) => ({ ...slot, menuItemId: menu[0].id }));
    await owner.api.put(`/owner/shops/${shop.id}/schedule`, { slots });
  }
  return { ...shop, menu, plan, owner };
}

// Gives nothing for a shop that was never registered, or has been renamed since.
export async function findShop(demo, plan) {
  const owner = await signIn(demo, ownerOf(plan));
  const shop = await shopNamed(owner, plan.name);
  return shop && { ...shop, plan, owner };
}

async function shopNamed(owner, name) {
  const shops = await owner.api.get('/owner/shops');
  return shops.find((shop) => shop.name === name);
}

export function approveShops({ settings }, shops) {
  return runOperator(settings, ['shops', 'approve', ...shops.map(({ id }) => id)]);
}

// Registers the shop at any position in the world, or moves it there.
export async function placeShop(demo, plan, position) {
  await openRegionAround(demo, `Around ${position.lat}, ${position.lng}`, position);

  const placed = await findShop(demo, plan);
  const shop = placed
    ? await placed.owner.api.patch(`/owner/shops/${placed.id}`, position)
    : await registerShop(demo, { ...plan, ...position });
  await approveShops(demo, [shop]);
  return shop;
}
