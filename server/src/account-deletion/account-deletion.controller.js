import { Bind, Controller, Delete, Dependencies, HttpCode } from '@nestjs/common';
import { Allow } from '../common/access.js';
import { CurrentUserId } from '../common/parameters.js';
import { AccountDeletionService } from './account-deletion.service.js';

@Controller('me')
@Allow('customer')
@Dependencies(AccountDeletionService)
export class AccountDeletionController {
  constructor(accountDeletion) {
    this.accountDeletion = accountDeletion;
  }

  @Delete()
  @HttpCode(204)
  @Bind(CurrentUserId())
  delete(userId) {
    return this.accountDeletion.delete(userId);
  }
}
