import { HOUR_MS, timeAfter } from '@hanip/rules';
import { bodyOf, Client } from './client.js';

// A shop as the API gave it to its owner, with its `owner`, `qrPayload` and first `menuItem`.
export class Shop {
  constructor(owner, fields) {
    Object.assign(this, fields, { owner, path: `/owner/shops/${fields.id}` });
  }

  get menuItemPath() {
    return `${this.path}/menu/${this.menuItem.id}`;
  }

  // These give the reply, whatever it is.

  requestOffer(changes) {
    return this.owner.post(`${this.path}/session`, {
      menuItemId: this.menuItem.id,
      endsAt: timeAfter(new Date(), HOUR_MS),
      ...changes,
    });
  }

  requestSchedule(times) {
    const slots = times.map((slot) => ({ menuItemId: this.menuItem.id, ...slot }));
    return this.owner.put(`${this.path}/schedule`, { slots });
  }

  handOver(visit) {
    return this.owner.patch(`${this.path}/visits/${visit.id}/redeem`);
  }

  noteSpent(visit, spentKrw) {
    return this.owner.put(`${this.path}/visits/${visit.id}/spent`, { spentKrw });
  }

  replyTo(review, text) {
    return this.owner.put(`${this.path}/reviews/${review.id}/reply`, { text });
  }

  // The rest give the reply's body, and throw on a refusal.

  async startOffer(changes) {
    this.offer = await bodyOf(this.requestOffer(changes));
    return this.offer;
  }

  endOffer() {
    return bodyOf(this.owner.delete(`${this.path}/session`));
  }

  addMenuItem(changes) {
    const item = { name: 'Americano', priceKrw: 4500, ...changes };
    return bodyOf(this.owner.post(`${this.path}/menu`, item));
  }

  addCounter(name = 'Tablet') {
    return bodyOf(this.owner.post(`${this.path}/counters`, { name }));
  }

  // Gives a client with the counter's `id` and token.
  async pairedCounter(name) {
    const { server } = this.owner;
    const { id, pairingCode } = await this.addCounter(name);
    const { token } = await bodyOf(new Client(server).post('/auth/counter', { pairingCode }));
    return new Client(server, { id, token });
  }

  change(changes) {
    return bodyOf(this.owner.patch(this.path, changes));
  }

  // Reads the shop as its owner does, or a part of it such as '/visits'.
  read(part = '') {
    return bodyOf(this.owner.get(this.path + part));
  }
}
