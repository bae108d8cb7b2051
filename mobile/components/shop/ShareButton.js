import { DOUBLE_TAP_MS, shopLink } from '@hanip/rules';
import { useTranslation } from 'react-i18next';
import { useThrottledCallback } from 'use-debounce';
import useServices from '../../hooks/useServices';
import IconButton from '../IconButton';
import useLinks from '../useLinks';

export default function ShareButton({ shop }) {
  const { t } = useTranslation();
  const { apiUrl } = useServices();
  const { share } = useLinks();
  const message = `${t('shop.shareMessage', { shop: shop.name })}\n${shopLink(apiUrl, shop.id)}`;
  // Android would open a sheet for each tap of a double tap.
  const shareOnce = useThrottledCallback(share, DOUBLE_TAP_MS, { trailing: false });

  return (
    <IconButton
      icon="share-variant-outline"
      label={t('shop.share')}
      fill="white"
      onPress={() => shareOnce(message)}
    />
  );
}
