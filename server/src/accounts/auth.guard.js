import { Dependencies, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ALLOWED_ROLES } from '../common/access.js';
import { AppError, unauthorized } from '../common/errors.js';
import { SignInsService } from './sign-ins.service.js';

// Lets in only the callers that a route's @Allow names, and puts their sign-in on the request.
@Injectable()
@Dependencies(Reflector, SignInsService)
export class AuthGuard {
  constructor(reflector, signIns) {
    this.reflector = reflector;
    this.signIns = signIns;
  }

  async canActivate(context) {
    const route = [context.getHandler(), context.getClass()];
    const roles = this.reflector.getAllAndOverride(ALLOWED_ROLES, route);
    if (!roles) throw new AppError('FORBIDDEN', 'This call is open to nobody.');
    if (roles.includes('anyone')) return true;

    const request = context.switchToHttp().getRequest();
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    const signIn = token && (await this.signIns.findByToken(token));
    if (!signIn) throw unauthorized();
    if (!roles.includes(signIn.role)) {
      throw new AppError('FORBIDDEN', `This call is not for ${signIn.role}s.`);
    }

    request.signIn = signIn;
    return true;
  }
}
