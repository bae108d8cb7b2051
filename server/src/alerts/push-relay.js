import { SECOND_MS } from '@hanip/rules';
import { Dependencies, HttpStatus, Injectable, Logger } from '@nestjs/common';
import { SETTINGS } from '../settings/settings.module.js';
import { toRelayNotification } from './relay-notification.js';

const MAX_ALERTS_PER_POST = 100;
// Longer than fetch's own 10 s to connect, which tells us that nothing was sent.
const TIMEOUT_MS = 12 * SECOND_MS;

const DEAD_TOKEN = /Unregistered|ExpiredToken|NotRegistered|Requested entity was not found/;
// One wrong relay setting gives these for every token, so they are no reason to drop one.
const MISMATCHED_TOKEN = /BadDeviceToken|DeviceTokenNotForTopic/;
const NEVER_CONNECTED =
  /ECONNREFUSED|ENOTFOUND|EAI_AGAIN|UNREACH|CONNECT_TIMEOUT|CERT|SSL|SIGNATURE/;

// Speaks to the operator's gorush relay. Each alert comes back with one outcome:
//   done       delivered, or possibly so, and never to be sent again
//   deadToken  the phone is gone
//   failed     surely not delivered
//   relayDown  surely not delivered, and nor would any other be
@Injectable()
@Dependencies(SETTINGS)
export class PushRelay {
  logger = new Logger('Alerts');

  constructor(settings) {
    this.url = `${settings.PUSH_RELAY_URL.replace(/\/$/, '')}/api/push`;
    this.iosBundleId = settings.IOS_BUNDLE_ID;
  }

  async send(offer, alerts) {
    const posts = [];
    for (let start = 0; start < alerts.length; start += MAX_ALERTS_PER_POST) {
      posts.push(this.post(offer, alerts.slice(start, start + MAX_ALERTS_PER_POST)));
    }
    return (await Promise.all(posts)).flat();
  }

  async post(offer, alerts) {
    const notifications = alerts.map((alert) =>
      toRelayNotification(alert, offer, this.iosBundleId),
    );
    try {
      const response = await fetch(this.url, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ notifications }),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      if (response.ok) return this.readOutcomes(alerts, await response.json());

      await response.body?.cancel();
      this.logger.error(`The relay refused a batch with status ${response.status}`);
      const proxyTimedOut = response.status === HttpStatus.GATEWAY_TIMEOUT;
      return withOutcome(alerts, proxyTimedOut ? 'done' : 'relayDown');
    } catch (error) {
      const cause = error.cause?.code ?? error.name;
      this.logger.error(`The relay didn't answer a batch: ${cause}`);
      return withOutcome(alerts, NEVER_CONNECTED.test(cause) ? 'relayDown' : 'done');
    }
  }

  readOutcomes(alerts, { counts, logs }) {
    if (counts < alerts.length) this.logger.warn('A platform is switched off in the relay');

    const errors = new Map(logs?.map((entry) => [entry.notif_id, entry.error]));
    for (const error of new Set(errors.values())) this.logger.warn(`The relay reported: ${error}`);

    return alerts.map((alert) => ({ ...alert, outcome: outcomeOf(errors.get(alert.id)) }));
  }
}

function withOutcome(alerts, outcome) {
  return alerts.map((alert) => ({ ...alert, outcome }));
}

function outcomeOf(error) {
  if (!error || MISMATCHED_TOKEN.test(error)) return 'done';
  return DEAD_TOKEN.test(error) ? 'deadToken' : 'failed';
}
