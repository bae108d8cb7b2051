import { STAFF_CODE_DIGITS } from '@hanip/rules';
import { limitReached } from '../common/errors.js';
import { randomDigits } from '../common/random.js';
import { whereRewardIsOpen } from './open-rewards.js';
import { Visit } from './visit.entity.js';

const POSSIBLE_CODES = 10 ** STAFF_CODE_DIGITS;

// Call it with the shop locked, or two visits could choose the same code.
export async function chooseStaffCode(manager, shopId) {
  const openVisits = await manager.find(Visit, {
    select: { code: true },
    where: { shopId, ...whereRewardIsOpen() },
  });
  const taken = new Set(openVisits.map((visit) => visit.code));
  if (taken.size >= POSSIBLE_CODES) throw limitReached(POSSIBLE_CODES, 'open rewards at a shop');

  let code;
  do {
    code = randomDigits(STAFF_CODE_DIGITS);
  } while (taken.has(code));
  return code;
}
