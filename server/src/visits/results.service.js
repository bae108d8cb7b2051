import { SHOP_TIME_ZONE } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';

// In SQL, so that every total comes from one pass over the shop's visits.
// $1 is the shop, $2 the number of days up to and including today, and $3 the time zone.
const RESULTS_SQL = `
  WITH period AS (
    SELECT date_trunc('day', now(), $3) - ($2::int - 1) * interval '24 hours' AS start
  ),
  counted AS (
    SELECT
      date_bin('1 hour', verified_at, 'epoch') AS hour,
      count(*) AS visits,
      count(*) FILTER (WHERE visit_number = 1) AS first_visits,
      sum(price_krw) FILTER (WHERE status = 'redeemed') AS value_krw
    FROM visits
    WHERE shop_id = $1 AND verified_at >= (SELECT start FROM period)
    GROUP BY 1
  ),
  hourly AS (
    SELECT hour AT TIME ZONE $3 AS local_hour, coalesce(visits, 0) AS visits, first_visits, value_krw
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
    sum(visits)::int AS visits,
    coalesce(sum(first_visits), 0)::int AS "newCustomers",
    coalesce(sum(value_krw), 0)::bigint AS "valueKrw",
    (SELECT json_agg(by_day ORDER BY date) FROM by_day) AS "byDay",
    (SELECT json_agg(by_hour ORDER BY hour) FROM by_hour) AS "byHour"
  FROM hourly`;

@Injectable()
@Dependencies(DataSource)
export class ResultsService {
  constructor(database) {
    this.database = database;
  }

  async summarise(shopId, days) {
    const [results] = await this.database.query(RESULTS_SQL, [shopId, days, SHOP_TIME_ZONE]);
    return results;
  }
}
