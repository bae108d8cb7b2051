import { SHOP_TIME_ZONE } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { OFFERING_NOW } from '../../offers/offer.entity.js';

const DAYS = 30;

const onThatDay = (time) => `${time} >= start AND ${time} < start + interval '24 hours'`;

// Each figure counts one range of an index, which is several times quicker than grouping the rows.
// $1 is the number of days up to and including today, and $2 the time zone.
const OVERVIEW_SQL = `
  WITH days AS (
    SELECT date_trunc('day', now(), $2) - ago * interval '24 hours' AS start
    FROM generate_series(0, $1::int - 1) ago
  ),
  counted AS (
    SELECT
      (start AT TIME ZONE $2)::date AS date,
      (SELECT count(*) FROM visits WHERE ${onThatDay('verified_at')}) AS visits,
      (SELECT count(*) FROM users WHERE role = 'customer' AND ${onThatDay('created_at')})
        AS "newCustomers",
      (SELECT count(*) FROM shops WHERE ${onThatDay('created_at')}) AS "newShops"
    FROM days
  )
  SELECT
    (SELECT count(*) FROM service_sessions offer WHERE ${OFFERING_NOW}) AS "offeringShops",
    (SELECT json_agg(counted ORDER BY date) FROM counted) AS "byDay"`;

@Injectable()
@Dependencies(DataSource)
export class OverviewService {
  constructor(database) {
    this.database = database;
  }

  async summarise() {
    const [overview] = await this.database.query(OVERVIEW_SQL, [DAYS, SHOP_TIME_ZONE]);
    return overview;
  }
}
