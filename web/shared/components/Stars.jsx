import { MAX_STARS } from '@hanip/rules';
import { Group } from '@mantine/core';
import { mdiStar, mdiStarHalfFull, mdiStarOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import Icon from './Icon';
import colours from './themes/colours';

function starFor(share) {
  if (share >= 0.75) return mdiStar;
  return share >= 0.25 ? mdiStarHalfFull : mdiStarOutline;
}

export default function Stars({ rating, size = 16 }) {
  const { t } = useTranslation();

  return (
    <Group gap={0} wrap="nowrap" role="img" aria-label={t('reviews.stars', { rating })}>
      {Array.from({ length: MAX_STARS }, (_, index) => (
        <Icon key={index} path={starFor(rating - index)} size={size} colour={colours.orange} />
      ))}
    </Group>
  );
}
