// Each screen of the console, in whichever language. A screen's function opens it, and gives the
// part that is drawn last.
import { randomUUID } from 'node:crypto';
import { collection, feature, squareAround } from '../../../../server/test/operator/geojson.js';
import { bodyOf } from '../../../../server/test/support/client.js';
import { boxAround, unservedSpot } from '../../../../server/test/support/places.js';

const LONG_NAME = 'The Little Moonlight Coffee Roasters of Yeonnam!';
const LONG_TEXT = `Quiet at three. 조용해서 좋았어요. ${'m'.repeat(60)}`;

async function openPage({ desk, stack }, path) {
  await desk.openAs(await stack.signedInOperator(), path);
  return desk.page.getByRole('main');
}

// The name of a button that asks before it acts ends in an ellipsis.
function decisionIn(part) {
  return part.getByRole('button', { name: /…$/ }).first();
}

async function reviewOfAShop(stack) {
  const shop = await stack.offeringShop({ name: LONG_NAME });
  const author = await stack.signedInCustomer();
  const photoKeys = [await author.uploadedPhoto()];
  const review = await author.visitAndReview(shop, { text: LONG_TEXT, photoKeys });
  await bodyOf(shop.owner.put(`${shop.path}/reviews/${review.id}/reply`, { text: 'Thank you!' }));
  return { shop, author, review };
}

export const SCREENS = {
  async 'sign-in with errors'({ desk }) {
    await desk.open();
    await desk.page.locator('[type=submit]').click();
    return desk.announced(/\S/).first();
  },
  async password({ desk }) {
    await desk.open('/set-password');
    return desk.page.locator('[type=submit]');
  },
  async overview(fixtures) {
    const main = await openPage(fixtures, '/overview');
    return main.getByRole('table').last();
  },
  async shop({ desk, stack }) {
    const shop = await stack.pendingShop({ name: LONG_NAME });
    await shop.change({ photoKeys: [await shop.owner.uploadedPhoto()] });
    return decisionIn(await openPage({ desk, stack }, `/shops/${shop.id}`));
  },
  async 'reason form'({ desk, stack }) {
    const decision = await SCREENS.shop({ desk, stack });
    await decision.click();
    return desk.page.getByRole('dialog').getByRole('textbox');
  },
  async problem({ desk, stack }) {
    const { shop, author } = await reviewOfAShop(stack);
    const { id } = await bodyOf(author.reportProblem(shop, { text: LONG_TEXT }));
    return decisionIn(await openPage({ desk, stack }, `/problems/${id}`));
  },
  async review({ desk, stack }) {
    const { review } = await reviewOfAShop(stack);
    return decisionIn(await openPage({ desk, stack }, `/reviews/${review.id}`));
  },
  async account({ desk, stack }) {
    const { author } = await reviewOfAShop(stack);
    return decisionIn(await openPage({ desk, stack }, `/accounts/${author.id}`));
  },
  async region({ desk, stack }) {
    const { id } = await stack.region({ name: randomUUID(), ...boxAround(unservedSpot()) });
    return decisionIn(await openPage({ desk, stack }, `/regions/${id}`));
  },
  async 'region import'({ desk, stack }) {
    await openPage({ desk, stack }, '/regions/import');
    const buffer = Buffer.from(collection(feature('Mapo-gu', squareAround(unservedSpot()))));
    const file = { name: 'regions.geojson', mimeType: 'application/geo+json', buffer };
    await desk.page.locator('[type=file]').setInputFiles(file);
    return desk.field('name');
  },
  async search({ desk, stack }) {
    await reviewOfAShop(stack);
    await openPage({ desk, stack }, '/search?q=Moonlight');
    return desk.link(LONG_NAME).first();
  },
  async activity({ desk, stack }) {
    await stack.pendingShop({ name: LONG_NAME });
    await openPage({ desk, stack }, '/activity');
    return desk.link(LONG_NAME).first();
  },
  async company(fixtures) {
    const main = await openPage(fixtures, '/company');
    return main.locator('[type=submit]');
  },
};
