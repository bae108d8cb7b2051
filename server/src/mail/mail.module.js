import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { User } from '../accounts/user.entity.js';
import { MailQueue } from './mail-queue.js';
import { Mailer } from './mailer.js';

@Module({
  imports: [TypeOrmModule.forFeature([User])],
  providers: [Mailer, MailQueue],
  exports: [Mailer, MailQueue],
})
export class MailModule {}
