import { chooseOption, launchAtShop, metresNorth, phone, press, records, screen } from './support';

const DESTINATION = { name: 'Corner Cafe', ...metresNorth(250) };

beforeEach(() => launchAtShop(records.addOfferingShop(DESTINATION)));

test("go straight to the phone's maps app when it has no other", async () => {
  await press('Get directions');

  expect(phone.device.links.openDirections).toHaveBeenCalledWith(DESTINATION, 'apple');
});

test('say so when no maps app opens', async () => {
  phone.device.links.openDirections.mockRejectedValue(new Error('No activity found'));

  await press('Get directions');

  expect(screen.getByText("We couldn't open a maps app.")).toBeOnTheScreen();
});

describe('with Naver Map and Kakao Map installed', () => {
  beforeEach(async () => {
    phone.mapApps = ['naver', 'kakao', 'apple'];
    await press('Get directions');
  });

  test.each([
    ['Naver Map', 'naver'],
    ['Kakao Map', 'kakao'],
    ['Apple Maps', 'apple'],
  ])('open in %s when it is chosen', async (label, app) => {
    await chooseOption(label);

    expect(phone.device.links.openDirections).toHaveBeenCalledWith(DESTINATION, app);
  });

  test('are offered once on a double tap', async () => {
    const firstSheet = phone.choice;

    await press('Get directions');

    expect(phone.choice).toBe(firstSheet);
  });

  test('open nothing on Cancel', async () => {
    await chooseOption('Cancel');

    expect(phone.device.links.openDirections).not.toHaveBeenCalled();
  });
});
