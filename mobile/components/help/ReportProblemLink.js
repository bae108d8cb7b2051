import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import LinkButton from '../LinkButton';

// Takes the visit that the problem is with, or else the shop.
export default function ReportProblemLink({ visit, shop, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subject = visit
    ? { shopId: visit.shopId, shopName: visit.shopName, visitId: visit.id }
    : { shopId: shop.id, shopName: shop.name };

  return (
    <LinkButton
      icon="flag-outline"
      title={t('problem.title')}
      color="quiet"
      onPress={() => navigation.navigate('ReportProblem', subject)}
      style={style}
    />
  );
}
