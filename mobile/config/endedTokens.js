// The tokens of sign-ins that have ended on the phone. Each is kept until the server has heard of
// it too, since the account's alerts reach this phone until then.
export default function createEndedTokens(tokenStore) {
  let tokens = [];

  async function restore() {
    tokens = await tokenStore.readEnded();
  }

  function replace(newTokens) {
    tokens = newTokens;
    return tokenStore.writeEnded(tokens);
  }

  return {
    restore,
    list: () => tokens,
    add: (token) => replace([...tokens, token]),
    remove: (token) => replace(tokens.filter((other) => other !== token)),
  };
}
