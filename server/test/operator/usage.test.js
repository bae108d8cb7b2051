import { afterAll, beforeAll, expect, test } from 'vitest';
import { Program } from '../support/program.js';
import { createStack } from '../support/stack.js';

// No server ever runs here, as when an operator first sets Hanip up.
const { operator, prepare, stop } = createStack();
beforeAll(() => prepare());
afterAll(stop);

function withoutSettings(commandLine) {
  return new Program('operator/main.js', commandLine.split(' '), {}).ended;
}

test.each([
  ['--help', /regions.*shops.*reviews/s],
  ['regions import --help', /--name-property/],
  ['shops --help', /pending.*approve.*suspend/s],
  ['reviews --help', /reported.*remove.*keep/s],
])('"%s" works with no settings', async (commandLine, help) => {
  const result = await withoutSettings(commandLine);

  expect(result).toMatchObject({ exitCode: 0, stdout: expect.stringMatching(help) });
});

test('a command with no settings names them', async () => {
  const result = await withoutSettings('regions list');

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('DATABASE_URL') });
});

test('a command works on an empty database', async () => {
  const result = await operator('regions', 'list');

  expect(result).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('No regions yet') });
});

test.each([
  ['shops aprove', 'unknown command'],
  ['regions open', 'missing required argument'],
  ['regions import nowhere.geojson', 'no such file'],
])('"%s" fails with its cause', async (commandLine, cause) => {
  const result = await operator(...commandLine.split(' '));

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(cause) });
});

test("text that it repeats can't steer the terminal", async () => {
  const { stderr } = await operator('regions', 'open', 'Nowhere\u001b[2J');

  expect(stderr).toContain('Nowhere');
  expect(stderr).not.toContain('\u001b');
});
