import {
  applyDecorators,
  Controller,
  createParamDecorator,
  Dependencies,
  Injectable,
  SetMetadata,
  UseInterceptors,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { tap } from 'rxjs';
import { DataSource } from 'typeorm';
import { UsersService } from '../../accounts/users.service.js';
import { Actor } from '../../activity/actor.js';
import { Allow } from '../../common/access.js';

const IS_UNRECORDED = Symbol('is unrecorded');

// Gives each call its Actor, and withholds the reply of one that recorded nothing in Activity.
@Injectable()
@Dependencies(Reflector, DataSource, UsersService)
class ActivityInterceptor {
  constructor(reflector, database, users) {
    this.reflector = reflector;
    this.database = database;
    this.users = users;
  }

  async intercept(context, next) {
    if (this.reflector.get(IS_UNRECORDED, context.getHandler())) return next.handle();

    const request = context.switchToHttp().getRequest();
    const origin = request.ip;
    const { email } = await this.users.findProfile(request.signIn.userId);
    request.actor = new Actor(this.database, { kind: 'operator', name: email, origin });
    return next.handle().pipe(tap(() => request.actor.requireRecorded()));
  }
}

// A controller under /operator/. Only an operator reaches it, and each call must be recorded.
export function ConsoleController(path) {
  return applyDecorators(
    Controller(`operator/${path}`),
    Allow('operator'),
    UseInterceptors(ActivityInterceptor),
  );
}

// Only for a call that changes none of Hanip's data, and shows nothing about a customer or an owner.
export const Unrecorded = () => SetMetadata(IS_UNRECORDED, true);

export const CurrentActor = createParamDecorator(
  (_, context) => context.switchToHttp().getRequest().actor,
);
