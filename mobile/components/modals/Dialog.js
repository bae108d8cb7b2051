import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../Button';
import Screen from '../layout/Screen';
import Text from '../Text';
import { GUTTER, colors, radii } from '../themes';

// Holds a form, for as long as it is mounted. While `busy` it can't be cancelled, because a request
// that has left the phone would take effect anyway.
export default function Dialog({ title, message, busy = false, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  function cancel() {
    if (!busy) onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={cancel}
    >
      <Screen hasForm fill="scrim">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.backdrop, { paddingVertical: insets.top + GUTTER }]}
        >
          <View style={styles.dialog} onAccessibilityEscape={cancel}>
            <Text role="heading" bold centred size="header">
              {title}
            </Text>
            {message && (
              <Text centred color="quiet">
                {message}
              </Text>
            )}
            {children}
            <Button look="neutral" title={t('common.cancel')} disabled={busy} onPress={cancel} />
          </View>
        </ScrollView>
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 20 },
  dialog: {
    gap: 14,
    width: '100%',
    maxWidth: 360,
    padding: 22,
    borderRadius: radii.sheet,
    backgroundColor: colors.white,
  },
});
