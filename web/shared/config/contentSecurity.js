// What our libraries must be told in order to run under the server's content security policy.
import { setNonce } from 'get-nonce';
import * as z from 'zod';

export function getStyleNonce() {
  return document.querySelector('meta[property="csp-nonce"]').nonce;
}

// The scroll lock behind Mantine's dialogs writes a style tag of its own, and looks here.
setNonce(getStyleNonce());

// Otherwise zod tries to compile its schemas with `new Function`.
z.config({ jitless: true });
