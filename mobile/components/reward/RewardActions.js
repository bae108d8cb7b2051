import { useResetOnReconnect } from '@hanip/client';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRedeemVisit } from '../../api/visits';
import useDevice from '../../hooks/useDevice';
import useDoubleTapLock from '../../hooks/useDoubleTapLock';
import useErrorMessage from '../../hooks/useErrorMessage';
import Button from '../Button';
import ErrorText from '../form/ErrorText';
import ActionBar from '../layout/ActionBar';
import useBottomInset from '../layout/useBottomInset';
import useVisitStatus from './useVisitStatus';

export default function RewardActions({ visit, docked }) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const messageFor = useErrorMessage();
  const navigation = useNavigation();
  const redeem = useRedeemVisit();
  useResetOnReconnect(redeem);
  const { isOpen, canReview } = useVisitStatus(visit);
  const paddingBottom = useBottomInset();
  const hasJustAppeared = useDoubleTapLock();

  if (!isOpen && !canReview) return null;

  const buttons = (
    <>
      {isOpen && redeem.error && <ErrorText centred message={messageFor(redeem.error)} />}
      {isOpen && (
        <Button
          title={t('reward.markReceived')}
          busy={redeem.isPending}
          locked={hasJustAppeared}
          onPress={() => redeem.mutate(visit.id, { onSuccess: () => haptics.success() })}
        />
      )}
      {canReview && (
        <Button
          title={visit.review ? t('reviews.edit') : t('reviews.write')}
          look={isOpen ? 'secondary' : 'primary'}
          locked={hasJustAppeared}
          onPress={() => navigation.navigate('WriteReview', { visitId: visit.id })}
        />
      )}
    </>
  );

  if (docked) return <ActionBar>{buttons}</ActionBar>;
  return <View style={[styles.actions, { paddingBottom }]}>{buttons}</View>;
}

const styles = StyleSheet.create({
  actions: { gap: 12, paddingTop: 8, paddingHorizontal: 20 },
});
