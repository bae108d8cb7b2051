import { CODE_DIGITS, CODE_LIFETIME_MINUTES, MINUTE_MS, timeAfter } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { LessThan, MoreThan } from 'typeorm';
import { unauthorized } from '../common/errors.js';
import { KeyedHasher } from '../common/keyed-hasher.js';
import { randomDigits } from '../common/random.js';
import { RateLimitsService } from '../common/rate-limits.service.js';
import { codeMail, noAccountMail } from '../mail/mail-texts.js';
import { Mailer } from '../mail/mailer.js';
import { OneTimeCode } from './one-time-code.entity.js';

const MAX_TRIES = 5;

// The one-time codes of sign-up, password reset and phone sign-in.
@Injectable()
@Dependencies(getRepositoryToken(OneTimeCode), KeyedHasher, Mailer, RateLimitsService)
export class CodesService {
  constructor(codes, hasher, mailer, rateLimits) {
    this.codes = codes;
    this.hasher = hasher;
    this.mailer = mailer;
    this.rateLimits = rateLimits;
  }

  // A request is { identity, recipient, ip, language }.
  async send(purpose, request) {
    const code = randomDigits(CODE_DIGITS);
    // The code is stored only once it is mailed, so a failed mail leaves the previous code working.
    await this.deliver(request, codeMail(request.language, purpose, code));

    const expiresAt = timeAfter(new Date(), CODE_LIFETIME_MINUTES * MINUTE_MS);
    const hashes = this.hashes(purpose, request.identity, code);
    await this.codes.upsert({ ...hashes, tries: 0, expiresAt }, ['subjectHash']);
  }

  // Takes as long as sending a code and fails in the same ways, so the caller can't tell whether
  // the address has an account.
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
    const limits = { codesPerIp: ip, codesPerAddress: identity.address };
    await this.rateLimits.consume(limits);
    try {
      await this.mailer.send(recipient, mail);
    } catch (error) {
      await this.rateLimits.refund(limits);
      throw error;
    }
  }

  hashes(purpose, { role, address }, code) {
    const subjectHash = this.hasher.hash(purpose, role, address);
    return { subjectHash, codeHash: this.hasher.hash(subjectHash, code) };
  }
}
