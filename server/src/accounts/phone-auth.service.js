import { randomInt } from 'node:crypto';
import { isMobilePhone } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { invalid } from '../common/errors.js';
import { RateLimitsService } from '../common/rate-limits.service.js';
import { lockUser } from '../database/locks.js';
import { CodesService } from './codes.service.js';
import { SignInsService } from './sign-ins.service.js';
import { UsersService } from './users.service.js';

// A customer who signs in by phone starts with a name such as "Sunny Mandu".
const NAME_WORDS = {
  en: {
    moods: ['Sunny', 'Cosy', 'Cheerful', 'Curious', 'Gentle', 'Lucky', 'Breezy', 'Merry'],
    treats: ['Mandu', 'Latte', 'Hotteok', 'Bagel', 'Bingsu', 'Waffle', 'Peach', 'Noodle'],
  },
  ko: {
    moods: ['포근한', '명랑한', '느긋한', '다정한', '달콤한', '씩씩한', '상큼한', '든든한'],
    treats: ['만두', '라떼', '호떡', '베이글', '빙수', '와플', '복숭아', '국수'],
  },
};

@Injectable()
@Dependencies(DataSource, UsersService, SignInsService, CodesService, RateLimitsService)
export class PhoneAuthService {
  constructor(database, users, signIns, codes, rateLimits) {
    this.database = database;
    this.users = users;
    this.signIns = signIns;
    this.codes = codes;
    this.rateLimits = rateLimits;
  }

  // A new account needs a mobile number. Version 1.0 took any kind, and those accounts still sign in.
  async start({ phone }, caller) {
    const identity = phoneIdentity(phone);
    if (!isMobilePhone(phone) && !(await this.users.findByIdentity(identity))) {
      // Counted, so that nobody can try numbers in bulk to find those accounts.
      await this.rateLimits.consume({ codesPerIp: caller.ip });
      throw invalid({ phone: 'invalidPhone' });
    }
    return this.codes.send('phone', { ...caller, identity, recipient: { phone } });
  }

  async finish({ phone, code }, { ip, language }) {
    const identity = phoneIdentity(phone);
    await this.codes.consume('phone', { identity, ip, code });
    const knownUser = await this.users.findByIdentity(identity);

    const fields = { ...identity, phone, displayName: randomDisplayName(language) };
    return this.database.transaction(async (manager) => {
      const user = knownUser
        ? await lockUser(manager, knownUser.id)
        : await this.users.create(manager, fields);
      return this.signIns.create(manager, user);
    });
  }
}

function phoneIdentity(phone) {
  return { role: 'customer', address: phone };
}

function randomDisplayName(language) {
  const { moods, treats } = NAME_WORDS[language];
  return `${moods[randomInt(moods.length)]} ${treats[randomInt(treats.length)]}`;
}
