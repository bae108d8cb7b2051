// An owner may also have a customer account, under any spelling of the same mailbox. This condition
// says whether a shop is a customer's own, and takes each id as a column or a query's parameter.
// It isn't an EXISTS, which for a long list of visits the planner answers by reading every account.
export function ownShopSql(shopId, customerId) {
  const ownerId = `(SELECT owner_id FROM shops owned WHERE owned.id = ${shopId})`;
  return `(${mailboxOf(ownerId)} = ${mailboxOf(customerId)} IS TRUE)`;
}

export async function isOwnShop(manager, shopId, customerId) {
  const sql = `SELECT ${ownShopSql('$1', '$2')} AS own`;
  const [{ own }] = await manager.query(sql, [shopId, customerId]);
  return own;
}

function mailboxOf(userId) {
  return `(SELECT mailbox FROM users account WHERE account.id = ${userId})`;
}
