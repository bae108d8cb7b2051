import { Bind, Delete, Dependencies, HttpCode, Post } from '@nestjs/common';
import { SignInsService } from '../../accounts/sign-ins.service.js';
import { CurrentSignIn } from '../../common/parameters.js';
import { ConsoleController, Unrecorded } from './console-controller.js';

@ConsoleController('sign-in')
@Dependencies(SignInsService)
export class SignInController {
  constructor(signIns) {
    this.signIns = signIns;
  }

  // The console calls this when its operator presses, types or scrolls. No other call puts off the
  // idle time-out, so a page that polls can't.
  @Post('renew')
  @HttpCode(204)
  @Unrecorded()
  @Bind(CurrentSignIn())
  renew(signIn) {
    return this.signIns.renew(signIn);
  }

  @Delete()
  @HttpCode(204)
  @Unrecorded()
  @Bind(CurrentSignIn())
  end(signIn) {
    return this.signIns.end({ id: signIn.id });
  }
}
