import { mdiAlertOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import Notice from '../../../shared/components/Notice';
import QueryState from '../../../shared/components/QueryState';
import { useShop } from '../../api/shops';
import SubjectActivity from '../activity/SubjectActivity';
import Detail from '../lists/Detail';
import TextLink from '../lists/TextLink';
import ShopDecisions from './ShopDecisions';
import ShopFacts from './ShopFacts';
import ShopPhotos from './ShopPhotos';

export default function ShopDetail({ id }) {
  return (
    <QueryState query={useShop(id)}>
      {(shop) => (
        <Detail title={shop.name} actions={<ShopDecisions shop={shop} />}>
          {shop.duplicates.map((other) => (
            <Duplicate key={other.id} other={other} />
          ))}
          <ShopPhotos shop={shop} />
          <ShopFacts shop={shop} />
          <ShopPhotos shop={shop} ofMenu />
          <SubjectActivity subjectId={shop.id} />
        </Detail>
      )}
    </QueryState>
  );
}

function Duplicate({ other }) {
  const { t } = useTranslation();

  return (
    <Notice tone="problem" icon={mdiAlertOutline}>
      {t(`shops.duplicate.${other.shares}`, {
        shop: t(`shops.duplicate.${other.status}`),
        metres: other.distanceM,
        owner: t(other.hasSameOwner ? 'shops.duplicate.sameOwner' : 'shops.duplicate.otherOwner'),
      })}{' '}
      <TextLink to={`/shops/${other.id}`} underline="always">
        {other.name}
      </TextLink>
    </Notice>
  );
}
