import { useState } from 'react';

// UNKNOWN is a proxy's own error page, which says nothing of what the server did.
const LOST_REPLIES = ['NO_REPLY', 'UNKNOWN'];

// Sends a form's one-time code with `verify`. A try whose reply was lost may have used the code
// up, so from then on a refusal is worded as `faultIfUsed`, and not as a wrong code.
export function useCodeEntry(verify, faultIfUsed = 'maybeDone') {
  const [mayBeUsed, setMayBeUsed] = useState(false);

  async function send(values) {
    try {
      return await verify(values);
    } catch (error) {
      if (LOST_REPLIES.includes(error.code)) setMayBeUsed(true);
      throw error;
    }
  }

  function expectNewCode(form) {
    setMayBeUsed(false);
    // A submitted form checks every keystroke, and would fault the code while it is being typed.
    form.reset({ ...form.getValues(), code: '' }, { keepFieldsRef: true });
  }

  const faultsByCode = { UNAUTHORIZED: { code: mayBeUsed ? faultIfUsed : 'wrongCode' } };
  return { send, faultsByCode, expectNewCode };
}
