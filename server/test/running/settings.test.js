import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { Program } from '../support/program.js';
import { createStack } from '../support/stack.js';
import { stackForThisFile } from '../support/vitest.js';

const { database, scratchFolder, server, settingsWith } = stackForThisFile();

async function startWith(changes) {
  const { exitCode, stderr } = await new Program('main.js', [], settingsWith(changes)).ended;
  return { exitCode, lines: stderr.trim().split('\n') };
}

function oneLineNaming(name) {
  return { exitCode: 1, lines: [expect.stringContaining(name)] };
}

test('a start with no settings names every required one', async () => {
  const { stderr } = await new Program('main.js', [], {}).ended;

  expect(stderr.match(/[A-Z_]{5,}/g)).toEqual([
    'DATABASE_URL',
    'APP_SECRET',
    'SMTP_URL',
    'MAIL_FROM',
    'SMS_GATEWAY_DOMAIN',
    'PUSH_RELAY_URL',
    'MEDIA_DIR',
  ]);
});

test.each([
  ['DATABASE_URL', 'localhost:5432'],
  ['APP_SECRET', 'x'.repeat(31)],
  ['SMTP_URL', 'localhost'],
  ['PUSH_RELAY_URL', ''],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['CORS_ORIGINS', '*'],
])('%s=%s stops the start with one line naming it', async (name, value) => {
  expect(await startWith({ [name]: value })).toEqual(oneLineNaming(name));
});

test("a database that doesn't exist stops the start", async () => {
  const url = database.url.replace(database.name, `${database.name}_missing`);

  expect(await startWith({ DATABASE_URL: url })).toEqual(oneLineNaming('DATABASE_URL'));
});

test('a port that is taken stops the start', async () => {
  expect(await startWith({ PORT: new URL(server.url).port })).toEqual(oneLineNaming('PORT'));
});

test('a start that stops at its port has begun no jobs', async () => {
  const unused = createStack({ PORT: new URL(server.url).port });
  onTestFinished(unused.stop);
  await unused.prepare();

  await startWith(unused.settingsWith());

  expect(await unused.database.query('SELECT name FROM pgboss.job')).toEqual([]);
});

test('a file in place of the photo folder stops the start', async () => {
  const file = path.join(scratchFolder, 'not-a-folder');
  await writeFile(file, '');

  expect(await startWith({ MEDIA_DIR: file })).toEqual(oneLineNaming('MEDIA_DIR'));
});

test("a refused setting's value isn't printed", async () => {
  const { lines } = await startWith({ APP_SECRET: 'short-but-secret' });

  expect(lines).toEqual([expect.not.stringContaining('short-but-secret')]);
});
