import { StackActions, useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShop } from '../api/shops';
import IconButton from '../components/IconButton';
import DarkScreen from '../components/layout/DarkScreen';
import Header from '../components/layout/Header';
import { colors } from '../components/themes';
import { showToast } from '../components/Toasts';
import useLinks from '../components/useLinks';
import CooldownPanel from '../components/verify/CooldownPanel';
import EndedPanel from '../components/verify/EndedPanel';
import ProblemPanel from '../components/verify/ProblemPanel';
import ScanHints from '../components/verify/ScanHints';
import useVerification from '../components/verify/useVerification';
import Viewfinder from '../components/verify/Viewfinder';
import useDevice from '../hooks/useDevice';

const PANELS = { COOLDOWN: CooldownPanel, SESSION_ENDED: EndedPanel, SOLD_OUT: EndedPanel };

// Shop Detail opens this screen for its own shop. The map opens it with none, for any shop's code.
export default function VerifyVisitView({ navigation, route }) {
  const shopId = route.params?.shopId;
  const { t } = useTranslation();
  const shop = useShop(shopId);
  const { Scanner } = useDevice();
  const { openSettings, openLocationSettings } = useLinks();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);

  // A plain replace takes the top screen, which may be a shop that an alert has opened meanwhile.
  function replaceWith(screen, params) {
    navigation.dispatch({
      ...StackActions.replace(screen, params),
      source: route.key,
      target: navigation.getState().key,
    });
  }

  // With no shop under the scanner to go back to, popTo puts one in the scanner's place.
  function showPostersShop(posterShopId) {
    navigation.popTo('ShopDetail', { shopId: posterShopId });
    showToast(t('verify.windowPoster'));
  }

  const showReward = (visitId) => replaceWith('Reward', { visitId });
  const otherShops = () => navigation.popTo('Tabs', { screen: 'Map' });
  const verification = useVerification({
    shopId,
    onVerified: showReward,
    onWindowPoster: showPostersShop,
  });
  const { canScan, problem, progress, scanAgain, tryAgain } = verification;
  const Panel = PANELS[problem?.kind] ?? ProblemPanel;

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
        <Panel
          problem={problem}
          remedies={{ scanAgain, tryAgain, otherShops, openSettings, openLocationSettings }}
          onShowReward={showReward}
          onOpenShop={shopId ? null : () => replaceWith('ShopDetail', { shopId: problem.shopId })}
        />
      ) : (
        <ScanHints shopName={shop.data?.name} progress={progress} />
      )}
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  dimmer: { backgroundColor: colors.scrim },
});
