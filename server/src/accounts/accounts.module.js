import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccountController } from './account.controller.js';
import { AccountsSweeper } from './accounts-sweeper.js';
import { AuthController } from './auth.controller.js';
import { AuthGuard } from './auth.guard.js';
import { CodesService } from './codes.service.js';
import { EmailAuthService } from './email-auth.service.js';
import { KeyedHasher } from './keyed-hasher.js';
import { Mailer } from './mailer.js';
import { PhoneAuthService } from './phone-auth.service.js';
import { RateLimitsService } from './rate-limits.service.js';
import { SignInsService } from './sign-ins.service.js';
import { SignUpBlocksService } from './sign-up-blocks.service.js';
import { UsersService } from './users.service.js';

@Module({
  controllers: [AuthController, AccountController],
  providers: [
    { provide: APP_GUARD, useClass: AuthGuard },
    AccountsSweeper,
    CodesService,
    EmailAuthService,
    KeyedHasher,
    Mailer,
    PhoneAuthService,
    RateLimitsService,
    SignInsService,
    SignUpBlocksService,
    UsersService,
  ],
  exports: [RateLimitsService, SignInsService, SignUpBlocksService, UsersService],
})
export class AccountsModule {}
