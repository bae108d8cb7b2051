import { SHOPS } from './data/shops.mjs';
import { findShop } from './shops.mjs';

const WEEK = [0, 1, 2, 3, 4, 5, 6];

// Each shop takes one of these by its place in the list, so something is coming up at any hour.
const ROUTINES = [
  { hoursText: 'Open 10 AM to 9 PM', start: '15:00', end: '17:00' },
  { hoursText: 'Open 8 AM to 7 PM', start: '10:00', end: '11:30' },
  {
    hoursText: 'Open 11 AM to 10 PM, closed on Mondays',
    start: '15:30',
    end: '17:00',
    closedOn: 1,
  },
  { hoursText: 'Open noon to midnight', start: '21:00', end: '22:30' },
  { hoursText: 'Open 11 AM to 9 PM, closed on Sundays', start: '14:00', end: '16:00', closedOn: 0 },
  { hoursText: 'Open 11:30 AM to 11 PM', start: '17:00', end: '18:00' },
];

const ENTRANCES = [
  'B1, down the stairs beside the florist',
  'The yellow door at the end of the alley',
  null,
  '2F, above the stationer',
  'Through the courtyard, on the left',
];

// It fills only what is empty, since the demo's user may have edited a shop.
export async function addDetails(demo, plans) {
  for (const [index, plan] of plans.entries()) {
    const shop = await findShop(demo, plan);
    if (shop?.status !== 'approved') continue;

    const routine = ROUTINES[index % ROUTINES.length];
    await shop.owner.api.patch(`/owner/shops/${shop.id}`, {
      // No exchange in Seoul starts with 0, so these are nobody's numbers.
      phone: shop.phone ?? `02-000-${1000 + index}`,
      hoursText: shop.hoursText ?? routine.hoursText,
      entranceNote: shop.entranceNote ?? ENTRANCES[index % ENTRANCES.length],
    });
    // A shop that starts without an offer gets none here, to show how such a shop looks.
    if (plan.offer) await addQuietHours(shop, routine);
  }
}

// The test customer has bookmarked this shop, which starts without an offer. Its quiet hours are
// short, so that Bookmarks nearly always shows them as its next offer.
export async function seedNextOffer(demo) {
  const plan = SHOPS.find(({ name }) => name === 'Crumb & Co');
  const shop = await findShop(demo, plan);
  if (shop?.status === 'approved') await addQuietHours(shop, { start: '10:00', end: '10:30' });
}

async function addQuietHours({ id, menu, owner }, { start, end, closedOn }) {
  const path = `/owner/shops/${id}/schedule`;
  const schedule = await owner.api.get(path);
  const item = menu.find(({ hasAlcohol }) => !hasAlcohol);
  if (schedule.slots.length > 0 || !item) return;

  const openDays = WEEK.filter((weekday) => weekday !== closedOn);
  const slots = openDays.map((weekday) => ({ weekday, start, end, menuItemId: item.id }));
  await owner.api.put(path, { slots });
}
