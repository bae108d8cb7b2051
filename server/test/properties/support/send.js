import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';

// Sends a call exactly as it is given. supertest would tidy its address and headers.
export async function send(route, { caller, ids, query = {}, body, bytes, headers }) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) => ids[name]);
  const search = Object.entries(query).map(([name, value]) => `${name}=${value}`);
  const payload = bytes ?? JSON.stringify(body) ?? '';

  const call = request(caller.server.url, {
    method,
    path: `${path}?${search.join('&')}`,
    agent: false,
    headers: {
      Authorization: `Bearer ${caller.token}`,
      'Content-Type': 'application/json',
      'Content-Length': Buffer.byteLength(payload),
      ...headers,
    },
  });
  const [response] = await once(call.end(payload), 'response');
  return { status: response.statusCode, text: await text(response) };
}

// Takes parts as { head, content }, and gives the `bytes` and `headers` of a call.
export function multipart(parts) {
  const pieces = parts.flatMap(({ head, content }) => [
    `--edge\r\n${head}\r\n\r\n`,
    content,
    '\r\n',
  ]);
  return {
    bytes: Buffer.concat([...pieces, '--edge--\r\n'].map((piece) => Buffer.from(piece))),
    headers: { 'Content-Type': 'multipart/form-data; boundary=edge' },
  };
}

export function filePart(content, { name = 'file', filename = 'photo.jpg' } = {}) {
  const head = `Content-Disposition: form-data; name="${name}"; filename="${filename}"`;
  return { head, content };
}
