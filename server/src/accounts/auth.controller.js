import {
  emailStartSchema,
  loginSchema,
  phoneStartSchema,
  phoneVerifySchema,
  resetSchema,
  signUpSchema,
} from '@hanip/rules';
import { Bind, Body, Controller, Dependencies, HttpCode, Post } from '@nestjs/common';
import { Allow } from '../common/access.js';
import { CallerIp, CurrentSignIn, Language } from '../common/parameters.js';
import { EmailAuthService } from './email-auth.service.js';
import { PhoneAuthService } from './phone-auth.service.js';
import { SignInsService } from './sign-ins.service.js';

@Controller('auth')
@Allow('anyone')
@Dependencies(EmailAuthService, PhoneAuthService, SignInsService)
export class AuthController {
  constructor(emailAuth, phoneAuth, signIns) {
    this.emailAuth = emailAuth;
    this.phoneAuth = phoneAuth;
    this.signIns = signIns;
  }

  @Post('signup/start')
  @HttpCode(204)
  @Bind(Body({ schema: emailStartSchema }), CallerIp(), Language())
  startSignUp(form, ip, language) {
    return this.emailAuth.startSignUp(form, { ip, language });
  }

  @Post('signup/verify')
  @Bind(Body({ schema: signUpSchema }), CallerIp())
  finishSignUp(form, ip) {
    return this.emailAuth.finishSignUp(form, ip);
  }

  @Post('login')
  @HttpCode(200)
  @Bind(Body({ schema: loginSchema }), CallerIp())
  logIn(form, ip) {
    return this.emailAuth.logIn(form, ip);
  }

  @Post('reset/start')
  @HttpCode(204)
  @Bind(Body({ schema: emailStartSchema }), CallerIp(), Language())
  startReset(form, ip, language) {
    return this.emailAuth.startReset(form, { ip, language });
  }

  @Post('reset/verify')
  @HttpCode(200)
  @Bind(Body({ schema: resetSchema }), CallerIp())
  finishReset(form, ip) {
    return this.emailAuth.finishReset(form, ip);
  }

  @Post('phone/start')
  @HttpCode(204)
  @Bind(Body({ schema: phoneStartSchema }), CallerIp(), Language())
  startPhoneSignIn(form, ip, language) {
    return this.phoneAuth.start(form, { ip, language });
  }

  @Post('phone/verify')
  @HttpCode(200)
  @Bind(Body({ schema: phoneVerifySchema }), CallerIp(), Language())
  finishPhoneSignIn(form, ip, language) {
    return this.phoneAuth.finish(form, { ip, language });
  }

  @Post('logout')
  @Allow('customer', 'owner', 'counter')
  @HttpCode(204)
  @Bind(CurrentSignIn())
  logOut(signIn) {
    return this.signIns.end({ id: signIn.id });
  }
}
