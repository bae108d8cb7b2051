import { randomUUID } from 'node:crypto';
import { collection, feature, squareAround } from '../../operator/geojson.js';
import { filePart, multipart } from '../../properties/support/send.js';
import { boxAround, unservedSpot } from '../../support/places.js';

export default function regionCalls({ region }, asOperator) {
  async function ofRegion(body) {
    const { id } = await region({ name: randomUUID(), ...boxAround(unservedSpot()) });
    return asOperator({ ids: { id }, body });
  }

  function withFile() {
    const file = filePart(collection(feature(randomUUID(), squareAround(unservedSpot()))));
    const head = 'Content-Disposition: form-data; name="nameProperties[]"';
    return asOperator(multipart([{ head, content: 'name' }, file]));
  }

  return {
    'GET /operator/regions': () => asOperator({ query: { state: 'open', q: 'a', cursor: '' } }),
    'GET /operator/regions/:id': () => ofRegion(),
    'POST /operator/regions/:id/open': () => ofRegion({ reason: 'Shops are ready' }),
    'POST /operator/regions/:id/close': () => ofRegion({ reason: 'Too few shops' }),
    'POST /operator/regions/properties': withFile,
    'POST /operator/regions/preview': withFile,
    'POST /operator/regions/import': withFile,
  };
}
