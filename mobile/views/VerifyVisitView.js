import { StackActions, useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../components/IconButton';
import DarkScreen from '../components/layout/DarkScreen';
import Header from '../components/layout/Header';
import { colors } from '../components/themes';
import ProblemPanel from '../components/verify/ProblemPanel';
import ScanHints from '../components/verify/ScanHints';
import Viewfinder from '../components/verify/Viewfinder';
import useDevice from '../hooks/useDevice';
import useLinks from '../hooks/useLinks';
import useVerification from '../components/verify/useVerification';

export default function VerifyVisitView({ navigation, route }) {
  const { shopId, shopName } = route.params;
  const { t } = useTranslation();
  const { Scanner } = useDevice();
  const { openSettings, openLocationSettings } = useLinks();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);

  // A plain replace takes the top screen, which may be a shop that an alert has opened meanwhile.
  function showReward(visitId) {
    navigation.dispatch({
      ...StackActions.replace('Reward', { visitId }),
      source: route.key,
      target: navigation.getState().key,
    });
  }

  const otherShops = () => navigation.popTo('Tabs', { screen: 'Map' });
  const verification = useVerification({ shopId, onVerified: (visit) => showReward(visit.id) });
  const { canScan, problem, progress, scanAgain, tryAgain } = verification;

  const torchButton = (
    <IconButton
      icon="flashlight"
      label={isTorchOn ? t('verify.torchOff') : t('verify.torchOn')}
      color={isTorchOn ? 'ink' : 'white'}
      fill={isTorchOn ? 'white' : 'scrim'}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <DarkScreen>
      {canScan && isFocused && (
        <Scanner
          torch={isTorchOn}
          onScan={verification.handleScan}
          onError={verification.handleCameraError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {problem && <View style={[StyleSheet.absoluteFill, styles.dimmer]} />}
      <Header closes look="overDark" title={t('verify.title')} action={canScan && torchButton} />
      <Viewfinder isDimmed={problem !== null} />
      {problem ? (
        <ProblemPanel
          problem={problem}
          shopName={shopName}
          remedies={{ scanAgain, tryAgain, otherShops, openSettings, openLocationSettings }}
          onShowReward={showReward}
        />
      ) : (
        <ScanHints shopName={shopName} progress={progress} />
      )}
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  dimmer: { backgroundColor: colors.scrim },
});
