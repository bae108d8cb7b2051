import { once } from 'node:events';
import { createServer } from 'node:http';
import express from 'express';
import { waitFor } from './wait-for.js';

const MAX_NOTIFICATIONS = 100;

// Speaks gorush's HTTP API in its `core.sync` mode. After stop(), start() takes the same port again.
export class Relay {
  port = 0;

  constructor() {
    this.reset();
  }

  reset() {
    // The notifications of each request, whatever became of them.
    this.batches = [];
    this.delivered = [];
    // Maps a token to the error that its notifications fail with, such as 'Unregistered'.
    this.tokenErrors = new Map();
    // 1 is iOS and 2 is Android. gorush drops their notifications without a log entry.
    this.disabledPlatforms = new Set();
    // While set, this handler answers in the relay's place. One that does nothing makes it hang.
    this.override = null;
  }

  async start() {
    const app = express().post('/api/push', express.json({ limit: '1mb' }), (request, response) => {
      this.batches.push(request.body.notifications);
      if (this.override) return this.override(request, response);
      return this.push(request.body.notifications, response);
    });
    this.listener = createServer(app).listen(this.port, '127.0.0.1');
    await once(this.listener, 'listening');
    this.port = this.listener.address().port;
    this.url = `http://127.0.0.1:${this.port}`;
  }

  push(notifications, response) {
    if (notifications.length === 0 || notifications.length > MAX_NOTIFICATIONS) {
      return response.status(400).json({ code: 400, message: 'Wrong number of notifications' });
    }

    const taken = notifications.filter(({ platform }) => !this.disabledPlatforms.has(platform));
    const logs = [];
    for (const notification of taken) {
      const error = this.tokenErrors.get(notification.tokens[0]);
      if (error) logs.push({ notif_id: notification.notif_id, type: 'failed-push', error });
      else this.delivered.push(notification);
    }
    return response.json({ success: 'ok', counts: taken.length, logs });
  }

  postedTo(token) {
    return this.batches.flat().filter(({ tokens }) => tokens.includes(token));
  }

  deliveredTo(token) {
    return this.delivered.filter(({ tokens }) => tokens.includes(token));
  }

  firstAlertTo(token) {
    return waitFor(`an alert to ${token}`, () => this.deliveredTo(token)[0]);
  }

  async stop() {
    if (!this.listener?.listening) return;
    this.listener.close().closeAllConnections();
    await once(this.listener, 'close');
  }
}
