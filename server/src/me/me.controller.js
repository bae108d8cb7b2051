import { agreementsSchema, profileSchema } from '@hanip/rules';
import {
  Bind,
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  HttpCode,
  Patch,
  Post,
} from '@nestjs/common';
import { UsersService } from '../accounts/users.service.js';
import { Allow } from '../common/access.js';
import { CurrentUserId } from '../common/parameters.js';
import { AccountDeletionService } from './account-deletion.service.js';

@Controller('me')
@Allow('customer', 'owner')
@Dependencies(UsersService, AccountDeletionService)
export class MeController {
  constructor(users, accountDeletion) {
    this.users = users;
    this.accountDeletion = accountDeletion;
  }

  @Get()
  @Bind(CurrentUserId())
  findOne(userId) {
    return this.users.findProfile(userId);
  }

  @Patch()
  @Bind(CurrentUserId(), Body({ schema: profileSchema }))
  update(userId, changes) {
    return this.users.updateProfile(userId, changes);
  }

  @Post('agreements')
  @Allow('customer')
  @HttpCode(200)
  @Bind(CurrentUserId(), Body({ schema: agreementsSchema }))
  agree(userId, choices) {
    return this.users.updateProfile(userId, choices);
  }

  @Delete()
  @HttpCode(204)
  @Bind(CurrentUserId())
  remove(userId) {
    return this.accountDeletion.delete(userId);
  }
}
