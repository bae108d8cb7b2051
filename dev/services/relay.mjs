import express from 'express';

// Stands in for the push relay. It takes the server's alerts as gorush does, and holds each one
// until the fake PushService with that token collects it.
export function createRelay() {
  const waitingAlerts = new Map();

  function push(request, response) {
    const { notifications } = request.body;
    for (const { tokens, title, message, data } of notifications) {
      const [token] = tokens;
      const alert = { shopId: data.body.shopId, title, body: message };
      waitingAlerts.set(token, [...(waitingAlerts.get(token) ?? []), alert]);
    }
    response.json({ success: 'ok', counts: notifications.length, logs: [] });
  }

  function collect(request, response) {
    const { token } = request.query;
    response.json(waitingAlerts.get(token) ?? []);
    waitingAlerts.delete(token);
  }

  return express
    .Router()
    .post('/api/push', express.json({ limit: '1mb' }), push)
    .get('/alerts', collect);
}
