import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { emailIdentity } from '../accounts/email-auth.service.js';
import { SignInsService } from '../accounts/sign-ins.service.js';
import { User } from '../accounts/user.entity.js';
import { UsersService } from '../accounts/users.service.js';
import { notFound } from '../common/errors.js';

const role = 'operator';

// The staff. Only the command line calls this, so no console can make itself another operator.
@Injectable()
@Dependencies(DataSource, UsersService, SignInsService)
export class OperatorsService {
  constructor(database, users, signIns) {
    this.database = database;
    this.users = users;
    this.signIns = signIns;
  }

  async findAll(actor) {
    await actor.recordView({ action: 'operator.listed' });
    return this.database.manager.find(User, { where: { role }, order: { address: 'ASC' } });
  }

  add(actor, email, reason) {
    const fields = { ...emailIdentity({ role, email }), email, displayName: email };
    return this.database.transaction(async (manager) => {
      const operator = await this.users.create(manager, fields);
      await actor.recordChange(manager, entryOf('operator.added', operator, reason));
    });
  }

  async remove(actor, email, reason) {
    const operator = await this.users.findByIdentity(emailIdentity({ role, email }));
    if (!operator) throw notFound(`${email} is not an operator. See "operators list".`);

    await this.signIns.changeAccountAndSignOut(operator.id, async (manager) => {
      await this.users.remove(manager, operator.id);
      await actor.recordChange(manager, entryOf('operator.removed', operator, reason));
    });
  }
}

function entryOf(action, { id, email }, reason) {
  return { action, subjectId: id, subjectName: email, reason };
}
