import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Icon from '../Icon';
import Text from '../Text';
import { colors, radii } from '../themes';

const ACTION_WIDTH = 110;

// `children` is a function of isSwiping, so that letting go of a swipe need not count as a tap.
export default function SwipeToRemove({ onRemove, children }) {
  const { t } = useTranslation();
  const swipeableRef = useRef(null);
  const [isSwiping, setIsSwiping] = useState(false);

  function remove() {
    // Closed again, in case the removal fails and the row stays.
    swipeableRef.current.close();
    onRemove();
  }

  const renderAction = () => (
    <View aria-hidden style={styles.action}>
      <View style={styles.ground} />
      <Icon name="bookmark-remove" color="white" />
      <Text size="small" color="white">
        {t('bookmarks.remove')}
      </Text>
    </View>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      renderRightActions={renderAction}
      rightThreshold={ACTION_WIDTH * 0.7}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableOpen={remove}
      onSwipeableClose={() => setIsSwiping(false)}
      containerStyle={styles.container}
    >
      {children(isSwiping)}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  action: { alignItems: 'center', justifyContent: 'center', width: ACTION_WIDTH },
  // Reaches under the card, to fill in behind its round corners.
  ground: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: -2 * radii.card,
    borderRadius: radii.card,
    backgroundColor: colors.bad,
  },
});
