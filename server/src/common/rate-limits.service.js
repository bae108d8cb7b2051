import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@hanip/rules';
import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { DataSource } from 'typeorm';
import { SETTINGS } from '../settings/settings.module.js';
import { AppError } from './errors.js';
import { KeyedHasher } from './keyed-hasher.js';

const DAILY_TEXT_LIMITS = ['textsPerDay', 'textsAbroadPerDay'];

@Injectable()
@Dependencies(DataSource, KeyedHasher, SETTINGS)
export class RateLimitsService {
  logger = new Logger('Limits');

  constructor(database, hasher, settings) {
    this.database = database;
    this.hasher = hasher;
    // A limit's name is part of its stored keys, so renaming it forgets its counts.
    this.limiters = {
      codesPerAddressAndIp: this.createLimiter(5, HOUR_MS),
      codesPerAddress: this.createLimiter(10, HOUR_MS),
      // Generous, because mobile carriers put many people behind one IP address.
      codesPerIp: this.createLimiter(100, HOUR_MS),
      textsPerDay: this.createLimiter(settings.TEXTS_PER_DAY, DAY_MS),
      textsAbroadPerDay: this.createLimiter(settings.TEXTS_ABROAD_PER_DAY, DAY_MS),
      wrongPasswordsPerAccountAndIp: this.createLimiter(10, 15 * MINUTE_MS),
      wrongPasswordsPerAccount: this.createLimiter(100, 15 * MINUTE_MS),
      wrongCodesPerAccountAndIp: this.createLimiter(10, 15 * MINUTE_MS),
      wrongCodesPerAccount: this.createLimiter(100, 15 * MINUTE_MS),
      wrongGuessesPerIp: this.createLimiter(200, 15 * MINUTE_MS),
      uploadsPerCustomer: this.createLimiter(60, HOUR_MS),
      // Enough for a shop's photos and its whole menu.
      uploadsPerOwner: this.createLimiter(300, HOUR_MS),
      profileChangesPerAccount: this.createLimiter(60, MINUTE_MS),
      locationUsesPerAccount: this.createLimiter(60, MINUTE_MS),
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
    for (const [limit, subject] of Object.entries(limits)) {
      consumed[limit] = subject;
      try {
        await this.limiters[limit].consume(this.hasher.hash(limit, subject));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        await this.refund(consumed);
        throw this.refusal(limit, error.msBeforeNext);
      }
    }
  }

  refusal(limit, waitMs) {
    const retryAfterSeconds = Math.max(1, Math.ceil(waitMs / SECOND_MS));
    if (DAILY_TEXT_LIMITS.includes(limit)) {
      this.logger.warn(`A text was refused, because ${limit} is used up`);
      const details = { retryAfterSeconds, reason: 'dailyTexts' };
      return new AppError('RATE_LIMITED', "The day's texts are used up.", details);
    }
    const message = `Too many tries. Try again in ${retryAfterSeconds} s.`;
    return new AppError('RATE_LIMITED', message, { retryAfterSeconds });
  }

  async refund(limits) {
    for (const [limit, subject] of Object.entries(limits)) {
      await this.limiters[limit].reward(this.hasher.hash(limit, subject));
    }
  }

  async reset(limits) {
    for (const [limit, subject] of Object.entries(limits)) {
      await this.limiters[limit].delete(this.hasher.hash(limit, subject));
    }
  }

  // The table is rate-limiter-flexible's, so it has no entity.
  async deleteExpired() {
    await this.database.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
  }
}
