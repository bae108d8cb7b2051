import { expect, test } from '@playwright/test';
import { refuseRealData, seedOnce } from '../../../dev/demo/seed-once.mjs';
import { Database } from '../../../server/test/support/database.js';

let database;
let demo;

test.beforeEach(async () => {
  database = new Database();
  demo = { database, settings: { server: { MEDIA_DIR: test.info().outputPath('photos') } } };
  await database.create();
  for (const table of ['users', 'regions', 'activity', 'bans', 'company']) {
    await database.query(`CREATE TABLE ${table} (name text, id integer)`);
  }
});

test.afterEach(() => database.drop());

function addUser(name) {
  return database.query('INSERT INTO users VALUES ($1)', [name]);
}

function part(name) {
  return { name, seed: () => addUser(name) };
}

function failingPart(name) {
  async function seed() {
    await addUser(name);
    throw new Error('Ctrl-C');
  }
  return { name, seed };
}

test.describe('a demo that version 1.0 seeded', () => {
  test.beforeEach(async () => {
    await database.query('CREATE TABLE demo_seed (finished_at timestamptz NOT NULL)');
    await database.query('INSERT INTO demo_seed VALUES (now())');
  });

  test('gains only the later parts', async () => {
    await seedOnce(demo, { reset: false }, [part('neighbourhood'), part('block')]);

    expect(await database.query('SELECT name FROM users')).toEqual([{ name: 'block' }]);
  });

  test('keeps what it has', async () => {
    await addUser('signed up since');

    await seedOnce(demo, { reset: false }, [part('neighbourhood'), part('block')]);

    expect(await database.query('SELECT name FROM users')).toContainEqual({
      name: 'signed up since',
    });
  });
});

test('a new part that fails lets the demo start', async () => {
  await seedOnce(demo, { reset: false }, [part('first')]);

  const start = seedOnce(demo, { reset: false }, [part('first'), failingPart('later')]);

  await expect(start).resolves.toBeUndefined();
});

test('a new part that fails is tried again at the next start', async () => {
  await seedOnce(demo, { reset: false }, [part('first')]);
  await seedOnce(demo, { reset: false }, [part('first'), failingPart('later')]);

  await seedOnce(demo, { reset: false }, [part('first'), part('later')]);

  const users = await database.query('SELECT name FROM users');
  expect(users.map(({ name }) => name)).toEqual(['first', 'later', 'later']);
});

test('a seed that was cut short starts again from nothing', async () => {
  const cutShort = seedOnce(demo, { reset: false }, [failingPart('first try')]);
  await expect(cutShort).rejects.toThrow('Ctrl-C');

  await seedOnce(demo, { reset: false }, [part('second try')]);

  expect(await database.query('SELECT name FROM users')).toEqual([{ name: 'second try' }]);
});

test('a reset replaces a finished seed', async () => {
  await seedOnce(demo, { reset: false }, [part('old')]);

  await seedOnce(demo, { reset: true }, [part('new')]);

  expect(await database.query('SELECT name FROM users')).toEqual([{ name: 'new' }]);
});

for (const table of ['regions', 'activity', 'bans', 'company']) {
  test(`a reset erases what operators left in ${table}`, async () => {
    await seedOnce(demo, { reset: false }, [part('old')]);
    await database.query(`INSERT INTO ${table} VALUES ('left over')`);

    await seedOnce(demo, { reset: true }, [part('new')]);

    expect(await database.query(`SELECT FROM ${table} WHERE name = 'left over'`)).toEqual([]);
  });
}

test("a database with accounts that aren't the demo's is refused", async () => {
  await addUser('a real customer');

  await expect(refuseRealData(database)).rejects.toThrow('set DATABASE_URL to a new or empty one');
});
