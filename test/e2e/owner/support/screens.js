// Each screen of the owner center, filled as awkwardly as it may be. `text` is the page's language
// file. A screen's function opens it, and gives the part that is drawn last.
import { DAY_MS } from '@hanip/rules';
import { unusedEmail } from '../../../../server/test/support/account-fixtures.js';
import { hoursFromNow, inSeoul } from './seoul.js';
import { setQuietHours, shopInClosedRegion, withoutMenu } from './shops.js';

const LONG_NAME = 'The Little Moonlight Coffee Roasters of Yeonnam!';
const LONG_ITEM = '제주 유기농 말차 크림을 올린 콜드브루 라테';
const LONG_REVIEW = `Quiet at three, good beans. 조용해서 좋았어요. ${'m'.repeat(60)} `
  .repeat(10)
  .slice(0, 1000);

async function busyShop(stack) {
  const menuItem = { name: LONG_ITEM, priceKrw: 1_250_000 };
  const shop = await stack.offeringShop({ name: LONG_NAME, menuItem, offer: { quantity: 1000 } });
  await shop.addMenuItem({ photoKey: await shop.owner.uploadedPhoto() });
  await shop.change({ photoKeys: [await shop.owner.uploadedPhoto()] });
  const { weekday } = inSeoul(hoursFromNow(72));
  await setQuietHours(shop, { weekday }, { weekday, start: '22:30', end: '00:30', quantity: 20 });

  const regular = await stack.signedInCustomer({ displayName: 'Mapo walker' });
  await stack.age.visit(await regular.visit(shop), 2 * DAY_MS);
  await stack.age.visit(await regular.redeemedVisit(shop), DAY_MS);
  const photoKeys = [await regular.uploadedPhoto()];
  const review = await regular.visitAndReview(shop, { text: LONG_REVIEW, photoKeys });
  await shop.owner.put(`${shop.path}/reviews/${review.id}/reply`, { text: 'Thank you!' });
  return shop;
}

async function newShop(stack) {
  return withoutMenu(await stack.pendingShop({ name: LONG_NAME }));
}

