import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import LinkButton from './LinkButton';
import Text from './Text';

const MAX_LINES = 6;
const MAX_CHARACTERS = 200;

function startOf(text) {
  const firstLines = text.split(/(?<=[\n\r\u2028\u2029])/, MAX_LINES).join('');
  return [...firstLines].slice(0, MAX_CHARACTERS).join('');
}

// Shows the start of a long text, with the rest behind More.
export default function FoldedText({ text }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const start = startOf(text);
  if (start === text) return <Text size="small">{text}</Text>;

  return (
    <View>
      <Text size="small">{isOpen ? text : `${start.trimEnd()}…`}</Text>
      <LinkButton
        title={isOpen ? t('reviews.less') : t('reviews.more')}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.toggle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', justifyContent: 'flex-start', marginVertical: -8 },
});
