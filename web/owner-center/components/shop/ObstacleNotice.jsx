import { mdiMapMarkerOffOutline, mdiPauseCircleOutline, mdiTimerSand } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import Notice from '../../../shared/components/Notice';
import { findObstacle } from './standing';

const LOOKS = {
  pending: { tone: 'note', icon: mdiTimerSand },
  suspended: { tone: 'problem', icon: mdiPauseCircleOutline },
  regionClosed: { tone: 'problem', icon: mdiMapMarkerOffOutline },
};

export default function ObstacleNotice({ shop }) {
  const { t } = useTranslation();
  const obstacle = findObstacle(shop);
  if (!obstacle) return null;

  return (
    <Notice {...LOOKS[obstacle]} title={t(`obstacles.${obstacle}.title`)}>
      {t(`obstacles.${obstacle}.advice`)}
    </Notice>
  );
}
