import { launchAtShop, phone, press, queryButton, records, screen } from './support';

test('Shop Detail shows the entrance and the opening hours', async () => {
  await launchAtShop(
    records.addOfferingShop({ entranceNote: 'B1, beside the florist', hoursText: '10 AM to 9 PM' }),
  );

  expect(screen.getByText('B1, beside the florist')).toBeOnTheScreen();
  expect(screen.getByText('10 AM to 9 PM')).toBeOnTheScreen();
});

test("Call dials the shop's number", async () => {
  await launchAtShop(records.addOfferingShop({ phone: '02-000-0100' }));

  await press('Call 02-000-0100');

  expect(phone.device.links.call).toHaveBeenCalledWith('02-000-0100');
});

test("a device that can't call shows the number", async () => {
  phone.device.links.call.mockRejectedValue(new Error('No dialler'));
  await launchAtShop(records.addOfferingShop({ phone: '02-000-0100' }));

  await press('Call 02-000-0100');

  expect(screen.getByText(/The number is 02-000-0100/)).toBeOnTheScreen();
});

test('a shop that gave no number has no Call', async () => {
  await launchAtShop(records.addOfferingShop());

  expect(queryButton(/Call/)).toBeNull();
});
