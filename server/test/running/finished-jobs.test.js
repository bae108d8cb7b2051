// A mail's job holds its words, and the privacy policy says that they go after 24 hours.
import { HOUR_MS } from '@hanip/rules';
import { beforeAll, describe, expect, test } from 'vitest';
import { stackForThisFile } from '../support/vitest.js';
import { waitFor } from '../support/wait-for.js';

const { age, database, jobs, signedInOwner } = stackForThisFile();

function mailTo(userId, text) {
  const mail = { subject: 'Hanip', text };
  return { userId, versions: { en: mail, ko: mail } };
}

async function isInJobTables(text) {
  const tables = await database.tablesHolding(text);
  return tables.some((name) => name.startsWith('pgboss.'));
}

// pg-boss notes when each round of its maintenance begins.
async function nextMaintenance() {
  await database.query('UPDATE pgboss.version SET maintained_on = NULL');
  await waitFor("pg-boss's maintenance", async () => {
    const [version] = await database.query('SELECT maintained_on FROM pgboss.version');
    return version.maintained_on;
  });
}

async function letHoursPass(hours) {
  await age.jobs(hours * HOUR_MS);
  // One round has surely ended once the next begins.
  await nextMaintenance();
  await nextMaintenance();
}

describe('after 24 hours', () => {
  beforeAll(async () => {
    const { id } = await signedInOwner();
    await jobs.run('send-mail', mailTo(id, 'was sent'));
    await jobs.boss.send('send-mail', mailTo('not an id', 'was given up'), { retryLimit: 0 });
    await jobs.finished('send-mail');
    await jobs.boss.send('send-mail', mailTo(id, 'is still to be tried'), { startAfter: '2 days' });

    // In two steps, since pg-boss counts a job's time in its archive from when it moved it there.
    await letHoursPass(12);
    await letHoursPass(12);
  });

  test.each(['was sent', 'was given up'])('the job of a mail that %s is gone', async (text) => {
    expect(await isInJobTables(text)).toBe(false);
  });

  test('the job of a mail that is still to be tried stays in its queue', async () => {
    expect(await database.tablesHolding('is still to be tried')).toContain('pgboss.job');
  });
});
