import { MAX_PHOTO_SIDE } from '@hanip/rules';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;

// A detailed PNG can be too large to upload. At this side it fits, even at 4 bytes a pixel.
export const SMALLER_SIDE = 1100;

// A picker may give HEIC under a JPEG name, or a wrong size, so every photo is decoded,
// measured and encoded afresh. Gives the address of a temporary file.
export async function encodePhoto({ uri: sourceUri, isPng }, maxSide = MAX_PHOTO_SIDE) {
  // A JPEG would turn a PNG's transparent parts black. The server gives them a white ground.
  const format = isPng ? SaveFormat.PNG : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(sourceUri);
  const original = await context.renderAsync();

  const longSide = original.width >= original.height ? 'width' : 'height';
  if (original[longSide] > maxSide) context.resize({ [longSide]: maxSide });

  const resized = await context.renderAsync();
  const { uri } = await resized.saveAsync({ format, compress: JPEG_QUALITY });

  // A decoded photo holds tens of megabytes, too much to leave to the garbage collector.
  context.release();
  original.release();
  resized.release();
  return uri;
}
