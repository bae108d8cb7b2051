import { useTranslation } from 'react-i18next';
import { useIsBookmarked, useSetBookmark } from '../../api/bookmarks';
import IconButton from '../IconButton';
import { useErrorToast } from '../Toasts';

export default function BookmarkButton({ shop, fill }) {
  const { t } = useTranslation();
  const isBookmarked = useIsBookmarked(shop);
  const setBookmark = useSetBookmark({ onError: useErrorToast() });

  return (
    <IconButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      label={isBookmarked ? t('shop.removeBookmark') : t('shop.bookmark')}
      color={isBookmarked ? 'orange' : 'text'}
      fill={fill}
      onPress={() => setBookmark.mutate({ shopId: shop.id, bookmarked: !isBookmarked })}
    />
  );
}
