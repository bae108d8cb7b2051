import { MAX_PHOTO_SIDE } from '@hanip/rules';
import sharp from 'sharp';
import { AppError } from '../common/errors.js';

const MAX_MEGAPIXELS = 50;
const THUMB_SIDE = 400;

// The bytes decide what a file is, and only these two decoders ever see them.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer'] });
// No photo is read twice, so the cache would only hold memory.
sharp.cache(false);

// Gives a photo and its thumbnail as upright JPEGs with no metadata.
export async function encodePhoto(bytes) {
  if (bytes.length === 0) refuseUnreadable();
  const header = sharp(bytes, { limitInputPixels: false });
  const { width, height } = await header.metadata().catch(refuseUnreadable);
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw new AppError('TOO_LARGE', `The limit for a photo is ${MAX_MEGAPIXELS} megapixels.`);
  }

  const full = await toJpeg(bytes, MAX_PHOTO_SIDE).catch(refuseUnreadable);
  return { full, thumb: await toJpeg(full, THUMB_SIDE) };
}

function toJpeg(bytes, longSide) {
  // Some phone cameras write JPEGs that decode well, but with a warning.
  return sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(longSide, longSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}

function refuseUnreadable() {
  throw new AppError('UNSUPPORTED_PHOTO', 'A photo must be a whole JPEG or PNG file.');
}
