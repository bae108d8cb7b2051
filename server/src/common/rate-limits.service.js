import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { DataSource } from 'typeorm';
import { AppError } from './errors.js';
import { KeyedHasher } from './keyed-hasher.js';

@Injectable()
@Dependencies(DataSource, KeyedHasher)
export class RateLimitsService {
  constructor(database, hasher) {
    this.database = database;
    this.hasher = hasher;
    this.limiters = {
      codesPerAddress: this.createLimiter(5, HOUR_MS),
      // Generous, because mobile carriers put many people behind one IP address.
      codesPerIp: this.createLimiter(100, HOUR_MS),
      wrongPasswordsPerAccount: this.createLimiter(10, 15 * MINUTE_MS),
      wrongPasswordsPerIp: this.createLimiter(200, 15 * MINUTE_MS),
      uploadsPerAccount: this.createLimiter(60, HOUR_MS),
      verificationsPerAccount: this.createLimiter(120, MINUTE_MS),
    };
  }

  createLimiter(points, windowMs) {
    return new RateLimiterPostgres({
      storeClient: this.database,
      storeType: 'typeorm',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      points,
      duration: windowMs / SECOND_MS,
    });
  }

  // Takes { limit: subject }, such as { codesPerIp: '203.0.113.7' }, and uses a point of each.
  // A refused call costs nothing, so one person's retries can't use up their IP address's points.
  async consume(limits) {
    const consumed = {};
    try {
      for (const [limit, subject] of Object.entries(limits)) {
        consumed[limit] = subject;
        await this.limiters[limit].consume(this.hasher.hash(limit, subject));
      }
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      await this.refund(consumed);
      throw new AppError('RATE_LIMITED', 'Too many tries. Wait a while and try again.', {
        retryAfterSeconds: Math.max(1, Math.ceil(error.msBeforeNext / SECOND_MS)),
      });
    }
  }

  async refund(limits) {
    for (const [limit, subject] of Object.entries(limits)) {
      await this.limiters[limit].reward(this.hasher.hash(limit, subject));
    }
  }

  async reset(limit, subject) {
    await this.limiters[limit].delete(this.hasher.hash(limit, subject));
  }

  // The table is rate-limiter-flexible's, so it has no entity.
  async deleteExpired() {
    await this.database.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
  }
}
