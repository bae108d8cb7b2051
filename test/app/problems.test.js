import {
  answerQuestion,
  button,
  customer,
  fill,
  heading,
  launchAtReward,
  launchAtSettings,
  launchAtShop,
  launchAtTab,
  phone,
  press,
  records,
  rows,
  screen,
  server,
  traffic,
} from './support';

let shop;
let visit;

beforeEach(() => {
  shop = records.addOfferingShop();
  visit = records.addVisit(customer, shop);
});

async function fillReport() {
  await press('Report a problem');
  await press("I didn't get the item", 'radio');
  await fill('Tell us more (optional)', 'They had run out.');
}

test.each([
  ['Reward', launchAtReward, () => visit.id],
  ['History', () => launchAtTab('History'), () => visit.id],
  ['Shop Detail', () => launchAtShop(shop), () => null],
])('a problem can be reported from %s', async (_screen, open, visitId) => {
  await open();
  await fillReport();

  await press('Send report');

  expect(customer.problems).toMatchObject([
    { shopId: shop.id, visitId: visitId(), kind: 'notReceived', text: 'They had run out.' },
  ]);
});

describe('a report from Reward', () => {
  beforeEach(() => launchAtReward());

  test('ends back at the reward, which can still be collected', async () => {
    await fillReport();

    await press('Send report');
    await press('Done');
    await press('Mark received');

    expect(visit.status).toBe('redeemed');
  });

  test('needs to say what happened', async () => {
    await press('Report a problem');

    await press('Send report');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose what happened.');
  });

  test('keeps its words when the reply is lost', async () => {
    traffic.drop('POST /problems');
    await fillReport();

    await press('Send report');

    expect(screen.getByDisplayValue('They had run out.')).toBeOnTheScreen();
    expect(button('Send report')).toBeEnabled();
  });

  test("says when the day's limit is reached", async () => {
    traffic.fail('POST /problems', { status: 429, code: 'RATE_LIMITED', reason: 'dailyProblems' });
    await fillReport();

    await press('Send report');

    expect(screen.getByRole('alert')).toHaveTextContent(/as many reports as one day allows/);
  });

  test("can't be left while it is on its way, as if it were called off", async () => {
    traffic.hold('POST /problems');
    await fillReport();

    await press('Send report');

    expect(button('Back')).toBeDisabled();
  });

  test('asks before its words are left behind', async () => {
    await fillReport();

    await press('Back');
    await answerQuestion('Cancel');

    expect(heading('Report a problem')).toBeOnTheScreen();
  });
});

describe('Help', () => {
  async function openHelp() {
    await launchAtSettings();
    await press('Help');
  }

  test('lists the reports, with their answers', async () => {
    records.addProblem(customer, shop, { answer: 'We told the shop.', answeredAt: new Date() });
    records.addProblem(customer, shop, { kind: 'other' });

    await openHelp();

    expect(rows('problem-card')).toEqual([
      expect.arrayContaining(['Something else', 'Waiting']),
      expect.arrayContaining(['The shop was closed', 'Answered', 'We told the shop.']),
    ]);
  });

  test.each([
    ['Write to us', () => 'mailto:help@example.com'],
    ['Terms of service', () => `${server.url}/terms`],
  ])('leads to "%s"', async (name, url) => {
    await openHelp();

    await press(name);

    expect(phone.device.links.openPage).toHaveBeenCalledWith(url());
  });

  describe('with a number to call', () => {
    beforeEach(async () => {
      records.contact.phone = '02-000-0000';
      await openHelp();
    });

    test('calls it', async () => {
      await press('Call us');

      expect(phone.device.links.call).toHaveBeenCalledWith('02-000-0000');
    });

    test('gives the number when the call is cancelled or fails', async () => {
      phone.device.links.call.mockRejectedValueOnce(new Error('Unable to open URL'));

      await press('Call us');

      expect(
        screen.getByText("The call wasn't made. The number is 02-000-0000."),
      ).toBeOnTheScreen();
    });
  });
});
