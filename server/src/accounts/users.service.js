import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { AppError, unauthorized } from '../common/errors.js';
import { isUniqueViolation } from '../database/database-errors.js';
import { ROW_LOCK } from '../database/row-lock.js';
import { presentUser } from './present-user.js';
import { SignUpBlocksService } from './sign-up-blocks.service.js';
import { User } from './user.entity.js';

@Injectable()
@Dependencies(DataSource, SignUpBlocksService)
export class UsersService {
  constructor(database, signUpBlocks) {
    this.database = database;
    this.signUpBlocks = signUpBlocks;
  }

  find(where) {
    return this.database.manager.findOneBy(User, where);
  }

  // Makes one account's writes take turns, across servers too.
  async lock(manager, id) {
    const user = await manager.findOne(User, { where: { id }, lock: ROW_LOCK });
    if (!user) throw unauthorized();
    return user;
  }

  async create(manager, fields) {
    const user = await manager.save(User, fields).catch((error) => {
      if (!isUniqueViolation(error)) throw error;
      throw new AppError('ACCOUNT_EXISTS', 'This address already has an account.');
    });
    // Checked after the insert, which waits for a deletion of this address that is under way.
    await this.signUpBlocks.refuseIfBlocked(manager, user);
    return user;
  }

  async profile(id) {
    const user = await this.find({ id });
    if (!user) throw unauthorized();
    return presentUser(user);
  }

  updateProfile(id, changes) {
    return this.database.transaction(async (manager) => {
      const user = await this.lock(manager, id);
      return presentUser(await manager.save(User, { ...user, ...changes }));
    });
  }
}
