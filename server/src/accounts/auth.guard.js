import { Dependencies, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ACCESS } from '../common/access.js';
import { ApiError, unauthorized } from '../common/api-error.js';
import { SignInsService } from './sign-ins.service.js';

@Injectable()
@Dependencies(Reflector, SignInsService)
export class AuthGuard {
  constructor(reflector, signIns) {
    this.reflector = reflector;
    this.signIns = signIns;
  }

  async canActivate(context) {
    const route = [context.getHandler(), context.getClass()];
    const access = this.reflector.getAllAndOverride(ACCESS, route);
    if (access === 'public') return true;

    const request = context.switchToHttp().getRequest();
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    const signIn = token && (await this.signIns.findByToken(token));
    if (!signIn) throw unauthorized();
    if (access && access !== signIn.role) {
      throw new ApiError(403, { code: 'FORBIDDEN', message: `This call is for ${access}s.` });
    }

    request.signIn = signIn;
    return true;
  }
}
