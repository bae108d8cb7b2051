// The rate limits that a call to /auth spends. One IP address gets only a share of an account's
// allowance, so that a stranger can't lock its owner out. That share is listed first, because the
// limits after a refusal are left untouched.
import { isKoreanPhone } from '@hanip/rules';

export function sendingLimits({ identity: { address }, recipient: { phone }, ip }) {
  const limits = { codesPerAccountAndIp: [address, ip], codesPerIp: ip, codesPerAccount: address };
  if (phone && !isKoreanPhone(phone)) limits.textsAbroadPerDay = 'everyone';
  if (phone) limits.textsPerDay = 'everyone';
  return limits;
}

// An account's passwords and codes are counted apart, so that someone who has run out of guesses
// at their password can still reset it.
export function guessLimits(kind, { identity, ip }) {
  return {
    guessesPerAccountAndIp: [kind, identity, ip],
    guessesPerIp: ip,
    guessesPerAccount: [kind, identity],
  };
}