export const SCREENS = {
  async 'sign-in with errors'({ center, text }) {
    await center.open();
    await center.button(text.auth.signIn).click();
    return center.announced(text.fieldErrors.required).first();
  },
  async 'sign-up code'({ center, text }) {
    await center.open('/sign-up');
    await center.field(text.auth.email).fill(unusedEmail());
    await center.button(text.auth.sendCode).click();
    return center.button(text.auth.createAccount);
  },
  async 'password reset'({ center, text }) {
    await center.open('/reset-password');
    return center.button(text.auth.sendCode);
  },
  async 'registration with errors'({ center, stack, text }) {
    await center.openAs(await stack.signedInOwner());
    await center.button(text.shop.register).click();
    return center.announced(text.fieldErrors.positionRequired);
  },
  async checklist({ center, stack, text }) {
    await center.openShop(await newShop(stack));
    return center.card(text.checklist.title);
  },
  async 'closed region'({ center, stack, text }) {
    await center.openShop(await shopInClosedRegion(stack));
    return center.announced(text.cannotOffer.regionClosed.title);
  },
  async 'offer form'({ center, stack, text }) {
    const shop = await stack.offeringShop({ name: LONG_NAME, menuItem: { name: LONG_ITEM } });
    await shop.endOffer();
    await center.openShop(shop);
    await center.choose(text.offer.chooseEnd);
    return center.page.getByText(text.arrivals.emptyTitle);
  },
  async 'live offer'({ center, stack, text }) {
    await center.openShop(await busyShop(stack));
    return center.button(text.arrivals.handOver);
  },
  async 'shop switcher'({ center, stack }) {
    await center.openShop(await newShop(stack), '/menu');
    await center.button(new RegExp(LONG_NAME)).click();
    return center.page.getByRole('menu');
  },
  async menu({ center, stack }) {
    await center.openShop(await busyShop(stack), '/menu');
    return center.card(LONG_ITEM);
  },
  async 'menu item form'({ center, stack, text }) {
    await center.openShop(await newShop(stack), '/menu');
    await center.button(text.menu.add).click();
    return center.button(text.common.save);
  },
  async 'menu order'({ center, stack, text }) {
    await center.openShop(await busyShop(stack), '/menu');
    await center.button(text.menu.reorder).click();
    return center.button(text.common.save);
  },
  async 'quiet hours'({ center, stack }) {
    await center.openShop(await busyShop(stack), '/quiet-hours');
    return center.page.getByRole('article').first();
  },
  async 'quiet hours form'({ center, stack, text }) {
    await center.openShop(await stack.approvedShop(), '/quiet-hours');
    await center.button(text.quietHours.add).click();
    await center.choose(text.weekdays[1]);
    return center.button(text.common.save);
  },
  async poster({ center, stack }) {
    await center.openShop(await newShop(stack), '/poster');
    return center.page.getByRole('figure');
  },
  async 'window poster'({ center, stack, text }) {
    await center.openShop(await newShop(stack), '/poster');
    await center.choose(text.poster.window.name);
    return center.button(text.link.copy);
  },
  async 'days off'({ center, stack, text }) {
    await center.openShop(await stack.approvedShop(), '/quiet-hours');
    await center.button(text.daysOff.choose).click();
    await center.page.locator('[aria-current=date]').click();
    return center.button(text.common.save);
  },
  async 'new counter'({ center, stack, text }) {
    await center.openShop(await newShop(stack), '/counters');
    await center.button(text.counters.add).click();
    await center.field(text.counters.name).fill(LONG_NAME);
    await center.button(text.counters.showCode).click();
    return center.button(text.link.copy);
  },
  async pairing({ center, stack, text }) {
    await center.openAs(await stack.signedInOwner(), '/pair#code');
    return center.button(text.pair.signOutAndConnect);
  },
  async "counter's Today"({ center, stack, text }) {
    await center.openAsCounter(await busyShop(stack));
    return center.button(text.arrivals.handOver);
  },
  async confirmation({ center, stack, text }) {
    await center.openShop(await newShop(stack), '/poster');
    await center.button(text.poster.replace).click();
    return center.button(text.common.cancel);
  },
  async toast({ center, stack, text }) {
    await center.openShop(await stack.offeringShop());
    await center.button(text.offer.end).click();
    return center.announced(text.toasts.offerEnded);
  },
  async reviews({ center, stack, text }) {
    await center.openShop(await busyShop(stack), '/reviews');
    return center.button(text.reviews.editReply);
  },
  async 'reply form'({ center, stack, text }) {
    await center.openShop(await busyShop(stack), '/reviews');
    await center.button(text.reviews.editReply).click();
    return center.button(text.reviews.post);
  },
  async 'review report'({ center, stack, text }) {
    await center.openShop(await busyShop(stack), '/reviews');
    await center.button(text.report.title).click();
    return center.button(text.report.send);
  },
  async results({ center, stack, text }) {
    await center.openShop(await busyShop(stack), '/results');
    return center.card(text.results.byHour);
  },
  async 'empty results'({ center, stack, text }) {
    await center.openShop(await newShop(stack), '/results');
    return center.page.getByText(text.results.emptyTitle);
  },
  async 'shop details'({ center, stack, text }) {
    await center.openShop(await busyShop(stack), '/details');
    await center.field(text.shop.position).fill('37.5563, 126.9236');
    await center.page.reload();
    return center.announced(text.shop.moveWarning);
  },
  async 'closing warning'({ center, stack, text }) {
    await center.openShop(await busyShop(stack), '/details');
    await center.button(text.closing.shop.button).click();
    return center.announced(text.closing.stillGood);
  },
  async account({ center, stack, text }) {
    await center.openAs((await newShop(stack)).owner, '/account');
    return center.heading(text.account.title);
  },
  async loading({ center, stack }) {
    const shop = await newShop(stack);
    await center.page.route(`**${shop.path}`, () => {});
    await center.openShop(shop);
    return center.page.getByRole('progressbar');
  },
  async failure({ center, stack, text }) {
    const shop = await newShop(stack);
    await center.page.route(`**${shop.path}`, (route) => route.abort('internetdisconnected'));
    await center.openShop(shop);
    return center.button(text.common.retry);
  },
  async offline({ center, stack, text }) {
    await center.openShop(await newShop(stack));
    await center.button(new RegExp(LONG_NAME)).waitFor();
    await center.link(text.checklist.poster.title).waitFor();
    await center.page.context().setOffline(true);
    await center.link(text.checklist.poster.title).click();
    return center.announced(text.states.offlineWaiting);
  },
};
