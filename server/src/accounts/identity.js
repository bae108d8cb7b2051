import validator from 'validator';

// An identity, { role, address }, names one account.

// One mailbox is one account, however its address is spelled.
export function emailIdentity({ role, email }) {
  return { role, address: validator.normalizeEmail(email) || email };
}

export function phoneIdentity(phone) {
  return { role: 'customer', address: phone };
}
