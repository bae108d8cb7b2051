import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { Any } from 'typeorm';
import { PushToken } from './push-token.entity.js';

const MAX_TOKENS_PER_ACCOUNT = 10;

@Injectable()
@Dependencies(getRepositoryToken(PushToken))
export class PushTokensService {
  constructor(tokens) {
    this.tokens = tokens;
  }

  // A token belongs to the sign-in that last registered it, and is deleted with that sign-in.
  async register({ id: signInId, userId }, { token, platform }, language) {
    await this.tokens.upsert({ token, platform, language, userId, signInId }, ['token']);

    const newestFirst = await this.tokens.find({ where: { userId }, order: { updatedAt: 'DESC' } });
    await this.remove(newestFirst.slice(MAX_TOKENS_PER_ACCOUNT));
  }

  async remove(phones) {
    if (phones.length === 0) return;
    await this.tokens.delete({ token: Any(phones.map((phone) => phone.token)) });
  }
}
