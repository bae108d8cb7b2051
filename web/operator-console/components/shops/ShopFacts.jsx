import { metresBetween } from '@hanip/rules';
import { Anchor, CopyButton, Group, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { formatWon } from '../../../shared/config/format';
import Facts from '../lists/Facts';
import TextLink from '../lists/TextLink';
import ShopTag from './ShopTag';

const formatPosition = ({ lat, lng }) => `${Number(lat.toFixed(6))}, ${Number(lng.toFixed(6))}`;

export default function ShopFacts({ shop }) {
  const { t } = useTranslation();
  const approved = shop.approvedDetails ?? shop;
  const menu = shop.menu.map(({ name, priceKrw }) => `${name} ${formatWon(priceKrw)}`).join(', ');

  const besideOld = (field) =>
    approved[field] !== shop[field] && (
      <>
        {shop[field]} <Old>{t('shops.was', { value: approved[field] })}</Old>
      </>
    );
  const state = (
    <Group gap="xs">
      <ShopTag shop={shop} />
      {shop.statusReason && `“${shop.statusReason}”`}
    </Group>
  );
  const owner = shop.owner && (
    <>
      <TextLink to={`/accounts/${shop.owner.id}`}>{shop.owner.email}</TextLink>
      {shop.owner.otherShopCount > 0 &&
        ` · ${t('shops.otherShops', { count: shop.owner.otherShopCount })}`}
    </>
  );
  const fromCustomers = shop.waitingAs !== 'new' && (
    <>
      <TextLink to={`/problems?shopId=${shop.id}`}>{t('shops.itsProblems')}</TextLink>
      {' · '}
      <TextLink to={`/reviews?shopId=${shop.id}`}>{t('shops.itsReviews')}</TextLink>
    </>
  );

  const facts = {
    state,
    name: besideOld('name'),
    category: t(`categories.${shop.category}`),
    address: besideOld('addressText') || shop.addressText,
    position: <Position shop={shop} approved={approved} />,
    businessNumber: shop.businessNumber ?? t('shops.notGiven'),
    phone: shop.phone ?? t('shops.notGiven'),
    hours: shop.hoursText,
    entrance: shop.entranceNote,
    owner: owner ?? t('shops.ownerDeleted'),
    menu: menu || t('shops.notGiven'),
    fromCustomers,
  };
  return (
    <Facts facts={Object.entries(facts).map(([key, value]) => [t(`shops.facts.${key}`), value])} />
  );
}

function Position({ shop, approved }) {
  const { t } = useTranslation();
  const metres = Math.ceil(metresBetween(approved, shop));

  return (
    <>
      {t('shops.inRegion', { position: formatPosition(shop), region: shop.regionName })}
      {' · '}
      <CopyButton value={formatPosition(shop)}>
        {({ copied, copy }) => (
          <Anchor component="button" type="button" inherit fw={700} onClick={copy}>
            {t(copied ? 'shops.copied' : 'shops.copyPosition')}
          </Anchor>
        )}
      </CopyButton>
      {formatPosition(approved) !== formatPosition(shop) && (
        <Old>{t('shops.wasAt', { position: formatPosition(approved), metres })}</Old>
      )}
    </>
  );
}

function Old({ children }) {
  return (
    <Text inherit c="dimmed">
      {children}
    </Text>
  );
}
