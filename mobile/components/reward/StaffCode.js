import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useIsShortScreen from '../layout/useIsShortScreen';
import DisplayText from '../DisplayText';
import Row from '../layout/Row';
import { colors, radii } from '../themes';

export default function StaffCode({ code }) {
  const { t } = useTranslation();
  const paddingVertical = useIsShortScreen() ? 0 : 9;
  const digits = [...code];

  return (
    <Row
      accessible
      testID="staff-code"
      role="img"
      aria-label={t('reward.code', { digits: digits.join(' ') })}
      gap={8}
      style={styles.code}
    >
      {digits.map((digit, index) => (
        <View key={index} style={[styles.box, { paddingVertical }]}>
          <DisplayText centred size="huge" color="ink">
            {digit}
          </DisplayText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'stretch', justifyContent: 'center' },
  box: {
    flex: 1,
    maxWidth: 62,
    borderWidth: 1,
    borderColor: colors.gold,
    borderRadius: radii.photo,
    backgroundColor: colors.white,
  },
});
