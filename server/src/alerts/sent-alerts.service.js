import { ALERT_COOLDOWN_MS, isNightInSeoul, MAX_OFFER_MS, timeAfter } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { Any, DataSource, LessThan } from 'typeorm';
import { JobRunner } from '../jobs/job-runner.js';
import { QUEUES } from '../jobs/queues.js';
import { OFFERING_NOW } from '../offers/offer.entity.js';
import { SentAlert } from './sent-alert.entity.js';

// Chooses and records in one statement. $1 is the offer, $2 the bookmarks, $3 6 hours ago, and $4
// whether it is night.
// Two workers on one offer collide on the unique key, so only one of them gets each phone.
// FOR SHARE makes the offer's end wait for this record, so the shop's next offer sees it.
// Earlier alerts are counted, since for NOT EXISTS the planner may read all of them for each batch.
const RECORD_SQL = `
  WITH offer AS (
    SELECT id, shop_id FROM service_sessions offer WHERE id = $1 AND ${OFFERING_NOW} FOR SHARE
  ),
  phones AS (
    SELECT bookmarks.id AS "bookmarkId", users.id AS user_id, md5(token) AS token_hash,
      token, platform, push_tokens.language
    FROM bookmarks
    JOIN users ON users.id = bookmarks.user_id
    JOIN push_tokens ON push_tokens.user_id = users.id
    JOIN sign_ins ON sign_ins.id = push_tokens.sign_in_id
    WHERE bookmarks.id = ANY($2) AND users.notify_enabled AND sign_ins.expires_at > now()
      AND (users.night_alerts OR NOT $4)
  ),
  recorded AS (
    INSERT INTO sent_alerts (user_id, shop_id, session_id, token_hash)
    SELECT phones.user_id, offer.shop_id, offer.id, phones.token_hash
    FROM phones, offer
    WHERE (
      SELECT count(*) FILTER (WHERE earlier.sent_at > $3) FROM sent_alerts earlier
      WHERE earlier.user_id = phones.user_id AND earlier.shop_id = offer.shop_id
        AND earlier.session_id <> offer.id
    ) = 0
    ORDER BY phones.token_hash
    ON CONFLICT DO NOTHING
    RETURNING id, token_hash
  )
  SELECT recorded.id::text, "bookmarkId", token, platform, language
  FROM recorded JOIN phones USING (token_hash)`;

// The record that holds alerts to one per customer and shop in 6 hours.
@Injectable()
@Dependencies(DataSource, JobRunner)
export class SentAlertsService {
  constructor(database, jobRunner) {
    this.database = database;
    this.jobRunner = jobRunner;
  }

  onModuleInit() {
    this.jobRunner.everyMinute(QUEUES.sweepAlerts, () => this.deleteExpired());
  }

  // Records an alert as sent for each of these followers' phones that is due one, and gives those.
  record(offer, bookmarkIds) {
    const cooldownStart = timeAfter(new Date(), -ALERT_COOLDOWN_MS);
    return this.database.query(RECORD_SQL, [
      offer.id,
      bookmarkIds,
      cooldownStart,
      isNightInSeoul(),
    ]);
  }

  // Forgets alerts that surely weren't delivered, so that they can be sent again.
  async delete(alerts) {
    if (alerts.length === 0) return;
    const ids = alerts.map((alert) => alert.id);
    await this.database.manager.delete(SentAlert, { id: Any(ids) });
  }

  // A record outlives its offer, or a late retry would send that alert again.
  async deleteExpired() {
    const cutoff = timeAfter(new Date(), -MAX_OFFER_MS);
    await this.database.manager.delete(SentAlert, { sentAt: LessThan(cutoff) });
  }
}
