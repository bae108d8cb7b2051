import { useTranslation } from 'react-i18next';
import { useIsBookmarked, useSetBookmark } from '../../api/bookmarks';
import useAlertsOffer from '../alerts/useAlertsOffer';
import IconButton from '../IconButton';
import { useErrorToast } from '../Toasts';

export default function BookmarkButton({ shop, fill }) {
  const { t } = useTranslation();
  const isBookmarked = useIsBookmarked(shop);
  const setBookmark = useSetBookmark({ onError: useErrorToast() });
  const offerAlerts = useAlertsOffer();

  const add = () =>
    setBookmark.mutate({ shopId: shop.id, bookmarked: true }, { onSuccess: offerAlerts });
  const remove = () => setBookmark.mutate({ shopId: shop.id, bookmarked: false });

  return (
    <IconButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      label={isBookmarked ? t('shop.removeBookmark') : t('shop.bookmark')}
      color={isBookmarked ? 'orange' : 'text'}
      fill={fill ?? (isBookmarked ? 'cream' : 'chip')}
      onPress={isBookmarked ? remove : add}
    />
  );
}
