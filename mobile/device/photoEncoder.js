import { MAX_PHOTO_SIDE } from '@hanip/rules';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;

// A picker may give HEIC under a JPEG name, or a wrong size, so every photo is decoded,
// measured and encoded afresh. Gives the address of a temporary file.
export async function encodePhoto({ uri: sourceUri, isPng }) {
  // A JPEG would turn a PNG's transparent parts black. The server gives them a white ground.
  const format = isPng ? SaveFormat.PNG : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(sourceUri);
  const original = await context.renderAsync();

  const longSide = original.width >= original.height ? 'width' : 'height';
  if (original[longSide] > MAX_PHOTO_SIDE) context.resize({ [longSide]: MAX_PHOTO_SIDE });

  const resized = await context.renderAsync();
  const { uri } = await resized.saveAsync({ format, compress: JPEG_QUALITY });

  // A decoded photo holds tens of megabytes, too much to leave to the garbage collector.
  context.release();
  original.release();
  resized.release();
  return uri;
}
