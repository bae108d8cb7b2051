import { ALERT_COOLDOWN_MS, MAX_OFFER_MS, timeAfter } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { JobRunner } from '../jobs/job-runner.js';
import { QUEUES } from '../jobs/queues.js';

// $1 is the offer, $2 the followers, and $3 the time 6 hours ago.
// Two workers on one offer collide on the unique key, so only one of them gets each phone.
// FOR SHARE makes the offer's end wait for this claim, so the shop's next offer sees it.
const CLAIM_SQL = `
  WITH offer AS (
    SELECT id, shop_id FROM service_sessions
    WHERE id = $1 AND status = 'active' AND ends_at > now()
    FOR SHARE
  ),
  phones AS (
    SELECT users.id AS user_id, token, md5(token) AS token_hash, platform, language
    FROM users
    JOIN push_tokens ON push_tokens.user_id = users.id
    JOIN sign_ins ON sign_ins.id = push_tokens.sign_in_id
    WHERE users.id = ANY($2) AND users.notify_enabled AND sign_ins.expires_at > now()
  ),
  claimed AS (
    INSERT INTO sent_alerts (user_id, shop_id, session_id, token_hash)
    SELECT phones.user_id, offer.shop_id, offer.id, phones.token_hash
    FROM phones, offer
    WHERE NOT EXISTS (
      SELECT FROM sent_alerts earlier
      WHERE earlier.user_id = phones.user_id AND earlier.shop_id = offer.shop_id
        AND earlier.session_id <> offer.id AND earlier.sent_at > $3
    )
    ORDER BY phones.token_hash
    ON CONFLICT DO NOTHING
    RETURNING id, token_hash
  )
  SELECT claimed.id::text, token, platform, language FROM claimed JOIN phones USING (token_hash)`;

// The record that holds alerts to one per customer and shop in 6 hours.
@Injectable()
@Dependencies(DataSource, JobRunner)
export class SentAlertsService {
  constructor(database, jobRunner) {
    this.database = database;

    jobRunner.everyMinute(QUEUES.sweepAlerts, () => this.deleteOld());
  }

  // Records an alert as sent for each of these followers' phones that is due one, and gives those.
  claim(offer, followerIds) {
    const cooldownStart = timeAfter(new Date(), -ALERT_COOLDOWN_MS);
    return this.database.query(CLAIM_SQL, [offer.id, followerIds, cooldownStart]);
  }

  // Takes back claims that surely weren't delivered, so that they can be made again.
  async release(alerts) {
    if (alerts.length === 0) return;
    const ids = alerts.map((alert) => alert.id);
    await this.database.query('DELETE FROM sent_alerts WHERE id = ANY($1)', [ids]);
  }

  // A record outlives its offer, or a late retry would send that alert again.
  async deleteOld() {
    const cutoff = timeAfter(new Date(), -MAX_OFFER_MS);
    await this.database.query('DELETE FROM sent_alerts WHERE sent_at < $1', [cutoff]);
  }
}
