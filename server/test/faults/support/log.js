import { waitFor } from '../../support/wait-for.js';

// Waits for the text among what the server logs from now on.
export function nextLogOf(server, text) {
  const alreadyLogged = server.log.split(text).length;
  return waitFor(`${text} in the log`, () => server.log.split(text).length > alreadyLogged);
}
