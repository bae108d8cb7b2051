// An owner may also have a customer account, under any spelling of the same mailbox. This condition
// says whether a shop is a customer's own, and takes each id as a column or a query's parameter.
export function ownShopSql(shopId, customerId) {
  return `EXISTS (
    SELECT FROM shops owned
    JOIN users owner ON owner.id = owned.owner_id
    JOIN users customer ON customer.mailbox = owner.mailbox
    WHERE owned.id = ${shopId} AND customer.id = ${customerId})`;
}

export async function isOwnShop(manager, shopId, customerId) {
  const [{ exists }] = await manager.query(`SELECT ${ownShopSql('$1', '$2')}`, [
    shopId,
    customerId,
  ]);
  return exists;
}
