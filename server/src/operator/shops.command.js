import { Command } from 'commander';
import { ApprovalsService } from '../shops/approvals.service.js';
import { whyWaiting } from '../shops/check-queue.js';
import { printLine, printTable, readIds, reasonOption } from './terminal.js';
import { withService } from './with-service.js';

export const shopsCommand = new Command('shops').description('approve and suspend shops');

shopsCommand
  .command('pending')
  .description('show the new, moved and renamed shops that wait for approval')
  .action(async () => {
    const shops = await withService(ApprovalsService, (approvals, actor) =>
      approvals.findWaiting(actor),
    );
    printShops(shops, 'No shops are waiting for approval.');
  });

shopsCommand
  .command('find')
  .description('show the shops whose name contains this text')
  .argument('<text>')
  .action(async (text) => {
    const shops = await withService(ApprovalsService, (approvals, actor) =>
      approvals.findByName(actor, text),
    );
    printShops(shops, `No shop's name contains "${text}".`);
  });

shopsCommand
  .command('approve')
  .description('show these shops to customers, or lift their suspension')
  .argument('<ids...>')
  .addOption(reasonOption)
  .action(async (words, { reason }) => {
    const ids = readIds(words);
    const shops = await withService(ApprovalsService, (approvals, actor) =>
      approvals.decide(actor, ids, { status: 'approved', reason }),
    );
    for (const { name } of shops) printLine(`Approved ${name}`);
  });

shopsCommand
  .command('suspend')
  .description("end these shops' offers, block new ones, and tell their owners the reason")
  .argument('<ids...>')
  .addOption(reasonOption)
  .action(async (words, { reason }) => {
    const ids = readIds(words);
    const shops = await withService(ApprovalsService, (approvals, actor) =>
      approvals.decide(actor, ids, { status: 'suspended', reason }),
    );
    for (const { name } of shops) printLine(`Suspended ${name}`);
  });

function printShops(shops, emptyMessage) {
  const rows = shops.map((shop) => [
    [`${shop.name} (${shop.category})`, shop.id],
    [shop.addressText, `${shop.lat}, ${shop.lng}`],
    shop.owner ? [shop.owner.displayName, shop.owner.email] : 'deleted',
    [shop.status, whyWaiting(shop) ?? ''],
  ]);
  printTable(['Shop', 'Address', 'Owner', 'Status'], rows, emptyMessage);
}
