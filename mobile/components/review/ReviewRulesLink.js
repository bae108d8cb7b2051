import { useTranslation } from 'react-i18next';
import LinkButton from '../LinkButton';
import useLinks from '../useLinks';

export default function ReviewRulesLink({ style }) {
  const { t } = useTranslation();
  const { openDocument } = useLinks();
  return (
    <LinkButton
      title={t('reviews.rules')}
      onPress={() => openDocument('reviewRules')}
      style={style}
    />
  );
}
