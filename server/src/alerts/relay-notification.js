import { ALERT_CHANNEL_ID, SECOND_MS, secondsUntil } from '@hanip/rules';

const TEXTS = {
  en: (shop, item) => ({ title: 'Hanip', message: `${shop} is offering ${item} now` }),
  ko: (shop, item) => ({ title: '한입', message: `${shop}에서 지금 ${item} 서비스 중이에요` }),
};

// One alert for one phone, in the format of gorush's POST /api/push.
export function toRelayNotification(alert, offer, iosBundleId) {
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
