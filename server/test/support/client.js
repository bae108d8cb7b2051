import supertest from 'supertest';
import { LiveConnection } from './live-connection.js';
import { jpeg } from './photos.js';

const BUSY_RETRIES = 20;

// For the calls that only set a test up: gives the reply's body, and throws on a refusal. Like the
// app, it repeats a read that the server was too busy for.
export async function bodyOf(call) {
  const wasTooBusy = (_error, reply) => reply?.status === 503 && 'retry-after' in reply.headers;
  if (call.method === 'GET') call.retry(BUSY_RETRIES, wasTooBusy);
  const reply = await call;
  if (!reply.ok) throw new Error(`${reply.error.message}: ${reply.text}`);
  return reply.body;
}

// Each call is a supertest request: add to it with .set(), and await it for { status, body, headers }.
export class Client {
  // The account is { token, id, email, … }. Without one, calls carry no token.
  constructor(server, account) {
    Object.assign(this, account, { server });
  }

  // The same account, calling another server.
  via(server) {
    return new this.constructor(server, this);
  }

  call(method, path, body) {
    const request = supertest(this.server.url)[method.toLowerCase()](path);
    if (this.token) request.auth(this.token, { type: 'bearer' });
    return request.send(body);
  }

  get(path, query = {}) {
    return this.call('GET', path).query(query);
  }

  post(path, body) {
    return this.call('POST', path, body);
  }

  put(path, body) {
    return this.call('PUT', path, body);
  }

  patch(path, body) {
    return this.call('PATCH', path, body);
  }

  delete(path) {
    return this.call('DELETE', path);
  }

  upload(bytes, { filename = 'photo.jpg', contentType = 'image/jpeg' } = {}) {
    return this.post('/media').attach('file', bytes, { filename, contentType });
  }

  // Gives the key of a newly uploaded photo.
  async uploadedPhoto() {
    const { key } = await bodyOf(this.upload(await jpeg()));
    return key;
  }

  // Gives the items of each page of a list, first to last.
  async pagesOf(path, query) {
    const pages = [];
    let cursor;
    do {
      const page = await bodyOf(this.get(path, { ...query, cursor }));
      pages.push(page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return pages;
  }

  connect() {
    return new LiveConnection(this.server.url, this.token).opened;
  }
}
