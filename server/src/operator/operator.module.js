import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { ActivityModule } from '../activity/activity.module.js';
import { ActivityController } from './console/activity.controller.js';
import { OperatorAuthController } from './console/operator-auth.controller.js';
import { SignInController } from './console/sign-in.controller.js';
import { OperatorAuthService } from './operator-auth.service.js';
import { OperatorsService } from './operators.service.js';

@Module({
  imports: [AccountsModule, ActivityModule],
  controllers: [ActivityController, OperatorAuthController, SignInController],
  providers: [OperatorAuthService, OperatorsService],
})
export class OperatorModule {}
