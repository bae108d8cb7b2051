import { profileSchema } from '@hanip/rules';
import { Bind, Body, Controller, Dependencies, Get, HttpCode, Patch, Post } from '@nestjs/common';
import { Allow } from '../common/access.js';
import { CurrentSignIn, CurrentUserId } from '../common/parameters.js';
import { SignInsService } from './sign-ins.service.js';
import { UsersService } from './users.service.js';

@Controller()
@Allow('customer', 'owner')
@Dependencies(UsersService, SignInsService)
export class AccountController {
  constructor(users, signIns) {
    this.users = users;
    this.signIns = signIns;
  }

  @Get('me')
  @Bind(CurrentUserId())
  profile(userId) {
    return this.users.profile(userId);
  }

  @Patch('me')
  @Bind(CurrentUserId(), Body({ schema: profileSchema }))
  updateProfile(userId, changes) {
    return this.users.updateProfile(userId, changes);
  }

  @Post('auth/logout')
  @HttpCode(204)
  @Bind(CurrentSignIn())
  logOut(signIn) {
    return this.signIns.end({ id: signIn.id });
  }
}
