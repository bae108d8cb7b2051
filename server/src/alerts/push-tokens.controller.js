import { pushTokenSchema } from '@hanip/rules';
import { Bind, Body, Controller, Dependencies, HttpCode, Put } from '@nestjs/common';
import { Allow } from '../common/access.js';
import { CurrentSignIn, Language } from '../common/parameters.js';
import { PushTokensService } from './push-tokens.service.js';

@Controller('push-token')
@Allow('customer')
@Dependencies(PushTokensService)
export class PushTokensController {
  constructor(pushTokens) {
    this.pushTokens = pushTokens;
  }

  @Put()
  @HttpCode(204)
  @Bind(CurrentSignIn(), Body({ schema: pushTokenSchema }), Language())
  register(signIn, phone, language) {
    return this.pushTokens.register(signIn, phone, language);
  }
}
