import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { DataSource, Not } from 'typeorm';
import { AppError, unauthorized } from '../common/errors.js';
import { RateLimitsService } from '../common/rate-limits.service.js';
import { isUniqueViolation } from '../database/database-errors.js';
import { lockUser } from '../database/locks.js';
import { BansService } from './bans.service.js';
import { ConsentsService } from './consents.service.js';
import { SignUpBlocksService } from './sign-up-blocks.service.js';
import { User } from './user.entity.js';

@Injectable()
@Dependencies(
  DataSource,
  getRepositoryToken(User),
  SignUpBlocksService,
  BansService,
  ConsentsService,
  RateLimitsService,
)
export class UsersService {
  constructor(database, users, signUpBlocks, bans, consents, rateLimits) {
    this.database = database;
    this.users = users;
    this.signUpBlocks = signUpBlocks;
    this.bans = bans;
    this.consents = consents;
    this.rateLimits = rateLimits;
  }

  // An identity is a role with a normalised email or a phone number. It names one account.
  findByIdentity({ role, address }) {
    return this.users.findOneBy({ role, address });
  }

  async create(manager, fields) {
    await this.bans.refuseSignUpIfBanned(manager, fields);

    const accountExists = new AppError(
      'ACCOUNT_EXISTS',
      'This mailbox already has an account, under this or another spelling of its address.',
    );
    const user = await manager.save(User, fields).catch((error) => {
      throw isUniqueViolation(error) ? accountExists : error;
    });

    // Sign-ups for one mailbox take turns, so that each sees the account of the one before.
    const { id, role, mailbox } = user;
    await manager.query('SELECT pg_advisory_xact_lock(hashtext($1))', [`hanip:mailbox:${mailbox}`]);
    if (await manager.existsBy(User, { role, mailbox, id: Not(id) })) throw accountExists;

    // Checked last, because a deletion stores its block at the moment that the old account goes.
    await this.signUpBlocks.refuseIfBlocked(manager, user);
    return user;
  }

  // Bookmarks, push tokens, reports, sent alerts, consents and location uses go by cascade.
  async remove(manager, id) {
    await manager.delete(User, id);
    await this.bans.keepAfterDeletion(manager, id);
  }

  async setLanguage(id, language) {
    await this.users.update(id, { language });
  }

  async findProfile(id) {
    const user = await this.users.findOneBy({ id });
    if (!user) throw unauthorized();
    return this.present(this.database.manager, user);
  }

  // Takes what profileSchema or agreementsSchema gives.
  async updateProfile(id, form) {
    await this.rateLimits.consume({ profileChangesPerAccount: id });
    return this.database.transaction(async (manager) => {
      const user = await lockUser(manager, id);
      await this.consents.record(manager, id, form);
      return this.present(manager, await manager.save(User, { ...user, ...form }));
    });
  }

  async present(manager, user) {
    const { id, role, displayName, email, phone, notifyEnabled, nightAlerts, createdAt } = user;
    const hasAgreed = await this.consents.hasAgreed(manager, user);
    return {
      id,
      role,
      displayName,
      email,
      phone,
      notifyEnabled,
      nightAlerts,
      hasAgreed,
      createdAt,
    };
  }
}
