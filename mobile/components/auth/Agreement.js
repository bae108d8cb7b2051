import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useDoubleTapLock from '../../hooks/useDoubleTapLock';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Row from '../layout/Row';
import Text from '../Text';
import Touchable from '../Touchable';
import useLinks from '../useLinks';

// One line to tick. With a `documentName`, an arrow opens what is being agreed to.
export default function Agreement({ title, note, documentName, bold, checked, onPress, style }) {
  const { t } = useTranslation();
  const { openDocument } = useLinks();
  const hasJustAppeared = useDoubleTapLock();

  return (
    <Row gap={0} style={style}>
      <Touchable
        role="checkbox"
        aria-label={note ? `${title} ${note}` : title}
        aria-checked={checked}
        disabled={hasJustAppeared}
        onPress={onPress}
        style={styles.choice}
      >
        <Icon
          name={checked ? 'check-circle' : 'circle-outline'}
          color={checked ? 'link' : 'quiet'}
        />
        <Text bold={bold} size={bold ? 'body' : 'small'} style={styles.words}>
          {title}
          {note && <Text size="small" color="quiet">{` ${note}`}</Text>}
        </Text>
      </Touchable>
      {documentName && (
        <IconButton
          icon="chevron-right"
          label={t('agreements.read', { title })}
          color="quiet"
          fill="white"
          onPress={() => openDocument(documentName)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  choice: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 12,
  },
  words: { flex: 1, paddingVertical: 4 },
});
