import { useTranslation } from 'react-i18next';
import Tag from '../../../shared/components/Tag';

const TONES = { approved: 'good', sentBack: 'quiet', suspended: 'bad', closed: 'quiet' };

export default function ShopTag({ shop: { status, waitingAs } }) {
  const { t } = useTranslation();

  if (waitingAs) return <Tag tone="note">{t(`shops.waitingAs.${waitingAs}`)}</Tag>;
  return <Tag tone={TONES[status]}>{t(`shops.states.${status}`)}</Tag>;
}
