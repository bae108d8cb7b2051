import { useIsBefore } from '@hanip/client';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useVisit } from '../../api/visits';
import useActiveOffer from './useActiveOffer';
import useFormat from '../../hooks/useFormat';
import Button from '../Button';
import ActionBar from '../layout/ActionBar';
import Text from '../Text';

export default function ShopActions({ shop }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const offer = useActiveOffer(shop);
  const isCoolingDown = useIsBefore(shop.cooldownEndsAt);
  const reward = useVisit(shop.openVisitId).data;
  const isRewardValid = useIsBefore(reward?.expiresAt);
  const hasReward = reward ? isRewardValid : Boolean(shop.openVisitId);

  return (
    <ActionBar>
      {hasReward && (
        <Button
          icon="gift-outline"
          title={t('reward.show')}
          onPress={() => navigation.navigate('Reward', { visitId: shop.openVisitId })}
        />
      )}
      {offer && isCoolingDown && !hasReward && (
        <Text centred size="caption" color="quiet">
          {t('shop.cooldown', { time: format.time(shop.cooldownEndsAt) })}
        </Text>
      )}
      {offer ? (
        <Button
          icon="qrcode-scan"
          title={t('verify.title')}
          look={isCoolingDown ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('VerifyVisit', { shopId: shop.id })}
        />
      ) : (
        <Button disabled title={t('shop.notOffering')} />
      )}
    </ActionBar>
  );
}
