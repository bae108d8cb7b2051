import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useVisit } from '../../api/visits';
import Button from '../Button';
import Card from '../Card';
import Text from '../Text';

export default function ReviewInvitation({ visitId, style }) {
  const { t } = useTranslation();
  const { data: visit } = useVisit(visitId);
  const navigation = useNavigation();

  return (
    <Card style={style}>
      <Text bold centred>
        {visit
          ? t('reviews.invitation', { item: visit.serviceItemName })
          : t('writeReview.howWasIt')}
      </Text>
      <Button
        look="secondary"
        icon="pencil-outline"
        title={t('reviews.write')}
        onPress={() => navigation.navigate('WriteReview', { visitId })}
      />
    </Card>
  );
}
