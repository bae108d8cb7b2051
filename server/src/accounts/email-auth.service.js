import { domainToASCII } from 'node:url';
import { Dependencies, Injectable } from '@nestjs/common';
import argon2 from '@node-rs/argon2';
import { DataSource } from 'typeorm';
import validator from 'validator';
import { unauthorized } from '../common/errors.js';
import { randomSecret } from '../common/random.js';
import { RateLimitsService } from '../common/rate-limits.service.js';
import { lockUser } from '../database/locks.js';
import { wrongPasswordLimits } from './account-limits.js';
import { CodesService } from './codes.service.js';
import { ConsentsService } from './consents.service.js';
import { findMailbox } from './find-mailbox.js';
import { SignInsService } from './sign-ins.service.js';
import { User } from './user.entity.js';
import { UsersService } from './users.service.js';

// Checked when there is no account, so that the refusal takes as long as for a wrong password.
const DECOY_HASH = argon2.hashSync(randomSecret(32));

// Names the account that an email signs in to. A domain such as 예시가게.kr has an ASCII spelling too.
export function emailIdentity({ role, email }) {
  const [name, domain] = email.split('@');
  const ascii = `${name}@${domainToASCII(domain) || domain}`;
  return { role, address: validator.normalizeEmail(ascii) || ascii };
}

function wrongPassword() {
  return unauthorized('Wrong email or password.');
}

@Injectable()
@Dependencies(
  DataSource,
  UsersService,
  SignInsService,
  CodesService,
  ConsentsService,
  RateLimitsService,
)
export class EmailAuthService {
  constructor(database, users, signIns, codes, consents, rateLimits) {
    this.database = database;
    this.users = users;
    this.signIns = signIns;
    this.codes = codes;
    this.consents = consents;
    this.rateLimits = rateLimits;
  }

  startSignUp(form, caller) {
    const recipient = { email: form.email };
    return this.codes.send('signUp', { ...caller, identity: emailIdentity(form), recipient });
  }

  async finishSignUp(form, ip) {
    const identity = emailIdentity(form);
    await this.codes.consume('signUp', { identity, ip, code: form.code });
    const passwordHash = await argon2.hash(form.password);

    const fields = { ...identity, email: form.email, displayName: form.displayName, passwordHash };
    return this.database.transaction(async (manager) => {
      const user = await this.users.create(manager, fields);
      if (user.role === 'owner') await this.consents.record(manager, user.id, form);
      return this.signIns.create(manager, user);
    });
  }

  async logIn(form, ip) {
    const user = await this.checkPassword(form, ip);
    return this.database.transaction((manager) => this.signIn(manager, user));
  }

  // Any spelling of a mailbox leads to its account, and spends that account's tries. Accounts made
  // by 1.0 may share a mailbox, so the one with the typed address comes first.
  async findIdentity(form) {
    const { manager } = this.database;
    const { role, address } = emailIdentity(form);
    const mailbox = await findMailbox(manager, address);
    const order = { createdAt: 'ASC' };
    const accounts = await manager.find(User, { where: { role, mailbox }, order });
    const account = accounts.find((user) => user.address === address) ?? accounts[0];
    return { role, address: account?.address ?? mailbox };
  }

  async checkPassword(form, ip) {
    const identity = await this.findIdentity(form);
    // The try is counted first and refunded if it was right, so parallel guesses get no extra tries.
    const limits = wrongPasswordLimits({ identity, ip });
    await this.rateLimits.consume(limits);

    const user = await this.users.findByIdentity(identity);
    const isRight = await argon2.verify(user?.passwordHash ?? DECOY_HASH, form.password);
    if (!isRight) throw wrongPassword();
    await this.rateLimits.refund(limits);
    return user;
  }

  // Takes the user that checkPassword() gave.
  async signIn(manager, user) {
    const { passwordHash } = await lockUser(manager, user.id);
    const wasResetMeanwhile = passwordHash !== user.passwordHash;
    if (wasResetMeanwhile) throw wrongPassword();
    return this.signIns.create(manager, user);
  }

  async startReset(form, caller) {
    const identity = await this.findIdentity(form);
    const user = await this.users.findByIdentity(identity);
    // The code goes to the address that the account confirmed. The typed one only normalises to the
    // same, and may be someone else's mailbox.
    const request = { ...caller, identity, recipient: { email: user?.email ?? form.email } };

    if (!user) return this.codes.sendNoAccountNotice(request);
    return this.codes.send('reset', request);
  }

  finishReset(form, ip) {
    return this.replacePassword(form, ip, (manager, user) => this.signIns.create(manager, user));
  }

  // Gives what `finish(manager, user)` does, which runs in the same transaction.
  async replacePassword(form, ip, finish) {
    const identity = await this.findIdentity(form);
    await this.codes.consume('reset', { identity, ip, code: form.code });
    const user = await this.users.findByIdentity(identity);
    if (!user) throw unauthorized('This account has been deleted.');

    const passwordHash = await argon2.hash(form.password);
    await this.rateLimits.reset({
      wrongPasswordsPerAccountAndIp: [identity, ip],
      wrongPasswordsPerAccount: identity,
    });
    return this.signIns.changeAccountAndSignOut(user.id, async (manager) => {
      await manager.update(User, user.id, { passwordHash });
      return finish(manager, user);
    });
  }
}
