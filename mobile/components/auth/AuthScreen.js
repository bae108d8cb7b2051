import { DOUBLE_TAP_MS } from '@hanip/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThrottledCallback } from 'use-debounce';
import DisplayText from '../DisplayText';
import IconButton from '../IconButton';
import Screen from '../layout/Screen';
import ScrollingBody from '../layout/ScrollingBody';
import { GUTTER, colors } from '../themes';
import BrandHeader from './BrandHeader';

function BackButton({ onPress }) {
  const { t } = useTranslation();
  // From a code, a double tap would go back past the first step, and lose what was typed there.
  const pressOnce = useThrottledCallback(onPress, DOUBLE_TAP_MS, { trailing: false });

  return (
    <IconButton
      icon="arrow-left"
      label={t('common.back')}
      fill="white"
      onPress={pressOnce}
      style={styles.back}
    />
  );
}

export default function AuthScreen({ title, onBack, children }) {
  const insets = useSafeAreaInsets();

  return (
    <Screen hasForm>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollingBody style={styles.page}>
        {onBack && <BackButton onPress={onBack} />}
        <BrandHeader />
        <View style={styles.body}>
          <DisplayText role="heading" centred>
            {title}
          </DisplayText>
          {children}
        </View>
      </ScrollingBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  statusBar: { backgroundColor: colors.gold },
  page: { gap: 22, paddingTop: 0, paddingHorizontal: 0 },
  back: { position: 'absolute', top: 8, left: GUTTER, zIndex: 1 },
  body: { flexGrow: 1, gap: 18, paddingHorizontal: '7.5%' },
});
