import { CODE_DIGITS, CODE_LIFETIME_MINUTES, MINUTE_MS, timeAfter } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { LessThan, MoreThan } from 'typeorm';
import { AppError, unauthorized } from '../common/errors.js';
import { KeyedHasher } from '../common/keyed-hasher.js';
import { randomDigits, randomSecret } from '../common/random.js';
import { RateLimitsService } from '../common/rate-limits.service.js';
import { codeMail, noAccountMail } from '../mail/mail-texts.js';
import { Mailer } from '../mail/mailer.js';
import { sendingLimits, wrongCodeLimits } from './account-limits.js';
import { findMailbox } from './find-mailbox.js';
import { OneTimeCode } from './one-time-code.entity.js';

const MAX_TRIES = 5;

// The one-time codes of sign-up, password reset, phone sign-in and an operator's sign-in.
//
// Each IP address that asks gets a code of its own, so a stranger's request voids nobody's. A code
// has its tries from that address, and as many from all others together: a phone that changes
// networks can still enter it, and a stranger's guesses can't use it up.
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
    await this.store(purpose, { ...request, code });
  }

  // Takes as long as sending a code, fails in the same ways, and stores a code that nobody can type
  // but that runs out of tries. So the caller can't tell whether the address has an account.
  async sendNoAccountNotice(request) {
    await this.deliver(request, noAccountMail(request.language, request.identity.role));
    await this.store('reset', { ...request, code: randomSecret(32) });
  }

  // An entry is { identity, ip, code }.
  async consume(purpose, entry) {
    const limits = wrongCodeLimits(entry);
    await this.rateLimits.consume(limits);

    const { subjectHash, askerHash, codeHash } = this.hashes(purpose, entry);
    const live = await this.codes.findBy({ subjectHash, expiresAt: MoreThan(new Date()) });
    for (const stored of live) {
      // The try is counted before the code is compared, so parallel guesses get no extra tries.
      const hadTriesLeft = await this.countTry(stored, askerHash);
      if (!hadTriesLeft || stored.codeHash !== codeHash) continue;

      const used = await this.codes.delete({ subjectHash });
      if (used.affected > 0) return this.rateLimits.refund(limits);
    }

    if (await this.codes.existsBy({ subjectHash, askerHash, tries: MAX_TRIES })) {
      const fields = { code: 'spentCode' };
      throw new AppError('UNAUTHORIZED', 'The code has no tries left. Ask for a new one.', {
        fields,
      });
    }
    throw unauthorized('The code is wrong or has expired.');
  }

  async deleteExpired() {
    await this.codes.delete({ expiresAt: LessThan(new Date()) });
  }

  async deliver(request, mail) {
    const mailbox = await findMailbox(this.codes.manager, request.identity.address);
    const limits = sendingLimits({ ...request, mailbox });
    await this.rateLimits.consume(limits);
    try {
      await this.mailer.send(request.recipient, mail);
    } catch (error) {
      await this.rateLimits.refund(limits);
      throw error;
    }
  }

  async store(purpose, entry) {
    const expiresAt = timeAfter(new Date(), CODE_LIFETIME_MINUTES * MINUTE_MS);
    const row = { ...this.hashes(purpose, entry), tries: 0, triesElsewhere: 0, expiresAt };
    await this.codes.upsert(row, ['subjectHash', 'askerHash']);
  }

  async countTry({ subjectHash, askerHash, codeHash }, callerHash) {
    const counter = callerHash === askerHash ? 'tries' : 'triesElsewhere';
    const usable = { subjectHash, askerHash, codeHash, [counter]: LessThan(MAX_TRIES) };
    const { affected } = await this.codes.increment(usable, counter, 1);
    return affected > 0;
  }

  hashes(purpose, { identity, ip, code }) {
    const subjectHash = this.hasher.hash(purpose, identity.role, identity.address);
    return {
      subjectHash,
      askerHash: this.hasher.hash(subjectHash, 'asker', ip),
      codeHash: this.hasher.hash(subjectHash, code),
    };
  }
}
