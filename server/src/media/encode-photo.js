import { MAX_PHOTO_SIDE } from '@hanip/rules';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { AppError, unavailable } from '../common/errors.js';

// Within these limits, decoding a photo takes about 150 MB at most.
const MAX_MEGAPIXELS = 50;
// A progressive JPEG or an interlaced PNG must be decoded whole.
const MAX_PROGRESSIVE_MEGAPIXELS = 13;
// Unlike a JPEG, a PNG can't shrink as it is decoded, so hundreds of its full rows are held at once.
const MAX_PNG_SIDE = 10_000;
const THUMB_SIDE = 400;

// sharp shares Node's four worker threads with compression, password hashing and files, so photos
// take two at most. Our clients shrink a photo first, and theirs never wait behind a large one.
const ordinaryQueue = pLimit(1);
const largeQueue = pLimit(1);
// Any more might wait for longer than their callers will.
const MAX_LARGE_WAITING = 15;

// The bytes decide what a file is, and only these two decoders ever see them.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegFile', 'VipsForeignLoadPngFile'] });
// The thumbnail is made from the encoded photo, in memory.
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer'] });
// No photo is read twice, so the cache would only hold memory.
sharp.cache(false);

// Gives the photo in a file, and its thumbnail, as upright JPEGs with no metadata.
export async function encodePhoto(file) {
  const header = await ordinaryQueue(readHeader, file);
  checkSize(header);
  if (Math.max(header.width, header.height) <= MAX_PHOTO_SIDE) return ordinaryQueue(encode, file);

  if (largeQueue.pendingCount >= MAX_LARGE_WAITING) {
    throw unavailable('Too many large photos are waiting.');
  }
  return largeQueue(encode, file);
}

function readHeader(file) {
  return sharp(file, { limitInputPixels: false }).metadata().catch(refuseUnreadable);
}

function checkSize({ format, width, height, isProgressive }) {
  const megapixels = (width * height) / 1_000_000;
  if (isProgressive && megapixels > MAX_PROGRESSIVE_MEGAPIXELS) {
    throw tooLarge('a progressive or interlaced photo', `${MAX_PROGRESSIVE_MEGAPIXELS} megapixels`);
  }
  if (megapixels > MAX_MEGAPIXELS) throw tooLarge('a photo', `${MAX_MEGAPIXELS} megapixels`);
  if (format === 'png' && Math.max(width, height) > MAX_PNG_SIDE) {
    throw tooLarge('a PNG', `${MAX_PNG_SIDE} pixels a side`);
  }
}

async function encode(file) {
  const full = await toJpeg(file, MAX_PHOTO_SIDE).catch(refuseUnreadable);
  return { full, thumb: await toJpeg(full, THUMB_SIDE) };
}

function toJpeg(source, longSide) {
  // Some phone cameras write JPEGs that decode well, but with a warning.
  return sharp(source, { autoOrient: true, failOn: 'error' })
    .resize(longSide, longSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}

function tooLarge(kind, limit) {
  return new AppError('TOO_LARGE', `The limit for ${kind} is ${limit}.`);
}

function refuseUnreadable() {
  throw new AppError('UNSUPPORTED_PHOTO', 'A photo must be a whole JPEG or PNG file.');
}
