import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { encodePhoto } from '../../dist/media/encode-photo.js';
import { inParallel } from '../support/parallel.js';
import { plainImage } from '../support/photos.js';

const LARGE = { width: 2400, height: 1800 };
const AS_MANY_AS_CAN_WAIT = 15;
const FAR_MORE_THAN_CAN_WAIT = 60;

async function photoFile(size) {
  const folder = await mkdtemp(path.join(tmpdir(), 'hanip-photo-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const file = path.join(folder, 'photo.png');
  await plainImage(size).toFile(file);
  return file;
}

// Not through uploads, which arrive too unevenly to be sure of filling the queue.
function outcomeOf(file) {
  return encodePhoto(file).then(
    () => 'encoded',
    (error) => error.code,
  );
}

test('15 large photos at once are all encoded', async () => {
  const large = await photoFile(LARGE);

  const outcomes = await inParallel(AS_MANY_AS_CAN_WAIT, () => outcomeOf(large));

  expect(new Set(outcomes)).toEqual(new Set(['encoded']));
});

test('large photos that find too many waiting are refused', async () => {
  const large = await photoFile(LARGE);

  const outcomes = await inParallel(FAR_MORE_THAN_CAN_WAIT, () => outcomeOf(large));

  expect(new Set(outcomes)).toEqual(new Set(['encoded', 'UNAVAILABLE']));
});

test('an ordinary photo is encoded however many large ones wait', async () => {
  const [large, ordinary] = [await photoFile(LARGE), await photoFile()];

  const [, outcome] = await Promise.all([
    inParallel(FAR_MORE_THAN_CAN_WAIT, () => outcomeOf(large)),
    outcomeOf(ordinary),
  ]);

  expect(outcome).toBe('encoded');
});
