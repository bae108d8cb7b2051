import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import IconButton from '../IconButton';
import TopBar from '../layout/TopBar';
import { colors, textSizes } from '../themes';
import SearchPill from './SearchPill';

// `text` must come back exactly as it was typed, or the keyboard loses the syllable it is composing.
export default function SearchHeader({ text, onChange, autoFocus }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const input = useRef(null);

  function clear() {
    onChange('');
    input.current.focus();
  }

  return (
    <TopBar>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />
      <SearchPill style={styles.pill}>
        <TextInput
          ref={input}
          role="searchbox"
          aria-label={t('search.label')}
          placeholder={t('search.label')}
          placeholderTextColor={colors.quiet}
          value={text}
          onChangeText={onChange}
          autoFocus={autoFocus}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxFontSizeMultiplier={1.5}
          style={styles.input}
        />
        {text !== '' && (
          <IconButton icon="close-circle" label={t('search.clear')} color="quiet" onPress={clear} />
        )}
      </SearchPill>
    </TopBar>
  );
}

const styles = StyleSheet.create({
  pill: { flex: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontSize: textSizes.body.fontSize,
    color: colors.text,
  },
});
