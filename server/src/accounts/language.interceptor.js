import { Dependencies, Injectable } from '@nestjs/common';
import { readLanguage } from '../common/parameters.js';
import { UsersService } from './users.service.js';

// Stores the language in which an account last sent a change, for the mail that it gets later.
@Injectable()
@Dependencies(UsersService)
export class LanguageInterceptor {
  constructor(users) {
    this.users = users;
  }

  async intercept(context, next) {
    const request = context.switchToHttp().getRequest();
    if (showsAccountsLanguage(request)) {
      const { userId, language: stored } = request.signIn;
      const language = readLanguage(request);
      if (language !== stored) await this.users.setLanguage(userId, language);
    }
    return next.handle();
  }
}

// A counter is in someone else's hands. Reads don't count either, or two devices that poll in
// different languages would write by turns.
function showsAccountsLanguage({ signIn, method, headers }) {
  if (!signIn || signIn.role === 'counter') return false;
  return method !== 'GET' && Boolean(headers['accept-language']);
}
