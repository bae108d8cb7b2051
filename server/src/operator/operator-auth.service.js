import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { CodesService } from '../accounts/codes.service.js';
import { EmailAuthService } from '../accounts/email-auth.service.js';
import { Actor } from '../activity/actor.js';

const role = 'operator';

// Sign-in codes are counted under the operator's id. Anyone can ask for other codes to their
// address, and could otherwise keep them out by using its allowance up.
function signInIdentity({ id }) {
  return { role, address: id };
}

// An operator signs in with a password and then a mailed code. Nothing else gives them a token.
// A caller's `ip` is what the rate limits count, and `origin` the whole address, for Activity.
@Injectable()
@Dependencies(DataSource, EmailAuthService, CodesService)
export class OperatorAuthService {
  constructor(database, emailAuth, codes) {
    this.database = database;
    this.emailAuth = emailAuth;
    this.codes = codes;
  }

  startSettingPassword(form, caller) {
    return this.emailAuth.startReset({ ...form, role }, caller);
  }

  finishSettingPassword(form, { ip, origin }) {
    return this.emailAuth.replacePassword({ ...form, role }, ip, (manager, operator) =>
      this.record(manager, 'operator.passwordSet', operator, origin),
    );
  }

  async startSignIn(form, caller) {
    const operator = await this.emailAuth.checkPassword({ ...form, role }, caller.ip);
    const recipient = { email: operator.email };
    const request = { ...caller, identity: signInIdentity(operator), recipient };
    await this.codes.send('operatorSignIn', request);
  }

  // Takes the password again, so that the mail alone is of no use to anyone else.
  async finishSignIn(form, { ip, origin }) {
    const operator = await this.emailAuth.checkPassword({ ...form, role }, ip);
    const identity = signInIdentity(operator);
    await this.codes.consume('operatorSignIn', { identity, ip, code: form.code });

    return this.database.transaction(async (manager) => {
      await this.record(manager, 'operator.signedIn', operator, origin);
      return this.emailAuth.signIn(manager, operator);
    });
  }

  record(manager, action, { id, email }, origin) {
    const actor = new Actor(this.database, { kind: 'operator', name: email, origin });
    return actor.recordChange(manager, { action, subjectId: id, subjectName: email });
  }
}
