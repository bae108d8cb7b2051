import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { DataSource, Not } from 'typeorm';
import { AppError, unauthorized } from '../common/errors.js';
import { isUniqueViolation } from '../database/database-errors.js';
import { lockUser } from '../database/locks.js';
import { SignUpBlocksService } from './sign-up-blocks.service.js';
import { User } from './user.entity.js';

@Injectable()
@Dependencies(DataSource, getRepositoryToken(User), SignUpBlocksService)
export class UsersService {
  constructor(database, users, signUpBlocks) {
    this.database = database;
    this.users = users;
    this.signUpBlocks = signUpBlocks;
  }

  // An identity is a role with a normalised email or a phone number. It names one account.
  findByIdentity({ role, address }) {
    return this.users.findOneBy({ role, address });
  }

  async create(manager, fields) {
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

  // The account's bookmarks, push tokens, reports and sent alerts are deleted by cascade.
  async remove(manager, id) {
    await manager.delete(User, id);
  }

  async findProfile(id) {
    const user = await this.users.findOneBy({ id });
    if (!user) throw unauthorized();
    return presentUser(user);
  }

  updateProfile(id, changes) {
    return this.database.transaction(async (manager) => {
      const user = await lockUser(manager, id);
      return presentUser(await manager.save(User, { ...user, ...changes }));
    });
  }
}

export function presentUser({ id, role, displayName, email, phone, notifyEnabled, createdAt }) {
  return { id, role, displayName, email, phone, notifyEnabled, createdAt };
}
