import {
  operatorEmailSchema,
  operatorLoginSchema,
  operatorPasswordSchema,
  operatorSignInSchema,
} from '@hanip/rules';
import { Bind, Body, Controller, Dependencies, HttpCode, Ip, Post } from '@nestjs/common';
import { Allow } from '../../common/access.js';
import { CallerIp, Language } from '../../common/parameters.js';
import { OperatorAuthService } from '../operator-auth.service.js';

@Controller('operator/auth')
@Allow('anyone')
@Dependencies(OperatorAuthService)
export class OperatorAuthController {
  constructor(auth) {
    this.auth = auth;
  }

  @Post('password/start')
  @HttpCode(204)
  @Bind(Body({ schema: operatorEmailSchema }), CallerIp(), Language())
  startSettingPassword(form, ip, language) {
    return this.auth.startSettingPassword(form, { ip, language });
  }

  @Post('password/verify')
  @HttpCode(204)
  @Bind(Body({ schema: operatorPasswordSchema }), CallerIp(), Ip())
  finishSettingPassword(form, ip, origin) {
    return this.auth.finishSettingPassword(form, { ip, origin });
  }

  @Post('login/start')
  @HttpCode(204)
  @Bind(Body({ schema: operatorLoginSchema }), CallerIp(), Language())
  startSignIn(form, ip, language) {
    return this.auth.startSignIn(form, { ip, language });
  }

  @Post('login/verify')
  @HttpCode(200)
  @Bind(Body({ schema: operatorSignInSchema }), CallerIp(), Ip())
  finishSignIn(form, ip, origin) {
    return this.auth.finishSignIn(form, { ip, origin });
  }
}
