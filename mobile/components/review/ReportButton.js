import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useDialog from '../modals/useDialog';
import IconButton from '../IconButton';
import ReportDialog from './ReportDialog';

export default function ReportButton({ review }) {
  const { t } = useTranslation();
  const dialog = useDialog();
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('report.open', { author: review.authorName })}
        color="quiet"
        fill="white"
        onPress={dialog.open}
        style={styles.button}
      />
      {dialog.isOpen && <ReportDialog review={review} onClose={dialog.close} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: -8 },
});
