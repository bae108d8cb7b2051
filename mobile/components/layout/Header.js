import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../IconButton';
import Text from '../Text';
import { TOUCH_TARGET } from '../themes';
import TopBar from './TopBar';

const LOOKS = {
  plain: { button: 'chip', content: 'text' },
  overColour: { button: 'white', content: 'text' },
  overDark: { button: 'scrim', content: 'white' },
};

export default function Header({ title, look = 'plain', closes, canLeave = true, action, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { button, content } = LOOKS[look];

  return (
    <TopBar raised={look === 'plain'} style={style}>
      <IconButton
        icon={closes ? 'close' : 'arrow-left'}
        label={closes ? t('common.close') : t('common.back')}
        color={content}
        fill={button}
        disabled={!canLeave}
        onPress={() => navigation.goBack()}
        style={!canLeave && styles.faded}
      />
      <View style={styles.title}>
        {title && (
          <Text
            role="heading"
            bold
            centred
            size="header"
            color={content}
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </Text>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </TopBar>
  );
}

const styles = StyleSheet.create({
  faded: { opacity: 0.4 },
  title: { flex: 1 },
  action: { minWidth: TOUCH_TARGET },
});
