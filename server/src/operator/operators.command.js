import { operatorEmailSchema } from '@hanip/rules';
import { Command } from 'commander';
import { AppError } from '../common/errors.js';
import { OperatorsService } from './operators.service.js';
import { printLine, printTable, reasonOption } from './terminal.js';
import { withService } from './with-service.js';

export const operatorsCommand = new Command('operators').description(
  'choose who can sign in to the operator console',
);

operatorsCommand
  .command('add')
  .description('let this person set a password and sign in')
  .argument('<email>', 'their own mailbox, where their codes go', readEmail)
  .addOption(reasonOption)
  .action(async (email, { reason }) => {
    await withService(OperatorsService, (operators, actor) => operators.add(actor, email, reason));
    printLine(`Added ${email}. They choose "Set a password" at /operator-console/.`);
  });

operatorsCommand
  .command('remove')
  .description('sign this person out for good, and keep their activity')
  .argument('<email>', 'the address that they sign in with', readEmail)
  .addOption(reasonOption)
  .action(async (email, { reason }) => {
    await withService(OperatorsService, (operators, actor) =>
      operators.remove(actor, email, reason),
    );
    printLine(`Removed ${email}`);
  });

operatorsCommand
  .command('list')
  .description('show every operator')
  .action(async () => {
    const staff = await withService(OperatorsService, (operators, actor) =>
      operators.findAll(actor),
    );
    const rows = staff.map(({ email, passwordHash }) => [email, passwordHash ? 'set' : 'not yet']);
    printTable(['Operator', 'Password'], rows, 'No operators yet. Add one with "operators add".');
  });

function readEmail(typed) {
  const { data } = operatorEmailSchema.safeParse({ email: typed });
  if (!data) throw new AppError('INVALID', `"${typed}" is not an email address.`);
  return data.email;
}
