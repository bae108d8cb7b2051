import { MAX_STARS } from '@hanip/rules';
import { useTranslation } from 'react-i18next';
import Icon from '../Icon';
import Row from '../layout/Row';

export const STAR_NUMBERS = Array.from({ length: MAX_STARS }, (_, index) => index + 1);

function iconFor(filling) {
  if (filling >= 0.75) return 'star';
  return filling >= 0.25 ? 'star-half-full' : 'star-outline';
}

export default function Stars({ rating, size }) {
  const { t } = useTranslation();
  return (
    <Row accessible role="img" aria-label={t('shop.rated', { rating })} gap={0}>
      {STAR_NUMBERS.map((number) => (
        <Icon key={number} name={iconFor(rating - number + 1)} size={size} color="orange" />
      ))}
    </Row>
  );
}
