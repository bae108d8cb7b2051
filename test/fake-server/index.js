import { once } from 'node:events';
import { createServer } from 'node:http';
import express from 'express';
import { Live } from './live.js';
import { Records } from './records.js';
import { notFound, sendRefusal } from './refusals.js';
import { accountRoutes, requireSignIn, signInRoutes } from './routes/accounts.js';
import { helpRoutes } from './routes/help.js';
import { reviewRoutes } from './routes/reviews.js';
import { shopRoutes } from './routes/shops.js';
import { visitRoutes } from './routes/visits.js';
import { Traffic } from './traffic.js';

// The calls that the phone makes, answered from memory. test/contract/ holds it to the real server.
export class FakeServer {
  records = new Records();
  traffic = new Traffic();
  live = new Live(this.records);
  // The app and this server share one process, and so one clock. To play a phone that is fast, a
  // test sets this, and every time in a reply is moved back by it.
  clockBehindMs = 0;

  async start() {
    const { records, traffic, live } = this;
    const onServerClock = (time) => new Date(time - this.clockBehindMs);
    const app = express()
      .set('json replacer', function (key, value) {
        return this[key] instanceof Date ? onServerClock(this[key]).toISOString() : value;
      })
      // Node's own Date header would ignore a test's fake timers.
      .use((request, response, next) => {
        response.set('Date', onServerClock(Date.now()).toUTCString());
        next();
      })
      .use(express.json(), traffic.middleware, signInRoutes(records), requireSignIn(records))
      .use(accountRoutes(records), shopRoutes(records), visitRoutes(records), reviewRoutes(records))
      .use(helpRoutes(records))
      .use(notFound, sendRefusal);

    // Idle connections stay open, so that no request can race with one being closed.
    this.listener = createServer({ keepAliveTimeout: 0 }, app).listen(0, '127.0.0.1');
    live.io.attach(this.listener);
    await once(this.listener, 'listening');
    this.url = `http://127.0.0.1:${this.listener.address().port}`;
  }

  async stop() {
    this.listener.closeAllConnections();
    await this.live.io.close();
  }
}
