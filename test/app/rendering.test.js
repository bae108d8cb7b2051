import { HOUR_MS, MAX_MAP_SHOPS, SECOND_MS } from '@hanip/rules';
import {
  ago,
  announceOfferOf,
  customer,
  launchAtReward,
  launchAtScanner,
  launchSignedIn,
  metresNorth,
  passTime,
  records,
  scanCodeOf,
  screen,
  walkTo,
  within,
} from './support';

// A component that renders again gives new props to all that it draws, changed or not.
async function renderedAgain(findElements, change) {
  const propsBefore = new Set(findElements().map((element) => element.props));
  await change();
  return findElements().filter((element) => !propsBefore.has(element.props));
}

describe('with 200 shops on the map', () => {
  let shops;

  const pinsAndRows = () => screen.getAllByTestId(/^(pin|shop-row)$/);

  async function redrawnBy(change) {
    const elements = await renderedAgain(pinsAndRows, change);
    return elements.map((element) => {
      const name =
        element.props.accessibilityLabel?.split(',')[0] ??
        within(element).getByText(/^Shop \d+$/).props.children;
      return `${element.props.testID} of ${name}`;
    });
  }

  beforeEach(async () => {
    shops = Array.from({ length: MAX_MAP_SHOPS }, (_, index) =>
      records.addOfferingShop({ name: `Shop ${index}`, ...metresNorth(index) }),
    );
    await launchSignedIn();
    await passTime(2 * SECOND_MS);
  });

  test('a refetch that changes one re-renders one pin and one row', async () => {
    shops[3].offer.serviceItemName = 'Salt bread';

    const redrawn = await redrawnBy(() => announceOfferOf(shops[3]));

    expect(redrawn).toEqual(['pin of Shop 3', 'shop-row of Shop 3']);
  });

  test('a refetch that removes a dot renders only the row that comes into view', async () => {
    // Shops 1 to 5 stand on the rim of the first one's disc, and another would take their place.
    records.endOffer(shops[7]);

    const redrawn = await redrawnBy(() => announceOfferOf(shops[7]));

    expect(redrawn).toEqual(['shop-row of Shop 10']);
  });

  test('a step that the user takes re-renders no pin', async () => {
    const allPins = () => screen.getAllByTestId('pin');

    const redrawn = await renderedAgain(allPins, () => walkTo(metresNorth(-20)));

    expect(redrawn).toHaveLength(0);
  });
});

describe('a ticking clock re-renders only itself', () => {
  async function textsRedrawnInASecond() {
    const allTexts = () => screen.getAllByText(/\w/, { includeHiddenElements: true });
    const texts = await renderedAgain(allTexts, () => passTime(SECOND_MS));
    return texts.map((text) => text.props.children);
  }

  test('on Reward', async () => {
    records.addVisit(customer, records.addShop());
    await launchAtReward();
    // Mark received is unlocked during the first second.
    await passTime(SECOND_MS);

    expect(await textsRedrawnInASecond()).toEqual(['Live 2:30:02 PM']);
  });

  test('on a cooldown', async () => {
    const shop = records.addOfferingShop();
    records.addRedeemedVisit(customer, shop, { verifiedAt: ago(2 * HOUR_MS) });
    await launchAtScanner(shop);
    await scanCodeOf(shop);

    expect(await textsRedrawnInASecond()).toEqual(['04:00']);
  });
});
