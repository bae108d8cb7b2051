// The server runs on the real clock, so time passes by moving rows that many milliseconds back.
export class Ageing {
  constructor(database) {
    this.database = database;
  }

  visit(visit, milliseconds) {
    const columns = ['verified_at', 'redeemed_at'];
    return this.moveBack('visits', columns, milliseconds, ['id', visit.id]);
  }

  offersOf(shop, milliseconds) {
    const columns = ['started_at', 'ends_at', 'scheduled_until', 'skip_runs_until'];
    return this.moveBack('service_sessions', columns, milliseconds, ['shop_id', shop.id]);
  }

  quietHoursByADay(shop) {
    return this.database.query(
      `UPDATE slots SET weekday = (weekday + 6) % 7, due_at = due_at - interval '24 hours'
       WHERE shop_id = $1`,
      [shop.id],
    );
  }

  alertsOf(shop, milliseconds) {
    return this.moveBack('sent_alerts', ['sent_at'], milliseconds, ['shop_id', shop.id]);
  }

  signInsOf(account, milliseconds) {
    return this.moveBack('sign_ins', ['expires_at'], milliseconds, ['user_id', account.id]);
  }

  locationUsesOf(account, milliseconds) {
    return this.moveBack('location_uses', ['used_at'], milliseconds, ['user_id', account.id]);
  }

  problemsOf(shop, milliseconds) {
    return this.moveBack('problems', ['created_at'], milliseconds, ['shop_id', shop.id]);
  }

  hidingOf(review, milliseconds) {
    return this.moveBack('visits', ['review_hidden_until'], milliseconds, ['id', review.visitId]);
  }

  photo(key, milliseconds) {
    return this.moveBack('photos', ['created_at'], milliseconds, ['key', key]);
  }

  async jobs(milliseconds) {
    const columns = ['created_on', 'start_after', 'completed_on', 'keep_until'];
    await this.moveBack('pgboss.archive', [...columns, 'archived_on'], milliseconds);
    await this.moveBack('pgboss.job', columns, milliseconds);
  }

  // The rest are stored under keyed hashes, so all of a kind age together.

  codes(milliseconds) {
    return this.moveBack('one_time_codes', ['expires_at'], milliseconds);
  }

  signUpBlocks(milliseconds) {
    return this.moveBack('sign_up_blocks', ['expires_at'], milliseconds);
  }

  rateLimits(milliseconds) {
    return this.database.query('UPDATE rate_limits SET expire = expire - $1', [milliseconds]);
  }

  moveBack(table, columns, milliseconds, [keyColumn, key] = []) {
    const interval = `${milliseconds} milliseconds`;
    const changes = columns.map((column) => `${column} = ${column} - $1::interval`);
    const update = `UPDATE ${table} SET ${changes.join(', ')}`;
    if (!keyColumn) return this.database.query(update, [interval]);
    return this.database.query(`${update} WHERE ${keyColumn} = $2`, [interval, key]);
  }
}
