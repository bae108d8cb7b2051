import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { CompanyModule } from '../company/company.module.js';
import { MailModule } from '../mail/mail.module.js';
import { AccountsSweeper } from './accounts-sweeper.js';
import { AuthController } from './auth.controller.js';
import { BansService } from './bans.service.js';
import { CodesService } from './codes.service.js';
import { ConsentsService } from './consents.service.js';
import { EmailAuthService } from './email-auth.service.js';
import { OneTimeCode } from './one-time-code.entity.js';
import { PhoneAuthService } from './phone-auth.service.js';
import { SignInsService } from './sign-ins.service.js';
import { SignUpBlock } from './sign-up-block.entity.js';
import { SignUpBlocksService } from './sign-up-blocks.service.js';
import { User } from './user.entity.js';
import { UsersService } from './users.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([OneTimeCode, SignUpBlock, User]), CompanyModule, MailModule],
  controllers: [AuthController],
  providers: [
    AccountsSweeper,
    BansService,
    CodesService,
    ConsentsService,
    EmailAuthService,
    PhoneAuthService,
    SignInsService,
    SignUpBlocksService,
    UsersService,
  ],
  exports: [
    BansService,
    CodesService,
    EmailAuthService,
    SignInsService,
    SignUpBlocksService,
    UsersService,
  ],
})
export class AccountsModule {}
