import { SHOP_TIME_ZONE } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';

// $1 is the shop, $2 the number of days up to and including today, and $3 the time zone.
const PERIOD = `SELECT date_trunc('day', now(), $3) - ($2::int - 1) * interval '24 hours' AS start`;

const TOTALS = `
  coalesce(sum(visits), 0)::int AS visits,
  coalesce(sum(first_visits), 0)::int AS "newCustomers",
  coalesce(sum(value_krw), 0)::bigint AS "valueKrw",
  coalesce(sum(spent_krw), 0)::bigint AS "spentKrw",
  coalesce(sum(noted_visits), 0)::int AS "notedVisits"`;

// In SQL, so that every total comes from one pass over the shop's visits. Read only columns that
// visits_by_shop_and_time holds, or a busy shop's results take a table read for each visit.
const VISITS_SQL = `
  WITH period AS (${PERIOD}),
  counted AS (
    SELECT
      date_bin('1 hour', verified_at, 'epoch') AS hour,
      service_item_name AS name,
      count(*) AS visits,
      count(*) FILTER (WHERE visit_number = 1) AS first_visits,
      sum(price_krw) FILTER (WHERE status = 'redeemed') AS value_krw,
      sum(spent_krw) AS spent_krw,
      count(spent_krw) AS noted_visits
    FROM visits
    WHERE shop_id = $1 AND verified_at >= (SELECT start FROM period)
    GROUP BY 1, 2
  ),
  offered AS (
    SELECT service_item_name AS name FROM service_sessions
    WHERE shop_id = $1 AND started_at >= (SELECT start FROM period)
    UNION SELECT name FROM counted
  ),
  by_item AS (
    SELECT name, ${TOTALS} FROM offered LEFT JOIN counted USING (name) GROUP BY name
  ),
  hourly AS (
    SELECT hour AT TIME ZONE $3 AS local_hour, coalesce(visits, 0) AS visits
    FROM period
    CROSS JOIN generate_series(start, start + ($2::int * 24 - 1) * interval '1 hour', '1 hour') AS hour
    LEFT JOIN counted USING (hour)
  ),
  by_day AS (
    SELECT local_hour::date AS date, sum(visits) AS visits FROM hourly GROUP BY 1
  ),
  by_hour AS (
    SELECT extract(hour FROM local_hour) AS hour, sum(visits) AS visits FROM hourly GROUP BY 1
  )
  SELECT
    ${TOTALS},
    (SELECT coalesce(json_agg(by_item ORDER BY visits DESC, name), '[]') FROM by_item) AS "byItem",
    (SELECT json_agg(by_day ORDER BY date) FROM by_day) AS "byDay",
    (SELECT json_agg(by_hour ORDER BY hour) FROM by_hour) AS "byHour"
  FROM counted`;

const CUSTOMERS_SQL = `
  WITH returned AS (
    SELECT DISTINCT user_id FROM visits
    WHERE shop_id = $1 AND verified_at >= (${PERIOD}) AND visit_number > 1
  )
  SELECT
    count(user_id) AS "returningCustomers",
    (SELECT count(*) FROM bookmarks WHERE shop_id = $1 AND created_at >= (${PERIOD})) AS "newBookmarks"
  FROM returned`;

@Injectable()
@Dependencies(DataSource)
export class ResultsService {
  constructor(database) {
    this.database = database;
  }

  async summarise(shopId, days) {
    const values = [shopId, days, SHOP_TIME_ZONE];
    const [[visits], [customers]] = await Promise.all([
      this.database.query(VISITS_SQL, values),
      this.database.query(CUSTOMERS_SQL, values),
    ]);
    return { ...visits, ...customers };
  }
}
