import QRCode from 'qrcode';
import { TEST_CUSTOMER, TEST_OPERATOR, TEST_OWNER } from '../demo/data/people.mjs';

export async function printSummary({ urls }, nearbyShop) {
  if (urls.phone) {
    console.log('\nScan this with the phone to open the app in Expo Go:\n');
    console.log(await QRCode.toString(urls.phone, { type: 'terminal', small: true }));
  }

  console.log('\nHanip is running. Ctrl-C stops it.\n');
  printRow('App preview', urls.preview);
  printRow('On a phone', urls.phone ?? 'start with: npm run dev -- --phone');
  if (nearbyShop) printRow(`${nearbyShop.name}'s QR`, `${urls.services}/qr/${nearbyShop.id}`);
  printRow('Public site', urls.site);
  printRow('Owner center', urls.ownerCenter);
  printRow('Operator console', urls.console);
  printRow('Mail and texts', urls.inbox);
  printRow('API', urls.api);
  console.log();
  printRow('Customer login', `${TEST_CUSTOMER.email} / ${TEST_CUSTOMER.password}`);
  printRow('Owner login', `${TEST_OWNER.email} / ${TEST_OWNER.password}`);
  printRow('Operator login', `${TEST_OPERATOR.email} / ${TEST_OPERATOR.password}`);
  printRow('', 'and then the code that arrives under Mail and texts');
  console.log();
}

function printRow(label, value) {
  console.log(`  ${label.padEnd(18)}${value}`);
}
