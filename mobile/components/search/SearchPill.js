import { StyleSheet } from 'react-native';
import Icon from '../Icon';
import Row from '../layout/Row';
import { TOUCH_TARGET, colors, radii } from '../themes';

// The look of the search field, and of the map's button that leads to it.
export default function SearchPill({ style, children }) {
  return (
    <Row gap={6} style={[styles.pill, style]}>
      <Icon name="magnify" size={22} color="quiet" />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    height: TOUCH_TARGET,
    paddingLeft: 12,
    borderRadius: radii.control,
    backgroundColor: colors.chip,
  },
});
