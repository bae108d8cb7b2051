import { bodyOf } from '../../support/client.js';

export default function signInCalls({ guest, inbox, signedInOperator }, asOperator) {
  async function withLogin() {
    const { email, password } = await signedInOperator();
    return { caller: guest, body: { email, password } };
  }

  async function withCode(flow) {
    const { body } = await withLogin();
    await bodyOf(guest.post(`/operator/auth/${flow}/start`, body));
    return { caller: guest, body: { ...body, code: await inbox.nextCodeFor(body.email) } };
  }

  return {
    'POST /operator/auth/password/start': withLogin,
    'POST /operator/auth/password/verify': () => withCode('password'),
    'POST /operator/auth/login/start': withLogin,
    'POST /operator/auth/login/verify': () => withCode('login'),
    'POST /operator/sign-in/renew': () => asOperator(),
    'DELETE /operator/sign-in': () => asOperator(),
  };
}
