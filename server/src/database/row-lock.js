// Lock before writing, always in the order user, shop, offer, so that transactions can't deadlock.
// Unlike FOR UPDATE, this mode lets other transactions' foreign-key checks through.
export const ROW_LOCK = { mode: 'for_no_key_update' };
