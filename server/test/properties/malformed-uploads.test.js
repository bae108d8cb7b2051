import fc from 'fast-check';
import { expect, test } from 'vitest';
import { jpeg, plainImage } from '../support/photos.js';
import { stackForThisFile } from '../support/vitest.js';
import { checkAll } from './support/check.js';
import { filePart, multipart, send } from './support/send.js';

const { signedInCustomer } = stackForThisFile();
const photos = { JPEG: await jpeg(), PNG: await plainImage().png().toBuffer() };

const anyName = fc.oneof(
  fc.constantFrom('file', '', 'file[]', 'a[99999999]', '__proto__[a]', 'a\0b', '../photo.jpg'),
  fc.string({ unit: 'binary' }),
);
const anyContent = fc.oneof(fc.constant(photos.JPEG), fc.uint8Array({ maxLength: 2000 }));
const anyHead = fc.oneof(
  anyName.map((name) => `Content-Disposition: form-data; name="${name}"`),
  fc.record({ name: anyName, filename: anyName }).map((names) => filePart('', names).head),
  fc.string().map((charset) => `${filePart('').head}\r\nContent-Type: a/b; charset=${charset}`),
  fc.string(),
);

// The bytes with a few of them overwritten, and perhaps cut short.
function anyDamageTo(bytes) {
  const position = fc.nat(bytes.length - 1);
  const overwrites = fc.array(fc.tuple(position, fc.nat(255)), { maxLength: 4 });
  return fc.tuple(overwrites, fc.option(position, { freq: 2 })).map(([changes, length]) => {
    const damaged = Buffer.from(bytes);
    for (const [index, byte] of changes) damaged[index] = byte;
    return damaged.subarray(0, length ?? bytes.length);
  });
}

async function expectNoServerError(upload) {
  const reply = await send('POST /media', { caller: await signedInCustomer(), ...upload });
  expect(reply.status).toBeLessThan(500);
}

test('no mix of parts gets a 5xx', async () => {
  const anyParts = fc.array(fc.record({ head: anyHead, content: anyContent }), { maxLength: 4 });

  await checkAll(anyParts, { runs: 150 }, (parts) => expectNoServerError(multipart(parts)));
});

test('no damage to the form around the photo gets a 5xx', async () => {
  const { bytes, headers } = multipart([filePart('a photo')]);

  await checkAll(anyDamageTo(bytes), { runs: 100 }, (damaged) =>
    expectNoServerError({ bytes: damaged, headers }),
  );
});

test.each(['JPEG', 'PNG'])('no damage to a %s gets a 5xx', async (format) => {
  await checkAll(anyDamageTo(photos[format]), { runs: 50 }, (damaged) =>
    expectNoServerError(multipart([filePart(damaged)])),
  );
});
