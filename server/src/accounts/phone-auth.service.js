import { randomInt } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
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
