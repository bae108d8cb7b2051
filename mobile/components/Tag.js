import { StyleSheet, View } from 'react-native';
import Icon from './Icon';
import Text from './Text';
import { colors, radii } from './themes';

const TONES = {
  good: { fill: 'goodGround', content: 'good' },
  bad: { fill: 'badGround', content: 'bad' },
  warm: { fill: 'cream', content: 'link' },
  quiet: { fill: 'chip', content: 'quiet' },
  overPhoto: { fill: 'scrim', content: 'white' },
};

export default function Tag({ tone, icon, dotted, style, children }) {
  const { fill, content } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[fill] }, style]}>
      {dotted && <Icon name="circle" size={7} color={content} />}
      {icon && <Icon name={icon} size={14} color={content} />}
      <Text bold size="caption" color={content} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radii.tag,
  },
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
