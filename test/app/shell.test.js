import { FlatList } from 'react-native';
import { customer, launchAtTab, launchSignedIn, openTab, passTime, press, screen } from './support';

test.each(['Bookmarks', 'History'])('a second tap on %s scrolls it to the top', async (tab) => {
  const scroll = jest.spyOn(FlatList.prototype, 'scrollToOffset');
  await launchAtTab(tab);

  await openTab(tab);
  await passTime(100);

  expect(scroll.mock.calls).toEqual([[{ offset: 0, animated: true }]]);
});

describe('a screen that fails to draw', () => {
  beforeEach(async () => {
    await launchSignedIn();
    const log = jest.spyOn(console, 'error').mockImplementation();
    customer.displayName = { not: 'a name' };
    await press('Settings');
    log.mockRestore();
  });

  test('gives way to a notice', () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('has a way back to the map', async () => {
    await press('Start again');

    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  });
});
