import { StyleSheet } from 'react-native';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export default function LinkButton({
  title,
  icon,
  size = 'small',
  color = 'link',
  style,
  ...props
}) {
  return (
    <Touchable aria-label={title} style={[styles.link, style]} {...props}>
      {icon && <Icon name={icon} size={17} color={color} />}
      <Text bold size={size} color={color} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
  title: { flexShrink: 1 },
});
