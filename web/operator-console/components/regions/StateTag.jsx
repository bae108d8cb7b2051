import { useTranslation } from 'react-i18next';
import Tag from '../../../shared/components/Tag';

export default function StateTag({ region }) {
  const { t } = useTranslation();

  if (region.enabled) return <Tag>{t('regions.states.open')}</Tag>;
  return <Tag tone="quiet">{t('regions.states.closed')}</Tag>;
}
