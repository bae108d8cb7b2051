import { DAY_MS } from '@hanip/rules';
import {
  ago,
  button,
  customer,
  heading,
  launch,
  launchAtShop,
  launchAtTab,
  launchSignedIn,
  leaveApp,
  phone,
  press,
  records,
  returnToApp,
  scanCodeOf,
  screen,
  traffic,
} from './support';

describe('on a Korean phone', () => {
  beforeEach(() => {
    phone.language = 'ko';
  });

  test('the app speaks Korean, which has one plural form', async () => {
    records.addOfferingShop();

    await launchSignedIn();

    expect(heading('지금 서비스 중 1곳')).toBeOnTheScreen();
  });

  test.each([
    ['prices', /4,500원/],
    ['times', /오후 3:30까지/],
  ])('%s are Korean', async (_kind, text) => {
    await launchAtShop(records.addOfferingShop());

    expect(screen.getByTestId('offer-card')).toHaveTextContent(text);
  });

  test('dates are Korean', async () => {
    records.addRedeemedVisit(customer, records.addShop(), { verifiedAt: ago(5 * DAY_MS) });

    await launchAtTab('방문 기록');

    expect(screen.getByText(/^Americano · 3월 5일 오후 \d:30$/)).toBeOnTheScreen();
  });

  test('a visit whose reply was lost is not said to have failed', async () => {
    const shop = records.addOfferingShop();
    traffic.drop('POST /visits');
    await launchAtShop(shop);
    await press('방문 인증');

    await scanCodeOf(shop);

    expect(heading('인증 결과를 받지 못했어요')).toBeOnTheScreen();
  });

  test('the server is asked for Korean alerts', async () => {
    await launchSignedIn();

    const [registration] = traffic.to('PUT /push-token');
    expect(registration.headers['accept-language']).toBe('ko');
  });
});

test('on a phone in any other language, the app speaks English', async () => {
  phone.language = 'fr';

  await launch();

  expect(button('Sign in')).toBeOnTheScreen();
});

test('a change of language shows on return, since Android does not restart the app', async () => {
  await launch();
  await leaveApp();
  phone.language = 'ko';

  await returnToApp();

  expect(button('로그인')).toBeOnTheScreen();
});
