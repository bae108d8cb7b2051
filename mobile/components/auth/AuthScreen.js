import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import DisplayText from '../DisplayText';
import IconButton from '../IconButton';
import Screen from '../layout/Screen';
import ScrollingBody from '../layout/ScrollingBody';
import { GUTTER, colors } from '../themes';
import BrandHeader from './BrandHeader';

export default function AuthScreen({ title, onBack, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Screen hasForm>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollingBody style={styles.page}>
        {onBack && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            fill="white"
            onPress={onBack}
            style={styles.back}
          />
        )}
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
