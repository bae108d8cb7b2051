import { photos } from '@hanip/mobile/device/photos';
import { MAX_PHOTO_BYTES } from '@hanip/rules';
import { Directory, File, Paths } from 'expo-file-system';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { cachePhoto } from './support/imageManipulator';

jest.mock('expo-image-manipulator', () => jest.requireActual('./support/imageManipulator'));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const CANCELLED = { canceled: true, assets: null };
const SMALL_JPEG = { width: 800, height: 600, format: 'jpeg' };

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

function chosen(...uris) {
  return { canceled: false, assets: uris.map((uri) => ({ uri })) };
}

async function whatIsSent(name) {
  const { uri } = await photos.uploadPart(name);
  return JSON.parse(await new File(uri).text());
}

describe('picking', () => {
  test('lets the user choose as many photos as there is room for', async () => {
    launchImageLibraryAsync.mockResolvedValue(CANCELLED);

    await photos.pickFromGallery(2);

    expect(launchImageLibraryAsync).toHaveBeenCalledWith({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      selectionLimit: 2,
    });
  });

  test('holds to the limit when the gallery does not', async () => {
    launchImageLibraryAsync.mockResolvedValue(chosen('first', 'second', 'third'));

    expect(await photos.pickFromGallery(2)).toMatchObject([{ uri: 'first' }, { uri: 'second' }]);
  });

  test('leaves the gallery closed when there is no room', async () => {
    await photos.pickFromGallery(0);

    expect(launchImageLibraryAsync).not.toHaveBeenCalled();
  });

  test('gives nothing when the user cancels', async () => {
    launchImageLibraryAsync.mockResolvedValue(CANCELLED);

    expect(await photos.pickFromGallery(3)).toEqual([]);
  });

  test('gives the photo taken with the camera', async () => {
    launchCameraAsync.mockResolvedValue(chosen('shot'));

    expect(await photos.takePhoto()).toMatchObject([{ uri: 'shot' }]);
  });
});

describe('encoding', () => {
  test('a photo reported as 4032×3024 that is really portrait is sent as 1200×1600', async () => {
    const reported = { width: 4032, height: 3024 };
    const { uri } = cachePhoto({ ...reported, turned: true });
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri, ...reported }] });

    const [picked] = await photos.pickFromGallery(1);
    const name = await photos.keep(picked);

    expect(await whatIsSent(name)).toMatchObject({ width: 1200, height: 1600 });
  });

  test.each([
    [4032, 3024, 1600, 1200],
    [3000, 3000, 1600, 1600],
    [1601, 400, 1600, 400],
    [1600, 900, 1600, 900],
    [480, 640, 480, 640],
  ])('a %i×%i photo is sent as %i×%i', async (width, height, sentWidth, sentHeight) => {
    const name = await photos.keep(cachePhoto({ width, height }));

    expect(await whatIsSent(name)).toMatchObject({ width: sentWidth, height: sentHeight });
  });

  test.each([
    ['stays a PNG, so that its transparent parts are kept', MAX_PHOTO_BYTES, 1600],
    ['that is too large to upload becomes a smaller PNG', MAX_PHOTO_BYTES + 1, 1100],
  ])('a PNG %s', async (_outcome, pngBytes, width) => {
    const { uri } = cachePhoto({ width: 1600, height: 1200, pngBytes });
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri, mimeType: 'image/png' }] });

    const [picked] = await photos.pickFromGallery(1);
    const name = await photos.keep(picked);

    expect(await whatIsSent(name)).toMatchObject({ format: 'png', width });
    expect(await photos.uploadPart(name)).toMatchObject({ type: 'image/png' });
  });

  test('a small HEIC photo with a JPEG name is sent as JPEG', async () => {
    const name = await photos.keep(cachePhoto({ ...SMALL_JPEG, format: 'heic' }));

    expect(await whatIsSent(name)).toEqual(SMALL_JPEG);
  });
});

describe('a kept photo', () => {
  test('is uploaded with the name and type that FormData needs', async () => {
    const name = await photos.keep(cachePhoto(SMALL_JPEG));

    expect(await photos.uploadPart(name)).toEqual({
      uri: photos.uriOf(name),
      name,
      type: 'image/jpeg',
    });
  });

  test('outlives the cache', async () => {
    const name = await photos.keep(cachePhoto(SMALL_JPEG));

    Paths.cache.list().forEach((file) => file.delete());

    expect(await whatIsSent(name)).toEqual(SMALL_JPEG);
  });

  test('is found after an update moves the documents folder', async () => {
    const name = await photos.keep(cachePhoto(SMALL_JPEG));

    const moved = new Directory('file:///after-update/documents');
    moved.create({ intermediates: true });
    await Promise.all(Paths.document.list().map((file) => file.move(moved)));
    jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);

    expect(await whatIsSent(name)).toEqual(SMALL_JPEG);
  });

  test('leaves the disk when it is discarded', async () => {
    const name = await photos.keep(cachePhoto(SMALL_JPEG));

    await photos.discard(name);

    expect(new File(photos.uriOf(name)).exists).toBe(false);
  });

  test('can be discarded when it is already gone', async () => {
    await expect(photos.discard('gone.jpg')).resolves.toBeUndefined();
  });
});
