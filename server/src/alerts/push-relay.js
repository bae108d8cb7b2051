import { ALERT_CHANNEL_ID, SECOND_MS, secondsUntil } from '@hanip/rules';
import { Dependencies, HttpStatus, Injectable, Logger } from '@nestjs/common';
import { SETTINGS } from '../settings/settings.module.js';

// Korean law wants advertising to start with (광고), and to name its sender and the way to stop it.
const TEXTS = {
  en: (shop, item) => ({
    title: '(광고) Hanip ad · Turn off in Settings',
    message: `${shop} is offering ${item} now`,
  }),
  ko: (shop, item) => ({
    title: '(광고) 한입 · 수신거부: 설정 > 북마크 알림',
    message: `${shop}에서 지금 ${item} 서비스 중이에요`,
  }),
};

const MAX_ALERTS_PER_POST = 100;
// Longer than fetch's own 10 s to connect, which tells us that nothing was sent.
const TIMEOUT_MS = 12 * SECOND_MS;

const DEAD_TOKEN =
  /Unregistered|ExpiredToken|NotRegistered|entity was not found|not a valid FCM registration token/;
// One wrong relay setting gives these for every token, so they are no reason to drop one.
const MISMATCHED_TOKEN = /BadDeviceToken|DeviceTokenNotForTopic/;
const OVERLOADED = /max capacity reached|maximum size limit reached/;
// The relay's own request to Apple or Google got no answer.
const TIMED_OUT = /\btimeout|deadline exceeded/i;
const NEVER_CONNECTED =
  /ECONNREFUSED|ENOTFOUND|EAI_AGAIN|UNREACH|CONNECT_TIMEOUT|CERT|SSL|SIGNATURE/;

// Words alerts and posts them to the operator's gorush relay. Each comes back with one outcome:
//   accepted         the relay took it
//   unknown          it may have been delivered
//   deadToken        the phone is gone
//   mismatchedToken  the token isn't for the app that the relay is set up for
//   overloaded       the relay had no room for it
//   relayDown        the relay refused the connection or the whole request
//   failed           it surely wasn't delivered, for any other reason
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
    const notifications = alerts.map((alert) => toNotification(alert, offer, this.iosBundleId));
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
      return withOutcome(alerts, proxyTimedOut ? 'unknown' : 'relayDown');
    } catch (error) {
      const cause = error.cause?.code ?? error.name;
      this.logger.error(`The relay didn't answer a batch: ${cause}`);
      return withOutcome(alerts, NEVER_CONNECTED.test(cause) ? 'relayDown' : 'unknown');
    }
  }

  readOutcomes(alerts, { counts, logs }) {
    // gorush 1.23.0 counts each iOS alert twice.
    const iosCount = alerts.filter((alert) => alert.platform === 'ios').length;
    if (counts !== alerts.length && counts !== alerts.length + iosCount) {
      this.logger.warn('A platform is switched off in the relay');
    }

    const errors = new Map(logs?.map((entry) => [entry.notif_id, entry.error]));
    // A failed request to Apple is reported with its address, which ends in the token.
    const reports = alerts.map(({ id, token }) => errors.get(id)?.replaceAll(token, '…'));
    for (const report of new Set(reports)) {
      if (report) this.logger.warn(`The relay reported: ${report}`);
    }

    return alerts.map((alert) => ({ ...alert, outcome: outcomeOf(errors.get(alert.id)) }));
  }
}

function withOutcome(alerts, outcome) {
  return alerts.map((alert) => ({ ...alert, outcome }));
}

function outcomeOf(error) {
  if (!error) return 'accepted';
  if (MISMATCHED_TOKEN.test(error)) return 'mismatchedToken';
  if (DEAD_TOKEN.test(error)) return 'deadToken';
  if (OVERLOADED.test(error)) return 'overloaded';
  return TIMED_OUT.test(error) ? 'unknown' : 'failed';
}

// One alert for one phone, in the format of gorush's POST /api/push.
function toNotification(alert, offer, iosBundleId) {
  return {
    notif_id: alert.id,
    tokens: [alert.token],
    ...TEXTS[alert.language](offer.shop.name, offer.serviceItemName),
    // iOS passes only what is under `body` on to the app.
    data: { body: { shopId: offer.shopId } },
    ...(alert.platform === 'ios' ? iosFields(offer, iosBundleId) : androidFields(offer)),
  };
}

function iosFields(offer, bundleId) {
  return {
    platform: 1,
    topic: bundleId,
    push_type: 'alert',
    priority: 'high',
    sound: 'default',
    expiration: Math.floor(offer.endsAt / SECOND_MS),
    collapse_id: offer.shopId,
  };
}

// No topic here: on Android it would broadcast the alert.
function androidFields(offer) {
  return {
    platform: 2,
    android: {
      priority: 'high',
      ttl: `${Math.max(0, secondsUntil(offer.endsAt))}s`,
      notification: { channel_id: ALERT_CHANNEL_ID, tag: offer.shopId, sound: 'default' },
    },
  };
}
