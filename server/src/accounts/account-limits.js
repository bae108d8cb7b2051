// The rate limits that a call to /auth spends. One IP address gets only a share of an account's
// allowance, so that a stranger can't lock its owner out. That share is listed first, because the
// limits after a refusal are left untouched.
import { isKoreanPhone } from '@hanip/rules';

export function sendingLimits({ mailbox, recipient: { phone }, ip }) {
  const limits = { codesPerAddressAndIp: [mailbox, ip], codesPerIp: ip, codesPerAddress: mailbox };
  if (phone && !isKoreanPhone(phone)) limits.textsAbroadPerDay = 'everyone';
  if (phone) limits.textsPerDay = 'everyone';
  return limits;
}

export function wrongPasswordLimits({ identity, ip }) {
  return {
    wrongPasswordsPerAccountAndIp: [identity, ip],
    wrongGuessesPerIp: ip,
    wrongPasswordsPerAccount: identity,
  };
}

// Counted apart, so that someone who has run out of guesses at their password can still reset it.
export function wrongCodeLimits({ identity, ip }) {
  return {
    wrongCodesPerAccountAndIp: [identity, ip],
    wrongGuessesPerIp: ip,
    wrongCodesPerAccount: identity,
  };
}
