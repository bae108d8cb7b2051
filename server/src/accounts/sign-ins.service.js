import { hash } from 'node:crypto';
import { DAY_MS, MINUTE_MS, OPERATOR_IDLE_MINUTES, SIGN_IN_DAYS, timeAfter } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { Subject } from 'rxjs';
import { DataSource, LessThan } from 'typeorm';
import { unauthorized } from '../common/errors.js';
import { randomSecret } from '../common/random.js';
import { deleteReturning } from '../database/delete-returning.js';
import { lockUser } from '../database/locks.js';
import { poolOf } from '../database/pool.js';
import { BansService } from './bans.service.js';
import { SignIn } from './sign-in.entity.js';
import { UsersService } from './users.service.js';

function expiryFor({ role }) {
  const lifetime = role === 'operator' ? OPERATOR_IDLE_MINUTES * MINUTE_MS : SIGN_IN_DAYS * DAY_MS;
  return timeAfter(new Date(), lifetime);
}

function hashToken(token) {
  return hash('sha256', token);
}

@Injectable()
@Dependencies(DataSource, UsersService, BansService)
export class SignInsService {
  // Emits the id of each sign-in that ends.
  ended = new Subject();

  constructor(database, users, bans) {
    this.database = database;
    this.users = users;
    this.bans = bans;
  }

  // The caller has locked or just made the user, so that a ban can't miss the new sign-in.
  async create(manager, user) {
    await this.bans.refuseSignInIfBanned(manager, user);
    const token = randomSecret(32);
    await manager.insert(SignIn, {
      userId: user.id,
      tokenHash: hashToken(token),
      expiresAt: expiryFor(user),
    });
    return { token, user: await this.users.present(manager, user) };
  }

  // Gives the id of a counter's sign-in, whose token nobody has until issueToken(). It leaves the
  // owner locked, and fails if a password reset has just signed them out.
  async reserve(manager, { id, userId }, { shopId, expiresAt }) {
    await lockUser(manager, userId);
    if (!(await manager.existsBy(SignIn, { id }))) throw unauthorized();
    const tokenHash = hashToken(randomSecret(32));
    const signIn = await manager.save(SignIn, { userId, shopId, tokenHash, expiresAt });
    return signIn.id;
  }

  async issueToken(manager, id) {
    const token = randomSecret(32);
    const expiresAt = expiryFor({ role: 'counter' });
    await manager.update(SignIn, id, { tokenHash: hashToken(token), expiresAt });
    return token;
  }

  // Every call starts with this, so it is a prepared statement, which TypeORM can't make.
  async findByToken(token) {
    const { rows } = await poolOf(this.database).query({
      name: 'find-sign-in',
      text: `
        SELECT sign_ins.id, users.id AS "userId", users.language, sign_ins.shop_id AS "shopId",
          CASE WHEN sign_ins.shop_id IS NULL THEN users.role ELSE 'counter' END AS role
        FROM sign_ins JOIN users ON users.id = sign_ins.user_id
        WHERE sign_ins.token_hash = $1 AND sign_ins.expires_at > now()`,
      values: [hashToken(token)],
    });
    return rows[0] ?? null;
  }

  async renew(signIn) {
    await this.database.manager.update(SignIn, signIn.id, { expiresAt: expiryFor(signIn) });
  }

  async end(where) {
    this.announceEnded(await deleteReturning(this.database.manager, SignIn, where, 'id'));
  }

  // Ends all of an account's sign-ins and runs change(manager, user), in one transaction.
  async changeAccountAndSignOut(userId, change) {
    const { endedIds, result } = await this.database.transaction(async (manager) => {
      const user = await lockUser(manager, userId);
      const endedIds = await deleteReturning(manager, SignIn, { userId }, 'id');
      return { endedIds, result: await change(manager, user) };
    });
    this.announceEnded(endedIds);
    return result;
  }

  endExpired() {
    return this.end({ expiresAt: LessThan(new Date()) });
  }

  announceEnded(ids) {
    for (const id of ids) this.ended.next(id);
  }
}
