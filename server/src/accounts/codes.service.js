import { CODE_DIGITS, CODE_LIFETIME_MINUTES, MINUTE_MS, timeAfter } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource, LessThan, MoreThan } from 'typeorm';
import { unauthorized } from '../common/errors.js';
import { randomDigits } from '../common/random.js';
import { KeyedHasher } from './keyed-hasher.js';
import { codeMail, noAccountMail } from './mail-texts.js';
import { Mailer } from './mailer.js';
import { OneTimeCode } from './one-time-code.entity.js';
import { RateLimitsService } from './rate-limits.service.js';

const MAX_TRIES = 5;

// The one-time codes of sign-up, password reset and phone sign-in.
@Injectable()
@Dependencies(DataSource, KeyedHasher, Mailer, RateLimitsService)
export class CodesService {
  constructor(database, hasher, mailer, rateLimits) {
    this.codes = database.getRepository(OneTimeCode);
    this.hasher = hasher;
    this.mailer = mailer;
    this.rateLimits = rateLimits;
  }

  // A request is { identity, recipient, ip, language }.
  async send(purpose, request) {
    const code = randomDigits(CODE_DIGITS);
    // Mailed first, so that a code which never left can't replace one that did.
    await this.deliver(request, codeMail(request.language, purpose, code));

    const expiresAt = timeAfter(new Date(), CODE_LIFETIME_MINUTES * MINUTE_MS);
    const hashes = this.hashes(purpose, request.identity, code);
    await this.codes.upsert({ ...hashes, tries: 0, expiresAt }, ['subjectHash']);
  }

  // Takes as long as sending a code and fails in the same ways, so it gives no account away.
  sendNoAccountNotice(request) {
    return this.deliver(request, noAccountMail(request.language));
  }

  async consume(purpose, identity, code) {
    const { subjectHash, codeHash } = this.hashes(purpose, identity, code);
    const wrongCode = unauthorized('The code is wrong or has expired.');

    // The try is counted before the code is compared, so parallel guesses get no extra tries.
    const usable = { subjectHash, tries: LessThan(MAX_TRIES), expiresAt: MoreThan(new Date()) };
    const counted = await this.codes.increment(usable, 'tries', 1);
    if (counted.affected === 0) throw wrongCode;

    const used = await this.codes.delete({ subjectHash, codeHash });
    if (used.affected === 0) throw wrongCode;
  }

  async deleteExpired() {
    await this.codes.delete({ expiresAt: LessThan(new Date()) });
  }

  async deliver({ identity, recipient, ip }, mail) {
    const charges = { codesPerIp: ip, codesPerAddress: identity.address };
    await this.rateLimits.spend(charges);
    try {
      await this.mailer.send(recipient, mail);
    } catch (error) {
      await this.rateLimits.refund(charges);
      throw error;
    }
  }

  hashes(purpose, { role, address }, code) {
    const subjectHash = this.hasher.hash(purpose, role, address);
    return { subjectHash, codeHash: this.hasher.hash(subjectHash, code) };
  }
}
