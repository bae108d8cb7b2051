import { expect, test } from '@playwright/test';
import { refuseRealData, seedOnce } from '../../../dev/demo/seed-once.mjs';
import { Database } from '../../../server/test/support/database.js';

let database;
let demo;

test.beforeEach(async () => {
  database = new Database();
  demo = { database, settings: { server: { MEDIA_DIR: test.info().outputPath('photos') } } };
  await database.create();
  await database.query('CREATE TABLE users (name text)');
});

test.afterEach(() => database.drop());

function addUser(name) {
  return database.query('INSERT INTO users VALUES ($1)', [name]);
}

test('a seed that was cut short starts again from nothing', async () => {
  const cutShort = seedOnce(demo, { reset: false }, async () => {
    await addUser('first try');
    throw new Error('Ctrl-C');
  });
  await expect(cutShort).rejects.toThrow('Ctrl-C');

  await seedOnce(demo, { reset: false }, () => addUser('second try'));

  expect(await database.query('SELECT name FROM users')).toEqual([{ name: 'second try' }]);
});

test('a reset replaces a finished seed', async () => {
  await seedOnce(demo, { reset: false }, () => addUser('old'));

  await seedOnce(demo, { reset: true }, () => addUser('new'));

  expect(await database.query('SELECT name FROM users')).toEqual([{ name: 'new' }]);
});

test("a database with accounts that aren't the demo's is refused", async () => {
  await addUser('a real customer');

  await expect(refuseRealData(database)).rejects.toThrow('set DATABASE_URL to a new or empty one');
});
