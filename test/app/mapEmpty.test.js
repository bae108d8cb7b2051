import { DAY_MS } from '@hanip/rules';
import { fromNow, heading, launchSignedIn, press, records, rows, screen } from './support';

describe('an empty map', () => {
  test('says when the next offer starts', async () => {
    records.planOffer(records.addShop());
    records.planOffer(records.addShop(), { startsAt: fromNow(2 * DAY_MS) });

    await launchSignedIn();

    expect(screen.getByText('No shops are offering service here right now.')).toBeOnTheScreen();
    expect(screen.getByText('The next starts at 2:30 PM tomorrow')).toBeOnTheScreen();
  });

  test('links to what is coming up', async () => {
    records.planOffer(records.addShop());
    records.planOffer(records.addShop(), { startsAt: fromNow(2 * DAY_MS) });
    await launchSignedIn();

    await press(/2 offers are coming up nearby/);

    expect(heading('Coming up nearby')).toBeOnTheScreen();
  });

  test('links to all the shops when nothing is coming up', async () => {
    records.addShop();
    await launchSignedIn();

    await press('Find shops to bookmark');

    expect(rows('search-row').map(([name]) => name)).toEqual(['Corner Cafe']);
  });
});
