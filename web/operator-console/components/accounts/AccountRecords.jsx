import { Stack } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Chips from '../../../shared/components/Chips';
import Stars from '../../../shared/components/Stars';
import { formatDateAndTime, joinFacts } from '../../../shared/config/format';
import { useAccountRecords } from '../../api/accounts';
import DetailSection from '../lists/DetailSection';
import classes from '../lists/lists.module.css';
import PagedList from '../lists/PagedList';
import TextLink from '../lists/TextLink';

const ROWS = { visits: VisitRow, reviews: ReviewRow, shops: ShopRow };

// A customer's visits or reviews, or an owner's shops.
export default function AccountRecords({ account }) {
  const { t } = useTranslation();
  const [kind, setKind] = useState('visits');

  if (account.role === 'owner') {
    return (
      <DetailSection title={t('accounts.shops.title')}>
        <Records account={account} kind="shops" />
      </DetailSection>
    );
  }

  const options = ['visits', 'reviews'].map((value) => ({
    value,
    label: t(`accounts.${value}.title`),
  }));
  return (
    <Stack component="section" gap="xs">
      <Chips
        role="radiogroup"
        aria-label={t('lists.show')}
        options={options}
        value={kind}
        onChange={setKind}
      />
      <Records account={account} kind={kind} />
    </Stack>
  );
}

function Records({ account, kind }) {
  const { t } = useTranslation();
  const Row = ROWS[kind];

  return (
    <PagedList query={useAccountRecords(account.id, kind)} emptyText={t(`accounts.${kind}.empty`)}>
      {(record) => <Row record={record} />}
    </PagedList>
  );
}

function VisitRow({ record: visit }) {
  const { t } = useTranslation();
  const status = t(`accounts.visits.${visit.status}`, { context: visit.redeemedBy });

  return (
    <RowAtShop time={visit.verifiedAt} shopId={visit.shopId} shopName={visit.shopName}>
      {joinFacts(visit.serviceItemName, status)}
    </RowAtShop>
  );
}

function ReviewRow({ record: review }) {
  return (
    <RowAtShop time={review.createdAt} shopId={review.shopId} shopName={review.shopName}>
      <Stars rating={review.stars} />
      <TextLink to={`/reviews/${review.id}`} fw={400}>
        {review.text}
      </TextLink>
    </RowAtShop>
  );
}

function ShopRow({ record: shop }) {
  const { t } = useTranslation();
  const state = shop.status === 'pending' ? 'toCheck' : shop.status;

  return (
    <RowAtShop time={shop.createdAt} shopId={shop.id} shopName={shop.name}>
      {joinFacts(shop.addressText, t(`shops.states.${state}`))}
    </RowAtShop>
  );
}

function RowAtShop({ time, shopId, shopName, children }) {
  return (
    <div className={classes.fact}>
      <time dateTime={time}>{formatDateAndTime(time)}</time>
      <div>
        <TextLink to={`/shops/${shopId}`}>{shopName}</TextLink>
        <div>{children}</div>
      </div>
    </div>
  );
}
