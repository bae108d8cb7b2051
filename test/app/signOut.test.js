import { MINUTE_MS } from '@hanip/rules';
import {
  GANGNAM,
  answerQuestion,
  button,
  customer,
  fillReview,
  goOffline,
  goOnline,
  launch,
  launchAtReviewForm,
  launchAtSettings,
  launchAtTab,
  launchSignedIn,
  openTab,
  ordinaryStorage,
  panTo,
  passTime,
  phone,
  press,
  quit,
  records,
  releaseReplies,
  restart,
  screen,
  signInAs,
  signedInUser,
  traffic,
} from './support';

describe('signing out', () => {
  test('ends the sign-in on the phone', async () => {
    await launchAtSettings();

    await press('Sign out');

    expect(button('Sign in')).toBeOnTheScreen();
    expect(phone.token).toBeNull();
  });

  test('ends the sign-in on the server', async () => {
    await launchAtSettings();

    await press('Sign out');

    expect(records.signIns.size).toBe(0);
  });

  test("clears the account's alerts from the tray", async () => {
    await launchAtSettings();

    await press('Sign out');

    expect(phone.device.push.dismissAll).toHaveBeenCalledTimes(1);
  });

  test('does not wait for a slow server', async () => {
    traffic.hold('POST /auth/logout');
    await launchAtSettings();

    await press('Sign out');

    expect(button('Sign in')).toBeOnTheScreen();
  });

  test('works offline', async () => {
    await launchAtSettings();
    await goOffline();

    await press('Sign out');

    expect(button('Sign in')).toBeOnTheScreen();
    expect(phone.token).toBeNull();
  });

  test('leaves neither the last map nor the last region on the phone', async () => {
    records.addOfferingShop(GANGNAM);
    await launchSignedIn();
    await panTo(GANGNAM);
    await restart();
    await press('Settings');

    await press('Sign out');
    await quit();

    const stored = await ordinaryStorage();
    expect(stored).not.toContain('Corner Cafe');
    expect(stored).not.toContain(String(GANGNAM.lat));
  });

  test.each([
    ['Bookmarks', 'GET /bookmarks'],
    ['History', 'GET /visits'],
  ])("shows the next account nothing of the last one's %s", async (tab, call) => {
    const shop = records.addShop();
    customer.bookmarks.add(shop);
    records.addVisit(customer, shop);
    await launchAtTab(tab);
    await press('Settings');
    await press('Sign out');
    traffic.hold(call);

    await signInAs(records.addUser());
    await openTab(tab);

    expect(screen.queryByText('Corner Cafe')).toBeNull();
  });

  test("shows the next account its own name, not the last one's", async () => {
    await launchAtSettings();
    await press('Sign out');
    traffic.hold('GET /me');

    await signInAs(records.addUser({ displayName: 'Waffle Fan' }));
    await press('Settings');

    expect(screen.getByText(/Fan$/)).toHaveTextContent('Waffle Fan');
  });

  test('shows the next account nothing of a reply that came late for the last', async () => {
    await launchAtSettings();
    traffic.hold('PATCH /me');
    await press('Bookmark alerts', 'switch');
    await press('Sign out');
    await signInAs(records.addUser({ displayName: 'Waffle Fan' }));
    await releaseReplies();
    traffic.hold('GET /me');

    await press('Settings');

    expect(screen.getByText(/Fan$/)).toHaveTextContent('Waffle Fan');
  });
});

describe('signing out with a draft', () => {
  beforeEach(async () => {
    records.addVisit(customer, records.addShop());
    await launchAtReviewForm();
    await fillReview();
    await press('Back');
    await press('Settings');
    await press('Sign out');
  });

  test('asks first', () => {
    expect(phone.question.message).toMatch(/^Review drafts you haven't submitted/);
    expect(signedInUser()).toBe(customer);
  });

  test('leaves one warning waiting after a double tap', async () => {
    await press('Sign out');

    expect(phone.device.confirm).toHaveBeenCalledTimes(1);
    expect(signedInUser()).toBe(customer);
  });

  test('can be called off', async () => {
    await answerQuestion('Cancel');

    expect(signedInUser()).toBe(customer);
  });
});

// Until the server hears of it, the account's alerts still reach the phone.
describe('a sign-out that the server missed', () => {
  async function signOutUnheard() {
    await launchAtSettings();
    traffic.fail('POST /auth/logout');
    await press('Sign out');
  }

  test('reaches it once the phone is back online', async () => {
    await launchAtSettings();
    await goOffline();
    await press('Sign out');

    await goOnline();

    expect(records.signIns.size).toBe(0);
  });

  test('reaches it once the server is back', async () => {
    await signOutUnheard();

    traffic.mend('POST /auth/logout');
    await passTime(MINUTE_MS);

    expect(records.signIns.size).toBe(0);
  });

  test('reaches it at the next launch', async () => {
    await signOutUnheard();
    await quit();

    traffic.mend('POST /auth/logout');
    await launch();

    expect(records.signIns.size).toBe(0);
  });

  test('ends only its own sign-in, when another has begun since', async () => {
    await signOutUnheard();
    await signInAs(customer);

    traffic.mend('POST /auth/logout');
    await passTime(MINUTE_MS);

    expect([...records.signIns.keys()]).toEqual([phone.token]);
  });

  test('keeps its token out of ordinary storage meanwhile', async () => {
    await signOutUnheard();
    const [token] = records.signIns.keys();

    await quit();

    expect(await ordinaryStorage()).not.toContain(token);
  });
});

test('the phone forgets an ended token, though the reply to its sign-out was lost', async () => {
  await launchAtSettings();
  traffic.drop('POST /auth/logout');
  await press('Sign out');

  traffic.mend('POST /auth/logout');
  await passTime(MINUTE_MS);

  expect(phone.endedTokens).toEqual([]);
});
