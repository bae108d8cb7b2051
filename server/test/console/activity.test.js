import { randomUUID } from 'node:crypto';
import { hostname } from 'node:os';
import { expect, onTestFinished, test } from 'vitest';
import { stackForCommands } from '../operator/support.js';
import { bodyOf } from '../support/client.js';

const { database, jobs, operator, pendingShop, signedInOperator } = stackForCommands();

async function activityWhere(filter) {
  const reader = await signedInOperator();
  const { items } = await bodyOf(reader.get('/operator/activity', filter));
  return items;
}

function insertEntries({ subjectId, count = 1, age = '0 days', isChange = true, actorName }) {
  return database.query(
    `INSERT INTO activity (created_at, actor_kind, actor_name, action, is_change, subject_id)
     SELECT now() - $1::interval, 'operator', $2, 'shop.approved', $3, $4
     FROM generate_series(1, $5)`,
    [age, actorName, isChange, subjectId, count],
  );
}

test("a command's entry says what was changed, from where and why", async () => {
  const shop = await pendingShop();

  await operator('shops', 'approve', shop.id, '--reason', 'Checked by phone');

  const [newest] = await activityWhere({ subjectId: shop.id });
  expect(newest).toMatchObject({
    action: 'shop.approved',
    subjectName: shop.name,
    actorKind: 'commandLine',
    origin: hostname(),
    reason: 'Checked by phone',
  });
});

test("a change that can't be recorded isn't made", async () => {
  const shop = await pendingShop();
  await database.query('ALTER TABLE activity ADD CONSTRAINT is_full CHECK (false) NOT VALID');
  onTestFinished(() => database.query('ALTER TABLE activity DROP CONSTRAINT is_full'));

  const { stderr } = await operator('shops', 'approve', shop.id);

  expect(stderr).toContain('is_full');
  expect(await shop.read()).toMatchObject({ status: 'pending' });
});

test("an owner's entry holds neither their name nor their IP address", async () => {
  const shop = await pendingShop();

  expect(await activityWhere({ subjectId: shop.id })).toMatchObject([
    { action: 'shop.registered', actorKind: 'owner', actorName: null, origin: null },
  ]);
});

test("a shop's activity names the fields that its owner really changed", async () => {
  const shop = await pendingShop();
  const form = { name: shop.name, addressText: '27 Wausan-ro' };

  await shop.change(form);
  await shop.change(form);

  expect(await activityWhere({ subjectId: shop.id })).toMatchObject([
    { action: 'shop.edited', actorKind: 'owner', details: { fields: ['addressText'] } },
    { action: 'shop.registered' },
  ]);
});

test("the list can be narrowed to one operator's changes", async () => {
  const [actorName, subjectId] = [randomUUID(), randomUUID()];
  await insertEntries({ actorName, subjectId });
  await insertEntries({ actorName, isChange: false });
  await insertEntries({ actorName: 'another@example.com' });

  expect(await activityWhere({ actorName, show: 'changes' })).toMatchObject([{ subjectId }]);
});

test("the list's pages give each entry once, even entries of the same moment", async () => {
  const subjectId = randomUUID();
  await insertEntries({ subjectId, count: 45 });

  const reader = await signedInOperator();
  const pages = await reader.pagesOf(`/operator/activity?subjectId=${subjectId}`);

  expect(pages.map((page) => page.length)).toEqual([20, 20, 5]);
  expect(new Set(pages.flat().map(({ id }) => id)).size).toBe(45);
});

test('the database refuses to edit an entry', async () => {
  await insertEntries({ subjectId: randomUUID() });

  await expect(database.query(`UPDATE activity SET reason = 'x'`)).rejects.toThrow('never edited');
});

test.each([
  ['keeps', '2 years -1 day', 1],
  ['deletes', '2 years 1 day', 0],
])('the sweep %s an entry aged %s', async (_, age, left) => {
  const subjectId = randomUUID();
  await insertEntries({ subjectId, age });

  await jobs.run('sweep-activity');

  expect(await activityWhere({ subjectId })).toHaveLength(left);
});
