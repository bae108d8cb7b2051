import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { CodesService } from './codes.service.js';
import { friendlyName } from './friendly-name.js';
import { phoneIdentity } from './identity.js';
import { SignInsService } from './sign-ins.service.js';
import { UsersService } from './users.service.js';

@Injectable()
@Dependencies(DataSource, UsersService, SignInsService, CodesService)
export class PhoneAuthService {
  constructor(database, users, signIns, codes) {
    this.database = database;
    this.users = users;
    this.signIns = signIns;
    this.codes = codes;
  }

  start({ phone }, caller) {
    const identity = phoneIdentity(phone);
    return this.codes.send('phone', { ...caller, identity, recipient: { phone } });
  }

  async finish({ phone, code }, language) {
    const identity = phoneIdentity(phone);
    await this.codes.consume('phone', identity, code);
    const knownUser = await this.users.find(identity);

    const newcomer = { ...identity, phone, displayName: friendlyName(language) };
    return this.database.transaction(async (manager) => {
      const user = knownUser ?? (await this.users.create(manager, newcomer));
      return this.signIns.begin(manager, user);
    });
  }
}
